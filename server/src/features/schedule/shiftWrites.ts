import type { ChangeScope, Shift, ShiftFields, ShiftInput } from "@crewpost/core/schedule/schemas";
import { addDays } from "@crewpost/core/time/dates";
import { sql } from "kysely";
import type { Db } from "../../shared/database/database";
import type { MemberContext } from "../../shared/http/bindRoute";
import { applyShiftChanges } from "./applyShiftChanges";
import { joinSchedulableJobs, requireAssignableEmployees } from "./scheduleScope";
import { buildSeriesRemoval, listFollowingShifts } from "./seriesWrites";
import {
  buildCancellation,
  buildEdit,
  buildShift,
  lockSchedule,
  lockShift,
  selectStoredShifts,
  type StoredShift
} from "./shiftStore";

export async function createShift(
  context: MemberContext,
  input: ShiftInput & Partial<StoredShift>
): Promise<Shift> {
  await lockSchedule(context.db, context.member.orgId);
  await joinSchedulableJobs(context, [input]);
  await requireAssignableEmployees(context, [input.employeeId]);
  const shift = buildShift(input);
  await applyShiftChanges(context, [{ previous: null, current: shift }]);
  return shift;
}

export async function updateShift(context: MemberContext, id: string, fields: ShiftFields): Promise<Shift> {
  const shift = await lockShift(context, id);
  if (fields.employeeId !== shift.employeeId) await requireAssignableEmployees(context, [fields.employeeId]);
  const change = buildEdit(shift, { ...fields, isDetached: true });
  await applyShiftChanges(context, [change]);
  return change.current;
}

async function endSeries(
  db: Db,
  filter: { id: string } | { jobId: string },
  lastDate: string
): Promise<void> {
  await db
    .updateTable("shiftSeries")
    .set({ endDate: sql`least(end_date, ${lastDate})` })
    .where((eb) => eb.and(filter))
    .execute();
}

export async function cancelShift(context: MemberContext, id: string, scope: ChangeScope): Promise<Shift> {
  const { db, now } = context;
  const shift = await lockShift(context, id);
  const { seriesId, seriesDate } = shift;
  if (scope === "following" && seriesId && seriesDate) {
    await endSeries(db, { id: seriesId }, addDays(seriesDate, -1));
    const laterShifts = (await listFollowingShifts(db, [seriesId], seriesDate)).filter(
      (later) => later.id !== id && later.status !== "cancelled" && later.start > now
    );
    await applyShiftChanges(context, [shift, ...laterShifts].map(buildSeriesRemoval));
  } else {
    await applyShiftChanges(context, [buildCancellation(shift)]);
  }
  return { ...shift, status: "cancelled" };
}

export function listFutureShifts(
  { db, now }: MemberContext,
  owner: { jobId: string } | { employeeId: string }
): Promise<StoredShift[]> {
  return selectStoredShifts(db)
    .where((eb) => eb.and(owner))
    .where("status", "<>", "cancelled")
    .where("startAt", ">", now)
    .execute();
}

/** The employee's series continue as open shifts. Shifts that have started stay on their record. */
export async function openFutureShifts(context: MemberContext, employeeId: string): Promise<void> {
  const { db, member } = context;
  await lockSchedule(db, member.orgId);
  await db
    .updateTable("shiftSeries")
    .set({ employeeId: null })
    .where("employeeId", "=", employeeId)
    .execute();
  const shifts = await listFutureShifts(context, { employeeId });
  await applyShiftChanges(
    context,
    shifts.map((shift) => buildEdit(shift, { employeeId: null }))
  );
}

export async function cancelFutureShifts(context: MemberContext, jobId: string): Promise<void> {
  const { db, member, now } = context;
  await lockSchedule(db, member.orgId);
  await endSeries(db, { jobId }, now.slice(0, 10));
  await applyShiftChanges(context, (await listFutureShifts(context, { jobId })).map(buildSeriesRemoval));
}
