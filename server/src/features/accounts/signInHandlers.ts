import { accountRoutes } from "@crewpost/core/accounts/routes";
import { HttpError } from "@crewpost/core/api/errors";
import { hashSha256 } from "../../shared/authorization/secrets";
import { bindRoute } from "../../shared/http/bindRoute";
import { consumeRateLimits, refundRateLimits } from "../../shared/http/rateLimits";
import { enqueueTasks } from "../../shared/tasks/defineTask";
import { issueAuthToken } from "./authTokens";
import { consumeChallenge, findTokenHashByCode } from "./mailChallenges";
import { verifyPassword } from "./passwords";
import { listMailLimits } from "./signInLimits";
import { sendMagicLinkTask } from "./tasks";

export const signInHandlers = [
  bindRoute(
    accountRoutes.signInWithPassword,
    async (context) => {
      const userId = await verifyPassword(context, context.body.email, context.body.password);
      if (!userId)
        throw new HttpError(401, "invalid_credentials", "email and password do not match an account");
      return issueAuthToken(context.db, userId, context.now, "password");
    },
    { managesTransaction: true }
  ),

  bindRoute(
    accountRoutes.requestMagicLink,
    async ({ db, body, ip, dependencies }) => {
      await consumeRateLimits(dependencies.database, listMailLimits(body.email, ip));
      await enqueueTasks(db, sendMagicLinkTask, [body]);
      return {};
    },
    { managesTransaction: true }
  ),

  bindRoute(
    accountRoutes.verifyMagicLink,
    async ({ db, body, now, ip, dependencies: { database } }) => {
      const tokenHash =
        "token" in body ? hashSha256(body.token) : await findTokenHashByCode(db, body.email, body.code, now);
      const { challenge, authToken } = await database.runTransaction(async (transaction) => {
        const challenge =
          tokenHash && (await consumeChallenge(transaction, tokenHash, ["sign-in", "invitation"], now));
        if (!challenge)
          throw new HttpError(
            401,
            "token" in body ? "invalid_link" : "invalid_code",
            "token or code is wrong, used or expired"
          );
        return { challenge, authToken: await issueAuthToken(transaction, challenge.userId, now, "mail") };
      });
      if (challenge.purpose === "sign-in")
        await refundRateLimits(database, listMailLimits(challenge.email, ip));
      return authToken;
    },
    { managesTransaction: true }
  ),

  bindRoute(accountRoutes.signOut, async ({ db, user, revalidateSockets }) => {
    await db.deleteFrom("authTokens").where("tokenHash", "=", user.tokenHash).execute();
    revalidateSockets({ userId: user.id });
    return {};
  })
];
