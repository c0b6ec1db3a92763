import { getElapsedMs, secondMs } from "../time/durations";
import type { PunchInput } from "./schemas";

const correctionThresholdSeconds = 10;
const skewThresholdSeconds = 120;

export interface CorrectedTime {
  at: string;
  clockOffsetSeconds?: number;
}

/** `offsetSeconds` is the server's clock minus the phone's. A small offset is network latency and is ignored. */
export function correctDeviceTime(deviceEpochMs: number, offsetSeconds: number): CorrectedTime {
  if (Math.abs(offsetSeconds) <= correctionThresholdSeconds)
    return { at: new Date(deviceEpochMs).toISOString() };
  return {
    at: new Date(deviceEpochMs + offsetSeconds * secondMs).toISOString(),
    clockOffsetSeconds: offsetSeconds
  };
}

export function exceedsSkewThreshold(offsetSeconds: number): boolean {
  return Math.abs(offsetSeconds) > skewThresholdSeconds;
}

/** Moves a tap up to the previous punch if a small clock adjustment put it earlier, which would make it a conflict. */
export function keepPunchOrder(at: string, previousAt: string | undefined): string {
  return previousAt && at < previousAt && !exceedsSkewThreshold(getElapsedMs(at, previousAt) / secondMs)
    ? previousAt
    : at;
}

export function hasClockSkew(input: PunchInput, storedAt: string, receivedAt: string): boolean {
  return [
    input.clockOffsetSeconds ?? 0,
    getElapsedMs(input.sentAt ?? receivedAt, receivedAt) / secondMs,
    getElapsedMs(input.at, storedAt) / secondMs
  ].some(exceedsSkewThreshold);
}
