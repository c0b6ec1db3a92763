import { createFieldError } from "@crewpost/core/api/errors";
import { buildScoredItems, isStaffInspection } from "@crewpost/core/inspections/inspectionRules";
import { inspectionTopic } from "@crewpost/core/inspections/routes";
import type { Inspection, InspectionInput } from "@crewpost/core/inspections/schemas";
import { calculateAreaTotals, calculateOverallPct, isFailed } from "@crewpost/core/inspections/scoring";
import type { InspectionTemplate } from "@crewpost/core/inspectionTemplates/schemas";
import { evaluateGeofence } from "@crewpost/core/location/geofence";
import { clampToNow } from "@crewpost/core/time/clampToNow";
import { getLocalDate } from "@crewpost/core/time/zones";
import { getJobInScope } from "../../shared/authorization/scope";
import { attachFiles } from "../../shared/files/fileOwners";
import type { MemberContext } from "../../shared/http/bindRoute";
import { createDeficiencies } from "../deficiencies/createDeficiencies";
import { advanceSchedule } from "../inspectionTemplates/schedules";
import { getTemplateVersion } from "../inspectionTemplates/templateQueries";
import { getInspection } from "./inspectionQueries";

function requireTemplateItems({ scores }: InspectionInput, { id, version, items }: InspectionTemplate): void {
  const itemIds = new Set(items.map((item) => item.id));
  const unknownScore = scores.find(({ itemId }) => !itemIds.has(itemId));
  if (unknownScore)
    throw createFieldError(
      "scores",
      "unknown_item",
      `itemId ${unknownScore.itemId} is not in version ${version} of inspection template ${id}`
    );
}

export async function submitInspection(context: MemberContext, input: InspectionInput): Promise<Inspection> {
  const { db, member, now } = context;
  const { id, jobId, templateId, templateVersion, scores, notes, deviceTime } = input;
  const job = await getJobInScope(db, member, jobId);
  const template = await getTemplateVersion(db, member.orgId, input);
  requireTemplateItems(input, template);

  const items = buildScoredItems(template.items, scores);
  const { flags: locationFlags, ...geofenceResult } = evaluateGeofence(job, input);
  const inspection = {
    id,
    orgId: member.orgId,
    jobId,
    customerAccountId: job.customerAccountId,
    templateId,
    templateVersion,
    performedBy: member.id,
    performerRole: member.role,
    scores: JSON.stringify(scores),
    areaTotals: JSON.stringify(calculateAreaTotals(items)),
    overallPct: calculateOverallPct(scores) ?? 0,
    notes,
    deviceTime,
    submittedAt: clampToNow(deviceTime, now),
    locationFlags,
    ...geofenceResult
  };
  await db.insertInto("inspections").values(inspection).execute();

  const photoIds = items.filter((item) => !isFailed(item)).flatMap(({ photo }) => photo ?? []);
  await attachFiles(context, { type: "inspection", id }, photoIds);
  await createDeficiencies(context, inspection, job, items.filter(isFailed));
  if (isStaffInspection(inspection))
    await advanceSchedule(context, input, getLocalDate(inspection.submittedAt, job.timezone));
  context.publishChange(inspectionTopic, { jobId });
  return getInspection(context, id);
}
