import type { Page } from "@crewpost/core/api/list";
import { jobRoutes } from "@crewpost/core/jobs/routes";
import type { JobSummary } from "@crewpost/core/jobs/schemas";
import { type ApiQuery, useCompleteList } from "../../../shared/api/useApiQuery";

/** Every active job in scope by name, with its location. It works offline. */
export function useJobSummaries(): ApiQuery<Page<JobSummary>> {
  return useCompleteList(jobRoutes.listJobSummaries, { query: {} });
}
