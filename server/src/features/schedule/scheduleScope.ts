import { createNotFoundError, HttpError } from "@crewpost/core/api/errors";
import { matchesJobScope, matchesPeopleScope } from "../../shared/authorization/scope";
import { isAnyOf } from "../../shared/database/expressions";
import type { MemberContext } from "../../shared/http/bindRoute";

/** Requires each employee to be active staff in the caller's scope. Null stands for an open shift. */
export async function requireAssignableEmployees(
  { db, member }: MemberContext,
  employeeIds: readonly (string | null)[]
): Promise<void> {
  const ids = [...new Set(employeeIds)].filter((id) => id !== null);
  const employees = await db
    .selectFrom("memberships")
    .select(["id", "active"])
    .where(isAnyOf("id", ids))
    .where("role", "<>", "customer")
    .where(matchesPeopleScope(member, "memberships", "id"))
    .execute();
  const isActiveById = new Map(employees.map(({ id, active }) => [id, active]));
  for (const id of ids) {
    if (!isActiveById.has(id)) throw createNotFoundError("employee", id);
    if (!isActiveById.get(id))
      throw new HttpError(409, "membership_inactive", `employeeId ${id} has active false`);
  }
}

/** Adds its job's time zone to each item, requiring the job to be unarchived and in the caller's scope. */
export async function joinSchedulableJobs<Item extends { jobId: string }>(
  { db, member }: MemberContext,
  items: readonly Item[]
): Promise<(Item & { timezone: string })[]> {
  const jobs = await db
    .selectFrom("jobs")
    .select(["id", "timezone", "archivedAt"])
    .where(isAnyOf("id", [...new Set(items.map(({ jobId }) => jobId))]))
    .where(matchesJobScope(member, "jobs", "id"))
    .execute();
  const jobsById = new Map(jobs.map((job) => [job.id, job]));
  return items.map((item) => {
    const job = jobsById.get(item.jobId);
    if (!job) throw createNotFoundError("job", item.jobId);
    if (job.archivedAt)
      throw new HttpError(409, "job_archived", `job ${job.id} has archivedAt ${job.archivedAt}`);
    return { ...item, timezone: job.timezone };
  });
}
