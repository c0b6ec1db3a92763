import { ownPunchTopic, punchTopic } from "@crewpost/core/clock/routes";
import type { Punch } from "@crewpost/core/clock/schemas";
import { rematchPunches } from "@crewpost/core/schedule/rematchPunches";
import { maxShiftDurationMs, type Shift } from "@crewpost/core/schedule/schemas";
import { earlyClockInWindowMs } from "@crewpost/core/schedule/shiftMatching";
import { getEnclosingInterval, type Interval, widenInterval } from "@crewpost/core/schedule/shiftTimes";
import { addMilliseconds, hourMs } from "@crewpost/core/time/durations";
import { sql } from "kysely";
import type { Db } from "../../shared/database/database";
import { isAnyOf } from "../../shared/database/expressions";
import type { MemberContext } from "../../shared/http/bindRoute";
import { incrementPunchVersions } from "../hours/incrementPunchVersions";
import { matchesInterval, shiftColumns } from "./shiftColumns";

/** A shift can affect the punches of a shift that touches it. */
const neighbourMarginMs = maxShiftDurationMs + earlyClockInWindowMs;

/** Each employee's punches in `interval`, and after it through the next accepted `out`. */
function listPunches(db: Db, employeeIds: readonly string[], { start, end }: Interval): Promise<Punch[]> {
  const closingOutAt = sql<string>`coalesce((
    select min(at) from punches
    where employee_id = memberships.id and status = 'accepted' and type = 'out' and at >= ${end}), 'infinity')`;
  return db
    .selectFrom("memberships")
    .innerJoin("punches", "punches.employeeId", "memberships.id")
    .selectAll("punches")
    .where(isAnyOf("memberships.id", employeeIds))
    .where((eb) => eb.between("at", start, closingOutAt))
    .orderBy("at")
    .execute();
}

/** Updates the shift and `late` flag of the punches around `changedShifts`, which lists each as it was and as it is. */
export async function rematchStoredPunches(
  { db, member, now, publishChange }: MemberContext,
  changedShifts: readonly Shift[]
): Promise<void> {
  // No punch can belong to a later shift. The extra hour covers punches that arrive during this transaction.
  const latestStart = addMilliseconds(now, earlyClockInWindowMs + hourMs);
  const nearShifts = changedShifts.filter(({ employeeId, start }) => employeeId && start <= latestStart);
  if (nearShifts.length === 0) return;
  const employeeIds = [...new Set(nearShifts.flatMap(({ employeeId }) => employeeId ?? []))];
  // A punch that was decided against the previous schedule and is not yet stored will be decided again.
  await incrementPunchVersions(db, employeeIds);

  const interval = widenInterval(getEnclosingInterval(nearShifts), neighbourMarginMs);
  const punches = await listPunches(db, employeeIds, interval);
  const shifts = await db
    .selectFrom("shifts")
    .select(shiftColumns)
    .where(isAnyOf("employeeId", employeeIds))
    .where(matchesInterval(widenInterval(interval, earlyClockInWindowMs)))
    .execute();
  const changedPunches = employeeIds.flatMap((employeeId) => {
    const isOwn = (record: Pick<Shift, "employeeId">): boolean => record.employeeId === employeeId;
    return rematchPunches({
      punches: punches.filter(isOwn),
      shifts: shifts.filter(isOwn),
      changedShifts: nearShifts.filter(isOwn),
      lateThresholdMinutes: member.organisation.lateThresholdMinutes
    });
  });

  for (const { id, jobId, employeeId, shiftId, flags } of changedPunches) {
    await db.updateTable("punches").set({ shiftId, flags }).where("id", "=", id).execute();
    publishChange(punchTopic, { jobId });
    publishChange(ownPunchTopic, { membershipIds: [employeeId] });
  }
}
