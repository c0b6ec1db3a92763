// The app runs these on every tick of its clock, so statuses advance without a request.
import { compareInstants } from "../time/durations";
import { type AttendanceRecord, attendanceStatuses, type JobAttendance } from "./schemas";

export function advanceRecord(record: AttendanceRecord, now: string): AttendanceRecord {
  return {
    ...record,
    status: record.upcomingChanges.filter(({ at }) => at <= now).at(-1)?.status ?? record.status,
    upcomingChanges: record.upcomingChanges.filter(({ at }) => at > now)
  };
}

/** Whether a shift is in progress with nobody on it and no relief arranged. */
export function isUnattended({ status, scheduled, reliefName }: AttendanceRecord, now: string): boolean {
  const isMissing = status === "absent" || status === "late" || status === "uncovered";
  return isMissing && scheduled !== null && scheduled.end > now && reliefName === null;
}

function getRank(record: AttendanceRecord, now: string): number {
  return (
    attendanceStatuses.indexOf(record.status) + (isUnattended(record, now) ? 0 : attendanceStatuses.length)
  );
}

/** The jobs as they stand at `now`. Problems come first within a job, and jobs with an unattended shift come first. */
export function advanceAttendance(jobs: readonly JobAttendance[], now: string): JobAttendance[] {
  const getJobRank = ({ records }: JobAttendance): number =>
    records.some((record) => isUnattended(record, now)) ? 0 : 1;
  const compareRecords = (left: AttendanceRecord, right: AttendanceRecord): number =>
    getRank(left, now) - getRank(right, now) ||
    compareInstants(left.scheduled?.start ?? "", right.scheduled?.start ?? "") ||
    (left.name ?? "").localeCompare(right.name ?? "");
  return jobs
    .map((job) => ({
      ...job,
      records: job.records.map((record) => advanceRecord(record, now)).sort(compareRecords)
    }))
    .sort((left, right) => getJobRank(left) - getJobRank(right));
}
