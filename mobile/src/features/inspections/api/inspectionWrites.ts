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
import type { TypedWrite, WriteDefinition } from "../../../shared/offline/queuedWrite";
import { defineQueueReducer } from "../../../shared/offline/queueReducers";

interface Metadata {
  inspection: Inspection;
}

export const inspectionWrite: WriteDefinition<typeof inspectionRoutes.createInspection, Metadata> = {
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

/** The photos are the body's, from which a refused one may have been dropped. */
function getQueuedInspection({
  body,
  metadata: { inspection }
}: TypedWrite<typeof inspectionRoutes.createInspection, Metadata>): Inspection {
  const photoIds = new Set(body.scores.map(({ photo }) => photo));
  const scores = inspection.scores.map((item) =>
    photoIds.has(item.photo) ? item : { ...item, photo: null }
  );
  return { ...inspection, scores };
}

function prependInspection(page: Page<InspectionSummary>, inspection: Inspection): Page<InspectionSummary> {
  if (page.items.some(({ id }) => id === inspection.id)) return page;
  return { ...page, items: [inspectionSummarySchema.parse(inspection), ...page.items] };
}

export const inspectionReducers = [
  defineQueueReducer(inspectionWrite, inspectionRoutes.getInspection, {
    createData: (write, { params }) => (write.id === params.id ? getQueuedInspection(write) : undefined)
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
