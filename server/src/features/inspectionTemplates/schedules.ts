import { createFieldError } from "@crewpost/core/api/errors";
import type { Page, PageQuery } from "@crewpost/core/api/list";
import { inspectionScheduleTopic } from "@crewpost/core/inspectionTemplates/routes";
import type { InspectionSchedule, InspectionScheduleInput } from "@crewpost/core/inspectionTemplates/schemas";
import { getNextDueDate, isTemplateForJob } from "@crewpost/core/inspectionTemplates/templateRules";
import { sql } from "kysely";
import { matchesJobScope } from "../../shared/authorization/scope";
import { fetchPage } from "../../shared/database/fetchPage";
import type { MemberContext } from "../../shared/http/bindRoute";
import { getTemplate } from "./templateQueries";

/** A schedule is suspended while its job or template is archived, or the template is not for the job. */
export function listSchedules(
  { db, member }: MemberContext,
  query: PageQuery
): Promise<Page<InspectionSchedule>> {
  const schedules = db
    .selectFrom("inspectionSchedules as schedules")
    .innerJoin("jobs", "jobs.id", "schedules.jobId")
    .innerJoin("inspectionTemplates as templates", "templates.id", "schedules.templateId")
    .innerJoin("inspectionTemplateVersions as versions", (join) =>
      join
        .onRef("versions.templateId", "=", "templates.id")
        .onRef("versions.version", "=", "templates.version")
    )
    .selectAll("schedules")
    .select(["jobs.name as jobName", "jobs.timezone", "versions.name as templateName"])
    .where(matchesJobScope(member, "schedules"))
    .where("jobs.archivedAt", "is", null)
    .where("templates.archivedAt", "is", null)
    .where(sql<boolean>`(versions.job_ids = '{}' or jobs.id = any(versions.job_ids))`);
  return fetchPage(schedules, query, ["schedules.dueDate", "schedules.jobId"]);
}

export async function setSchedules(
  { db, member, publishChange }: MemberContext,
  { jobIds, ...schedule }: InspectionScheduleInput
): Promise<void> {
  const template = await getTemplate(db, member.orgId, schedule.templateId);
  if (template.archivedAt || !jobIds.every((jobId) => isTemplateForJob(template, jobId))) {
    throw createFieldError(
      "templateId",
      "template_not_for_job",
      `inspection template ${template.id} is archived or does not apply to every job in jobIds`
    );
  }
  await db
    .insertInto("inspectionSchedules")
    .values([...new Set(jobIds)].map((jobId) => ({ ...schedule, jobId, orgId: member.orgId })))
    .onConflict((conflict) => conflict.columns(["orgId", "jobId"]).doUpdateSet(schedule))
    .execute();
  publishChange(inspectionScheduleTopic);
}

/** Moves the job's due date on, if `templateId` is the template that is due there. */
export async function advanceSchedule(
  { db, member, publishChange }: MemberContext,
  { jobId, templateId }: { jobId: string; templateId: string },
  inspectionDate: string
): Promise<void> {
  const key = { orgId: member.orgId, jobId, templateId };
  const schedule = await db
    .selectFrom("inspectionSchedules")
    .select(["frequency", "dueDate"])
    .where((eb) => eb.and(key))
    .forUpdate()
    .executeTakeFirst();
  if (!schedule) return;
  await db
    .updateTable("inspectionSchedules")
    .set({ dueDate: getNextDueDate(schedule, inspectionDate) })
    .where((eb) => eb.and(key))
    .execute();
  publishChange(inspectionScheduleTopic, { jobId });
}
