import type { LocationReading } from "@crewpost/core/location/geofence";
import { waitForDelay } from "../utils/waitForDelay";

export const locationTimeoutMs = 10_000;
const maxFixAgeMs = 30_000;
const staleFixRetryDelayMs = 500;

/** "blocked" is a denial that only the system settings can undo. */
export type LocationPermission = "granted" | "requestable" | "blocked";

interface LocationFix {
  lat: number;
  lng: number;
  accuracyM: number | null;
  locationMocked?: boolean;
  timestampMs: number;
}

export interface LocationSource {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Rejects when location services are off. May never settle. */
  getFix(): Promise<LocationFix>;
}

interface ReadOptions {
  requestsPermission: boolean;
  /** A fix may be stamped with satellite time, which differs from a wrong phone clock by this much. */
  clockOffsetSeconds: number;
}

async function readFreshFix(
  source: LocationSource,
  { requestsPermission, clockOffsetSeconds }: ReadOptions
): Promise<LocationReading> {
  const deadlineMs = Date.now() + locationTimeoutMs;
  let permission = await source.getPermission();
  if (permission === "requestable" && requestsPermission) permission = await source.requestPermission();
  if (permission !== "granted") return { locationError: "permission_denied" };

  for (;;) {
    const { timestampMs, ...reading } = await source.getFix();
    // Timers stop in the background, so a fix can arrive long after the tap and somewhere else.
    if (Date.now() > deadlineMs) return { locationError: "timeout" };
    const ageMs = Date.now() - timestampMs;
    if (Math.min(ageMs, Math.abs(ageMs + clockOffsetSeconds * 1000)) <= maxFixAgeMs) return reading;
    await waitForDelay(staleFixRetryDelayMs);
  }
}

/** Resolves within 10 seconds with a fresh position or the reason that there is none. Never rejects. */
export function readLocation(source: LocationSource, options: ReadOptions): Promise<LocationReading> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve({ locationError: "timeout" }), locationTimeoutMs);
    void readFreshFix(source, options)
      .then(resolve, () => resolve({ locationError: "location_off" }))
      .finally(() => clearTimeout(timer));
  });
}
