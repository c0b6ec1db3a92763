import { addMilliseconds, dayMs } from "@crewpost/core/time/durations";
import type { Language } from "@crewpost/core/values/fields";
import { tokenIdleDays } from "../../shared/authorization/authenticateToken";
import { defineTask } from "../../shared/tasks/defineTask";
import { createMailChallenge } from "./mailChallenges";
import { buildEmailChangeMail, buildMagicLinkMail } from "./mailTexts";

/** The account is looked up here, so the request takes the same time whether or not it exists. */
export const sendMagicLinkTask = defineTask<{ email: string; language?: Language }>({
  name: "sendMagicLink",
  getDataSubject: ({ email }) => email,
  async run(dependencies, { email, language }) {
    const user = await dependencies.database.db
      .selectFrom("users")
      .select(["id", "language"])
      .where("email", "=", email)
      .executeTakeFirst();
    if (!user) return;
    const { link, code } = await createMailChallenge(dependencies, "sign-in", { userId: user.id, email });
    await dependencies.mailer.sendMail({
      to: email,
      ...buildMagicLinkMail(link, code)[language ?? user.language ?? "en"]
    });
  }
});

export const sendEmailChangeLinkTask = defineTask<{ userId: string; email: string; language: Language }>({
  name: "sendEmailChangeLink",
  getDataSubject: ({ userId }) => userId,
  async run(dependencies, { language, ...recipient }) {
    const { link } = await createMailChallenge(dependencies, "email-change", recipient);
    await dependencies.mailer.sendMail({ to: recipient.email, ...buildEmailChangeMail(link)[language] });
  }
});

export const deleteExpiredCredentialsTask = defineTask({
  name: "deleteExpiredCredentials",
  schedule: "17 * * * *",
  async run({ database: { db }, clock }) {
    const now = clock.getInstant();
    const idleCutoff = addMilliseconds(now, -tokenIdleDays * dayMs);
    await db.deleteFrom("mailChallenges").where("expiresAt", "<", now).execute();
    await db.deleteFrom("authTokens").where("lastUsedAt", "<", idleCutoff).execute();
    await db.deleteFrom("rateLimits").where("expire", "<", Date.parse(now)).execute();
  }
});
