import { ownPunchTopic, punchTopic } from "@crewpost/core/clock/routes";
import type { Punch } from "@crewpost/core/clock/schemas";
import { rematchPunches } from "@crewpost/core/schedule/rematchPunches";
import { maxShiftDurationMs, type Shift } from "@crewpost/core/schedule/schemas";
import { earlyClockInWindowMs } from "@crewpost/core/schedule/shiftMatching";
import { getEnclosingInterval, type Interval, widenInterval } from "@crewpost/core/schedule/shiftTimes";
import { addMilliseconds, hourMs } from "@crewpost/core/time/durations";
import { sql } from "kysely";
import { updateRows } from "../../shared/database/bulkWrites";
import type { Db } from "../../shared/database/database";
import { isAnyOf } from "../../shared/database/expressions";
import type { MemberContext } from "../../shared/http/bindRoute";
import { createChangeMessage } from "../../shared/realtime/busMessages";
import { defineTask, enqueueTasks } from "../../shared/tasks/defineTask";
import { incrementPunchVersions } from "../hours/incrementPunchVersions";
import { matchesInterval, shiftColumns } from "./shiftColumns";
import { listEmployeeIds } from "./shiftStore";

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

/** No punch can belong to a later shift. The extra hour covers punches that arrive before the commit. */
function listPunchableShifts(shifts: readonly Shift[], now: string): Shift[] {
  const latestStart = addMilliseconds(now, earlyClockInWindowMs + hourMs);
  return shifts.filter(({ employeeId, start }) => employeeId && start <= latestStart);
}

/** Returns the punches that changed. `changedShifts` must not be empty. */
async function updatePunchMatches(
  db: Db,
  changedShifts: readonly Shift[],
  lateThresholdMinutes: number
): Promise<Punch[]> {
  const employeeIds = listEmployeeIds(changedShifts);
  // A punch that was decided against the previous schedule and is not yet stored will be decided again.
  await incrementPunchVersions(db, employeeIds);

  const interval = widenInterval(getEnclosingInterval(changedShifts), neighbourMarginMs);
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
      changedShifts: changedShifts.filter(isOwn),
      lateThresholdMinutes
    });
  });
  await updateRows(
    db,
    "punches",
    changedPunches.map(({ id, shiftId, flags }) => ({ id, shiftId, flags }))
  );
  return changedPunches;
}

function publishPunchChanges(punches: readonly Punch[], publishChange: MemberContext["publishChange"]): void {
  for (const { jobId, employeeId } of punches) {
    publishChange(punchTopic, { jobId });
    publishChange(ownPunchTopic, { membershipIds: [employeeId] });
  }
}

/** Updates the shift and `late` flag of the punches around `changedShifts`, which lists each as it was and as it is. */
export async function rematchStoredPunches(
  { db, member, now, publishChange }: MemberContext,
  changedShifts: readonly Shift[]
): Promise<void> {
  const shifts = listPunchableShifts(changedShifts, now);
  if (shifts.length === 0) return;
  const punches = await updatePunchMatches(db, shifts, member.organisation.lateThresholdMinutes);
  publishPunchChanges(punches, publishChange);
}

export const rematchPunchesTask = defineTask<{
  orgId: string;
  shifts: Shift[];
  lateThresholdMinutes: number;
}>({
  name: "rematchPunches",
  async run({ database: { runTransaction }, eventBus }, { orgId, shifts, lateThresholdMinutes }) {
    const punches = await runTransaction((db) => updatePunchMatches(db, shifts, lateThresholdMinutes));
    publishPunchChanges(punches, (topic, audience) =>
      eventBus.publish(createChangeMessage(orgId, topic, audience))
    );
  }
});

/** `rematchStoredPunches` in a transaction of its own, after the caller's has committed. */
export async function enqueuePunchRematch(
  { db, member: { orgId, organisation }, now }: MemberContext,
  changedShifts: readonly Shift[]
): Promise<void> {
  const shifts = listPunchableShifts(changedShifts, now);
  const { lateThresholdMinutes } = organisation;
  if (shifts.length > 0)
    await enqueueTasks(db, rematchPunchesTask, [{ orgId, shifts, lateThresholdMinutes }]);
}
