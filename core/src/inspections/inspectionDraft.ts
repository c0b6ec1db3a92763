import type { InspectionTemplate, TemplateItem } from "../inspectionTemplates/schemas";
import { groupByArea } from "../inspectionTemplates/templateRules";
import type { JobOption } from "../jobs/schemas";
import type { OwnMembership } from "../memberships/schemas";
import { buildScoredItems } from "./inspectionRules";
import { type Inspection, type InspectionInput, inspectionInputSchema, type ItemScore } from "./schemas";
import { calculateOverallPct, isFailed } from "./scoring";

/** Bounds what the runner renders at once, however large an area is. */
const maxPageItemCount = 20;

export type ItemAnswer = Partial<Omit<ItemScore, "itemId">>;

/** An inspection in progress. It holds a copy of its template version, so that a later edit cannot change it. */
export interface InspectionDraft {
  id: string;
  job: Pick<JobOption, "id" | "name" | "timezone">;
  template: Pick<InspectionTemplate, "id" | "version" | "name" | "items">;
  answersByItemId: Record<string, ItemAnswer>;
  notes: string;
  /** The open page of the runner. The summary follows the last page. */
  pageIndex: number;
}

export interface RunnerPage {
  title: string;
  items: TemplateItem[];
}

export function createInspectionDraft(
  id: string,
  job: InspectionDraft["job"],
  template: InspectionDraft["template"]
): InspectionDraft {
  return {
    id,
    job: { id: job.id, name: job.name, timezone: job.timezone },
    template: { id: template.id, version: template.version, name: template.name, items: template.items },
    answersByItemId: {},
    notes: "",
    pageIndex: 0
  };
}

/** One page for each area, or several for a long one. */
export function buildRunnerPages(templateItems: readonly TemplateItem[]): RunnerPage[] {
  return groupByArea(templateItems).flatMap(({ area, items }) => {
    const pageCount = Math.ceil(items.length / maxPageItemCount);
    return Array.from({ length: pageCount }, (_, index) => ({
      title: pageCount === 1 ? area : `${area} (${index + 1}/${pageCount})`,
      items: items.slice(index * maxPageItemCount, (index + 1) * maxPageItemCount)
    }));
  });
}

export function listUnscoredItems(
  { template, answersByItemId }: InspectionDraft,
  items = template.items
): TemplateItem[] {
  return items.filter(({ id }) => answersByItemId[id]?.score === undefined);
}

export function updateAnswers(
  draft: InspectionDraft,
  itemIds: readonly string[],
  change: ItemAnswer
): InspectionDraft {
  const answersByItemId = { ...draft.answersByItemId };
  for (const itemId of itemIds) answersByItemId[itemId] = { ...answersByItemId[itemId], ...change };
  return { ...draft, answersByItemId };
}

/** Validates the draft as the body of the route that submits it. */
export function parseDraft(
  { id, job, template, answersByItemId, notes }: InspectionDraft,
  deviceTime: string
): ReturnType<typeof inspectionInputSchema.safeParse> {
  const scores = template.items.map((item) => ({ itemId: item.id, ...answersByItemId[item.id] }));
  return inspectionInputSchema.safeParse(
    {
      id,
      jobId: job.id,
      templateId: template.id,
      templateVersion: template.version,
      scores,
      notes,
      deviceTime
    },
    { reportInput: true }
  );
}

/** The inspection as the server will store it, so that it can be read and signed before it is sent. */
export function buildSubmittedInspection(
  { job, template }: InspectionDraft,
  { scores, ...input }: InspectionInput,
  performer: Pick<OwnMembership, "id" | "name" | "role">
): Inspection {
  return {
    ...input,
    jobName: job.name,
    timezone: job.timezone,
    templateName: template.name,
    performedBy: performer.id,
    performerName: performer.name,
    performerRole: performer.role,
    scores: buildScoredItems(template.items, scores),
    overallPct: calculateOverallPct(scores) ?? 0,
    deficiencyCount: scores.filter(isFailed).length,
    status: "submitted",
    submittedAt: input.deviceTime,
    isSignedOff: false,
    signature: null,
    signOff: null
  };
}
