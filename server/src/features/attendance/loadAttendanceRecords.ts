import {
  attendanceMarginMs,
  buildAttendanceRecords,
  getAttendanceWindow
} from "@crewpost/core/attendance/buildAttendanceRecords";
import type { AttendanceRecord } from "@crewpost/core/attendance/schemas";
import { earlyClockInWindowMs } from "@crewpost/core/schedule/shiftMatching";
import { getEnclosingInterval, widenInterval } from "@crewpost/core/schedule/shiftTimes";
import { addMilliseconds } from "@crewpost/core/time/durations";
import { groupBy } from "@crewpost/core/values/groupBy";
import type { Db } from "../../shared/database/database";
import { isAnyOf } from "../../shared/database/expressions";
import { contactPhoneExpression } from "../memberships/membershipQueries";
import { matchesInterval, reliefNameColumn, shiftColumns } from "../schedule/shiftColumns";

/** Adds its attendance records at `now` to each job. */
export async function loadAttendanceRecords<Job extends { id: string }>(
  db: Db,
  jobs: readonly Job[],
  settings: { now: string; lateThresholdMinutes: number }
): Promise<(Job & { records: AttendanceRecord[] })[]> {
  const isAtJobs = isAnyOf(
    "jobId",
    jobs.map(({ id }) => id)
  );
  // Wider than the window, to include the shifts that touch those inside it.
  const interval = widenInterval(getAttendanceWindow(settings.now), attendanceMarginMs);
  const shifts = await db
    .selectFrom("shifts")
    .select([...shiftColumns, reliefNameColumn])
    .where(isAtJobs)
    .where(matchesInterval(interval))
    .orderBy("startAt")
    .execute();
  const punches = await db
    .selectFrom("punches")
    .select([
      "id",
      "employeeId",
      "jobId",
      "shiftId",
      "entryId",
      "type",
      "outReason",
      "status",
      "outOfScope",
      "at",
      "flags"
    ])
    .where(isAtJobs)
    .where("status", "=", "accepted")
    .where(
      "at",
      ">=",
      addMilliseconds(getEnclosingInterval([interval, ...shifts]).start, -earlyClockInWindowMs)
    )
    .execute();
  const people = await db
    .selectFrom("memberships")
    .select(["id", "name", contactPhoneExpression.as("phone")])
    .where(isAnyOf("id", [...new Set([...shifts, ...punches].flatMap(({ employeeId }) => employeeId ?? []))]))
    .execute();

  const shiftsByJobId = groupBy(shifts, ({ jobId }) => jobId);
  const punchesByJobId = groupBy(punches, ({ jobId }) => jobId);
  return jobs.map((job) => {
    const jobShifts = groupBy(shiftsByJobId.get(job.id) ?? [], ({ employeeId }) => employeeId);
    const jobPunches = groupBy(punchesByJobId.get(job.id) ?? [], ({ employeeId }) => employeeId);
    const inputs = [
      ...(jobShifts.get(null) ?? []).map((shift) => ({ person: null, shifts: [shift], punches: [] })),
      ...people
        .filter(({ id }) => jobShifts.has(id) || jobPunches.has(id))
        .map((person) => ({
          person,
          shifts: jobShifts.get(person.id) ?? [],
          punches: jobPunches.get(person.id) ?? []
        }))
    ];
    return { ...job, records: inputs.flatMap((input) => buildAttendanceRecords({ ...input, ...settings })) };
  });
}
