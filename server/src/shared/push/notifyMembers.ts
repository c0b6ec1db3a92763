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

type NotificationContext = { db: Db; dependencies: ServerDependencies };

/** `notifyMembers` for any number of notifications, in three statements. */
export async function enqueueNotifications(
  { db, dependencies }: NotificationContext,
  notifications: readonly Notification[],
  priority?: number
): Promise<void> {
  const users = await db
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "memberships.userId")
    .select(["users.id", "users.email", "users.language", "memberships.id as membershipId", "orgId"])
    .where("memberships.active", "=", true)
    .where(
      isAnyOf(
        "memberships.id",
        notifications.flatMap(({ membershipIds }) => membershipIds)
      )
    )
    .execute();
  const usersByMembershipId = new Map(users.map((user) => [user.membershipId, user]));

  const messages = notifications.flatMap(({ membershipIds, text, alsoByMail, ...data }) => {
    const members = [...new Set(membershipIds)]
      .flatMap((membershipId) => usersByMembershipId.get(membershipId) ?? [])
      .filter(({ orgId }) => orgId === data.orgId);
    return languages.flatMap((language) => {
      const recipients = members.filter((user) => (user.language ?? "en") === language);
      return recipients.length > 0 ? { ...text[language], recipients, alsoByMail, data } : [];
    });
  });
  const pushes = messages.map(({ recipients, title, body, data }) => ({
    userIds: recipients.map(({ id }) => id),
    title,
    body,
    data
  }));
  const mails = messages.flatMap(({ recipients, title, body, alsoByMail }) => {
    const text = `${body}\n\n${dependencies.config.publicUrl}/app/\n`;
    return alsoByMail
      ? recipients.map(({ id, email }) => ({ userId: id, mail: { to: email, subject: title, text } }))
      : [];
  });
  await enqueueTasks(db, sendPushTask, pushes, priority);
  await enqueueTasks(db, sendMailTask, mails, priority);
}

/** Enqueues a push in each active recipient's language. Delivery follows the commit and cannot fail the write. */
export function notifyMembers(context: NotificationContext, notification: Notification): Promise<void> {
  return enqueueNotifications(context, [notification]);
}
