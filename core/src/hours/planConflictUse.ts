import type { TimelinePunch } from "../clock/reconcilePunches";
import { buildTimeEntries, listAcceptedEntries, listEntryPunches } from "../clock/timeEntries";
import { compareInstants, dayMs, getElapsedMs } from "../time/durations";

interface ConflictUse<P> {
  usedPunches: P[];
  replacedPunches: P[];
}

/** The conflict and the adjacent one at its job, oldest first, if the first has `firstType` and the second has not. */
function findConflictPair<P extends TimelinePunch>(
  conflict: P,
  punches: readonly P[],
  firstType: TimelinePunch["type"]
): [P, P] | null {
  const conflicts = punches
    .filter(({ status, jobId }) => status === "conflict" && jobId === conflict.jobId)
    .sort((left, right) => compareInstants(left.at, right.at));
  const firstIndex =
    conflicts.findIndex(({ id }) => id === conflict.id) - (conflict.type === firstType ? 0 : 1);
  const [first, second] = [conflicts[firstIndex], conflicts[firstIndex + 1]];
  return first?.type === firstType && second && second.type !== firstType ? [first, second] : null;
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

  // An `out` and the `in` after it are a gap inside an accepted entry, as when a second phone syncs late.
  const gap = findConflictPair(conflict, punches, "out");
  if (gap) plans.unshift({ usedPunches: gap, replacedPunches: [] });
  const pair = findConflictPair(conflict, punches, "in");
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
