// A punch is one read and one write, both prepared, because round trips decide the punch rate.
import type { PunchContext, PunchResult } from "@crewpost/core/clock/applyPunch";
import type { PunchInput } from "@crewpost/core/clock/schemas";
import { shiftScopeMarginHours } from "@crewpost/core/schedule/shiftMatching";
import type pg from "pg";
import type { Member } from "../../shared/authorization/authenticateToken";

interface PunchSnapshot extends Pick<PunchContext, "jobs" | "shifts" | "punches"> {
  /** The employee's row in `punch_versions` when the snapshot was read. */
  version: number;
  isReplay: boolean;
}

// The punches start at the preceding accepted "in". One at the same job is preferred if it can belong to the same shift,
// which is within 27 hours: the longest shift plus the early clock-in window.
const selectSnapshotSql = `
  select
    coalesce((select version from punch_versions where employee_id = $2), 0) as version,
    exists(select from punches where id = $3) as "isReplay",
    (select coalesce(json_agg(json_build_object('id', id, 'lat', lat, 'lng', lng, 'geofenceMeters', geofence_meters)), '[]')
      from jobs where org_id = $1 and id = any(array[$4, (select job_id from punches where id = $5)])) as jobs,
    (select coalesce(json_agg(json_build_object(
        'id', id, 'jobId', job_id, 'start', format_instant(start_at), 'end', format_instant(end_at))), '[]')
      from shifts
      where employee_id = $2 and status <> 'cancelled'
        and start_at between $6::timestamptz - interval '${shiftScopeMarginHours + 25} hours'
          and $6::timestamptz + interval '${shiftScopeMarginHours} hours') as shifts,
    (select coalesce(json_agg(json_build_object(
        'id', id, 'jobId', job_id, 'shiftId', shift_id, 'entryId', entry_id, 'type', type, 'outReason', out_reason,
        'status', status, 'outOfScope', out_of_scope, 'at', format_instant(at), 'flags', flags)), '[]')
      from punches
      where employee_id = $2 and status in ('accepted', 'conflict') and at >= coalesce(
        (select max(at) from punches
          where employee_id = $2 and status = 'accepted' and type = 'in' and at < $6
            and job_id = $4 and at > $6::timestamptz - interval '27 hours'),
        (select max(at) from punches where employee_id = $2 and status = 'accepted' and type = 'in' and at < $6),
        '-infinity')) as punches`;

export async function readPunchSnapshot(
  pool: pg.Pool,
  member: Member,
  input: PunchInput,
  now: string
): Promise<PunchSnapshot> {
  const { rows } = await pool.query<PunchSnapshot>({
    name: "select-punch-snapshot",
    text: selectSnapshotSql,
    values: [member.orgId, member.id, input.id, input.jobId, input.inPunchId, input.at < now ? input.at : now]
  });
  return rows[0] as PunchSnapshot;
}

const insertPunchSql = `
  with claimed_version as (
    insert into punch_versions as stored (employee_id, version) values ($1, 1)
    on conflict (employee_id) do update set version = stored.version + 1 where stored.version = $2
    returning version
  ), changed_punches as (
    update punches set (status, entry_id, shift_id, flags) = (
      select status, "entryId", "shiftId", flags
      from json_to_recordset($4) as change(id uuid, status punch_status, "entryId" uuid, "shiftId" uuid, flags text[])
      where change.id = punches.id)
    where id = any($3) and exists(select from claimed_version)
  )
  insert into punches (
    employee_id, org_id, request_hash, id, job_id, shift_id, entry_id, type, out_reason, status, out_of_scope, at,
    device_time, sent_at, received_at, clock_offset_seconds, lat, lng, accuracy_m, location_error, in_geofence,
    distance_meters, flags)
  select $1, $5, $6, punch.*
  from claimed_version, json_to_record($7) as punch(
    id uuid, "jobId" uuid, "shiftId" uuid, "entryId" uuid, type punch_type, "outReason" punch_out_reason,
    status punch_status, "outOfScope" boolean, at timestamptz, "deviceTime" timestamptz, "sentAt" timestamptz,
    "receivedAt" timestamptz, "clockOffsetSeconds" float8, lat float8, lng float8, "accuracyM" float8,
    "locationError" location_error, "inGeofence" boolean, "distanceMeters" float8, flags text[])`;

/** Stores a punch and its consequences atomically. Returns false, having changed nothing, if `version` is outdated. */
export async function writePunchResult(
  pool: pg.Pool,
  member: Member,
  { punch, changedPunches }: PunchResult,
  version: number,
  requestHash: Buffer
): Promise<boolean> {
  const changedIds = changedPunches.map(({ id }) => id);
  const { rowCount } = await pool.query({
    name: "insert-punch",
    text: insertPunchSql,
    values: [
      member.id,
      version,
      changedIds,
      JSON.stringify(changedPunches),
      member.orgId,
      requestHash,
      JSON.stringify(punch)
    ]
  });
  return rowCount === 1;
}
