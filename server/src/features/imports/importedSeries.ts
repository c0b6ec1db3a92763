import type { ShiftSeriesInput } from "@crewpost/core/schedule/schemas";
import { getInitialSeriesRange, listSeriesOccurrences } from "@crewpost/core/schedule/shiftTimes";
import { groupBy } from "@crewpost/core/values/groupBy";
import { isAnyOf } from "../../shared/database/expressions";
import type { MemberContext } from "../../shared/http/bindRoute";
import {
  buildSeriesRemoval,
  buildSeriesShifts,
  createShiftSeries,
  updateFollowingShifts
} from "../schedule/seriesWrites";
import { findShiftOverlaps } from "../schedule/shiftOverlaps";
import { selectStoredShifts } from "../schedule/shiftStore";

export interface ImportedSeries extends ShiftSeriesInput {
  timezone: string;
}

export interface RunningSeries extends ImportedSeries {
  /** The first shift that a change to the series would affect. */
  nextShiftId: string;
}

/** A series has up to 57 shifts, so the shifts of a large file do not fit in memory at once. */
const seriesBatchSize = 250;

/** An employee's series stay in one batch, so that they are checked together and notified once. */
function splitIntoBatches(series: readonly ImportedSeries[]): ImportedSeries[][] {
  const batches: ImportedSeries[][] = [];
  for (const employeeSeries of groupBy(series, ({ employeeId }) => employeeId).values()) {
    const batch = batches.at(-1);
    if (batch && batch.length < seriesBatchSize) batch.push(...employeeSeries);
    else batches.push(employeeSeries);
  }
  return batches;
}

export function listRunningSeries({ db, member, now }: MemberContext): Promise<RunningSeries[]> {
  return db
    .selectFrom("shiftSeries")
    .innerJoin("jobs", "jobs.id", "shiftSeries.jobId")
    .innerJoinLateral(
      (eb) =>
        eb
          .selectFrom("shifts")
          .select("shifts.id as nextShiftId")
          .whereRef("seriesId", "=", "shiftSeries.id")
          .where("startAt", ">", now)
          .where("isDetached", "=", false)
          .orderBy("seriesDate")
          .limit(1)
          .as("nextShift"),
      (join) => join.onTrue()
    )
    .select(["shiftSeries.id", "jobId", "employeeId", "timezone", "nextShiftId"])
    .select(["weekdays", "startTime", "endTime", "startDate", "endDate"])
    .where("shiftSeries.orgId", "=", member.orgId)
    .execute();
}

/** The ids of the series that would double-book their employee. A stored series is judged without its present shifts. */
export async function findOverlappingSeries(
  { db, now }: MemberContext,
  series: readonly ImportedSeries[]
): Promise<Set<string | null>> {
  const seriesIds = new Set<string | null>();
  for (const batch of splitIntoBatches(series)) {
    const batchIds = batch.map(({ id }) => id);
    const replacedShifts = await selectStoredShifts(db)
      .where(isAnyOf("seriesId", batchIds))
      .where("startAt", ">", now)
      .execute();
    const plannedShifts = batch.flatMap((pattern) => {
      const { fromDate, toDate } = getInitialSeriesRange(pattern.startDate, now, pattern.timezone);
      return buildSeriesShifts(
        pattern,
        listSeriesOccurrences(pattern, fromDate, toDate, pattern.timezone),
        now
      );
    });
    const removedShifts = replacedShifts.map((shift) => buildSeriesRemoval(shift).current);
    for (const { shift, booking } of await findShiftOverlaps(db, [...removedShifts, ...plannedShifts])) {
      // A shift that a series has yet to generate has that series' id.
      if (booking.id !== shift.seriesId) seriesIds.add(shift.seriesId);
    }
  }
  return seriesIds;
}

export async function insertImportedSeries(
  context: MemberContext,
  series: readonly ImportedSeries[]
): Promise<void> {
  for (const batch of splitIntoBatches(series)) {
    await createShiftSeries(
      context,
      batch.map(({ timezone, ...input }) => input)
    );
  }
}

/** Series that lose days go first, because another may take those days. */
export async function updateImportedSeries(
  context: MemberContext,
  updates: readonly ImportedSeries[],
  runningSeries: readonly RunningSeries[]
): Promise<void> {
  const updatesById = new Map(updates.map((update) => [update.id, update]));
  const edits = runningSeries.flatMap(({ id, nextShiftId, weekdays: previousWeekdays }) => {
    const update = updatesById.get(id);
    return update
      ? { ...update, nextShiftId, addedDayCount: update.weekdays.length - previousWeekdays.length }
      : [];
  });
  edits.sort((left, right) => left.addedDayCount - right.addedDayCount);
  for (const { nextShiftId, employeeId, weekdays, startTime, endTime, endDate } of edits)
    await updateFollowingShifts(context, nextShiftId, { employeeId, weekdays, startTime, endTime, endDate });
}
