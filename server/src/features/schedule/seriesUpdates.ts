import { createFieldError, HttpError } from "@crewpost/core/api/errors";
import type { SeriesPattern, Shift } from "@crewpost/core/schedule/schemas";
import {
  getFirstSeriesDate,
  listSeriesOccurrences,
  seriesHorizonDays
} from "@crewpost/core/schedule/shiftTimes";
import { addDays } from "@crewpost/core/time/dates";
import { groupBy } from "@crewpost/core/values/groupBy";
import { updateRows } from "../../shared/database/bulkWrites";
import { isAnyOf } from "../../shared/database/expressions";
import type { MemberContext } from "../../shared/http/bindRoute";
import { applyShiftChanges } from "./applyShiftChanges";
import { joinSchedulableJobs, requireAssignableEmployees } from "./scheduleScope";
import { buildSeriesRemoval, buildSeriesShifts, listFollowingShifts } from "./seriesWrites";
import { buildEdit, getStoredShift, lockShift, type ShiftChange, type StoredShift } from "./shiftStore";

export interface SeriesUpdate {
  seriesId: string;
  jobId: string;
  /** A shift that changes even if it has started or been detached. */
  shiftId?: string;
  /** The first date to change. */
  seriesDate: string;
  pattern: SeriesPattern;
}

interface PlannedUpdate extends SeriesUpdate {
  timezone: string;
  generatedThrough: string;
  isReassigned: boolean;
}

function buildShiftChanges(
  { seriesId, jobId, shiftId, seriesDate, pattern, timezone, generatedThrough }: PlannedUpdate,
  seriesShifts: readonly StoredShift[],
  now: string
): ShiftChange[] {
  const occurrences = listSeriesOccurrences(pattern, seriesDate, generatedThrough, timezone);
  const storedShifts = seriesShifts.filter((stored) => stored.seriesDate && stored.seriesDate >= seriesDate);
  const edits = storedShifts
    .filter((stored) => stored.id === shiftId || (!stored.isDetached && stored.start > now))
    .map((stored) => {
      const occurrence = occurrences.find((candidate) => candidate.seriesDate === stored.seriesDate);
      return occurrence
        ? buildEdit(stored, { ...occurrence, employeeId: pattern.employeeId, isDetached: false })
        : buildSeriesRemoval(stored);
    });
  const storedDates = new Set(storedShifts.map((stored) => stored.seriesDate));
  const newShifts = buildSeriesShifts(
    { id: seriesId, jobId, employeeId: pattern.employeeId },
    occurrences.filter((occurrence) => !storedDates.has(occurrence.seriesDate)),
    now
  );
  return [...edits, ...newShifts.map((current) => ({ previous: null, current }))];
}

/** What each `pattern` makes of its series' shifts that have neither started nor been detached. Writes nothing. */
export async function planSeriesUpdates(
  context: MemberContext,
  updates: readonly SeriesUpdate[]
): Promise<{ plans: PlannedUpdate[]; changes: ShiftChange[] }> {
  const { db, now } = context;
  const [firstDate] = updates.map(({ seriesDate }) => seriesDate).sort();
  if (!firstDate) return { plans: [], changes: [] };
  const seriesIds = updates.map(({ seriesId }) => seriesId);
  const storedSeries = await db
    .selectFrom("shiftSeries")
    .selectAll()
    .where(isAnyOf("id", seriesIds))
    .execute();
  const seriesById = new Map(storedSeries.map((series) => [series.id, series]));
  const plans = (await joinSchedulableJobs(context, updates)).map((update) => {
    // A series that had ended is no longer extended, so its stored horizon may have fallen behind.
    const horizon = addDays(getFirstSeriesDate(update.seriesDate, now, update.timezone), seriesHorizonDays);
    const { generatedThrough = horizon, employeeId } = seriesById.get(update.seriesId) ?? {};
    return {
      ...update,
      generatedThrough: generatedThrough > horizon ? generatedThrough : horizon,
      isReassigned: update.pattern.employeeId !== employeeId
    };
  });
  const storedShifts = await listFollowingShifts(db, seriesIds, firstDate);
  const shiftsBySeriesId = groupBy(storedShifts, ({ seriesId }) => seriesId);
  const changes = plans.flatMap((plan) =>
    buildShiftChanges(plan, shiftsBySeriesId.get(plan.seriesId) ?? [], now)
  );
  return { plans, changes };
}

/** Stores the new patterns, and returns their shift changes for `applyShiftChanges`. The caller holds `lockSchedule`. */
export async function updateSeries(
  context: MemberContext,
  updates: readonly SeriesUpdate[]
): Promise<ShiftChange[]> {
  const { plans, changes } = await planSeriesUpdates(context, updates);
  await requireAssignableEmployees(
    context,
    plans.filter(({ isReassigned }) => isReassigned).map(({ pattern }) => pattern.employeeId)
  );
  await updateRows(
    context.db,
    "shiftSeries",
    plans.map(({ seriesId, pattern, generatedThrough }) => ({ ...pattern, id: seriesId, generatedThrough }))
  );
  return changes;
}

export async function updateFollowingShifts(
  context: MemberContext,
  shiftId: string,
  pattern: SeriesPattern
): Promise<Shift> {
  const { jobId, seriesId, seriesDate } = await lockShift(context, shiftId);
  if (!seriesId || !seriesDate)
    throw new HttpError(409, "shift_not_in_series", `shift ${shiftId} has seriesId null`);
  if (pattern.endDate !== null && pattern.endDate < seriesDate)
    throw createFieldError(
      "endDate",
      "series_without_shifts",
      `endDate ${pattern.endDate} precedes ${seriesDate}`
    );
  const changes = await updateSeries(context, [{ seriesId, jobId, shiftId, seriesDate, pattern }]);
  await applyShiftChanges(context, changes);
  return getStoredShift(context, shiftId);
}
