import { createNotFoundError } from "@crewpost/core/api/errors";
import type { Page, PageQuery } from "@crewpost/core/api/list";
import type { WeekQuery } from "@crewpost/core/schedule/routes";
import { maxShiftDurationMs, type ShiftDetail, type ShiftSummary } from "@crewpost/core/schedule/schemas";
import { addDays } from "@crewpost/core/time/dates";
import { addMilliseconds } from "@crewpost/core/time/durations";
import { getWidestInterval } from "@crewpost/core/time/zones";
import { type SelectQueryBuilder, sql } from "kysely";
import { jsonObjectFrom } from "kysely/helpers/postgres";
import { matchesJobScope } from "../../shared/authorization/scope";
import type { Db } from "../../shared/database/database";
import { fetchPage } from "../../shared/database/fetchPage";
import type { DB } from "../../shared/database/schema.generated";
import type { MemberContext } from "../../shared/http/bindRoute";
import { reliefNameColumn, shiftColumns } from "./shiftColumns";

export function selectShiftSummaries(db: Db): SelectQueryBuilder<DB, "shifts" | "jobs", ShiftSummary> {
  return db
    .selectFrom("shifts")
    .innerJoin("jobs", "jobs.id", "shifts.jobId")
    .select([
      ...shiftColumns,
      "shifts.seriesId",
      "jobs.name as jobName",
      "jobs.address as jobAddress",
      "jobs.timezone",
      sql<string | null>`(select name from memberships where id = shifts.employee_id)`.as("employeeName")
    ]);
}

export function listWeekShifts(
  db: Db,
  owner: { jobId: string } | { employeeId: string },
  { weekStart, ...pageQuery }: WeekQuery
): Promise<Page<ShiftSummary>> {
  const weekEnd = addDays(weekStart, 6);
  const { start, end } = getWidestInterval({ from: weekStart, to: weekEnd });
  const shifts = selectShiftSummaries(db)
    .where((eb) => eb.and(owner))
    .where("status", "<>", "cancelled")
    // The first range holds the week in every zone and bounds the index scan; the second is exact.
    .where((eb) => eb.between("startAt", start, end))
    .where(sql<boolean>`(start_at at time zone jobs.timezone)::date between ${weekStart} and ${weekEnd}`);
  return fetchPage(shifts, pageQuery, ["shifts.startAt", "shifts.id"]);
}

export function listOpenShifts(
  { db, member, now }: MemberContext,
  pageQuery: PageQuery
): Promise<Page<ShiftSummary>> {
  const shifts = selectShiftSummaries(db)
    .where(matchesJobScope(member, "shifts"))
    .where("status", "=", "open")
    .where("startAt", ">", addMilliseconds(now, -maxShiftDurationMs))
    .where("endAt", ">", now);
  return fetchPage(shifts, pageQuery, ["shifts.startAt", "shifts.id"]);
}

export function getShiftDetail({ db, member }: MemberContext, id: string): Promise<ShiftDetail> {
  return selectShiftSummaries(db)
    .select((eb) => [
      reliefNameColumn,
      jsonObjectFrom(
        eb
          .selectFrom("shiftSeries")
          .select(["weekdays", "endDate"])
          .whereRef("shiftSeries.id", "=", "shifts.seriesId")
      ).as("series")
    ])
    .where("shifts.id", "=", id)
    .where(matchesJobScope(member, "shifts"))
    .executeTakeFirstOrThrow(() => createNotFoundError("shift", id));
}
