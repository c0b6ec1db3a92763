import { type Language, languages } from "@crewpost/core/values/fields";
import { type SelectQueryBuilder, sql } from "kysely";
import type { Db } from "../../shared/database/database";
import { isAnyOf } from "../../shared/database/expressions";
import type { DB } from "../../shared/database/schema.generated";
import type { MemberContext } from "../../shared/http/bindRoute";
import { bulkTaskPriority, defineTask, enqueueTasks } from "../../shared/tasks/defineTask";
import { createMailChallenge } from "../accounts/mailChallenges";

function buildInvitationMail(
  organisationName: string,
  link: string
): Record<Language, { subject: string; text: string }> {
  return {
    en: {
      subject: `${organisationName} invited you to Crewpost`,
      text: `${organisationName} has given you access to Crewpost. Open this link to get started:\n${link}\n\nThe link works once, for 7 days. In the app you can also choose "E-mail me a code".\n`
    },
    es: {
      subject: `${organisationName} te invitó a Crewpost`,
      text: `${organisationName} te dio acceso a Crewpost. Abre este enlace para empezar:\n${link}\n\nEl enlace sirve una sola vez, durante 7 días. En la aplicación también puedes elegir "Enviarme un código".\n`
    }
  };
}

export const sendInvitationTask = defineTask<{ membershipId: string }>({
  name: "sendInvitation",
  priority: bulkTaskPriority,
  async run(dependencies, { membershipId }) {
    const invitee = await dependencies.database.db
      .selectFrom("memberships")
      .innerJoin("users", "users.id", "memberships.userId")
      .innerJoin("organisations", "organisations.id", "memberships.orgId")
      .select([
        "memberships.userId",
        "users.email",
        "users.language",
        "organisations.name as organisationName"
      ])
      .where("memberships.id", "=", membershipId)
      .where("memberships.active", "=", true)
      .executeTakeFirst();
    if (!invitee) return;
    const { link } = await createMailChallenge(dependencies, "invitation", invitee);
    const mails = buildInvitationMail(invitee.organisationName, link);
    // A new user's language is unknown, so their invitation holds every language.
    const text = (invitee.language ? [invitee.language] : languages)
      .map((language) => mails[language].text)
      .join("\n---\n\n");
    await dependencies.mailer.sendMail({
      to: invitee.email,
      subject: mails[invitee.language ?? "en"].subject,
      text
    });
  }
});

/** A `where` condition on `memberships`: an imported person who has neither been invited nor signed in. */
export const isUninvited = sql<boolean>`(memberships.invited_at is null and memberships.opened_at is null)`;

export function selectUninvitedMembers({
  db,
  member
}: MemberContext): SelectQueryBuilder<DB, "memberships", object> {
  return db
    .selectFrom("memberships")
    .where("orgId", "=", member.orgId)
    .where("active", "=", true)
    .where(isUninvited);
}

export async function inviteMembers(db: Db, membershipIds: readonly string[], now: string): Promise<void> {
  await db.updateTable("memberships").set({ invitedAt: now }).where(isAnyOf("id", membershipIds)).execute();
  await enqueueTasks(
    db,
    sendInvitationTask,
    membershipIds.map((membershipId) => ({ membershipId }))
  );
}
