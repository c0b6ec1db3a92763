import type { Page } from "@crewpost/core/api/list";
import { jobRoutes } from "@crewpost/core/jobs/routes";
import type { Job, JobSummary } from "@crewpost/core/jobs/schemas";
import { useQuery, type UseQueryOptions } from "@tanstack/react-query";
import { hasStatus } from "../../../shared/api/errors";
import { type ApiQuery, buildQueryOptions, useApiQuery } from "../../../shared/api/useApiQuery";
import { useServices } from "../../../shared/services";
import { useMembership } from "../../../shared/session/useMembership";

/** Observes a list that `JobPrefetch` keeps current, so that opening one job does not download them all. */
function usePrefetchedItem<Item extends { id: string }>(
  listOptions: UseQueryOptions,
  id: string
): { data: Item | undefined; dataUpdatedAt: number } {
  const { data, dataUpdatedAt } = useQuery({ ...listOptions, enabled: false });
  return { data: (data as Page<Item> | undefined)?.items.find((item) => item.id === id), dataUpdatedAt };
}

/**
 * One job, from its own response or from the prefetched jobs, whichever is newer. `summary` is available offline
 * even for a job beyond the prefetch limit.
 */
export function useJob(jobId: string): ApiQuery<Job> & { summary: JobSummary | undefined } {
  const { apiClient } = useServices();
  const { orgId } = useMembership();
  const query = useApiQuery(jobRoutes.getJob, { params: { id: jobId } });
  const prefetchedJob = usePrefetchedItem<Job>(
    buildQueryOptions(apiClient, orgId, jobRoutes.listOfflineJobs, {}),
    jobId
  );
  const prefetchedSummary = usePrefetchedItem<JobSummary>(
    buildQueryOptions(apiClient, orgId, jobRoutes.listJobSummaries, { query: {} }, "complete"),
    jobId
  );
  if (hasStatus(query.error, 403, 404)) return { ...query, summary: undefined };
  const newest =
    prefetchedJob.data && prefetchedJob.dataUpdatedAt > query.dataUpdatedAt ? prefetchedJob : query;
  return { ...query, ...newest, summary: newest.data ?? prefetchedSummary.data };
}
