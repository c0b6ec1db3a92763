import type { ShiftSeriesInput } from "@crewpost/core/schedule/schemas";
import { getInitialSeriesRange } from "@crewpost/core/schedule/shiftTimes";
import { groupBy } from "@crewpost/core/values/groupBy";
import { isAnyOf } from "../../shared/database/expressions";
import type { MemberContext } from "../../shared/http/bindRoute";
import { updateShiftSeries } from "../schedule/seriesUpdates";
import { buildSeriesRemoval, createShiftSeries, planInitialShifts } from "../schedule/seriesWrites";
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
function splitIntoBatches<Series extends Pick<ImportedSeries, "employeeId">>(
  series: readonly Series[]
): Series[][] {
  const batches: Series[][] = [];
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
    const plannedShifts = planInitialShifts(batch, now).flatMap(({ shifts }) => shifts);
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

export async function updateImportedSeries(
  context: MemberContext,
  updates: readonly ImportedSeries[],
  runningSeries: readonly RunningSeries[]
): Promise<void> {
  const updatesById = new Map(updates.map((update) => [update.id, update]));
  const edits = runningSeries.flatMap(({ id, jobId, nextShiftId, startDate, timezone }) => {
    const update = updatesById.get(id);
    if (!update) return [];
    const { employeeId, weekdays, startTime, endTime, endDate } = update;
    const pattern = { employeeId, weekdays, startTime, endTime, endDate };
    // From today, because an added weekday may come before the next shift.
    const seriesDate = getInitialSeriesRange(startDate, context.now, timezone).fromDate;
    return { seriesId: id, jobId, employeeId, shiftId: nextShiftId, seriesDate, pattern };
  });
  for (const batch of splitIntoBatches(edits)) await updateShiftSeries(context, batch);
}
