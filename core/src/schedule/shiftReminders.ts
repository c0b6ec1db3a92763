import type { ClockStatus } from "../clock/schemas";
import { listAcceptedEntries } from "../clock/timeEntries";
import { addMilliseconds, compareInstants, minuteMs } from "../time/durations";
import type { ShiftSummary } from "./schemas";
import { findShiftBlock, mergeTouchingShifts } from "./shiftMatching";

export const startReminderLeadMinutes = 30;
const endReminderDelayMs = 10 * minuteMs;

export interface ShiftReminder {
  kind: "start" | "end";
  remindAt: string;
  /** The shift's start or end. */
  shiftTime: string;
  jobName: string;
  timezone: string;
}

/**
 * The reminders due after `now`, soonest first: one before each block of touching shifts that has no clock-in yet, and
 * one after the end of the block for which the employee is clocked in.
 */
export function listShiftReminders(
  shifts: readonly ShiftSummary[],
  clockStatus: ClockStatus | undefined,
  now: string
): ShiftReminder[] {
  const lastEntry = listAcceptedEntries(clockStatus?.punches ?? []).at(-1);
  const workedShiftId = lastEntry?.outPunch === null ? lastEntry.inPunch.shiftId : null;
  const workedBlock = findShiftBlock(clockStatus?.shifts ?? [], workedShiftId);
  const workedJob = clockStatus?.jobs.find(({ id }) => id === workedBlock?.jobId);

  const firstShiftIds = mergeTouchingShifts(shifts).map(({ shiftIds }) => shiftIds[0]);
  const reminders = shifts
    .filter(({ id }) => firstShiftIds.includes(id) && id !== workedShiftId)
    .map(({ start, jobName, timezone }): ShiftReminder => {
      const remindAt = addMilliseconds(start, -startReminderLeadMinutes * minuteMs);
      return { kind: "start", remindAt, shiftTime: start, jobName, timezone };
    });
  if (workedBlock && workedJob) {
    const remindAt = addMilliseconds(workedBlock.end, endReminderDelayMs);
    reminders.push({
      kind: "end",
      remindAt,
      shiftTime: workedBlock.end,
      jobName: workedJob.name,
      timezone: workedJob.timezone
    });
  }
  return reminders
    .filter(({ remindAt }) => remindAt > now)
    .sort((left, right) => compareInstants(left.remindAt, right.remindAt));
}
