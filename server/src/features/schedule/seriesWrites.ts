import { randomUUID } from "node:crypto";
import { createFieldError, HttpError } from "@crewpost/core/api/errors";
import type { SeriesPattern, Shift, ShiftSeriesInput } from "@crewpost/core/schedule/schemas";
import {
  getInitialSeriesRange,
  listSeriesOccurrences,
  type SeriesOccurrence
} from "@crewpost/core/schedule/shiftTimes";
import { type Selectable, sql } from "kysely";
import { insertRows } from "../../shared/database/bulkWrites";
import type { Db } from "../../shared/database/database";
import type { ShiftSeries } from "../../shared/database/schema.generated";
import type { MemberContext } from "../../shared/http/bindRoute";
import { applyShiftChanges } from "./applyShiftChanges";
import { joinSchedulableJobs, requireAssignableEmployees } from "./scheduleScope";
import {
  buildCancellation,
  buildEdit,
  buildShift,
  getStoredShift,
  lockSchedule,
  lockShift,
  selectStoredShifts,
  type ShiftChange,
  type StoredShift
} from "./shiftStore";

/** An occurrence that has already started is skipped, because its employee could not have known of it. */
export function buildSeriesShifts(
  { id: seriesId, jobId, employeeId }: Pick<ShiftSeriesInput, "id" | "jobId" | "employeeId">,
  occurrences: readonly SeriesOccurrence[],
  now: string
): StoredShift[] {
  return occurrences
    .filter(({ start }) => start >= now)
    .map((occurrence) => buildShift({ ...occurrence, id: randomUUID(), seriesId, jobId, employeeId }));
}

/** Cancels a shift and frees its date, so that a later change to the series can generate that date again. */
export function buildSeriesRemoval(shift: StoredShift): ShiftChange {
  return buildCancellation(shift, { seriesId: null, seriesDate: null });
}

/** Includes the shift of `seriesDate` itself, and cancelled shifts. */
export function listFollowingShifts(db: Db, seriesId: string, seriesDate: string): Promise<StoredShift[]> {
  return selectStoredShifts(db)
    .where("seriesId", "=", seriesId)
    .where("seriesDate", ">=", seriesDate)
    .orderBy("seriesDate")
    .execute();
}

async function planSeries(
  context: MemberContext,
  inputs: readonly ShiftSeriesInput[]
): Promise<{ series: Selectable<ShiftSeries>; shifts: StoredShift[] }[]> {
  const { member, now } = context;
  return (await joinSchedulableJobs(context, inputs)).map(({ timezone, ...input }) => {
    const { fromDate, toDate } = getInitialSeriesRange(input.startDate, now, timezone);
    return {
      series: { ...input, orgId: member.orgId, generatedThrough: toDate },
      shifts: buildSeriesShifts(input, listSeriesOccurrences(input, fromDate, toDate, timezone), now)
    };
  });
}

/** Creates weekly series with their first 8 weeks of shifts. Each employee gets one notification. */
export async function createShiftSeries(
  context: MemberContext,
  inputs: readonly ShiftSeriesInput[]
): Promise<void> {
  const { db, member, now } = context;
  await lockSchedule(db, member.orgId);
  const plans = await planSeries(context, inputs);
  await requireAssignableEmployees(
    context,
    inputs.map(({ employeeId }) => employeeId)
  );
  const emptySeries = plans.find(({ shifts }) => shifts.length === 0)?.series;
  if (emptySeries) {
    throw createFieldError(
      "endDate",
      "series_without_shifts",
      `series ${emptySeries.id} has no occurrence between ${now} and endDate ${emptySeries.endDate}`
    );
  }
  await insertRows(
    db,
    "shiftSeries",
    plans.map(({ series }) => series)
  );
  await applyShiftChanges(
    context,
    plans.flatMap(({ shifts }) => shifts.map((current) => ({ previous: null, current })))
  );
}

/** Applies `pattern` to a shift and to the later ones of its series that have neither started nor been detached. */
export async function updateFollowingShifts(
  context: MemberContext,
  id: string,
  pattern: SeriesPattern
): Promise<Shift> {
  const { db, now } = context;
  const [shift] = await joinSchedulableJobs(context, [await lockShift(context, id)]);
  if (!shift?.seriesId || !shift.seriesDate)
    throw new HttpError(409, "shift_not_in_series", `shift ${id} has seriesId null`);
  const { seriesId, seriesDate, timezone } = shift;
  if (pattern.endDate !== null && pattern.endDate < seriesDate)
    throw createFieldError(
      "endDate",
      "series_without_shifts",
      `endDate ${pattern.endDate} precedes ${seriesDate}`
    );
  await requireAssignableEmployees(context, [pattern.employeeId]);

  // A series that had ended is no longer extended, so its horizon may have fallen behind.
  const horizon = getInitialSeriesRange(seriesDate, now, timezone).toDate;
  const series = await db
    .updateTable("shiftSeries")
    .set({ ...pattern, generatedThrough: sql`greatest(generated_through, ${horizon})` })
    .where("id", "=", seriesId)
    .returningAll()
    .executeTakeFirstOrThrow();
  const occurrences = listSeriesOccurrences(pattern, seriesDate, series.generatedThrough, timezone);
  const storedShifts = await listFollowingShifts(db, seriesId, seriesDate);

  const edits = storedShifts
    .filter((stored) => stored.id === id || (!stored.isDetached && stored.start > now))
    .map((stored) => {
      const occurrence = occurrences.find((candidate) => candidate.seriesDate === stored.seriesDate);
      return occurrence
        ? buildEdit(stored, { ...occurrence, employeeId: pattern.employeeId, isDetached: false })
        : buildSeriesRemoval(stored);
    });
  const storedDates = new Set(storedShifts.map((stored) => stored.seriesDate));
  const newShifts = buildSeriesShifts(
    series,
    occurrences.filter((occurrence) => !storedDates.has(occurrence.seriesDate)),
    now
  );
  await applyShiftChanges(context, [...edits, ...newShifts.map((current) => ({ previous: null, current }))]);
  return getStoredShift(context, id);
}
