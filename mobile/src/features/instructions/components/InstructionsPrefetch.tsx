import { instructionRoutes } from "@crewpost/core/instructions/routes";
import type { InstructionStatus, SiteInstructions } from "@crewpost/core/instructions/schemas";
import { listSectionFileIds } from "@crewpost/core/instructions/versioning";
import { useQueries, type UseQueryOptions } from "@tanstack/react-query";
import { buildQueryOptions, useCompleteList } from "../../../shared/api/useApiQuery";
import { usePinnedFiles } from "../../../shared/files/usePinnedFiles";
import { useServices } from "../../../shared/services";
import { useMembership } from "../../../shared/session/useMembership";

function isOutdated(cached: InstructionStatus | undefined, status: InstructionStatus): boolean {
  return (
    !cached || cached.version < status.version || cached.acknowledgedVersion < status.acknowledgedVersion
  );
}

/** Keeps the instructions of the member's jobs on the phone, with their files. A job is fetched only when it has changed. */
export default function InstructionsPrefetch(): null {
  const { apiClient } = useServices();
  const { orgId } = useMembership();
  const statuses = useCompleteList(instructionRoutes.listInstructionStatuses, { query: {} }).data?.items;
  const jobInstructions = useQueries({
    queries: (statuses ?? []).map((status): UseQueryOptions => ({
      ...buildQueryOptions(apiClient, orgId, instructionRoutes.getInstructions, {
        params: { jobId: status.jobId }
      }),
      staleTime: 0,
      enabled: ({ state }) => isOutdated(state.data as SiteInstructions | undefined, status)
    }))
  }).map(({ data }) => data as SiteInstructions | undefined);
  // An incomplete list would unpin files that are still needed.
  const isComplete = statuses && jobInstructions.every(Boolean);
  const sections = jobInstructions.flatMap((instructions) => instructions?.latest?.sections ?? []);
  usePinnedFiles(isComplete ? listSectionFileIds(sections) : undefined);
  return null;
}
