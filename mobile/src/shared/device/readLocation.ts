import type { LocationReading } from "@crewpost/core/location/geofence";
import { AppState } from "react-native";
import { waitForDelay } from "../utils/waitForDelay";

export const locationTimeoutMs = 10_000;
const maxFixAgeMs = 30_000;
const fixRetryDelayMs = 500;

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
  /** Null when the phone has no position yet. Rejects when location services are off. May never settle. */
  getFix(): Promise<LocationFix | null>;
}

interface ReadOptions {
  requestsPermission: boolean;
  /** A fix may be stamped with satellite time, which differs from a wrong phone clock by this much. */
  clockOffsetSeconds: number;
}

async function readFreshFix(
  source: LocationSource,
  clockOffsetSeconds: number,
  deadlineMs: number
): Promise<LocationReading> {
  for (;;) {
    const fix = await source.getFix();
    // A fix that arrives after the deadline may be from somewhere else.
    if (Date.now() > deadlineMs) return { locationError: "timeout" };
    if (fix) {
      const { timestampMs, ...reading } = fix;
      const ageMs = Date.now() - timestampMs;
      if (Math.min(ageMs, Math.abs(ageMs + clockOffsetSeconds * 1000)) <= maxFixAgeMs) return reading;
    }
    await waitForDelay(fixRetryDelayMs);
  }
}

/** Resolves within 10 seconds with a fresh position or the reason that there is none. Never rejects. */
export async function readLocation(
  source: LocationSource,
  { requestsPermission, clockOffsetSeconds }: ReadOptions
): Promise<LocationReading> {
  const deadlineMs = Date.now() + locationTimeoutMs;
  let hasPermission = false;

  async function readPermittedFix(): Promise<LocationReading> {
    let permission = await source.getPermission();
    if (permission === "requestable" && requestsPermission) permission = await source.requestPermission();
    hasPermission = permission === "granted";
    return hasPermission
      ? readFreshFix(source, clockOffsetSeconds, deadlineMs)
      : { locationError: "permission_denied" };
  }

  return new Promise((resolve) => {
    const timer = setTimeout(() => finishReading({ locationError: "timeout" }), locationTimeoutMs);
    // Timers stop in the background, where a punch would wait for its fix until the app is next opened.
    // Android's permission prompt also counts as the background, so this applies only after it.
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "background" && hasPermission) finishReading({ locationError: "timeout" });
    });

    function finishReading(reading: LocationReading): void {
      clearTimeout(timer);
      subscription.remove();
      resolve(reading);
    }
    readPermittedFix().then(finishReading, () => finishReading({ locationError: "location_off" }));
  });
}
