import { HttpError } from "@crewpost/core/api/errors";
import type { Shift } from "@crewpost/core/schedule/schemas";
import {
  getEnclosingInterval,
  hasOverlap,
  type Interval,
  listSeriesOccurrences
} from "@crewpost/core/schedule/shiftTimes";
import { addDays } from "@crewpost/core/time/dates";
import { getLocalDate } from "@crewpost/core/time/zones";
import { groupBy } from "@crewpost/core/values/groupBy";
import { isJobInScope } from "../../shared/authorization/scope";
import type { Db } from "../../shared/database/database";
import { isAnyOf } from "../../shared/database/expressions";
import type { MemberContext } from "../../shared/http/bindRoute";
import { matchesInterval, shiftColumns } from "./shiftColumns";
import { listEmployeeIds } from "./shiftStore";

type Booking = Omit<Shift, "status">;

interface ShiftOverlap<S> {
  shift: S;
  booking: Booking;
}

/** The employees' shifts during `interval`, including those that their series have yet to generate. */
async function listBookings(
  db: Db,
  employeeIds: readonly string[],
  interval: Interval,
  excluded: { shiftIds: readonly string[]; seriesIds: readonly string[] }
): Promise<Booking[]> {
  const shifts = await db
    .selectFrom("shifts")
    .select(shiftColumns)
    .where(isAnyOf("employeeId", employeeIds))
    .where(matchesInterval(interval))
    .where((eb) => eb.not(isAnyOf("id", excluded.shiftIds)))
    .execute();
  const seriesRows = await db
    .selectFrom("shiftSeries")
    .innerJoin("jobs", "jobs.id", "shiftSeries.jobId")
    .selectAll("shiftSeries")
    .select("jobs.timezone")
    .where(isAnyOf("employeeId", employeeIds))
    .where((eb) => eb.not(isAnyOf("shiftSeries.id", excluded.seriesIds)))
    .execute();
  const pendingShifts = seriesRows.flatMap(
    ({ id, jobId, employeeId, generatedThrough, timezone, ...pattern }) => {
      const earliestDate = addDays(getLocalDate(interval.start, timezone), -1);
      const fromDate = generatedThrough < earliestDate ? earliestDate : addDays(generatedThrough, 1);
      return listSeriesOccurrences(pattern, fromDate, getLocalDate(interval.end, timezone), timezone).map(
        ({ start, end }) => ({ id, jobId, employeeId, start, end })
      );
    }
  );
  return [...shifts, ...pendingShifts];
}

/**
 * Finds which of `shifts` would double-book their employee. They replace the stored shifts with the same ids, and the
 * shifts that the series of `replacedSeriesIds` have yet to generate.
 */
export async function findShiftOverlaps<S extends Shift>(
  db: Db,
  shifts: readonly S[],
  replacedSeriesIds: readonly string[] = []
): Promise<ShiftOverlap<S>[]> {
  const assignedShifts = shifts.filter(({ employeeId, status }) => employeeId && status !== "cancelled");
  if (assignedShifts.length === 0) return [];
  const storedBookings = await listBookings(
    db,
    listEmployeeIds(assignedShifts),
    getEnclosingInterval(assignedShifts),
    {
      shiftIds: shifts.map(({ id }) => id),
      seriesIds: replacedSeriesIds
    }
  );
  const bookingsByEmployeeId = groupBy<Booking, string | null>(
    [...storedBookings, ...assignedShifts],
    ({ employeeId }) => employeeId
  );
  return assignedShifts.flatMap((shift) => {
    // A shift overlaps itself, so this finds only a stored booking or an earlier member of `shifts`.
    const booking = bookingsByEmployeeId.get(shift.employeeId)?.find((other) => hasOverlap(shift, other));
    return booking && booking !== shift ? [{ shift, booking }] : [];
  });
}

/** Refuses a double booking. The error names the other shift's job only if it is in the caller's scope. */
export async function requireNoOverlap(
  { db, member }: MemberContext,
  shifts: readonly Shift[]
): Promise<void> {
  const [overlap] = await findShiftOverlaps(db, shifts);
  if (!overlap) return;
  const { jobId, employeeId, start, end } = overlap.booking;
  const { name, timezone } = await db
    .selectFrom("jobs")
    .select(["name", "timezone"])
    .where("id", "=", jobId)
    .executeTakeFirstOrThrow();
  const isInScope = isJobInScope(member, jobId);
  throw new HttpError(
    409,
    "shift_overlap",
    `employeeId ${employeeId} has a shift from ${start} to ${end}${isInScope ? ` at job "${name}"` : ""}`,
    { employeeId: "shift_overlap" },
    { start, end, timezone, ...(isInScope && { jobName: name }) }
  );
}
