import { getLocalDate } from "../time/zones";
import type { PunchState, TimeChange, TimeCorrection, TimesheetRow } from "./schemas";
import {
  type DateRange,
  getRecordedJob,
  isInDateRange,
  type PunchValues,
  type TimeRecords
} from "./timeRecords";
import type { JobFilter } from "./timesheets";

export function buildPunchState(
  records: TimeRecords,
  { at, jobId, outReason }: PunchValues,
  isJobVisible: JobFilter
): PunchState {
  const { name, timezone } = getRecordedJob(records, jobId);
  return { at, outReason, timezone, jobName: isJobVisible(jobId) ? name : null };
}

function listChanges(
  records: TimeRecords,
  punchIds: readonly string[],
  isJobVisible: JobFilter
): TimeChange[] {
  const events = records.events.filter(({ punchValues }) => isJobVisible(punchValues.jobId));
  const eventsByChangeId = new Map(
    events.filter(({ punchId }) => punchIds.includes(punchId)).map((event) => [event.changeId, event])
  );
  return [...eventsByChangeId].map(([id, { actorName, createdAt, reason }]) => ({
    id,
    actorName,
    createdAt,
    reason,
    items: events
      .filter(({ changeId }) => changeId === id)
      .map(({ action, punchValues, originalValues }) => ({
        action,
        punch: buildPunchState(records, punchValues, isJobVisible),
        original: originalValues && buildPunchState(records, originalValues, isJobVisible)
      }))
  }));
}

/** The corrections and changes that concern `rows`, or punches in `range` that no longer count. */
export function buildTimeHistory(
  records: TimeRecords,
  rows: readonly TimesheetRow[],
  range: DateRange,
  isJobVisible: JobFilter
): { corrections: TimeCorrection[]; history: TimeChange[] } {
  const rowIds = new Set<string | null>(rows.map(({ id }) => id));
  const punchIds = records.punches
    .filter(({ entryId, at, jobId }) =>
      entryId
        ? rowIds.has(entryId)
        : isInDateRange(getLocalDate(at, getRecordedJob(records, jobId).timezone), range)
    )
    .map(({ id }) => id);
  return {
    corrections: records.corrections.filter(
      ({ jobId, entryId, date }) => isJobVisible(jobId) && (rowIds.has(entryId) || isInDateRange(date, range))
    ),
    history: listChanges(records, punchIds, isJobVisible)
  };
}
