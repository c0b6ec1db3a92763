import type { OutReason, Punch } from "../clock/schemas";
import type { TimeEntry } from "../clock/timeEntries";
import type { PunchOperation } from "./inputSchemas";
import type { Interval } from "./paidTime";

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

/** The operations that give `entry` the values, or that add an entry if there is none. */
export function buildEntryOperations(
  entry: TimeEntry<EntryPunch> | undefined,
  { jobId, inAt, outAt, outReason, newBreak }: EntryValues,
  generateId: () => string
): PunchOperation[] {
  function setPunch(
    type: Punch["type"],
    punch: EntryPunch | null | undefined,
    at: string | null,
    reason?: OutReason
  ): PunchOperation[] {
    if (!punch)
      return at ? [{ action: "add", punchId: generateId(), type, jobId, at, outReason: reason }] : [];
    const isChanged =
      (at && at !== punch.at) || jobId !== punch.jobId || (reason && reason !== punch.outReason);
    return isChanged
      ? [{ action: "edit", punchId: punch.id, jobId, at: at ?? punch.at, outReason: reason }]
      : [];
  }

  return [
    ...setPunch("in", entry?.inPunch, inAt),
    ...(newBreak
      ? [...setPunch("out", null, newBreak.start, "break"), ...setPunch("in", null, newBreak.end)]
      : []),
    ...setPunch("out", entry?.outPunch, outAt, outReason)
  ];
}
