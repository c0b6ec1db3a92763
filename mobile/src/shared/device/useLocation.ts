import type { LocationReading } from "@crewpost/core/location/geofence";
import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useServices } from "../services";
import { type LocationPermission, readLocation } from "./readLocation";

const refreshIntervalMs = 15_000;

export interface LocationPreview {
  /** Undefined until known. */
  permission: LocationPermission | undefined;
  reading: LocationReading | undefined;
  requestPermission(): Promise<void>;
}

/** Returns a function that reads a fresh position once. */
export function useReadLocation(): (options: { requestsPermission: boolean }) => Promise<LocationReading> {
  const { locationSource, clock, queryClient } = useServices();
  return async ({ requestsPermission }) => {
    const reading = await readLocation(locationSource, {
      requestsPermission,
      clockOffsetSeconds: clock.store.getState().offsetSeconds
    });
    if (requestsPermission) void queryClient.invalidateQueries({ queryKey: ["location"] });
    return reading;
  };
}

/** Keeps the position current while the calling screen is focused. It never opens the system's permission prompt itself. */
export function useLocationPreview(isEnabled = true): LocationPreview {
  const { locationSource, queryClient } = useServices();
  const readCurrentLocation = useReadLocation();
  const options = {
    enabled: useIsFocused() && isEnabled,
    staleTime: 0,
    gcTime: 0,
    refetchInterval: refreshIntervalMs
  };
  const { data: permission } = useQuery({
    ...options,
    queryKey: ["location", "permission"],
    queryFn: () => locationSource.getPermission()
  });
  const { data: reading } = useQuery({
    ...options,
    queryKey: ["location", "reading"],
    queryFn: () => readCurrentLocation({ requestsPermission: false })
  });
  return {
    permission,
    reading,
    async requestPermission() {
      await locationSource.requestPermission();
      await queryClient.resetQueries({ queryKey: ["location"] });
    }
  };
}
