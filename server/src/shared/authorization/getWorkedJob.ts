import { createNotFoundError } from "@crewpost/core/api/errors";
import { sql } from "kysely";
import type { Db } from "../database/database";
import type { Member } from "./authenticateToken";
import { isJobInScope } from "./scope";

/** A job in scope, or one where the member has had a shift or an accepted punch. For writes that may sync late. */
export function getWorkedJob(db: Db, member: Member, jobId: string): Promise<{ timezone: string }> {
  const isOwnAtJob = sql`employee_id = ${member.id} and job_id = jobs.id`;
  return db
    .selectFrom("jobs")
    .select("timezone")
    .where((eb) => eb.and({ id: jobId, orgId: member.orgId }))
    .where(
      sql<boolean>`(${isJobInScope(member, jobId)}
        or exists(select from shifts where ${isOwnAtJob})
        or exists(select from punches where ${isOwnAtJob} and status = 'accepted'))`
    )
    .executeTakeFirstOrThrow(() => createNotFoundError("job", jobId));
}
