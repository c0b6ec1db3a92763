import { randomUUID } from "node:crypto";
import { deficiencyRoutes } from "@crewpost/core/deficiencies/routes";
import { inspectionRoutes } from "@crewpost/core/inspections/routes";
import type { Inspection } from "@crewpost/core/inspections/schemas";
import { inspectionTemplateRoutes } from "@crewpost/core/inspectionTemplates/routes";
import type { InspectionTemplate } from "@crewpost/core/inspectionTemplates/schemas";
import { buildStarterTemplate } from "@crewpost/core/inspectionTemplates/starterTemplates";
import { addDays } from "@crewpost/core/time/dates";
import { addMilliseconds, hourMs } from "@crewpost/core/time/durations";
import { getLocalDate, resolveInstant } from "@crewpost/core/time/zones";
import {
  createTemplate,
  type InspectionFields,
  listInspectionDeficiencies,
  prepareSignature,
  submitInspection
} from "../api/inspectionActions";
import type { Actor } from "../api/setUpOrganisation";
import { uploadPhoto } from "../files/uploadFiles";
import { demoTimeZone } from "./demoDirectory";
import { type DemoFinding, type DemoInspection, demoInspections } from "./demoInspections";
import type { Demo } from "./seedOrganisation";

function buildScores(
  inspector: Actor,
  template: InspectionTemplate,
  { standard, daysAgo, findings }: DemoInspection
): Promise<InspectionFields["scores"]> {
  return Promise.all(
    template.items.map(async (_item, index) => {
      const finding = findings?.find(({ itemIndex }) => itemIndex === index);
      if (finding)
        return {
          score: finding.score,
          comment: finding.comment,
          photo: finding.photos && (await uploadPhoto(inspector, finding.photos.before))
        };
      const shortfall = ((index * 7 + daysAgo) % 10) - standard;
      return shortfall < 0 ? 5 : shortfall < 6 ? 4 : 3;
    })
  );
}

async function seedFollowUp(
  demo: Demo,
  id: string,
  assignee: Actor,
  { outcome, resolutionNote, photos }: DemoFinding
): Promise<void> {
  if (outcome === "open") return;
  await demo.supervisor.call(deficiencyRoutes.assignDeficiencies, {
    body: { deficiencyIds: [id], assigneeId: assignee.id }
  });
  if (outcome === "assigned") return;

  const assignedAt = demo.server.clock.getInstant();
  const deviceTime = addMilliseconds(assignedAt, 8.7 * hourMs);
  demo.server.clock.setInstant(deviceTime);
  const photoIds = photos ? [await uploadPhoto(assignee, photos.after)] : [];
  await assignee.call(deficiencyRoutes.changeStatus, {
    params: { id },
    body: { id: randomUUID(), status: "resolved", note: resolutionNote, photoIds, deviceTime }
  });
  demo.server.clock.setInstant(assignedAt);
}

/** The test customer signs from their own account, and other customers on the supervisor's phone. */
async function seedSignOff({ jobs, customer, supervisor }: Demo, inspection: Inspection): Promise<void> {
  const hasAccount = [jobs.tower.id, jobs.plaza.id].includes(inspection.jobId);
  const actor = hasAccount ? customer : supervisor;
  await actor.call(
    inspectionRoutes.signOffInspection,
    await prepareSignature(actor, inspection, hasAccount ? undefined : "Andrés Muñoz")
  );
}

async function seedInspection(demo: Demo, template: InspectionTemplate, plan: DemoInspection): Promise<void> {
  const inspector = plan.isByCustomer ? demo.customer : demo.supervisor;
  const deviceTime = resolveInstant(
    addDays(getLocalDate(demo.now, demoTimeZone), -plan.daysAgo),
    "09:40",
    demoTimeZone
  );
  demo.server.clock.setInstant(deviceTime);
  const inspection = await submitInspection(inspector, {
    jobId: demo.jobs[plan.site].id,
    template,
    scores: await buildScores(inspector, template, plan),
    notes: plan.notes,
    deviceTime,
    lat: demo.jobs[plan.site].lat + 0.0002,
    lng: demo.jobs[plan.site].lng,
    accuracyM: 15
  });
  await inspector.call(inspectionRoutes.signInspection, await prepareSignature(inspector, inspection));
  if (!plan.isByCustomer && !plan.awaitsSignOff) await seedSignOff(demo, inspection);

  for (const [index, { id }] of (await listInspectionDeficiencies(inspector, inspection)).entries()) {
    const finding = plan.findings?.[index];
    if (finding)
      await seedFollowUp(demo, id, plan.starter === "security" ? demo.guard : demo.employee, finding);
  }
}

export async function seedInspections(demo: Demo): Promise<void> {
  const { admin, jobs } = demo;
  const templates = {
    janitorial: await createTemplate(admin, buildStarterTemplate("janitorial", "en", randomUUID)),
    security: await createTemplate(admin, {
      ...buildStarterTemplate("security", "en", randomUUID),
      jobIds: [jobs.warehouse.id, jobs.tower.id]
    })
  };
  const dueDate = addDays(getLocalDate(demo.now, demoTimeZone), -60);
  for (const schedule of [
    {
      templateId: templates.janitorial.id,
      frequency: "weekly" as const,
      jobIds: [jobs.tower.id, jobs.plaza.id]
    },
    { templateId: templates.janitorial.id, frequency: "monthly" as const, jobIds: [jobs.clinic.id] },
    { templateId: templates.security.id, frequency: "monthly" as const, jobIds: [jobs.warehouse.id] }
  ])
    await admin.call(inspectionTemplateRoutes.setSchedules, { body: { ...schedule, dueDate } });

  for (const plan of demoInspections)
    await seedInspection(demo, templates[plan.starter ?? "janitorial"], plan);
}
