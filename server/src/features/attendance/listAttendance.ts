import type { Page } from "@crewpost/core/api/list";
import { attendanceMarginMs, getAttendanceWindow } from "@crewpost/core/attendance/buildAttendanceRecords";
import { advanceAttendance } from "@crewpost/core/attendance/liveAttendance";
import type { attendanceRoutes } from "@crewpost/core/attendance/routes";
import type { JobAttendance } from "@crewpost/core/attendance/schemas";
import { addMilliseconds } from "@crewpost/core/time/durations";
import { sql } from "kysely";
import { getJobInScope, matchesJobScope } from "../../shared/authorization/scope";
import { fetchPage } from "../../shared/database/fetchPage";
import type { HandlerContext } from "../../shared/http/bindRoute";
import { matchesInterval } from "../schedule/shiftColumns";
import { isShiftUnpunched } from "./isShiftUnpunched";
import { loadAttendanceRecords } from "./loadAttendanceRecords";

type AttendanceRequest = HandlerContext<typeof attendanceRoutes.listAttendance>;

/** Jobs with an unpunched shift in progress come first, so that the first page holds whoever is missing. */
function listActiveJobs({
  db,
  member,
  now,
  query
}: AttendanceRequest): Promise<Page<Omit<JobAttendance, "records">>> {
  const window = getAttendanceWindow(now);
  const shiftJobIds = db.selectFrom("shifts").select("shifts.jobId").where(matchesJobScope(member, "shifts"));
  const unattendedJobs = shiftJobIds
    .distinct()
    .where(matchesInterval({ start: now, end: now }))
    .where(isShiftUnpunched)
    .as("unattendedJobs");
  const hasRecentPunch = sql<boolean>`(select max(at) from punches where job_id = jobs.id)
    > ${addMilliseconds(window.start, -attendanceMarginMs)}`;
  const jobs = db
    .selectFrom("jobs")
    .leftJoin(unattendedJobs, "unattendedJobs.jobId", "jobs.id")
    .select(["id", "name", "timezone"])
    .where(matchesJobScope(member, "jobs", "id"))
    .where((eb) => eb("id", "in", shiftJobIds.where(matchesInterval(window))).or(hasRecentPunch));
  return fetchPage(jobs, query, [sql`(unattended_jobs.job_id is null)`, "sortName", "id"]);
}

export async function listAttendance(request: AttendanceRequest): Promise<Page<JobAttendance>> {
  const { db, member, now, query } = request;
  const jobIds = query.jobId ? [(await getJobInScope(db, member, query.jobId)).id] : member.jobIds;
  const page = await listActiveJobs({ ...request, member: { ...member, jobIds } });
  const { lateThresholdMinutes } = member.organisation;
  const jobs = await loadAttendanceRecords(db, page.items, { now, lateThresholdMinutes });
  const visibleJobs = jobs
    .filter(({ records }) => records.length > 0)
    .map((job) =>
      member.role === "customer"
        ? { ...job, records: job.records.map(({ staffDetails, ...record }) => record) }
        : job
    );
  return { ...page, items: advanceAttendance(visibleJobs, now) };
}
