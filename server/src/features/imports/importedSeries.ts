import type { ShiftSeriesInput } from "@crewpost/core/schedule/schemas";
import { getFirstSeriesDate } from "@crewpost/core/schedule/shiftTimes";
import { groupBy } from "@crewpost/core/values/groupBy";
import { sql } from "kysely";
import type { MemberContext } from "../../shared/http/bindRoute";
import { enqueueTasks } from "../../shared/tasks/defineTask";
import { applyShiftChanges } from "../schedule/applyShiftChanges";
import { extendShiftSeriesTask } from "../schedule/extendShiftSeriesTask";
import { planSeriesUpdates, type SeriesUpdate, updateSeries } from "../schedule/seriesUpdates";
import { insertSeries, planInitialShifts, seriesBatchSize } from "../schedule/seriesWrites";
import { findShiftOverlaps } from "../schedule/shiftOverlaps";

export interface ImportedSeries extends ShiftSeriesInput {
  timezone: string;
}

interface SeriesImport {
  inserts: readonly ImportedSeries[];
  updates: readonly ImportedSeries[];
}

/** The import stores this many days of a new series. The worker generates the rest, which meanwhile count as booked. */
const initialDayCount = 7;

/** An employee's series stay in one batch, so that they are checked together and notified once. */
function splitIntoBatches({ inserts, updates }: SeriesImport): SeriesImport[] {
  const batches: ImportedSeries[][] = [];
  for (const employeeSeries of groupBy([...updates, ...inserts], ({ employeeId }) => employeeId).values()) {
    const batch = batches.at(-1);
    if (batch && batch.length < seriesBatchSize) batch.push(...employeeSeries);
    else batches.push(employeeSeries);
  }
  const newSeries = new Set(inserts);
  return batches.map((batch) => ({
    inserts: batch.filter((series) => newSeries.has(series)),
    updates: batch.filter((series) => !newSeries.has(series))
  }));
}

function buildSeriesUpdates(updates: readonly ImportedSeries[], now: string): SeriesUpdate[] {
  return updates.map(({ id, jobId, startDate, timezone, ...pattern }) => ({
    seriesId: id,
    jobId,
    seriesDate: getFirstSeriesDate(startDate, now, timezone),
    pattern
  }));
}

/** The series that still have a shift which a change to them would affect. */
export function listRunningSeries({ db, member, now }: MemberContext): Promise<ImportedSeries[]> {
  // A series can have been reassigned from a future date, and the shifts before it are not the row's to change.
  const assignedFrom = sql<string>`greatest(start_date, (
    select max(series_date) + 1 from shifts
    where series_id = shift_series.id and series_date >= ${now}::date - 1 and not is_detached
      and employee_id is distinct from shift_series.employee_id))`;
  return db
    .selectFrom("shiftSeries")
    .innerJoin("jobs", "jobs.id", "shiftSeries.jobId")
    .select(["shiftSeries.id", "jobId", "employeeId", "timezone"])
    .select(["weekdays", "startTime", "endTime", assignedFrom.as("startDate"), "endDate"])
    .where("shiftSeries.orgId", "=", member.orgId)
    .where(
      sql<boolean>`exists (select from shifts where series_id = shift_series.id and start_at > ${now} and not is_detached)`
    )
    .execute();
}

/** The ids of the series that would double-book their employee within the next 8 weeks. */
export async function findOverlappingSeries(
  context: MemberContext,
  seriesImport: SeriesImport
): Promise<Set<string | null>> {
  const { db, now } = context;
  const seriesIds = new Set<string | null>();
  for (const { inserts, updates } of splitIntoBatches(seriesImport)) {
    const { changes } = await planSeriesUpdates(context, buildSeriesUpdates(updates, now));
    const plannedShifts = [
      ...changes.map(({ current }) => current),
      ...planInitialShifts(inserts, now).flatMap(({ shifts }) => shifts)
    ];
    const updatedIds = updates.map(({ id }) => id);
    for (const { shift } of await findShiftOverlaps(db, plannedShifts, updatedIds))
      seriesIds.add(shift.seriesId);
  }
  return seriesIds;
}

export async function storeImportedSeries(context: MemberContext, seriesImport: SeriesImport): Promise<void> {
  for (const { inserts, updates } of splitIntoBatches(seriesImport)) {
    const inputs = inserts.map(({ timezone, ...input }) => input);
    const changes = [
      ...(await updateSeries(context, buildSeriesUpdates(updates, context.now))),
      ...(await insertSeries(context, inputs, initialDayCount))
    ];
    await applyShiftChanges(context, changes, { isImport: true });
  }
  await enqueueTasks(context.db, extendShiftSeriesTask, [undefined]);
}
