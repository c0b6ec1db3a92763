import { findShiftBlock, type ShiftInterval } from "../schedule/shiftMatching";
import { compareInstants, getElapsedMs, minuteMs } from "../time/durations";
import type { Punch } from "./schemas";
import { buildTimeEntries, type TimeEntry } from "./timeEntries";

const duplicateWindowMs = 2 * minuteMs;

/** The fields of a stored punch that decide the order of an employee's punches. */
export type TimelinePunch = Pick<
  Punch,
  "id" | "jobId" | "shiftId" | "entryId" | "type" | "outReason" | "status" | "outOfScope" | "at" | "flags"
>;

function isDuplicatePunch(conflict: TimelinePunch, acceptedPunches: readonly TimelinePunch[]): boolean {
  return (
    !conflict.flags.includes("clock_skew") &&
    acceptedPunches.some(
      (punch) =>
        punch.type === conflict.type &&
        punch.jobId === conflict.jobId &&
        punch.outReason === conflict.outReason &&
        Math.abs(getElapsedMs(punch.at, conflict.at)) <= duplicateWindowMs
    )
  );
}

/** The oldest conflict that fits the accepted punches, alone or as an `in` with its `out`. */
function findFittingPunches<P extends TimelinePunch>(
  conflicts: readonly P[],
  acceptedPunches: readonly P[]
): P[] {
  for (const conflict of conflicts) {
    if (buildTimeEntries([...acceptedPunches, conflict])) return [conflict];
    if (conflict.type === "out") continue;
    const outPunch = conflicts.find(
      (punch) => punch.type === "out" && punch.jobId === conflict.jobId && punch.at >= conflict.at
    );
    if (outPunch && buildTimeEntries([...acceptedPunches, conflict, outPunch])) return [conflict, outPunch];
  }
  return [];
}

/** Whether an earlier entry belongs to the shift of `inPunch`, or ran into that shift at its job. */
function isShiftUnderway(
  inPunch: TimelinePunch,
  earlierEntries: readonly TimeEntry<TimelinePunch>[],
  shifts: readonly ShiftInterval[]
): boolean {
  const block = findShiftBlock(shifts, inPunch.shiftId);
  const shiftIds: (string | null)[] = block?.shiftIds ?? [inPunch.shiftId];
  return earlierEntries.some(
    ({ inPunch: { shiftId }, outPunch }) =>
      shiftIds.includes(shiftId) || (block && outPunch?.jobId === block.jobId && outPunch.at > block.start)
  );
}

/** Gives each punch its entry and shift, and keeps `late` only on the `in` with which work on a shift begins. */
function linkEntryPunches<P extends TimelinePunch>(
  entries: readonly TimeEntry<P>[],
  shifts: readonly ShiftInterval[]
): P[] {
  return entries.flatMap(({ inPunch, outPunch }, index) => {
    const flags = inPunch.flags.filter(
      (flag) => flag !== "late" || !isShiftUnderway(inPunch, entries.slice(0, index), shifts)
    );
    const link = { status: "accepted", entryId: inPunch.id, shiftId: inPunch.shiftId } as const;
    return [{ ...inPunch, ...link, flags }, ...(outPunch ? [{ ...outPunch, ...link }] : [])];
  });
}

/**
 * Runs after every punch or edit: accepts the conflicts that now fit, oldest first, marks duplicates and links entries.
 * `punches` holds whole entries of one employee, and its accepted punches must alternate. The result keeps its order.
 */
export function reconcilePunches<P extends TimelinePunch>(
  punches: readonly P[],
  shifts: readonly ShiftInterval[]
): P[] {
  const acceptedPunches = punches.filter((punch) => punch.status === "accepted");
  const resultsById = new Map<string, P>();
  let conflicts = punches
    .filter((punch) => punch.status === "conflict" && !punch.outOfScope)
    .sort((left, right) => compareInstants(left.at, right.at));

  while (conflicts.length > 0) {
    for (const conflict of conflicts) {
      if (isDuplicatePunch(conflict, acceptedPunches))
        resultsById.set(conflict.id, { ...conflict, status: "duplicate" });
    }
    conflicts = conflicts.filter((conflict) => !resultsById.has(conflict.id));
    const fittingPunches = findFittingPunches(conflicts, acceptedPunches);
    if (fittingPunches.length === 0) break;
    acceptedPunches.push(...fittingPunches);
    conflicts = conflicts.filter((conflict) => !fittingPunches.includes(conflict));
  }

  const entries = buildTimeEntries(acceptedPunches);
  if (!entries)
    throw new Error(
      `accepted punches ${acceptedPunches.map((punch) => punch.id).join(", ")} do not alternate`
    );
  for (const punch of linkEntryPunches(entries, shifts)) resultsById.set(punch.id, punch);
  return punches.map((punch) => resultsById.get(punch.id) ?? punch);
}

/** Whether `reconcilePunches` changed a punch. */
export function hasPunchChanged(original: TimelinePunch, result: TimelinePunch): boolean {
  return (
    original.status !== result.status ||
    original.entryId !== result.entryId ||
    original.shiftId !== result.shiftId ||
    original.flags.length !== result.flags.length
  );
}
