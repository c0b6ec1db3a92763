import { type InspectionDraft, listUnscoredItems } from "@crewpost/core/inspections/inspectionDraft";
import type { TemplateItem } from "@crewpost/core/inspectionTemplates/schemas";
import type { Translate } from "../../../shared/i18n/translation";

export function describeProgress(draft: InspectionDraft, items: TemplateItem[], t: Translate): string {
  return t("inspections.runner.progress", {
    scoredCount: items.length - listUnscoredItems(draft, items).length,
    itemCount: items.length
  });
}
