import { accountRoutes } from "@crewpost/core/accounts/routes";
import type { User } from "@crewpost/core/accounts/schemas";
import { createFieldError, HttpError } from "@crewpost/core/api/errors";
import { getElapsedMs, minuteMs } from "@crewpost/core/time/durations";
import { hashSha256 } from "../../shared/authorization/secrets";
import { bindRoute, type UserContext } from "../../shared/http/bindRoute";
import { consumeRateLimits } from "../../shared/http/rateLimits";
import { sendMailTask } from "../../shared/mail/sendMailTask";
import { enqueueTasks } from "../../shared/tasks/defineTask";
import { consumeChallenge } from "./mailChallenges";
import { buildEmailChangedMail } from "./mailTexts";
import { hashNewPassword, verifyPassword } from "./passwords";
import { listEmailChangeLimits } from "./signInLimits";
import { sendEmailChangeLinkTask } from "./tasks";

const recentVerificationMs = 10 * minuteMs;

async function getUser({ db, user, now }: UserContext): Promise<User> {
  const { passwordHash, emailVerifiedAt, ...details } = await db
    .selectFrom("users")
    .innerJoin("authTokens", "authTokens.userId", "users.id")
    .selectAll("users")
    .select("authTokens.emailVerifiedAt")
    .where("authTokens.tokenHash", "=", user.tokenHash)
    .executeTakeFirstOrThrow(() => new HttpError(401, "unauthenticated", "bearer token was revoked"));
  return {
    ...details,
    hasPassword: passwordHash !== null,
    isRecentlyVerified: emailVerifiedAt !== null && getElapsedMs(emailVerifiedAt, now) <= recentVerificationMs
  };
}

/** A change of credentials needs the current password, or a link or code sign-in within the last 10 minutes. */
async function reauthenticateUser(context: UserContext, currentPassword: string | null): Promise<User> {
  const user = await getUser(context);
  if (user.isRecentlyVerified) return user;
  if (currentPassword === null) {
    throw createFieldError(
      "currentPassword",
      "reauthentication_required",
      "currentPassword or a link sign-in within 10 minutes is required"
    );
  }
  if (await verifyPassword(context, user.email, currentPassword)) return user;
  throw createFieldError("currentPassword", "wrong_password", "currentPassword does not match");
}

export const profileHandlers = [
  bindRoute(accountRoutes.getUser, getUser),

  bindRoute(accountRoutes.updateContactDetails, async (context) => {
    await context.db.updateTable("users").set(context.body).where("id", "=", context.user.id).execute();
    return getUser(context);
  }),

  bindRoute(accountRoutes.updateLanguage, async ({ db, user, body }) => {
    await db.updateTable("users").set(body).where("id", "=", user.id).execute();
    return {};
  }),

  bindRoute(
    accountRoutes.changePassword,
    async (context) => {
      const { dependencies, user, body } = context;
      await reauthenticateUser(context, body.currentPassword);
      const passwordHash = await hashNewPassword(body.newPassword);
      await dependencies.database.runTransaction(async (transaction) => {
        await transaction.updateTable("users").set({ passwordHash }).where("id", "=", user.id).execute();
        await transaction
          .deleteFrom("authTokens")
          .where("userId", "=", user.id)
          .where("tokenHash", "<>", user.tokenHash)
          .execute();
        // A pending e-mail change may have been requested by whoever knew the old password.
        await transaction
          .deleteFrom("mailChallenges")
          .where("userId", "=", user.id)
          .where("purpose", "=", "email-change")
          .execute();
      });
      context.revalidateSockets({ userId: user.id });
      return {};
    },
    { managesTransaction: true }
  ),

  bindRoute(
    accountRoutes.requestEmailChange,
    async (context) => {
      const user = await reauthenticateUser(context, context.body.currentPassword);
      await consumeRateLimits(context.dependencies.database, listEmailChangeLimits(user.id));
      await enqueueTasks(context.db, sendEmailChangeLinkTask, [
        { userId: user.id, email: context.body.email, language: user.language ?? "en" }
      ]);
      return {};
    },
    { managesTransaction: true }
  ),

  bindRoute(accountRoutes.confirmEmailChange, async ({ db, body, now, revalidateSockets }) => {
    const challenge = await consumeChallenge(db, hashSha256(body.token), ["email-change"], now);
    if (!challenge) throw new HttpError(401, "invalid_link", "token is wrong, used or expired");
    const { userId, email } = challenge;
    const previous = await db
      .selectFrom("users")
      .select(["email", "language"])
      .where("id", "=", userId)
      .executeTakeFirstOrThrow();
    await db.updateTable("users").set({ email }).where("id", "=", userId).execute();
    // Links mailed to the previous address stop working.
    await db.deleteFrom("mailChallenges").where("userId", "=", userId).execute();
    await enqueueTasks(db, sendMailTask, [
      { userId, mail: { to: previous.email, ...buildEmailChangedMail(email)[previous.language ?? "en"] } }
    ]);
    revalidateSockets({ userId });
    return {};
  })
];
