import { randomUUID } from "node:crypto";
import { createFieldError } from "@crewpost/core/api/errors";
import type { ShiftSeriesInput } from "@crewpost/core/schedule/schemas";
import {
  getFirstSeriesDate,
  listSeriesOccurrences,
  seriesHorizonDays,
  type SeriesOccurrence
} from "@crewpost/core/schedule/shiftTimes";
import { addDays } from "@crewpost/core/time/dates";
import { insertRows } from "../../shared/database/bulkWrites";
import type { Db } from "../../shared/database/database";
import { isAnyOf } from "../../shared/database/expressions";
import type { MemberContext } from "../../shared/http/bindRoute";
import { joinSchedulableJobs, requireAssignableEmployees } from "./scheduleScope";
import {
  buildCancellation,
  buildShift,
  lockSchedule,
  selectStoredShifts,
  type ShiftChange,
  type StoredShift
} from "./shiftStore";

/** A series has up to 57 shifts. Larger batches would block the event loop, and punches with it, for too long. */
export const seriesBatchSize = 100;

/** An occurrence that has already started is skipped, because its employee could not have known of it. */
export function buildSeriesShifts(
  { id: seriesId, jobId, employeeId }: Pick<ShiftSeriesInput, "id" | "jobId" | "employeeId">,
  occurrences: readonly SeriesOccurrence[],
  now: string
): StoredShift[] {
  return occurrences
    .filter(({ start }) => start >= now)
    .map(({ seriesDate, start, end }) =>
      buildShift({ id: randomUUID(), seriesId, seriesDate, jobId, employeeId, start, end })
    );
}

/** Cancels a shift and frees its date, so that a later change to the series can generate that date again. */
export function buildSeriesRemoval(shift: StoredShift): ShiftChange {
  return buildCancellation(shift, { seriesId: null, seriesDate: null });
}

/** Includes the shift of `seriesDate` itself, and cancelled shifts. */
export function listFollowingShifts(
  db: Db,
  seriesIds: readonly string[],
  seriesDate: string
): Promise<StoredShift[]> {
  return selectStoredShifts(db)
    .where(isAnyOf("seriesId", seriesIds))
    .where("seriesDate", ">=", seriesDate)
    .orderBy("seriesDate")
    .execute();
}

/** The shifts of each series' first `dayCount` days. Series with the same days and times share one calculation. */
export function planInitialShifts<Series extends ShiftSeriesInput & { timezone: string }>(
  seriesList: readonly Series[],
  now: string,
  dayCount = seriesHorizonDays
): { series: Series; generatedThrough: string; shifts: StoredShift[] }[] {
  const occurrencesByPattern = new Map<string, SeriesOccurrence[]>();
  return seriesList.map((series) => {
    const { weekdays, startTime, endTime, startDate, endDate, timezone } = series;
    const fromDate = getFirstSeriesDate(startDate, now, timezone);
    const toDate = addDays(fromDate, dayCount);
    const key = [weekdays, startTime, endTime, fromDate, endDate, timezone].join(" ");
    const occurrences =
      occurrencesByPattern.get(key) ?? listSeriesOccurrences(series, fromDate, toDate, timezone);
    occurrencesByPattern.set(key, occurrences);
    return { series, generatedThrough: toDate, shifts: buildSeriesShifts(series, occurrences, now) };
  });
}

/** Stores weekly series, and returns the shifts of their first `dayCount` days for `applyShiftChanges`. */
export async function insertSeries(
  context: MemberContext,
  inputs: readonly ShiftSeriesInput[],
  dayCount?: number
): Promise<ShiftChange[]> {
  const { db, member, now } = context;
  await lockSchedule(db, member.orgId);
  const plans = planInitialShifts(await joinSchedulableJobs(context, inputs), now, dayCount);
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
    plans.map(({ series: { timezone, ...input }, generatedThrough }) => ({
      ...input,
      orgId: member.orgId,
      generatedThrough
    }))
  );
  return plans.flatMap(({ shifts }) => shifts.map((current) => ({ previous: null, current })));
}
