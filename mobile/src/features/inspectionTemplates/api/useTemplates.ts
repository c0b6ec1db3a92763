import type { Page } from "@crewpost/core/api/list";
import { inspectionTemplateRoutes } from "@crewpost/core/inspectionTemplates/routes";
import type { InspectionTemplate } from "@crewpost/core/inspectionTemplates/schemas";
import { type ApiQuery, useCompleteList } from "../../../shared/api/useApiQuery";

export function useTemplates(archived = false): ApiQuery<Page<InspectionTemplate>> {
  return useCompleteList(inspectionTemplateRoutes.listTemplates, { query: { archived } });
}
