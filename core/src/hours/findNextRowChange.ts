import { getMissingOutDeadline, maxGapMs } from "../clock/clockState";
import { listAcceptedEntries } from "../clock/timeEntries";
import { addMilliseconds } from "../time/durations";
import type { TimeRecords } from "./timeRecords";
import type { PayPeriod } from "./workweeks";

/** The first instant after `now` at which the timesheets of `period` can differ although `records` are the same. */
export function findNextRowChange(
  { punches, shifts }: TimeRecords,
  { workweeks }: PayPeriod,
  now: string
): string | null {
  const instants = [
    ...shifts.map(({ start }) => start),
    ...workweeks.map(({ start }) => addMilliseconds(start, 1))
  ];
  const lastEntry = listAcceptedEntries(punches).at(-1);
  if (lastEntry?.outPunch) instants.push(addMilliseconds(lastEntry.outPunch.at, maxGapMs + 1));
  else if (lastEntry) instants.push(getMissingOutDeadline(lastEntry.inPunch, shifts));
  return instants.sort().find((instant) => instant > now) ?? null;
}
