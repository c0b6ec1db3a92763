import { HttpError } from "@crewpost/core/api/errors";
import { sql } from "kysely";
import type { Member } from "../../shared/authorization/authenticateToken";
import type { Database, Db } from "../../shared/database/database";
import { consumeRateLimits } from "../../shared/http/rateLimits";

/** Stands for a file's row and thumbnail, so that the quota also bounds the number of tiny files. */
const fileOverheadBytes = 20_000;

/** An admin uploads a pay stub for every employee before any record refers to one. */
function getUploadLimits({ role }: Member): { maxCountPerHour: number; maxOwnerlessBytes: number } {
  return role === "admin"
    ? { maxCountPerHour: 20_000, maxOwnerlessBytes: 5e9 }
    : { maxCountPerHour: 2000, maxOwnerlessBytes: 5e8 };
}

/** A phone's queue retries after the 429. */
export function consumeUploadRateLimit(database: Database, member: Member): Promise<void> {
  const maxCount = getUploadLimits(member).maxCountPerHour;
  return consumeRateLimits(database, [
    { name: "uploads-by-member", subject: member.id, maxCount, windowSeconds: 3600 }
  ]);
}

/** Call it in the transaction that inserted a file. The lock makes concurrent uploads count each other. */
export async function assertWithinUploadQuota(transaction: Db, member: Member): Promise<void> {
  const { maxOwnerlessBytes } = getUploadLimits(member);
  await sql`select pg_advisory_xact_lock(hashtext('uploads'), hashtext(${member.id}))`.execute(transaction);
  const { ownerlessBytes } = await transaction
    .selectFrom("files")
    .select(sql<number>`sum(byte_count + ${fileOverheadBytes})`.as("ownerlessBytes"))
    .where("uploadedBy", "=", member.id)
    .where("ownerId", "is", null)
    .executeTakeFirstOrThrow();
  if (ownerlessBytes <= maxOwnerlessBytes) return;
  throw new HttpError(
    413,
    "upload_quota_exceeded",
    `the caller's uploads without a record would exceed the limit of ${maxOwnerlessBytes} bytes`
  );
}
