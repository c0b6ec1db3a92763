// A punch is one read and one write, both prepared, because round trips decide the punch rate.
import type { PunchContext, PunchResult } from "@crewpost/core/clock/applyPunch";
import type { PunchInput } from "@crewpost/core/clock/schemas";
import { shiftScopeMarginHours } from "@crewpost/core/schedule/shiftMatching";
import type pg from "pg";
import type { Member } from "../../shared/authorization/authenticateToken";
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

const updateChangedPunchesSql = `, changed_punches as (
  update punches set (status, entry_id, shift_id, flags) = (change.status, change."entryId", change."shiftId", change.flags)
  from claimed_version, json_to_recordset($6) as change(id uuid, status punch_status, "entryId" uuid, "shiftId" uuid, flags text[])
  where punches.employee_id = $1 and punches.id = change.id)`;

function buildInsertSql(extraClauses: string): string {
  return `
  with claimed_version as (
    insert into punch_versions as stored (employee_id, version) values ($1, 1)
    on conflict (employee_id) do update set version = stored.version + 1 where stored.version = $2
    returning version
  ) ${extraClauses}
  insert into punches (
    employee_id, org_id, request_hash, id, job_id, shift_id, entry_id, type, out_reason, status, out_of_scope, at,
    device_time, sent_at, received_at, clock_offset_seconds, lat, lng, accuracy_m, location_error, in_geofence,
    distance_meters, flags)
  select $1, $3, $4, punch.*
  from claimed_version, json_to_record($5) as punch(
    id uuid, "jobId" uuid, "shiftId" uuid, "entryId" uuid, type punch_type, "outReason" punch_out_reason,
    status punch_status, "outOfScope" boolean, at timestamptz, "deviceTime" timestamptz, "sentAt" timestamptz,
    "receivedAt" timestamptz, "clockOffsetSeconds" float8, lat float8, lng float8, "accuracyM" float8,
    "locationError" location_error, "inGeofence" boolean, "distanceMeters" float8, flags text[])`;
}

const insertStatement = { name: "insert-punch", text: buildInsertSql("") };
const insertAndUpdateStatement = {
  name: "insert-and-update-punches",
  text: buildInsertSql(updateChangedPunchesSql)
};

/** Stores a punch and its consequences atomically. Returns false, having changed nothing, if `version` is outdated. */
export async function writePunchResult(
  pool: pg.Pool,
  member: Member,
  { punch, changedPunches }: PunchResult,
  version: number,
  requestHash: Buffer
): Promise<boolean> {
  const values = [member.id, version, member.orgId, requestHash, JSON.stringify(punch)];
  const { rowCount } = await pool.query(
    changedPunches.length === 0
      ? { ...insertStatement, values }
      : { ...insertAndUpdateStatement, values: [...values, JSON.stringify(changedPunches)] }
  );
  return rowCount === 1;
}
