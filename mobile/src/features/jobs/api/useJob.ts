import { jobRoutes } from "@crewpost/core/jobs/routes";
import type { Job } from "@crewpost/core/jobs/schemas";
import { hasStatus } from "../../../shared/api/errors";
import { type ApiQuery, useApiQuery } from "../../../shared/api/useApiQuery";

/** One job, from its own response or from the prefetched jobs, whichever is newer. */
export function useJob(jobId: string): ApiQuery<Job> {
  const query = useApiQuery(jobRoutes.getJob, { params: { id: jobId } });
  const { data, dataUpdatedAt } = useApiQuery(jobRoutes.listOfflineJobs, {});
  const prefetchedJob = data?.items.find(({ id }) => id === jobId);
  const isPrefetchNewer = dataUpdatedAt > query.dataUpdatedAt && !hasStatus(query.error, 403, 404);
  return prefetchedJob && isPrefetchNewer ? { ...query, data: prefetchedJob, dataUpdatedAt } : query;
}
