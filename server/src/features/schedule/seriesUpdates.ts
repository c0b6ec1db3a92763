import { createFieldError, HttpError } from "@crewpost/core/api/errors";
import type { SeriesPattern, Shift } from "@crewpost/core/schedule/schemas";
import { getInitialSeriesRange, listSeriesOccurrences } from "@crewpost/core/schedule/shiftTimes";
import { groupBy } from "@crewpost/core/values/groupBy";
import { updateRows } from "../../shared/database/bulkWrites";
import { isAnyOf } from "../../shared/database/expressions";
import type { MemberContext } from "../../shared/http/bindRoute";
import { applyShiftChanges } from "./applyShiftChanges";
import { joinSchedulableJobs, requireAssignableEmployees } from "./scheduleScope";
import { buildSeriesRemoval, buildSeriesShifts, listFollowingShifts } from "./seriesWrites";
import { buildEdit, getStoredShift, lockShift, type ShiftChange, type StoredShift } from "./shiftStore";

interface SeriesUpdate {
  seriesId: string;
  jobId: string;
  /** The first shift to change, and its date in the series. */
  shiftId: string;
  seriesDate: string;
  pattern: SeriesPattern;
}

type PlannedUpdate = SeriesUpdate & { timezone: string; generatedThrough: string };

async function planUpdates(
  context: MemberContext,
  updates: readonly SeriesUpdate[]
): Promise<PlannedUpdate[]> {
  const seriesIds = updates.map(({ seriesId }) => seriesId);
  const storedSeries = await context.db
    .selectFrom("shiftSeries")
    .select(["id", "generatedThrough"])
    .where(isAnyOf("id", seriesIds))
    .execute();
  const horizonsById = new Map(storedSeries.map(({ id, generatedThrough }) => [id, generatedThrough]));
  return (await joinSchedulableJobs(context, updates)).map((update) => {
    // A series that had ended is no longer extended, so its horizon may have fallen behind.
    const { toDate } = getInitialSeriesRange(update.seriesDate, context.now, update.timezone);
    const storedHorizon = horizonsById.get(update.seriesId) ?? toDate;
    return { ...update, generatedThrough: storedHorizon > toDate ? storedHorizon : toDate };
  });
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

/**
 * Applies each `pattern` to its shift and to the later ones of its series that have neither started nor been detached.
 * The caller holds `lockSchedule`.
 */
export async function updateShiftSeries(
  context: MemberContext,
  updates: readonly SeriesUpdate[]
): Promise<void> {
  const { db, now } = context;
  const [firstDate] = updates.map(({ seriesDate }) => seriesDate).sort();
  if (!firstDate) return;
  const plans = await planUpdates(context, updates);
  await requireAssignableEmployees(
    context,
    plans.map(({ pattern }) => pattern.employeeId)
  );
  await updateRows(
    db,
    "shiftSeries",
    plans.map(({ seriesId, pattern, generatedThrough }) => ({ ...pattern, id: seriesId, generatedThrough }))
  );
  const seriesIds = plans.map(({ seriesId }) => seriesId);
  const storedShifts = await listFollowingShifts(db, seriesIds, firstDate);
  const shiftsBySeriesId = groupBy(storedShifts, ({ seriesId }) => seriesId);
  await applyShiftChanges(
    context,
    plans.flatMap((plan) => buildShiftChanges(plan, shiftsBySeriesId.get(plan.seriesId) ?? [], now))
  );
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
  await updateShiftSeries(context, [{ seriesId, jobId, shiftId, seriesDate, pattern }]);
  return getStoredShift(context, shiftId);
}
