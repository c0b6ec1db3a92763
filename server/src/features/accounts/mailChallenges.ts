import { randomInt } from "node:crypto";
import { buildMailLink, type LinkPurpose } from "@crewpost/core/accounts/links";
import { addMilliseconds, dayMs, hourMs, minuteMs } from "@crewpost/core/time/durations";
import { generateToken, hashSha256 } from "../../shared/authorization/secrets";
import type { Db } from "../../shared/database/database";
import type { ServerDependencies } from "../../shared/dependencies";

const maxCodeAttemptCount = 5;

const lifetimeMsByPurpose: Record<LinkPurpose, number> = {
  "sign-in": 10 * minuteMs,
  invitation: 7 * dayMs,
  "email-change": hourMs
};

interface ChallengeRecipient {
  userId: string;
  email: string;
}

/** Called by the task that sends the mail, so the secrets are stored only as hashes and their lifetime starts at sending. */
export async function createMailChallenge(
  { database, clock, config }: ServerDependencies,
  purpose: LinkPurpose,
  { userId, email }: ChallengeRecipient
): Promise<{ link: string; code: string }> {
  const token = generateToken();
  const code = randomInt(100_000_000).toString().padStart(8, "0");
  await database.db
    .insertInto("mailChallenges")
    .values({
      userId,
      email,
      purpose,
      tokenHash: hashSha256(token),
      codeHash: purpose === "sign-in" ? hashSha256(code) : null,
      expiresAt: addMilliseconds(clock.getInstant(), lifetimeMsByPurpose[purpose])
    })
    .execute();
  return { link: buildMailLink(config.publicUrl, { purpose, token }), code };
}

export function consumeChallenge(
  db: Db,
  tokenHash: Buffer,
  purposes: LinkPurpose[],
  now: string
): Promise<(ChallengeRecipient & { purpose: LinkPurpose }) | undefined> {
  return db
    .deleteFrom("mailChallenges")
    .where("tokenHash", "=", tokenHash)
    .where("purpose", "in", purposes)
    .where("expiresAt", ">", now)
    .returning(["userId", "email", "purpose"])
    .executeTakeFirst();
}

/** Spends one attempt on each live code of `email`. Call it outside a transaction, so that a failure still counts. */
export async function findTokenHashByCode(
  db: Db,
  email: string,
  code: string,
  now: string
): Promise<Buffer | undefined> {
  const challenges = await db
    .updateTable("mailChallenges")
    .set((eb) => ({ attemptCount: eb("attemptCount", "+", 1) }))
    .where("email", "=", email)
    .where("purpose", "=", "sign-in")
    .where("expiresAt", ">", now)
    .where("attemptCount", "<", maxCodeAttemptCount)
    .returning(["tokenHash", "codeHash"])
    .execute();
  return challenges.find(({ codeHash }) => codeHash?.equals(hashSha256(code)))?.tokenHash;
}
