import type { OutReason, Punch } from "../clock/schemas";
import type { TimeEntry } from "../clock/timeEntries";
import type { Interval } from "../schedule/shiftTimes";
import type { PunchOperation } from "./inputSchemas";

type EntryPunch = Pick<Punch, "id" | "at" | "jobId" | "outReason">;

interface EntryValues {
  jobId: string;
  /** A null time keeps the entry's own. */
  inAt: string | null;
  outAt: string | null;
  outReason?: OutReason;
  /** A break to insert, which splits the entry in two. */
  newBreak?: Interval | null;
}

type NewPunchIds = Record<"in" | "out" | "breakOut" | "breakIn", string>;

/** Ids for the punches that `buildEntryOperations` may add. */
export function generatePunchIds(generateId: () => string): NewPunchIds {
  return { in: generateId(), out: generateId(), breakOut: generateId(), breakIn: generateId() };
}

/** The operations that give `entry` the values, or that add an entry if there is none. */
export function buildEntryOperations(
  entry: TimeEntry<EntryPunch> | undefined,
  { jobId, inAt, outAt, outReason, newBreak }: EntryValues,
  newIds: NewPunchIds
): PunchOperation[] {
  const operations: PunchOperation[] = [];

  function addPunch(punchId: string, type: Punch["type"], at: string | null, reason?: OutReason): void {
    if (at) operations.push({ action: "add", punchId, type, jobId, at, outReason: reason });
  }

  function editPunch(punch: EntryPunch, at: string, reason?: OutReason): void {
    if (at !== punch.at || jobId !== punch.jobId || (reason && reason !== punch.outReason))
      operations.push({ action: "edit", punchId: punch.id, jobId, at, outReason: reason });
  }

  if (entry) editPunch(entry.inPunch, inAt ?? entry.inPunch.at);
  else addPunch(newIds.in, "in", inAt);
  if (newBreak) {
    addPunch(newIds.breakOut, "out", newBreak.start, "break");
    addPunch(newIds.breakIn, "in", newBreak.end);
  }
  if (entry?.outPunch) editPunch(entry.outPunch, outAt ?? entry.outPunch.at, outReason);
  else addPunch(newIds.out, "out", outAt, outReason);
  return operations;
}
