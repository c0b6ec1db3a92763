import { maxGapMs } from "../clock/clockState";
import type { Punch } from "../clock/schemas";
import type { Interval } from "../schedule/shiftTimes";
import { getElapsedMs, hourMs, minuteMs, secondMs } from "../time/durations";
import type { TimesheetRow } from "./schemas";

/** 29 CFR 785.18. */
const maxPaidBreakMs = 20 * minuteMs;
const overtimeThresholdMs = 40 * hourMs;

type GapPunch = Pick<Punch, "at" | "jobId" | "outReason">;
type PaidRow = Pick<TimesheetRow, "start" | "paidUntil">;

/** The instant at which pay for an entry stops: its `out`, or the next `in` if the gap between them is paid. */
export function getPaidUntil(outPunch: GapPunch, nextInPunch: GapPunch | undefined): string {
  if (!nextInPunch) return outPunch.at;
  const gapMs = getElapsedMs(outPunch.at, nextInPunch.at);
  const isPaidBreak = outPunch.outReason === "break" && gapMs <= maxPaidBreakMs;
  const isPaidTravel =
    outPunch.outReason === "travel" && nextInPunch.jobId !== outPunch.jobId && gapMs <= maxGapMs;
  return isPaidBreak || isPaidTravel ? nextInPunch.at : outPunch.at;
}

function getPaidMs({ start, paidUntil }: PaidRow, interval: Interval | undefined): number {
  if (!paidUntil) return 0;
  const clippedStart = interval && interval.start > start ? interval.start : start;
  const clippedEnd = interval && interval.end < paidUntil ? interval.end : paidUntil;
  return Math.max(0, getElapsedMs(clippedStart, clippedEnd));
}

/** The exact paid time of `rows`, or the part of it that falls in `interval`. */
export function sumPaidSeconds(rows: readonly PaidRow[], interval?: Interval): number {
  return rows.reduce((sum, row) => sum + getPaidMs(row, interval), 0) / secondMs;
}

/** Adds in whole milliseconds, so that no floating-point error accumulates. */
export function addSeconds(...durationsInSeconds: number[]): number {
  return durationsInSeconds.reduce((sum, seconds) => sum + Math.round(seconds * secondMs), 0) / secondMs;
}

/** `paidSeconds` is one workweek's, across all jobs. */
export function calculateOvertimeSeconds(paidSeconds: number): number {
  return Math.max(0, addSeconds(paidSeconds, -overtimeThresholdMs / secondMs));
}

/** Rounds half up. */
export function convertToHours(seconds: number, decimalPlaces: number): number {
  const scale = 10 ** decimalPlaces;
  return Math.round((Math.round(seconds * secondMs) * scale) / hourMs) / scale;
}
