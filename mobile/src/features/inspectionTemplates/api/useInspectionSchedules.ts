import type { Page } from "@crewpost/core/api/list";
import { inspectionTemplateRoutes } from "@crewpost/core/inspectionTemplates/routes";
import type { InspectionSchedule } from "@crewpost/core/inspectionTemplates/schemas";
import { type ApiQuery, useCompleteList } from "../../../shared/api/useApiQuery";
import { useHasAccess } from "../../../shared/session/useMembership";

const route = inspectionTemplateRoutes.listSchedules;

/** Earliest due date first. The query is disabled for customers. */
export function useInspectionSchedules(): ApiQuery<Page<InspectionSchedule>> {
  return useCompleteList(route, useHasAccess(route.access) ? { query: {} } : null);
}
