import type { Page } from "@crewpost/core/api/list";
import { jobRoutes } from "@crewpost/core/jobs/routes";
import type { JobOption } from "@crewpost/core/jobs/schemas";
import { type ApiQuery, useCompleteList } from "../../../shared/api/useApiQuery";
import { joinDetails } from "../../../shared/i18n/format";
import type { Option } from "../../../shared/ui/PillGroup";

/** The member's assigned jobs, each usable as a picker's option. It needs no grant and works offline. */
export function useJobOptions(): {
  query: ApiQuery<Page<JobOption>>;
  options: (JobOption & Option<string>)[];
} {
  const query = useCompleteList(jobRoutes.listJobOptions, { query: {} });
  const options = query.data?.items.map((job) => ({
    ...job,
    value: job.id,
    label: job.name,
    description: joinDetails(job.jobNumber, job.customerName)
  }));
  return { query, options: options ?? [] };
}
