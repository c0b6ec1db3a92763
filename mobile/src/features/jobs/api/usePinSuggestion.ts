import { jobRoutes } from "@crewpost/core/jobs/routes";
import type { PinSuggestion } from "@crewpost/core/jobs/schemas";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useHasAccess } from "../../../shared/session/useMembership";

/** Null when the pin looks right, or the member may not see where people punch. */
export function usePinSuggestion(jobId: string | undefined): PinSuggestion | null {
  const canRead = useHasAccess(jobRoutes.getPinSuggestion.access);
  const query = useApiQuery(jobRoutes.getPinSuggestion, canRead && jobId ? { params: { id: jobId } } : null);
  return query.data?.suggestion ?? null;
}
