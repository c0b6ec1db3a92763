import { findCurrentShift, findShiftBlock, type ShiftInterval } from "../schedule/shiftMatching";
import { getElapsedMs, minuteMs } from "../time/durations";
import type { TimelinePunch } from "./reconcilePunches";
import type { Punch } from "./schemas";

/** Finds the shift that an `in` belongs to, and whether the `in` is late if it is that shift's first. */
export function matchShift(
  { jobId, at }: Pick<Punch, "jobId" | "at">,
  shifts: readonly ShiftInterval[],
  lateThresholdMinutes: number
): { shiftId: string | null; isLate: boolean } {
  const shiftId =
    findCurrentShift(
      shifts.filter((shift) => shift.jobId === jobId),
      at
    )?.id ?? null;
  const block = findShiftBlock(shifts, shiftId);
  return {
    shiftId,
    isLate: block !== undefined && getElapsedMs(block.start, at) > lateThresholdMinutes * minuteMs
  };
}

/** Decides a stored `in` punch's shift and `late` flag again. */
export function rematchPunch<P extends TimelinePunch>(
  punch: P,
  shifts: readonly ShiftInterval[],
  lateThresholdMinutes: number
): P {
  const { shiftId, isLate } = matchShift(punch, shifts, lateThresholdMinutes);
  const flags = punch.flags.filter((flag) => flag !== "late");
  return { ...punch, shiftId, flags: isLate ? [...flags, "late"] : flags };
}
