import { compareInstants } from "../time/durations";
import { groupBy } from "../values/groupBy";
import type { Punch } from "./schemas";

type OrderedPunch = Pick<Punch, "type" | "at" | "jobId">;

export interface TimeEntry<P = Punch> {
  inPunch: P;
  outPunch: P | null;
}

function groupByInstant<P extends OrderedPunch>(punches: readonly P[]): P[][] {
  const sortedPunches = [...punches].sort((left, right) => compareInstants(left.at, right.at));
  return [...groupBy(sortedPunches, ({ at }) => at).values()];
}

function findOutPunch<P extends OrderedPunch>(punches: readonly P[], inPunch: P): P | undefined {
  return punches.find((punch) => punch.type === "out" && punch.jobId === inPunch.jobId);
}

/** Among equal times, an `in` that can be closed at once goes first, so that at most one entry stays open. */
function findInPunch<P extends OrderedPunch>(punches: readonly P[]): P | undefined {
  const inPunches = punches.filter((punch) => punch.type === "in");
  return inPunches.find((inPunch) => findOutPunch(punches, inPunch)) ?? inPunches[0];
}

/**
 * Pairs one employee's punches into entries, oldest first. Returns null unless they alternate `in`, `out` by time
 * with each `out` at the job of its `in`. Equal times take the order that alternates.
 */
export function buildTimeEntries<P extends OrderedPunch>(punches: readonly P[]): TimeEntry<P>[] | null {
  const entries: TimeEntry<P>[] = [];
  for (const group of groupByInstant(punches)) {
    while (group.length > 0) {
      const lastEntry = entries.at(-1);
      const openEntry = lastEntry?.outPunch === null ? lastEntry : undefined;
      const punch = openEntry ? findOutPunch(group, openEntry.inPunch) : findInPunch(group);
      if (!punch) return null;
      group.splice(group.indexOf(punch), 1);
      if (openEntry) openEntry.outPunch = punch;
      else entries.push({ inPunch: punch, outPunch: null });
    }
  }
  return entries;
}

/** Reads the stored pairing of one employee's punches, oldest first. An `out` whose `in` is not among them is skipped. */
export function listAcceptedEntries<P extends Pick<Punch, "id" | "type" | "at" | "status" | "entryId">>(
  punches: readonly P[]
): TimeEntry<P>[] {
  const acceptedPunches = punches.filter((punch) => punch.status === "accepted");
  const outPunchesByEntryId = new Map(
    acceptedPunches.filter((punch) => punch.type === "out").map((punch) => [punch.entryId, punch])
  );
  const openEnd = "9999";
  return acceptedPunches
    .filter((punch) => punch.type === "in")
    .map((inPunch) => ({ inPunch, outPunch: outPunchesByEntryId.get(inPunch.id) ?? null }))
    .sort(
      (left, right) =>
        compareInstants(left.inPunch.at, right.inPunch.at) ||
        compareInstants(left.outPunch?.at ?? openEnd, right.outPunch?.at ?? openEnd)
    );
}

export function getEntryPunches<P>({ inPunch, outPunch }: TimeEntry<P>): P[] {
  return outPunch ? [inPunch, outPunch] : [inPunch];
}

export function listEntryPunches<P>(entries: readonly TimeEntry<P>[]): P[] {
  return entries.flatMap(getEntryPunches);
}
