import type { Page } from "@crewpost/core/api/list";
import { getClockState, selectClockInJob } from "@crewpost/core/clock/clockState";
import { clockRoutes } from "@crewpost/core/clock/routes";
import type { ClockJob, ClockStatus } from "@crewpost/core/clock/schemas";
import type { Coordinates } from "@crewpost/core/location/geofence";
import { buildQueryOptions } from "@crewpost/mobile/src/shared/api/useApiQuery";
import { deviceLocationSource } from "@crewpost/mobile/src/shared/device/deviceLocationSource";
import type { LocationPermission, LocationSource } from "@crewpost/mobile/src/shared/device/readLocation";
import type { AppServices } from "@crewpost/mobile/src/shared/services";
import { create } from "zustand";
import { demoSites } from "../demo/demoDirectory";

export const locationModes = ["On site", "Off site", "Denied", "Real"] as const;
export const useLocationMode = create<(typeof locationModes)[number]>(() => "On site");

/** The job where the signed-in member is working or about to work. */
async function findCurrentSite({
  queryClient,
  apiClient,
  session,
  clock
}: AppServices): Promise<Coordinates> {
  const { orgId } = session.store.getState();
  const statusQueryOptions = buildQueryOptions(apiClient, orgId, clockRoutes.getClockStatus, {});
  if (!queryClient.getQueryState(statusQueryOptions.queryKey)) return demoSites.tower;
  const status = (await queryClient.ensureQueryData(statusQueryOptions)) as ClockStatus;
  const jobsQueryOptions = buildQueryOptions(
    apiClient,
    orgId,
    clockRoutes.listClockJobs,
    { query: {} },
    "complete"
  );
  const jobs = [
    ...((await queryClient.ensureQueryData(jobsQueryOptions)) as Page<ClockJob>).items,
    ...status.jobs
  ];
  const now = clock.getTime().at;
  const state = getClockState(status.punches, now);
  const job =
    state.kind === "working"
      ? jobs.find(({ id }) => id === state.lastPunch.jobId)
      : selectClockInJob({ state, jobs, shifts: status.shifts, position: null, now });
  return job ?? demoSites.tower;
}

export function createFakeLocationSource(getServices: () => AppServices): LocationSource {
  const getPermission = async (): Promise<LocationPermission> =>
    useLocationMode.getState() === "Denied" ? "blocked" : "granted";
  const fakeSource: LocationSource = {
    getPermission,
    requestPermission: getPermission,
    async getFix() {
      const { lat, lng } = await findCurrentSite(getServices());
      const latOffset = useLocationMode.getState() === "Off site" ? 0.0038 : 0.0003;
      return { lat: lat + latOffset, lng, accuracyM: 12, timestampMs: Date.now() };
    }
  };
  const getSource = (): LocationSource =>
    useLocationMode.getState() === "Real" ? deviceLocationSource : fakeSource;
  return {
    getPermission: () => getSource().getPermission(),
    requestPermission: () => getSource().requestPermission(),
    getFix: () => getSource().getFix()
  };
}
