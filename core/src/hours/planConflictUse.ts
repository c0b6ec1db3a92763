import type { TimelinePunch } from "../clock/reconcilePunches";
import { buildTimeEntries, listAcceptedEntries, listEntryPunches } from "../clock/timeEntries";
import { compareInstants, dayMs, getElapsedMs } from "../time/durations";

interface ConflictUse<P> {
  usedPunches: P[];
  replacedPunches: P[];
}

/** The conflict as an `in` with its `out`, if the adjacent conflict at its job is the other half. */
function findConflictPair<P extends TimelinePunch>(conflict: P, punches: readonly P[]): [P, P] | null {
  const conflicts = punches
    .filter(({ status, jobId }) => status === "conflict" && jobId === conflict.jobId)
    .sort((left, right) => compareInstants(left.at, right.at));
  const inIndex = conflicts.findIndex(({ id }) => id === conflict.id) - (conflict.type === "in" ? 0 : 1);
  const [inPunch, outPunch] = [conflicts[inIndex], conflicts[inIndex + 1]];
  return inPunch?.type === "in" && outPunch?.type === "out" ? [inPunch, outPunch] : null;
}

/**
 * Finds the least destructive way to accept a conflict: beside the accepted punches, in place of the nearest one of
 * its type within a day, or with its other half in place of the entries that they overlap.
 */
export function planConflictUse<P extends TimelinePunch>(
  conflict: P,
  punches: readonly P[]
): ConflictUse<P> | undefined {
  const entries = listAcceptedEntries(punches);
  const acceptedPunches = listEntryPunches(entries);
  const getDistanceMs = (punch: P): number => Math.abs(getElapsedMs(punch.at, conflict.at));
  const plans: ConflictUse<P>[] = [
    { usedPunches: [conflict], replacedPunches: [] },
    ...acceptedPunches
      .filter((punch) => punch.type === conflict.type && getDistanceMs(punch) < dayMs)
      .sort((left, right) => getDistanceMs(left) - getDistanceMs(right))
      .map((punch) => ({ usedPunches: [conflict], replacedPunches: [punch] }))
  ];

  const pair = findConflictPair(conflict, punches);
  if (pair) {
    const overlappedEntries = entries.filter(
      ({ inPunch, outPunch }) => inPunch.at < pair[1].at && (!outPunch || outPunch.at > pair[0].at)
    );
    plans.unshift({ usedPunches: pair, replacedPunches: [] });
    plans.push({ usedPunches: pair, replacedPunches: listEntryPunches(overlappedEntries) });
  }

  return plans.find(({ usedPunches, replacedPunches }) =>
    buildTimeEntries([...acceptedPunches.filter((punch) => !replacedPunches.includes(punch)), ...usedPunches])
  );
}
