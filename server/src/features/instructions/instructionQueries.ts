import { hasAccess } from "@crewpost/core/api/access";
import type { Page, PageQuery } from "@crewpost/core/api/list";
import { instructionRoutes } from "@crewpost/core/instructions/routes";
import type {
  InstructionSection,
  InstructionStatus,
  InstructionVersion,
  SiteInstructions
} from "@crewpost/core/instructions/schemas";
import { listSectionFileIds } from "@crewpost/core/instructions/versioning";
import { type Expression, type RawBuilder, type SelectQueryBuilder, sql } from "kysely";
import { getJobInScope, includeShiftJobs, isJobInScope } from "../../shared/authorization/scope";
import type { Db } from "../../shared/database/database";
import { isAnyOf } from "../../shared/database/expressions";
import { fetchPage } from "../../shared/database/fetchPage";
import type { DB } from "../../shared/database/schema.generated";
import type { MemberContext } from "../../shared/http/bindRoute";

export const sectionsColumn = sql.ref<InstructionSection[]>("sections").as("sections");

export function selectVersions(
  db: Db
): SelectQueryBuilder<DB, "instructionVersions" | "memberships", Omit<InstructionVersion, "sections">> {
  return db
    .selectFrom("instructionVersions")
    .innerJoin("memberships", "memberships.id", "publishedBy")
    .select([
      "instructionVersions.id",
      "version",
      "changeNote",
      "publishedAt",
      "memberships.name as publishedByName"
    ]);
}

function selectAcknowledgedVersion(jobId: Expression<string>, employeeId: string): RawBuilder<number> {
  return sql`(select coalesce(max(a.version), 0) from instruction_acknowledgements a
    where a.job_id = ${jobId} and a.employee_id = ${employeeId})`;
}

export async function getInstructions(
  { db, member }: MemberContext,
  jobId: string
): Promise<SiteInstructions> {
  const { name: jobName, timezone } = await getJobInScope(db, includeShiftJobs(member), jobId);
  const latest = await selectVersions(db)
    .select([sectionsColumn, selectAcknowledgedVersion(sql.val(jobId), member.id).as("acknowledgedVersion")])
    .where("jobId", "=", jobId)
    .orderBy("version", "desc")
    .limit(1)
    .executeTakeFirst();
  const { version = 0, acknowledgedVersion = 0 } = latest ?? {};
  return { jobId, jobName, timezone, version, acknowledgedVersion, latest: latest ?? null };
}

/** An admin has every job in scope, but works only at those of their own shifts. */
export function listInstructionStatuses(
  { db, member }: MemberContext,
  pageQuery: PageQuery
): Promise<Page<InstructionStatus>> {
  const latestVersion = sql<number>`(select max(version) from instruction_versions where job_id = jobs.id)`;
  const statuses = db
    .selectFrom("jobs")
    .select([
      "id as jobId",
      latestVersion.as("version"),
      selectAcknowledgedVersion(sql.ref("jobs.id"), member.id).as("acknowledgedVersion")
    ])
    .where(isAnyOf("id", [...(member.jobIds ?? []), ...member.shiftJobIds]))
    .where("archivedAt", "is", null)
    .where(latestVersion, ">", 0);
  return fetchPage(statuses, pageQuery, ["id"]);
}

/** A file that only an earlier version refers to is for those who may read the history. */
export async function canReadInstructionFile(
  context: MemberContext,
  jobId: string,
  fileId: string
): Promise<boolean> {
  const { member } = context;
  if (hasAccess(member, instructionRoutes.getInstructionVersion.access) && isJobInScope(member, jobId))
    return true;
  if (!hasAccess(member, instructionRoutes.getInstructions.access)) return false;
  if (!isJobInScope(includeShiftJobs(member), jobId)) return false;
  const { latest } = await getInstructions(context, jobId);
  return listSectionFileIds(latest?.sections ?? []).includes(fileId);
}
