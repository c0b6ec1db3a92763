import { getMissingOutDeadline, maxGapMs } from "../clock/clockState";
import type { TimelinePunch } from "../clock/reconcilePunches";
import { listAcceptedEntries, type TimeEntry } from "../clock/timeEntries";
import type { Shift } from "../schedule/schemas";
import { findNextShift, mergeTouchingShifts, type ShiftBlock } from "../schedule/shiftMatching";
import { hasOverlap, type Interval, widenInterval } from "../schedule/shiftTimes";
import { addMilliseconds, hourMs, minuteMs } from "../time/durations";
import { advanceRecord } from "./liveAttendance";
import type { AttendanceRecord, StatusChange } from "./schemas";

export const noShowDelayMs = 15 * minuteMs;

/** Attendance reaches this far back and ahead, so that a night shift is not cut off at midnight. */
export const attendanceMarginMs = 12 * hourMs;

export function getAttendanceWindow(now: string): Interval {
  return widenInterval({ start: now, end: now }, attendanceMarginMs);
}

/** An open entry ends at its missing-out deadline, so that yesterday's forgotten clock-out hides no absence today. */
type Visit = TimeEntry<TimelinePunch> & Interval;

/** One person's shifts and punches at one job. `person` is null for an open shift. */
interface AttendanceInput {
  person: { name: string; phone: string | null } | null;
  /** Oldest first, without cancelled ones. */
  shifts: readonly (Shift & { reliefName: string | null })[];
  punches: readonly TimelinePunch[];
  now: string;
  lateThresholdMinutes: number;
}

function listAbsenceChanges(
  { start }: Interval,
  { person, lateThresholdMinutes }: AttendanceInput
): StatusChange[] {
  if (!person) return [{ at: start, status: "uncovered" }];
  const late: StatusChange = {
    at: addMilliseconds(start, lateThresholdMinutes * minuteMs + 1),
    status: "late"
  };
  const absent: StatusChange = { at: addMilliseconds(start, noShowDelayMs), status: "absent" };
  return late.at < absent.at ? [late, absent] : [absent];
}

function listVisitChanges(
  { inPunch, outPunch, start, end }: Visit,
  block: ShiftBlock | null
): StatusChange[] {
  if (outPunch?.outReason === "break") {
    return [
      { at: end, status: "on_break" },
      { at: addMilliseconds(end, maxGapMs), status: "clocked_out" }
    ];
  }
  if (outPunch) return [{ at: end, status: "clocked_out" }];
  const isFromEarlierShift = block && inPunch.shiftId !== null && !block.shiftIds.includes(inPunch.shiftId);
  return [
    { at: isFromEarlierShift ? block.start : start, status: "clocked_in" },
    { at: end, status: "missing_out" }
  ];
}

function buildRecord(
  id: string,
  block: ShiftBlock | null,
  visits: readonly Visit[],
  input: AttendanceInput
): AttendanceRecord {
  const { person, now } = input;
  const blockShifts = input.shifts.filter((shift) => block?.shiftIds.includes(shift.id));
  const shift = findNextShift(blockShifts, now) ?? blockShifts.at(-1) ?? null;
  const firstIn = visits[0]?.inPunch;
  const lastVisit = visits.at(-1);
  const arrivedLate = blockShifts.some(
    (own) => own.id === firstIn?.shiftId && firstIn.flags.includes("late")
  );
  const absenceChanges = block ? listAbsenceChanges(block, input) : [];
  return advanceRecord(
    {
      id,
      name: person?.name ?? null,
      status: person ? "scheduled" : "open",
      upcomingChanges: lastVisit ? listVisitChanges(lastVisit, block) : absenceChanges,
      scheduled: block && { start: block.start, end: block.end },
      clockedInAt: firstIn?.at ?? null,
      clockedOutAt: lastVisit?.outPunch?.at ?? null,
      reliefName: shift?.reliefName ?? null,
      staffDetails: { phone: person?.phone ?? null, arrivedLate, shift }
    },
    now
  );
}

/** One record for each block of shifts in the attendance window, and one for any work outside them. */
export function buildAttendanceRecords(input: AttendanceInput): AttendanceRecord[] {
  const window = getAttendanceWindow(input.now);
  const blocks = mergeTouchingShifts(input.shifts);
  const visits = listAcceptedEntries(input.punches).map((entry): Visit => ({
    ...entry,
    start: entry.inPunch.at,
    end: entry.outPunch?.at ?? getMissingOutDeadline(entry.inPunch, input.shifts)
  }));
  // Someone who came hours early, or stayed on from an earlier shift, is present without a punch for this one.
  const isVisitOf = (block: ShiftBlock, visit: Visit): boolean =>
    block.shiftIds.some((id) => id === visit.inPunch.shiftId) || hasOverlap(block, visit);

  const records = blocks
    .filter((block) => hasOverlap(block, window))
    .map((block) =>
      buildRecord(
        block.shiftIds[0],
        block,
        visits.filter((visit) => isVisitOf(block, visit)),
        input
      )
    );
  const unscheduledVisits = visits.filter(
    (visit) =>
      visit.inPunch.shiftId === null &&
      visit.end > window.start &&
      !blocks.some((block) => isVisitOf(block, visit))
  );
  const [firstVisit] = unscheduledVisits;
  return firstVisit
    ? [...records, buildRecord(firstVisit.inPunch.id, null, unscheduledVisits, input)]
    : records;
}
