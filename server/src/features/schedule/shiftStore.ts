import { createNotFoundError, HttpError } from "@crewpost/core/api/errors";
import type { Shift, ShiftFields, ShiftInput } from "@crewpost/core/schedule/schemas";
import { type RawBuilder, type SelectQueryBuilder, sql } from "kysely";
import { matchesJobScope } from "../../shared/authorization/scope";
import type { Db } from "../../shared/database/database";
import type { DB } from "../../shared/database/schema.generated";
import type { MemberContext } from "../../shared/http/bindRoute";
import { incrementTimesheetVersions } from "../hours/incrementTimesheetVersions";
import { shiftColumns } from "./shiftColumns";

export interface StoredShift extends Shift {
  seriesId: string | null;
  seriesDate: string | null;
  isDetached: boolean;
  relievedShiftId: string | null;
}

export interface ShiftChange {
  /** Null for a new shift. */
  previous: StoredShift | null;
  current: StoredShift;
}

/** Each changed shift as it was and as it is. */
export function listShiftVersions(changes: readonly ShiftChange[]): StoredShift[] {
  return changes.flatMap(({ previous, current }) => (previous ? [previous, current] : current));
}

/** Without repeats, and without the null of an open shift. */
export function listEmployeeIds(records: readonly Pick<Shift, "employeeId">[]): string[] {
  return [...new Set(records.map(({ employeeId }) => employeeId))].filter((id) => id !== null);
}

export function buildShift(input: ShiftInput & Partial<StoredShift>): StoredShift {
  const status = input.employeeId ? "scheduled" : "open";
  return { status, seriesId: null, seriesDate: null, isDetached: false, relievedShiftId: null, ...input };
}

export function buildEdit(
  previous: StoredShift,
  fields: Pick<ShiftFields, "employeeId"> & Partial<StoredShift>
): ShiftChange {
  const reassignedStatus = fields.employeeId ? "scheduled" : "open";
  const status = fields.employeeId === previous.employeeId ? previous.status : reassignedStatus;
  return { previous, current: { ...previous, status, ...fields } };
}

export function buildCancellation(previous: StoredShift, fields: Partial<StoredShift> = {}): ShiftChange {
  return { previous, current: { ...previous, status: "cancelled", isDetached: true, ...fields } };
}

/**
 * Serialises an organisation's schedule writes across processes until the transaction ends. Every such write takes it
 * before reading, so that what it has checked (overlaps, open offers, active employees) still holds at its commit.
 */
export async function lockSchedule(db: Db, orgId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`schedule:${orgId}`}, 0))`.execute(db);
}

export function selectStoredShifts(db: Db): SelectQueryBuilder<DB, "shifts", StoredShift> {
  return db
    .selectFrom("shifts")
    .select([...shiftColumns, "seriesId", "seriesDate", "isDetached", "relievedShiftId"]);
}

export function getStoredShift({ db, member }: MemberContext, id: string): Promise<StoredShift> {
  return selectStoredShifts(db)
    .where("id", "=", id)
    .where(matchesJobScope(member, "shifts"))
    .executeTakeFirstOrThrow(() => createNotFoundError("shift", id));
}

/** Locks the schedule and returns an uncancelled shift in the caller's scope. */
export async function lockShift(context: MemberContext, id: string): Promise<StoredShift> {
  await lockSchedule(context.db, context.member.orgId);
  const shift = await getStoredShift(context, id);
  if (shift.status === "cancelled")
    throw new HttpError(409, "shift_cancelled", `shift ${id} has status "cancelled"`);
  return shift;
}

function buildRecordSet(shifts: readonly StoredShift[]): RawBuilder<unknown> {
  return sql`json_to_recordset(${JSON.stringify(shifts)}) as shift(
    id uuid, "jobId" uuid, "employeeId" uuid, start timestamptz, "end" timestamptz, status shift_status,
    "seriesId" uuid, "seriesDate" date, "isDetached" boolean, "relievedShiftId" uuid)`;
}

const insertBatchSize = 5000;

export async function insertShifts(db: Db, orgId: string, shifts: readonly StoredShift[]): Promise<void> {
  for (let index = 0; index < shifts.length; index += insertBatchSize) {
    await sql`
      insert into shifts (org_id, id, job_id, employee_id, start_at, end_at, status, series_id, series_date, is_detached,
        relieved_shift_id)
      select ${orgId}, shift.* from ${buildRecordSet(shifts.slice(index, index + insertBatchSize))}`.execute(
      db
    );
  }
  await incrementTimesheetVersions(db, listEmployeeIds(shifts));
}

export async function updateShifts(db: Db, edits: readonly ShiftChange[]): Promise<void> {
  if (edits.length === 0) return;
  await sql`
    update shifts set employee_id = "employeeId", start_at = start, end_at = "end", status = shift.status,
      series_id = "seriesId", series_date = "seriesDate", is_detached = "isDetached",
      no_show_alerted_at = case when start <= start_at then no_show_alerted_at end
    from ${buildRecordSet(edits.map(({ current }) => current))} where shifts.id = shift.id`.execute(db);
  await incrementTimesheetVersions(db, listEmployeeIds(listShiftVersions(edits)));
}
