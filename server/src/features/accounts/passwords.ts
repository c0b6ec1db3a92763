import { minPasswordLength } from "@crewpost/core/accounts/schemas";
import { createFieldError } from "@crewpost/core/api/errors";
import { hash, hashSync, verify } from "@node-rs/argon2";
import { dictionary } from "@zxcvbn-ts/language-common";
import { generateToken } from "../../shared/authorization/secrets";
import type { RequestContext } from "../../shared/http/bindRoute";
import { consumeRateLimits, refundRateLimits } from "../../shared/http/rateLimits";
import { listPasswordLimits } from "./signInLimits";

const commonPasswords = new Set(
  dictionary.passwords.filter((password) => password.length >= minPasswordLength)
);

/** Verified in place of a missing hash, so that response time does not show whether an address has an account. */
const decoyPasswordHash = hashSync(generateToken());

/** Returns an argon2id hash, or throws 400 for a common or repetitive password. */
export async function hashNewPassword(password: string): Promise<string> {
  if (commonPasswords.has(password.toLowerCase()) || /^(.{1,3})\1+$/su.test(password)) {
    throw createFieldError(
      "newPassword",
      "password_too_common",
      "newPassword is a common or repetitive password"
    );
  }
  return hash(password);
}

/** Returns the user's id if `password` is theirs. Failures count against the sign-in limits. */
export async function verifyPassword(
  { db, ip, dependencies }: RequestContext,
  email: string,
  password: string
): Promise<string | null> {
  const limits = listPasswordLimits(email, ip);
  await consumeRateLimits(dependencies.database, limits);
  const user = await db
    .selectFrom("users")
    .select(["id", "passwordHash"])
    .where("email", "=", email)
    .executeTakeFirst();
  const isMatch = await verify(user?.passwordHash ?? decoyPasswordHash, password);
  if (!user || !isMatch) return null;
  await refundRateLimits(dependencies.database, limits);
  return user.id;
}
