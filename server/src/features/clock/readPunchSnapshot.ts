import type { PunchContext } from "@crewpost/core/clock/applyPunch";
import type { PunchInput } from "@crewpost/core/clock/schemas";
import { shiftScopeMarginHours } from "@crewpost/core/schedule/shiftMatching";
import { defineBatchedQuery } from "../../shared/database/defineBatchedQuery";

interface PunchSnapshot extends Pick<PunchContext, "jobs" | "shifts" | "punches"> {
  /** The employee's row in `punch_versions` when the snapshot was read. */
  version: number;
  isReplay: boolean;
}

interface SnapshotInput extends Pick<PunchInput, "jobId" | "inPunchId"> {
  orgId: string;
  employeeId: string;
  punchId: string;
  punchAt: string;
}

const precedingInSql = `
  select max(at) from punches where employee_id = "employeeId" and status = 'accepted' and type = 'in' and at < "punchAt"`;

// The punches start at the preceding accepted "in". One at the same job is preferred if it can belong to the same shift,
// which is within 27 hours: the longest shift plus the early clock-in window.
export const readPunchSnapshot = defineBatchedQuery<SnapshotInput, PunchSnapshot>({
  name: "select-punch-snapshot",
  inputColumns: `"orgId" uuid, "employeeId" uuid, "punchId" uuid, "jobId" uuid, "inPunchId" uuid, "punchAt" timestamptz`,
  selectSql: `
    select json_build_object(
      'version', coalesce((select version from punch_versions where employee_id = "employeeId"), 0),
      'isReplay', (select true from punches where id = "punchId") is not null,
      'jobs', array(
        select json_build_object('id', id, 'lat', lat, 'lng', lng, 'geofenceMeters', geofence_meters)
        from jobs
        where org_id = "orgId" and id = any(array["jobId", (select job_id from punches where id = "inPunchId")])),
      'shifts', array(
        select json_build_object('id', id, 'jobId', job_id, 'start', format_instant(start_at), 'end', format_instant(end_at))
        from shifts
        where employee_id = "employeeId" and status <> 'cancelled'
          and start_at between "punchAt" - interval '${shiftScopeMarginHours + 25} hours'
            and "punchAt" + interval '${shiftScopeMarginHours} hours'),
      'punches', array(
        select json_build_object(
          'id', id, 'jobId', job_id, 'shiftId', shift_id, 'entryId', entry_id, 'type', type, 'outReason', out_reason,
          'status', status, 'outOfScope', out_of_scope, 'at', format_instant(at), 'flags', flags)
        from punches
        where employee_id = "employeeId" and status in ('accepted', 'conflict') and at >= coalesce(
          (${precedingInSql} and job_id = "jobId" and at > "punchAt" - interval '27 hours'),
          (${precedingInSql}),
          '-infinity')))`
});
