import type { Page } from "@crewpost/core/api/list";
import { isStaffInspection } from "@crewpost/core/inspections/inspectionRules";
import { inspectionRoutes } from "@crewpost/core/inspections/routes";
import {
  type Inspection,
  type InspectionSummary,
  inspectionSummarySchema
} from "@crewpost/core/inspections/schemas";
import { formatPct } from "@crewpost/core/inspections/scoring";
import { inspectionTemplateRoutes } from "@crewpost/core/inspectionTemplates/routes";
import { getNextDueDate } from "@crewpost/core/inspectionTemplates/templateRules";
import { getLocalDate } from "@crewpost/core/time/zones";
import { formatInstant, joinDetails } from "../../../shared/i18n/format";
import type { WriteDefinition } from "../../../shared/offline/queuedWrite";
import { defineQueueReducer } from "../../../shared/offline/queueReducers";

export const inspectionWrite: WriteDefinition<
  typeof inspectionRoutes.createInspection,
  { inspection: Inspection }
> = {
  route: inspectionRoutes.createInspection,
  lane: "records",
  getOrderKey: ({ body }) => body.id,
  describeWrite: ({ metadata: { inspection } }, t) => ({
    title: t("inspections.singular"),
    lines: [
      joinDetails(inspection.jobName, inspection.templateName),
      joinDetails(
        formatInstant(inspection.submittedAt, inspection.timezone),
        formatPct(inspection.overallPct)
      ),
      ...(inspection.notes ? [inspection.notes] : []),
      ...inspection.scores.map(({ area, text, score, comment }) =>
        joinDetails(area, `${text}: ${score ?? t("inspections.notApplicable")}`, comment)
      )
    ]
  })
};

function prependInspection(page: Page<InspectionSummary>, inspection: Inspection): Page<InspectionSummary> {
  if (page.items.some(({ id }) => id === inspection.id)) return page;
  return { ...page, items: [inspectionSummarySchema.parse(inspection), ...page.items] };
}

export const inspectionReducers = [
  defineQueueReducer(inspectionWrite, inspectionRoutes.getInspection, {
    createData: ({ metadata: { inspection } }, { params }) =>
      inspection.id === params.id ? inspection : undefined
  }),
  defineQueueReducer(inspectionWrite, inspectionRoutes.listInspections, {
    applyWrite: (page, { metadata: { inspection } }, { query: { jobId } }) =>
      !jobId || jobId === inspection.jobId ? prependInspection(page, inspection) : page
  }),
  defineQueueReducer(inspectionWrite, inspectionRoutes.listAwaitingSignature, {
    applyWrite: (page, { metadata }) => prependInspection(page, metadata.inspection)
  }),
  defineQueueReducer(inspectionWrite, inspectionTemplateRoutes.listSchedules, {
    applyWrite(page, { metadata: { inspection } }) {
      if (!isStaffInspection(inspection)) return page;
      const date = getLocalDate(inspection.submittedAt, inspection.timezone);
      const items = page.items.map((schedule) =>
        schedule.jobId === inspection.jobId && schedule.templateId === inspection.templateId
          ? { ...schedule, dueDate: getNextDueDate(schedule, date) }
          : schedule
      );
      return { ...page, items };
    }
  })
];
