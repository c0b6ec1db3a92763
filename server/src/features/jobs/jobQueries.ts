import { allowAdmins, allowStaff, hasAccess } from "@crewpost/core/api/access";
import { createNotFoundError } from "@crewpost/core/api/errors";
import type { Page, PageQuery } from "@crewpost/core/api/list";
import type { Job } from "@crewpost/core/jobs/schemas";
import type { SelectQueryBuilder } from "kysely";
import type { Member } from "../../shared/authorization/authenticateToken";
import { includeShiftJobs, isJobInScope, matchesJobScope } from "../../shared/authorization/scope";
import type { Db } from "../../shared/database/database";
import { fetchPage } from "../../shared/database/fetchPage";
import type { DB } from "../../shared/database/schema.generated";

function selectJobs(db: Db, member: Member): SelectQueryBuilder<DB, "jobs" | "customerAccounts", Job> {
  return db
    .selectFrom("jobs")
    .innerJoin("customerAccounts", "customerAccounts.id", "jobs.customerAccountId")
    .selectAll("jobs")
    .select("customerAccounts.name as customerName")
    .where(matchesJobScope(includeShiftJobs(member), "jobs", "id"));
}

/** Leaves out the fields that `member` may not see. A shift at a job does not extend `budget.view` to it. */
function redactJob(
  { accessNotes, budgetAmount, actualCost, billedAmount, ...job }: Job,
  member: Member
): Job {
  const canReadBudget = hasAccess(member, allowStaff("budget.view")) && isJobInScope(member, job.id);
  return {
    ...job,
    ...(hasAccess(member, [...allowAdmins(), ...allowStaff("jobs.view")]) && { accessNotes }),
    ...(canReadBudget && { budgetAmount, actualCost, billedAmount })
  };
}

export async function listJobs(db: Db, member: Member, pageQuery: PageQuery): Promise<Page<Job>> {
  const page = await fetchPage(selectJobs(db, member).where("jobs.archivedAt", "is", null), pageQuery, [
    "jobs.sortName",
    "jobs.id"
  ]);
  return { ...page, items: page.items.map((job) => redactJob(job, member)) };
}

export async function getJob(db: Db, member: Member, id: string): Promise<Job> {
  const job = await selectJobs(db, member)
    .where("jobs.id", "=", id)
    .executeTakeFirstOrThrow(() => createNotFoundError("job", id));
  return redactJob(job, member);
}
