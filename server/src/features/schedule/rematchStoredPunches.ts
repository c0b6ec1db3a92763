import { ownPunchTopic, punchTopic } from "@crewpost/core/clock/routes";
import { rematchPunches } from "@crewpost/core/schedule/rematchPunches";
import { maxShiftDurationMs, type Shift } from "@crewpost/core/schedule/schemas";
import { earlyClockInWindowMs } from "@crewpost/core/schedule/shiftMatching";
import { getEnclosingInterval, widenInterval } from "@crewpost/core/schedule/shiftTimes";
import { addMilliseconds, hourMs } from "@crewpost/core/time/durations";
import { groupBy } from "@crewpost/core/values/groupBy";
import { sql } from "kysely";
import type { MemberContext } from "../../shared/http/bindRoute";
import { incrementPunchVersions } from "../hours/incrementPunchVersions";
import { matchesInterval, shiftColumns } from "./shiftColumns";

/** A shift can affect the punches of a shift that touches it. */
const neighbourMarginMs = maxShiftDurationMs + earlyClockInWindowMs;

async function rematchEmployeePunches(
  { db, member, publishChange }: MemberContext,
  employeeId: string,
  changedShifts: readonly Shift[]
): Promise<void> {
  // A punch that was decided against the previous schedule and is not yet stored will be decided again.
  await incrementPunchVersions(db, [employeeId]);

  const interval = widenInterval(getEnclosingInterval(changedShifts), neighbourMarginMs);
  const employeePunches = db.selectFrom("punches").where("employeeId", "=", employeeId);
  const closingOutAt = employeePunches
    .select((eb) => eb.fn.min("at").as("at"))
    .where((eb) => eb.and({ status: "accepted", type: "out" }))
    .where("at", ">=", interval.end);
  const punches = await employeePunches
    .selectAll()
    .where((eb) => eb.between("at", interval.start, sql<string>`coalesce(${closingOutAt}, 'infinity')`))
    .execute();
  const shifts = await db
    .selectFrom("shifts")
    .select(shiftColumns)
    .where("employeeId", "=", employeeId)
    .where(matchesInterval(widenInterval(interval, earlyClockInWindowMs)))
    .execute();

  const { lateThresholdMinutes } = member.organisation;
  for (const { id, jobId, shiftId, flags } of rematchPunches({
    punches,
    shifts,
    changedShifts,
    lateThresholdMinutes
  })) {
    await db.updateTable("punches").set({ shiftId, flags }).where("id", "=", id).execute();
    publishChange(punchTopic, { jobId });
    publishChange(ownPunchTopic, { membershipIds: [employeeId] });
  }
}

/** Updates the shift and `late` flag of the punches around `changedShifts`, which lists each as it was and as it is. */
export async function rematchStoredPunches(
  context: MemberContext,
  changedShifts: readonly Shift[]
): Promise<void> {
  // No punch can belong to a later shift. The extra hour covers punches that arrive during this transaction.
  const latestStart = addMilliseconds(context.now, earlyClockInWindowMs + hourMs);
  const nearShifts = changedShifts.filter(({ start }) => start <= latestStart);
  for (const [employeeId, shifts] of groupBy(nearShifts, (shift) => shift.employeeId)) {
    if (employeeId) await rematchEmployeePunches(context, employeeId, shifts);
  }
}
