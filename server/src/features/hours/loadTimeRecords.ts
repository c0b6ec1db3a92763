import type { Punch } from "@crewpost/core/clock/schemas";
import type { DateRange, TimeJob, TimeRecords } from "@crewpost/core/hours/timeRecords";
import { addDays } from "@crewpost/core/time/dates";
import { getWidestInterval } from "@crewpost/core/time/zones";
import { sql } from "kysely";
import type { Db } from "../../shared/database/database";
import { isAnyOf } from "../../shared/database/expressions";
import { selectCorrections } from "./correctionQueries";
import type { Employee } from "./timekeepingScope";

type Timeline = Pick<TimeRecords, "punches" | "shifts" | "events" | "shiftReviews">;

/**
 * One statement, so that punches and approvals come from one snapshot. The punches run from the last `in` before the
 * range to the third punch after it, which completes the entries and gaps at both ends however long they are. The
 * extra day holds the conflicts that are listed under the date of a night entry. A punch that arrived in the range
 * from a wrong clock extends it backwards; `min(at)` would look for one by walking the employee's whole history.
 */
async function loadTimelines(db: Db, employeeIds: readonly string[], range: DateRange): Promise<Timeline[]> {
  const { start, end } = getWidestInterval(range);
  const { rows } = await sql<Timeline>`
    select coalesce(punch_list.items, '[]') as punches, coalesce(shift_list.items, '[]') as shifts,
      (select coalesce(json_agg(event), '[]') from (
        select change_id as "changeId", punch_id as "punchId", action, reason, actor_id as "actorId",
          (select name from memberships where id = actor_id) as "actorName", format_instant(created_at) as "createdAt",
          punch_values as "punchValues", original_values as "originalValues", approval
        from time_events where punch_id = any(punch_list.ids) order by id) event) as events,
      (select coalesce(json_agg(review), '[]') from (
        select shift_id as "shiftId", reason, (select name from memberships where id = actor_id) as "actorName"
        from shift_reviews where shift_id = any(shift_list.ids) and employee_id = employee.id) review) as "shiftReviews"
    from unnest(${employeeIds}::uuid[]) with ordinality as employee (id, position),
      lateral (
        select (array_agg(at order by at))[1] as first_at from punches
        where employee_id = employee.id and 'clock_skew' = any(flags) and received_at between ${start} and ${end}) skew,
      lateral (
        select json_agg(punch) as items, array_agg(id) as ids, min(at)::timestamptz as first_at from (
          select id, job_id as "jobId", shift_id as "shiftId", entry_id as "entryId", type, out_reason as "outReason",
            status, out_of_scope as "outOfScope", flags, format_instant(at) as at,
            format_instant(device_time) as "deviceTime", format_instant(received_at) as "receivedAt"
          from punches
          where employee_id = employee.id
            and at >= coalesce((select at from punches
              where employee_id = employee.id and status = 'accepted' and type = 'in' and at < least(${start}, skew.first_at)
              order by at desc limit 1), '-infinity')
            and at <= coalesce((select at from punches
              where employee_id = employee.id and status = 'accepted' and at > ${end}::timestamptz + interval '24 hours'
              order by at offset 2 limit 1), 'infinity')) punch) punch_list,
      lateral (
        select json_agg(shift) as items, array_agg(id) as ids from (
          select id, job_id as "jobId", format_instant(start_at) as start, format_instant(end_at) as end
          from shifts
          where employee_id = employee.id and status <> 'cancelled'
            and start_at between least(punch_list.first_at, ${start}) - interval '50 hours'
              and ${end}::timestamptz + interval '50 hours') shift) shift_list
    order by employee.position`.execute(db.withoutPlugins());
  return rows;
}

export async function loadJobsById(db: Db, jobIds: Iterable<string>): Promise<Map<string, TimeJob>> {
  const jobs = await db
    .selectFrom("jobs")
    .select(["id", "name", "jobNumber", "address", "lat", "lng", "geofenceMeters", "timezone"])
    .where(isAnyOf("id", [...new Set(jobIds)]))
    .execute();
  return new Map(jobs.map((job) => [job.id, job]));
}

function listJobIds({ punches, shifts, events }: Timeline): string[] {
  const originalValues = events.flatMap((event) => event.originalValues ?? []);
  return [...punches, ...shifts, ...originalValues].map(({ jobId }) => jobId);
}

/** Loads the records of `employees` at every job, in their order. The caller has checked that they are in scope. */
export async function loadTimeRecords(
  db: Db,
  employees: readonly Employee[],
  range: DateRange
): Promise<TimeRecords[]> {
  const employeeIds = employees.map(({ id }) => id);
  const timelines = await loadTimelines(db, employeeIds, range);
  const corrections = await selectCorrections(db)
    .where(isAnyOf("employeeId", employeeIds))
    .where((eb) => eb("status", "=", "pending").or(eb.between("date", addDays(range.from, -1), range.to)))
    .orderBy("createdAt")
    .execute();
  const jobsById = await loadJobsById(db, [
    ...timelines.flatMap(listJobIds),
    ...corrections.map(({ jobId }) => jobId)
  ]);
  return employees.map((employee, index) => ({
    ...(timelines[index] as Timeline),
    employee,
    corrections: corrections.filter(({ employeeId }) => employeeId === employee.id),
    jobsById
  }));
}

export async function loadEmployeeRecords(
  db: Db,
  employee: Employee,
  range: DateRange
): Promise<TimeRecords> {
  const [records] = await loadTimeRecords(db, [employee], range);
  return records as TimeRecords;
}

/** Adds the positions and phone times, which lists and totals do not need. */
export async function loadPunchEvidence(db: Db, records: TimeRecords): Promise<TimeRecords<Punch>> {
  const punchesById = new Map(records.punches.map((punch) => [punch.id, punch]));
  const punches = await db
    .selectFrom("punches")
    .selectAll()
    .where(isAnyOf("id", [...punchesById.keys()]))
    .orderBy("at")
    .execute();
  return { ...records, punches: punches.map((punch) => ({ ...punch, ...punchesById.get(punch.id) })) };
}
