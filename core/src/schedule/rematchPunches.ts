import { rematchPunch } from "../clock/matchShift";
import { hasPunchChanged, reconcilePunches, type TimelinePunch } from "../clock/reconcilePunches";
import { listAcceptedEntries, listEntryPunches } from "../clock/timeEntries";
import { mergeTouchingShifts, type ShiftInterval } from "./shiftMatching";

interface RematchInput<P> {
  /** One employee's punches around the changed shifts, ending with a whole entry. */
  punches: readonly P[];
  /** Their shifts after the change, without cancelled ones. */
  shifts: readonly ShiftInterval[];
  /** Each changed shift as it was and as it is. */
  changedShifts: readonly ShiftInterval[];
  lateThresholdMinutes: number;
}

/** The changed shifts, and those that form a block with one or formed one before the change. */
function listAffectedShiftIds({ shifts, changedShifts }: RematchInput<unknown>): (string | null)[] {
  const blocks = mergeTouchingShifts(shifts).filter((block) =>
    changedShifts.some(
      ({ jobId, start, end }) => jobId === block.jobId && start <= block.end && block.start <= end
    )
  );
  return [...changedShifts.map(({ id }) => id), ...blocks.flatMap(({ shiftIds }) => shiftIds)];
}

/**
 * Gives punches the shift and `late` flag that they would have received had the schedule changed before them, and
 * returns those that differ. Punches of other shifts keep the result of the late threshold that applied at the time.
 */
export function rematchPunches<P extends TimelinePunch>(input: RematchInput<P>): P[] {
  const { punches, shifts, lateThresholdMinutes } = input;
  const affectedShiftIds = listAffectedShiftIds(input);
  const matchedPunches = punches.map((punch): P => {
    if (punch.type === "out") return punch;
    const result = rematchPunch(punch, shifts, lateThresholdMinutes);
    return [punch, result].some(({ shiftId }) => affectedShiftIds.includes(shiftId)) ? result : punch;
  });
  const linkedPunches = reconcilePunches(listEntryPunches(listAcceptedEntries(matchedPunches)), shifts);
  const resultsById = new Map([...matchedPunches, ...linkedPunches].map((punch) => [punch.id, punch]));
  return punches.flatMap((original) => {
    const result = resultsById.get(original.id) ?? original;
    return hasPunchChanged(original, result) ? [result] : [];
  });
}
