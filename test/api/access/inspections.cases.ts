import { randomUUID } from "node:crypto";
import { deficiencyRoutes } from "@crewpost/core/deficiencies/routes";
import { inspectionRoutes } from "@crewpost/core/inspections/routes";
import { inspectionTemplateRoutes } from "@crewpost/core/inspectionTemplates/routes";
import {
  buildInspectionBody,
  createTemplate,
  listInspectionDeficiencies,
  prepareSignature,
  submitInspection
} from "@crewpost/dev/api/inspectionActions";
import { defineAccessCase } from "./accessCase";

async function arrangeTemplate({ admin }) {
  const template = await createTemplate(admin);
  return { actor: admin, params: { id: template.id }, template };
}

async function buildFields({ admin, job, server }) {
  return {
    jobId: job.id,
    template: await createTemplate(admin),
    scores: [1],
    deviceTime: server.clock.getInstant()
  };
}

async function arrangeInspection(fixture) {
  const inspection = await submitInspection(fixture.employee, await buildFields(fixture));
  return { actor: fixture.employee, params: { id: inspection.id }, inspection };
}

async function arrangeDeficiency(fixture) {
  const { actor, inspection } = await arrangeInspection(fixture);
  const [{ id }] = await listInspectionDeficiencies(actor, inspection);
  return { actor, params: { id } };
}

const arrangeJobQuery = ({ customer, job }) => ({ actor: customer, query: { jobId: job.id } });

export default [
  defineAccessCase(inspectionTemplateRoutes.getTemplate, arrangeTemplate),
  defineAccessCase(inspectionTemplateRoutes.createTemplate, async (fixture) => {
    const { actor, template } = await arrangeTemplate(fixture);
    return { actor, body: { ...template, id: randomUUID(), jobIds: [fixture.job.id] } };
  }),
  defineAccessCase(inspectionTemplateRoutes.updateTemplate, async (fixture) => {
    const request = await arrangeTemplate(fixture);
    return { ...request, body: request.template };
  }),
  defineAccessCase(inspectionTemplateRoutes.setTemplateArchived, async (fixture) => ({
    ...(await arrangeTemplate(fixture)),
    body: { archived: true }
  })),
  defineAccessCase(inspectionTemplateRoutes.setSchedules, async ({ admin, job }) => ({
    actor: admin,
    body: {
      jobIds: [job.id],
      templateId: (await createTemplate(admin)).id,
      frequency: "weekly",
      dueDate: "2027-01-15"
    }
  })),
  defineAccessCase(inspectionTemplateRoutes.deleteSchedule, ({ admin, job }) => ({
    actor: admin,
    params: { jobId: job.id }
  })),

  defineAccessCase(inspectionRoutes.createInspection, async (fixture) => ({
    actor: fixture.customer,
    body: buildInspectionBody(await buildFields(fixture))
  })),
  defineAccessCase(inspectionRoutes.listInspections, arrangeJobQuery),
  defineAccessCase(inspectionRoutes.getInspection, arrangeInspection),
  defineAccessCase(inspectionRoutes.getReport, arrangeInspection),
  defineAccessCase(inspectionRoutes.signInspection, async (fixture) => {
    const { actor, inspection } = await arrangeInspection(fixture);
    return { actor, ...(await prepareSignature(actor, inspection)) };
  }),
  defineAccessCase(inspectionRoutes.signOffInspection, async (fixture) => {
    const { actor, inspection } = await arrangeInspection(fixture);
    await actor.call(inspectionRoutes.signInspection, await prepareSignature(actor, inspection));
    return { actor: fixture.customer, ...(await prepareSignature(fixture.customer, inspection)) };
  }),
  defineAccessCase(inspectionRoutes.getJobResults, ({ customer, job }) => ({
    actor: customer,
    params: { jobId: job.id },
    query: {}
  })),

  defineAccessCase(deficiencyRoutes.listDeficiencies, arrangeJobQuery),
  defineAccessCase(deficiencyRoutes.listDeficiencies, async (fixture) => {
    const { actor, inspection } = await arrangeInspection(fixture);
    return { actor, query: { inspectionId: inspection.id } };
  }),
  defineAccessCase(deficiencyRoutes.getDeficiency, arrangeDeficiency),
  defineAccessCase(deficiencyRoutes.changeStatus, async (fixture) => ({
    ...(await arrangeDeficiency(fixture)),
    body: { id: randomUUID(), status: "resolved", deviceTime: fixture.server.clock.getInstant() }
  })),
  defineAccessCase(deficiencyRoutes.assignDeficiencies, async (fixture) => {
    const { actor, params } = await arrangeDeficiency(fixture);
    return { actor, body: { deficiencyIds: [params.id], assigneeId: actor.id } };
  })
];
