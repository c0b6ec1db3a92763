import { ownShiftTopic, shiftTopic } from "@crewpost/core/schedule/routes";
import { listSeriesOccurrences, seriesHorizonDays } from "@crewpost/core/schedule/shiftTimes";
import { addDays } from "@crewpost/core/time/dates";
import { type RawBuilder, type SelectQueryBuilder, sql } from "kysely";
import type { Db } from "../../shared/database/database";
import { isAnyOf } from "../../shared/database/expressions";
import type { DB } from "../../shared/database/schema.generated";
import { createChangeMessage } from "../../shared/realtime/busMessages";
import { defineTask } from "../../shared/tasks/defineTask";
import { buildSeriesShifts, seriesBatchSize } from "./seriesWrites";
import { findShiftOverlaps } from "./shiftOverlaps";
import { buildEdit, insertShifts, listEmployeeIds, lockSchedule, type StoredShift } from "./shiftStore";

function buildHorizonExpression(now: string): RawBuilder<string> {
  return sql<string>`((${now}::timestamptz at time zone jobs.timezone)::date + ${seriesHorizonDays}::int)`;
}

function selectDueSeries(db: Db, now: string): SelectQueryBuilder<DB, "shiftSeries" | "jobs", object> {
  return db
    .selectFrom("shiftSeries")
    .innerJoin("jobs", "jobs.id", "shiftSeries.jobId")
    .where("generatedThrough", "<", sql<string>`least(end_date, ${buildHorizonExpression(now)})`);
}

/** Returns the generated shifts, or null if no series was due. A shift that would double-book is generated as open. */
async function extendSeriesBatch(db: Db, orgId: string, now: string): Promise<StoredShift[] | null> {
  await lockSchedule(db, orgId);
  const dueSeries = await selectDueSeries(db, now)
    .selectAll("shiftSeries")
    .select(["jobs.timezone", buildHorizonExpression(now).as("horizon")])
    .where("shiftSeries.orgId", "=", orgId)
    .limit(seriesBatchSize)
    .execute();
  if (dueSeries.length === 0) return null;
  // This precedes the overlap check, which counts the dates after generatedThrough as booked.
  await db
    .updateTable("shiftSeries")
    .from("jobs")
    .set({ generatedThrough: buildHorizonExpression(now) })
    .whereRef("jobs.id", "=", "shiftSeries.jobId")
    .where(
      isAnyOf(
        "shiftSeries.id",
        dueSeries.map(({ id }) => id)
      )
    )
    .execute();

  const plannedShifts = dueSeries.flatMap((series) =>
    buildSeriesShifts(
      series,
      listSeriesOccurrences(series, addDays(series.generatedThrough, 1), series.horizon, series.timezone),
      now
    )
  );
  const overlappingShifts = new Set((await findShiftOverlaps(db, plannedShifts)).map(({ shift }) => shift));
  const shifts = plannedShifts.map((shift) =>
    overlappingShifts.has(shift) ? buildEdit(shift, { employeeId: null }).current : shift
  );
  await insertShifts(db, orgId, shifts);
  return shifts;
}

/** Keeps every series generated 8 weeks ahead. It runs hourly, because each zone reaches a new date at its own hour. */
export const extendShiftSeriesTask = defineTask({
  name: "extendShiftSeries",
  schedule: "7 * * * *",
  async run({ database: { db, runTransaction }, clock, eventBus }) {
    const now = clock.getInstant();
    for (const { orgId } of await selectDueSeries(db, now).select("shiftSeries.orgId").distinct().execute()) {
      for (;;) {
        const shifts = await runTransaction((transaction) => extendSeriesBatch(transaction, orgId, now));
        if (!shifts) break;
        for (const jobId of new Set(shifts.map((shift) => shift.jobId)))
          eventBus.publish(createChangeMessage(orgId, shiftTopic, { jobId }));
        const membershipIds = listEmployeeIds(shifts);
        eventBus.publish(createChangeMessage(orgId, ownShiftTopic, { membershipIds }));
      }
    }
  }
});
