import { getMissingOutDeadline, maxGapMs } from "../clock/clockState";
import { getEntryPunches, listAcceptedEntries, type TimeEntry } from "../clock/timeEntries";
import { findShiftBlock, mergeTouchingShifts, type ShiftBlock } from "../schedule/shiftMatching";
import { compareInstants, dayMs, getElapsedMs } from "../time/durations";
import { getLocalDate } from "../time/zones";
import { getApprovalState } from "./approvalState";
import { listEntryExceptions } from "./entryExceptions";
import { getPaidUntil } from "./paidTime";
import type { TimesheetRow } from "./schemas";
import { findLastEdit, getRecordedJob, type RecordedPunch, type TimeRecords } from "./timeRecords";

type Entry = TimeEntry<RecordedPunch>;

function locateRow(
  records: TimeRecords,
  jobId: string,
  start: string
): Pick<TimesheetRow, "date" | "jobId" | "jobName" | "timezone" | "start"> {
  const { name, timezone } = getRecordedJob(records, jobId);
  return { date: getLocalDate(start, timezone), jobId, jobName: name, timezone, start };
}

function getSkewReceivedAt(punches: readonly RecordedPunch[]): string | null {
  return punches.find(({ flags }) => flags.includes("clock_skew"))?.receivedAt ?? null;
}

function buildEntryRow(
  entry: Entry,
  nextInPunch: RecordedPunch | undefined,
  records: TimeRecords,
  now: string
): TimesheetRow {
  const { inPunch, outPunch } = entry;
  const paidUntil = outPunch && getPaidUntil(outPunch, nextInPunch);
  const { isLocked, exceptions } = getApprovalState(
    inPunch.id,
    { start: inPunch.at, paidUntil, exceptions: listEntryExceptions(entry, nextInPunch, records, now) },
    records.events
  );
  const isContinued = outPunch !== null && getElapsedMs(outPunch.at, nextInPunch?.at ?? now) <= maxGapMs;
  const gapReason = isContinued && outPunch.outReason !== "end_of_shift" ? outPunch.outReason : null;
  // During a break or travel the paid time is not final yet.
  const isOpen = !outPunch || (gapReason !== null && !nextInPunch);
  const punches = getEntryPunches(entry);
  return {
    id: inPunch.id,
    kind: "entry",
    ...locateRow(records, inPunch.jobId, inPunch.at),
    end: outPunch?.at ?? null,
    paidUntil,
    gap: gapReason && nextInPunch ? { reason: gapReason, end: nextInPunch.at } : null,
    scheduled: findShiftBlock(records.shifts, inPunch.shiftId) ?? null,
    status: exceptions.length > 0 ? "exception" : isLocked ? "approved" : isOpen ? "open" : "ready",
    exceptions,
    isLocked,
    skewReceivedAt: isLocked ? null : getSkewReceivedAt(punches),
    lastReview: findLastEdit(records.events, punches) ?? null
  };
}

function buildExceptionRow(
  records: TimeRecords,
  kind: Exclude<TimesheetRow["kind"], "entry">,
  { id, jobId, start, end }: { id: string; jobId: string; start: string; end: string | null }
): TimesheetRow {
  return {
    id,
    kind,
    ...locateRow(records, jobId, start),
    end,
    paidUntil: null,
    gap: null,
    scheduled: null,
    status: "exception",
    exceptions: [kind],
    isLocked: false,
    skewReceivedAt: null,
    lastReview: null
  };
}

/** A conflict takes the date of an entry that it is in or near, so that it shows beside it after midnight too. */
function buildConflictRows(records: TimeRecords, entryRows: readonly TimesheetRow[]): TimesheetRow[] {
  return records.punches
    .filter(({ status }) => status === "conflict")
    .map((punch) => {
      const { id, jobId, at } = punch;
      const row = buildExceptionRow(records, "conflict", { id, jobId, start: at, end: null });
      const nearbyRow = entryRows.find(
        ({ start, end }) =>
          getElapsedMs(at, start) <= maxGapMs &&
          getElapsedMs(end ?? at, at) <= maxGapMs &&
          getElapsedMs(start, at) < dayMs
      );
      return { ...row, date: nearbyRow?.date ?? row.date, skewReceivedAt: getSkewReceivedAt([punch]) };
    });
}

/** Someone who came hours early, or stayed on from an earlier shift, works a shift without a punch of its own. */
function isShiftWorked(block: ShiftBlock, entries: readonly Entry[], { shifts }: TimeRecords): boolean {
  return entries.some(
    ({ inPunch, outPunch }) =>
      block.shiftIds.some((id) => id === inPunch.shiftId) ||
      (inPunch.jobId === block.jobId &&
        inPunch.at < block.end &&
        (outPunch?.at ?? getMissingOutDeadline(inPunch, shifts)) > block.start)
  );
}

function buildNoPunchRows(records: TimeRecords, entries: readonly Entry[], now: string): TimesheetRow[] {
  return mergeTouchingShifts(records.shifts)
    .filter((block) => block.start <= now && !isShiftWorked(block, entries, records))
    .map((block) => {
      const row = buildExceptionRow(records, "no_punch", { ...block, id: block.shiftIds[0] });
      const lastReview = records.shiftReviews.find(({ shiftId }) => block.shiftIds.includes(shiftId));
      return lastReview ? { ...row, status: "reviewed", exceptions: [], lastReview } : row;
    });
}

/** The pending corrections that have no entry to show on: missed entries, and entries voided since. */
function buildCorrectionRows(records: TimeRecords, entries: readonly Entry[]): TimesheetRow[] {
  return records.corrections.flatMap(({ id, jobId, entryId, date, inAt, outAt, status }) => {
    const start = inAt ?? outAt;
    if (!start || status !== "pending" || entries.some(({ inPunch }) => inPunch.id === entryId)) return [];
    return { ...buildExceptionRow(records, "correction", { id, jobId, start, end: inAt && outAt }), date };
  });
}

/** All rows of `records`, by date and time. Only those in the range that was loaded are complete. */
export function buildTimesheetRows(records: TimeRecords, now: string): TimesheetRow[] {
  const entries = listAcceptedEntries(records.punches);
  const entryRows = entries.map((entry, index) =>
    buildEntryRow(entry, entries[index + 1]?.inPunch, records, now)
  );
  return [
    ...entryRows,
    ...buildConflictRows(records, entryRows),
    ...buildNoPunchRows(records, entries, now),
    ...buildCorrectionRows(records, entries)
  ].sort((left, right) => compareInstants(left.date, right.date) || compareInstants(left.start, right.start));
}
