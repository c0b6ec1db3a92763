import { hasAccess } from "@crewpost/core/api/access";
import { createNotFoundError } from "@crewpost/core/api/errors";
import type { Page, PageQuery } from "@crewpost/core/api/list";
import { buildScoredItems } from "@crewpost/core/inspections/inspectionRules";
import { inspectionRoutes } from "@crewpost/core/inspections/routes";
import type { Inspection, InspectionSummary, ItemScore } from "@crewpost/core/inspections/schemas";
import type { TemplateItem } from "@crewpost/core/inspectionTemplates/schemas";
import { type SelectQueryBuilder, sql } from "kysely";
import { getJobInScope, matchesCustomerScope, matchesJobScope } from "../../shared/authorization/scope";
import { fetchPage } from "../../shared/database/fetchPage";
import type { DB } from "../../shared/database/schema.generated";
import type { MemberContext } from "../../shared/http/bindRoute";
import { selectSignature } from "../../shared/signatures/signatureStorage";

type SummaryQuery = SelectQueryBuilder<
  DB & { versions: DB["inspectionTemplateVersions"] },
  "inspections" | "jobs" | "versions",
  InspectionSummary
>;

function selectSummaries({ db, member }: MemberContext): SummaryQuery {
  return db
    .selectFrom("inspections")
    .innerJoin("jobs", "jobs.id", "inspections.jobId")
    .innerJoin("inspectionTemplateVersions as versions", (join) =>
      join
        .onRef("versions.templateId", "=", "inspections.templateId")
        .onRef("versions.version", "=", "templateVersion")
    )
    .select([
      "inspections.id",
      "jobId",
      "jobs.name as jobName",
      "timezone",
      "inspections.templateId",
      "templateVersion",
      "versions.name as templateName",
      "performedBy",
      sql<string>`(select name from memberships where id = performed_by)`.as("performerName"),
      "performerRole",
      "overallPct",
      "status",
      sql<boolean>`sign_off_id is not null`.as("isSignedOff"),
      "submittedAt",
      sql<number>`(select count(*) from deficiencies where inspection_id = inspections.id)`.as(
        "deficiencyCount"
      )
    ])
    .where(matchesJobScope(member, "inspections"))
    .where(matchesJobScope(member, "jobs", "id"))
    .where(matchesCustomerScope(member, sql.ref("inspections.customerAccountId")));
}

function fetchNewest(inspections: SummaryQuery, pageQuery: PageQuery): Promise<Page<InspectionSummary>> {
  return fetchPage(inspections, pageQuery, ["submittedAt", "sequence"], "desc");
}

export async function listInspections(
  context: MemberContext,
  { jobId, ...pageQuery }: PageQuery & { jobId?: string }
): Promise<Page<InspectionSummary>> {
  if (!jobId) return fetchNewest(selectSummaries(context), pageQuery);
  await getJobInScope(context.db, context.member, jobId);
  return fetchNewest(selectSummaries(context).where("jobId", "=", jobId), pageQuery);
}

export function listAwaitingSignature(
  context: MemberContext,
  pageQuery: PageQuery
): Promise<Page<InspectionSummary>> {
  const { id, role } = context.member;
  const conditions = [sql<boolean>`(status = 'submitted' and performed_by = ${id})`];
  if (role === "customer")
    conditions.push(sql`(status = 'signed' and sign_off_id is null and performer_role <> 'customer')`);
  return fetchNewest(
    selectSummaries(context).where((eb) => eb.or(conditions)),
    pageQuery
  );
}

export async function getInspection(context: MemberContext, id: string): Promise<Inspection> {
  const { items, scores, inGeofence, distanceMeters, flags, ...inspection } = await selectSummaries(context)
    .select([
      "items",
      "scores",
      "notes",
      "deviceTime",
      "inGeofence",
      "distanceMeters",
      "locationFlags as flags"
    ])
    .select(selectSignature("inspections.signatureId").as("signature"))
    .select(selectSignature("inspections.signOffId").as("signOff"))
    .where("inspections.id", "=", id)
    .$narrowType<{ items: TemplateItem[]; scores: ItemScore[] }>()
    .executeTakeFirstOrThrow(() => createNotFoundError("inspection", id));
  return {
    ...inspection,
    scores: buildScoredItems(items, scores),
    ...(context.member.role !== "customer" && { location: { inGeofence, distanceMeters, flags } })
  };
}

export async function canReadInspection(context: MemberContext, id: string): Promise<boolean> {
  if (!hasAccess(context.member, inspectionRoutes.getInspection.access)) return false;
  return (await selectSummaries(context).where("inspections.id", "=", id).executeTakeFirst()) !== undefined;
}
