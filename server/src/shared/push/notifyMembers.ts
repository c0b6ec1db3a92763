import type { PushData } from "@crewpost/core/api/realtime";
import { type Language, languages } from "@crewpost/core/values/fields";
import type { Db } from "../database/database";
import { isAnyOf } from "../database/expressions";
import type { ServerDependencies } from "../dependencies";
import { sendMailTask } from "../mail/sendMailTask";
import { defineTask, enqueueTasks } from "../tasks/defineTask";

export interface NotificationText {
  title: string;
  body: string;
}

interface Notification extends PushData {
  membershipIds: readonly string[];
  text: Record<Language, NotificationText>;
  /** For notifications that must reach a person whose app is closed. */
  alsoByMail?: boolean;
}

export const sendPushTask = defineTask<NotificationText & { userIds: string[]; data: PushData }>({
  name: "sendPush",
  run: ({ pushGateway }, { userIds, title, body, data }) => pushGateway.send(userIds, title, body, data)
});

/** Enqueues a push in each active recipient's language. Delivery follows the commit and cannot fail the write. */
export async function notifyMembers(
  { db, dependencies }: { db: Db; dependencies: ServerDependencies },
  { membershipIds, text, alsoByMail, ...data }: Notification
): Promise<void> {
  const users = await db
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "memberships.userId")
    .select(["users.id", "users.email", "users.language"])
    .where("memberships.orgId", "=", data.orgId)
    .where("memberships.active", "=", true)
    .where(isAnyOf("memberships.id", membershipIds))
    .execute();

  for (const language of languages) {
    const recipients = users.filter((user) => (user.language ?? "en") === language);
    if (recipients.length === 0) continue;
    const { title, body } = text[language];
    await enqueueTasks(db, sendPushTask, [{ userIds: recipients.map(({ id }) => id), title, body, data }]);
    if (!alsoByMail) continue;
    const mailText = `${body}\n\n${dependencies.config.publicUrl}/app/\n`;
    await enqueueTasks(
      db,
      sendMailTask,
      recipients.map(({ email }) => ({ to: email, subject: title, text: mailText }))
    );
  }
}
