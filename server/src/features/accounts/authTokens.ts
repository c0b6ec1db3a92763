import type { AuthToken } from "@crewpost/core/accounts/schemas";
import { generateToken, hashSha256 } from "../../shared/authorization/secrets";
import type { Db } from "../../shared/database/database";

export async function issueAuthToken(
  db: Db,
  userId: string,
  now: string,
  method: "password" | "mail"
): Promise<AuthToken> {
  const token = generateToken();
  await db
    .insertInto("authTokens")
    .values({
      tokenHash: hashSha256(token),
      userId,
      lastUsedAt: now,
      emailVerifiedAt: method === "mail" ? now : null
    })
    .execute();
  const { passwordHash } = await db
    .selectFrom("users")
    .select("passwordHash")
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();
  return { token, userId, hasPassword: passwordHash !== null };
}
