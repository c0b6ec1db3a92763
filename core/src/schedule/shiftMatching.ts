// Every function here takes one employee's shifts, without the cancelled ones.
import { compareInstants, getElapsedMs, hourMs } from "../time/durations";
import type { Shift } from "./schemas";

export const earlyClockInWindowMs = 2 * hourMs;

/** A shift puts its job in the employee's scope for this long before its start and after its end. */
export const shiftScopeMarginHours = 48;

export type ShiftInterval = Pick<Shift, "id" | "jobId" | "start" | "end">;

/** Touching shifts at one job, which count as one for lateness, missing clock-outs and attendance. */
export interface ShiftBlock {
  jobId: string;
  start: string;
  end: string;
  shiftIds: [string, ...string[]];
}

function sortByStart<S extends ShiftInterval>(shifts: readonly S[]): S[] {
  return [...shifts].sort((left, right) => compareInstants(left.start, right.start));
}

export function mergeTouchingShifts(shifts: readonly ShiftInterval[]): ShiftBlock[] {
  const blocks: ShiftBlock[] = [];
  for (const { id, jobId, start, end } of sortByStart(shifts)) {
    const previousBlock = blocks.at(-1);
    if (previousBlock?.jobId === jobId && previousBlock.end === start) {
      previousBlock.end = end;
      previousBlock.shiftIds.push(id);
    } else {
      blocks.push({ jobId, start, end, shiftIds: [id] });
    }
  }
  return blocks;
}

export function findShiftBlock(
  shifts: readonly ShiftInterval[],
  shiftId: string | null
): ShiftBlock | undefined {
  return shiftId === null
    ? undefined
    : mergeTouchingShifts(shifts).find((block) => block.shiftIds.includes(shiftId));
}

/** The shift in progress at `instant`, or else the first that starts after it. */
export function findNextShift<S extends ShiftInterval>(shifts: readonly S[], instant: string): S | undefined {
  return sortByStart(shifts).find((shift) => shift.end > instant);
}

/** The shift in progress at `instant`, or else one that starts within 2 hours. */
export function findCurrentShift<S extends ShiftInterval>(
  shifts: readonly S[],
  instant: string
): S | undefined {
  const shift = findNextShift(shifts, instant);
  return shift && getElapsedMs(instant, shift.start) <= earlyClockInWindowMs ? shift : undefined;
}

export function isWithinShiftScope(shift: ShiftInterval, instant: string): boolean {
  const marginMs = shiftScopeMarginHours * hourMs;
  return getElapsedMs(instant, shift.start) <= marginMs && getElapsedMs(shift.end, instant) <= marginMs;
}
