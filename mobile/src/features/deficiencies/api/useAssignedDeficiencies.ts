import type { Page } from "@crewpost/core/api/list";
import { deficiencyRoutes } from "@crewpost/core/deficiencies/routes";
import type { Deficiency } from "@crewpost/core/deficiencies/schemas";
import { type ApiQuery, usePagedList } from "../../../shared/api/useApiQuery";

export function useAssignedDeficiencies(): ApiQuery<Page<Deficiency>> & { loadNextPage(): void } {
  return usePagedList(deficiencyRoutes.listAssignedDeficiencies, { query: {} });
}
