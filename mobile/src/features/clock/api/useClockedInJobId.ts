import { getClockState } from "@crewpost/core/clock/clockState";
import { clockRoutes } from "@crewpost/core/clock/routes";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useNow } from "../../../shared/device/useNow";
import { useHasAccess } from "../../../shared/session/useMembership";

const route = clockRoutes.getClockStatus;

/** The job at which the member is clocked in. It needs no grant. */
export function useClockedInJobId(): string | undefined {
  const { data: status } = useApiQuery(route, useHasAccess(route.access) ? {} : null);
  const state = getClockState(status?.punches ?? [], useNow());
  return state.kind === "working" ? state.lastPunch.jobId : undefined;
}
