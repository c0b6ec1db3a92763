import type { InspectionDraft } from "@crewpost/core/inspections/inspectionDraft";
import { defineDraft } from "../../../shared/offline/useDraft";

export const inspectionDraftDefinition = defineDraft<InspectionDraft>("inspection", 1);

/** There is one draft for each job and template, so starting the same inspection again resumes it. */
export function getDraftId(jobId: string, templateId: string): string {
  return `${jobId}.${templateId}`;
}
