import { createNotFoundError } from "@crewpost/core/api/errors";
import type { Db } from "../database/database";
import { isAnyOf } from "../database/expressions";
import type { Member } from "./authenticateToken";
import { matchesJobScope } from "./scope";

export async function requireJobsInScope(db: Db, member: Member, jobIds: readonly string[]): Promise<void> {
  const jobs = await db
    .selectFrom("jobs")
    .select("id")
    .where(isAnyOf("id", jobIds))
    .where(matchesJobScope(member, "jobs", "id"))
    .execute();
  const foundIds = new Set(jobs.map(({ id }) => id));
  const missingId = jobIds.find((id) => !foundIds.has(id));
  if (missingId) throw createNotFoundError("job", missingId);
}
