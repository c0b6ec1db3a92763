import { exceedsSkewThreshold } from "../clock/clockOffset";
import type { Punch } from "../clock/schemas";
import { addMilliseconds, dayMs, getElapsedMs, secondMs } from "../time/durations";
import type { ReviewedPunch } from "./schemas";
import { findLastEdit, hasEvent, type TimeEvent } from "./timeRecords";

const maxQueueDelayMs = 366 * dayMs;

/**
 * The time of receipt, less the time that passed on the phone's own clock between the tap and sending.
 * Null if the punch has no skew, if that time is impossible, or if the punch already has it.
 */
export function getCorrectedTime(punch: Punch): string | null {
  const { flags, at, deviceTime, sentAt, receivedAt, clockOffsetSeconds } = punch;
  if (!flags.includes("clock_skew") || flags.includes("self_reported") || !sentAt) return null;
  const queueDelayMs = getElapsedMs(deviceTime, sentAt) + (clockOffsetSeconds ?? 0) * secondMs;
  if (queueDelayMs < -secondMs || queueDelayMs > maxQueueDelayMs) return null;
  const correctedAt = addMilliseconds(receivedAt, -Math.max(0, queueDelayMs));
  return exceedsSkewThreshold(getElapsedMs(at, correctedAt) / secondMs) ? correctedAt : null;
}

export function buildReviewedPunch(punch: Punch, events: readonly TimeEvent[]): ReviewedPunch {
  const lastEdit = findLastEdit(events, [punch]);
  return {
    ...punch,
    editedBy: lastEdit?.actorId ?? null,
    editReason: lastEdit?.reason ?? null,
    isManual: hasEvent(events, punch.id, "added"),
    correctedAt: getCorrectedTime(punch)
  };
}
