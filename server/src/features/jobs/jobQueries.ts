import { allowAdmins, allowStaff, hasAccess } from "@crewpost/core/api/access";
import { createNotFoundError } from "@crewpost/core/api/errors";
import type { Page, PageQuery } from "@crewpost/core/api/list";
import { budgetAccess } from "@crewpost/core/jobs/routes";
import type { Job, JobContact, JobOption, JobSummary } from "@crewpost/core/jobs/schemas";
import { type SelectQueryBuilder, sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import type { Member } from "../../shared/authorization/authenticateToken";
import { includeShiftJobs, isJobInScope, matchesJobScope } from "../../shared/authorization/scope";
import type { Db } from "../../shared/database/database";
import { isAnyOf } from "../../shared/database/expressions";
import { fetchPage } from "../../shared/database/fetchPage";
import type { DB } from "../../shared/database/schema.generated";

const maxOfflineJobCount = 250;
/** In characters of JSON. The phone's cache holds 3,000,000 in all. */
const maxOfflineJobsSize = 600_000;

type JobQuery<Row> = SelectQueryBuilder<DB, "jobs", Row>;

function selectJobSummaries(db: Db, member: Member): JobQuery<JobSummary & JobOption> {
  return db
    .selectFrom("jobs")
    .select([
      "id",
      "name",
      "jobNumber",
      "customerAccountId",
      sql<string>`(select name from customer_accounts where id = jobs.customer_account_id)`.as(
        "customerName"
      ),
      "address",
      "lat",
      "lng",
      "geofenceMeters",
      "timezone"
    ])
    .where(matchesJobScope(member, "jobs", "id"));
}

function selectJobs(db: Db, member: Member): JobQuery<Job> {
  return selectJobSummaries(db, includeShiftJobs(member)).select((eb) => [
    "orgId",
    "archivedAt",
    "accessNotes",
    "budgetAmount",
    "actualCost",
    "billedAmount",
    eb.ref("contacts").$castTo<JobContact[]>().as("contacts"),
    jsonArrayFrom(
      eb
        .selectFrom("scheduledWork")
        .select(["scheduledWork.id", "title", "notes", "frequency", "startDate", "endDate"])
        .whereRef("jobId", "=", "jobs.id")
        .orderBy("startDate")
        .orderBy("title")
    ).as("scheduledWork")
  ]);
}

/** Leaves out the fields that `member` may not see. A shift at a job does not extend `budget.view` to it. */
function redactJob(
  { accessNotes, budgetAmount, actualCost, billedAmount, ...job }: Job,
  member: Member
): Job {
  const isStaffReader = hasAccess(member, [...allowAdmins(), ...allowStaff("jobs.view")]);
  const canReadBudget = hasAccess(member, budgetAccess) && isJobInScope(member, job.id);
  return {
    ...job,
    contacts: job.contacts.filter(({ staffOnly }) => isStaffReader || !staffOnly),
    ...(isStaffReader && { accessNotes }),
    ...(canReadBudget && { budgetAmount, actualCost, billedAmount })
  };
}

export function listJobSummaries(
  db: Db,
  member: Member,
  pageQuery: PageQuery
): Promise<Page<JobSummary & JobOption>> {
  const jobs = selectJobSummaries(db, member).where("archivedAt", "is", null);
  return fetchPage(jobs, pageQuery, ["sortName", "id"]);
}

export async function listJobs(
  db: Db,
  member: Member,
  { archived, ...pageQuery }: PageQuery & { archived: boolean }
): Promise<Page<Job>> {
  const jobs = selectJobs(db, member).where("archivedAt", archived ? "is not" : "is", null);
  const page = await fetchPage(jobs, pageQuery, ["sortName", "id"]);
  return { ...page, items: page.items.map((job) => redactJob(job, member)) };
}

/** As many whole jobs as the phone's cache can hold, starting with the member's shifts and assignments. */
export async function listOfflineJobs(db: Db, member: Member): Promise<Job[]> {
  const jobs = await selectJobs(db, member)
    .where("archivedAt", "is", null)
    .orderBy(isAnyOf("jobs.id", member.shiftJobIds), "desc")
    .orderBy(sql`jobs.id in (select job_id from membership_jobs where membership_id = ${member.id})`, "desc")
    .orderBy("sortName")
    .limit(maxOfflineJobCount)
    .execute();
  let totalSize = 0;
  return jobs
    .map((job) => redactJob(job, member))
    .filter((job) => (totalSize += JSON.stringify(job).length) <= maxOfflineJobsSize);
}

export async function getJob(db: Db, member: Member, id: string): Promise<Job> {
  const job = await selectJobs(db, member)
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => createNotFoundError("job", id));
  return redactJob(job, member);
}
