import type { PunchResult } from "@crewpost/core/clock/applyPunch";
import type { Punch } from "@crewpost/core/clock/schemas";
import { convertToSnakeCase } from "@crewpost/core/values/text";
import type pg from "pg";
import { batchCalls } from "../../shared/database/batchCalls";

interface WriteFields {
  orgId: string;
  /** In PostgreSQL's hex format. */
  requestHash: string;
  /** The employee's row in `punch_versions` when the punch was decided. */
  version: number;
}

const columnTypes: Record<keyof Punch | "orgId" | "requestHash", string> = {
  id: "uuid",
  orgId: "uuid",
  employeeId: "uuid",
  jobId: "uuid",
  shiftId: "uuid",
  entryId: "uuid",
  type: "punch_type",
  outReason: "punch_out_reason",
  status: "punch_status",
  outOfScope: "boolean",
  at: "timestamptz",
  deviceTime: "timestamptz",
  sentAt: "timestamptz",
  receivedAt: "timestamptz",
  clockOffsetSeconds: "float8",
  lat: "float8",
  lng: "float8",
  accuracyM: "float8",
  locationError: "location_error",
  inGeofence: "boolean",
  distanceMeters: "float8",
  flags: "text[]",
  requestHash: "bytea"
};
const columns = Object.entries(columnTypes);
const inputColumnsSql = `version integer, ${columns.map(([name, type]) => `"${name}" ${type}`).join(", ")}`;
const insertClaimedSql = `
  insert into punches (${columns.map(([name]) => convertToSnakeCase(name)).join(", ")})
  select ${columns.map(([name]) => `input."${name}"`).join(", ")} from input join claimed on employee_id = "employeeId"`;

const insertAloneSql = `
  with input as (
    select * from json_to_record($1) as (${inputColumnsSql})
  ), claimed as (
    insert into punch_versions as stored select "employeeId", 1 from input
    on conflict (employee_id) do update set version = stored.version + 1 where stored.version = (select version from input)
    returning employee_id
  ), changed_punches as (
    update punches set (status, entry_id, shift_id, flags) = (change.status, change."entryId", change."shiftId", change.flags)
    from json_to_recordset($2) as change(id uuid, status punch_status, "entryId" uuid, "shiftId" uuid, flags text[])
    where punches.employee_id = (select employee_id from claimed) and punches.id = change.id
  ) ${insertClaimedSql}`;

// Skipping locked versions keeps one employee's edit from delaying the batch, and batches from deadlocking.
const insertBatchSql = `
  with input as (
    select distinct on ("employeeId") *
    from rows from (json_to_recordset($1) as (${inputColumnsSql})) with ordinality order by "employeeId", ordinality
  ), claimed as (
    update punch_versions set version = version + 1
    where employee_id = any(array(
      select (
        select employee_id from punch_versions stored
        where employee_id = "employeeId" and stored.version = input.version for update skip locked)
      from input))
    returning employee_id
  ), inserted as (${insertClaimedSql})
  select ordinality - 1 as index from input join claimed on employee_id = "employeeId"`;

const insertInBatch = batchCalls<Punch & WriteFields, boolean>(async (pool, inputs) => {
  const { rows } = await pool.query({
    name: "insert-punch-batch",
    text: insertBatchSql,
    values: [JSON.stringify(inputs)]
  });
  const insertedIndexes = new Set(rows.map(({ index }) => index));
  return inputs.map((_input, index) => insertedIndexes.has(index));
});

/** Stores a punch and its consequences atomically. Returns false, having changed nothing, if `version` is outdated. */
export async function writePunchResult(
  pool: pg.Pool,
  { punch, changedPunches }: PunchResult,
  { orgId, requestHash, version }: WriteFields
): Promise<boolean> {
  const input = { orgId, requestHash, version, ...punch };
  // A punch that its batch skips or fails is stored alone, so that one punch's error cannot refuse another.
  if (changedPunches.length === 0 && (await insertInBatch(pool, input).catch(() => false))) return true;
  const values = [JSON.stringify(input), JSON.stringify(changedPunches)];
  return (await pool.query({ name: "insert-punch", text: insertAloneSql, values })).rowCount === 1;
}
