import { calculateDistanceMeters, type Coordinates } from "../location/geofence";
import {
  findCurrentShift,
  findNextShift,
  findShiftBlock,
  type ShiftInterval
} from "../schedule/shiftMatching";
import { addMilliseconds, getElapsedMs, hourMs } from "../time/durations";
import type { ClockJob, Punch } from "./schemas";
import { listAcceptedEntries, type TimeEntry } from "./timeEntries";

const missingOutAfterShiftEndMs = 2 * hourMs;
const missingOutWithoutShiftMs = 14 * hourMs;

/** A break or travel that no `in` follows within this time has ended the working day. */
export const maxGapMs = 2 * hourMs;

export type ClockState =
  | { kind: "clocked_out"; lastPunch: Punch | null }
  | { kind: "working" | "break" | "travel"; lastPunch: Punch };

export function getClockState(punches: readonly Punch[], now: string): ClockState {
  const lastEntry = listAcceptedEntries(punches).at(-1);
  if (!lastEntry) return { kind: "clocked_out", lastPunch: null };
  const { inPunch, outPunch } = lastEntry;
  if (!outPunch) return { kind: "working", lastPunch: inPunch };
  const { outReason } = outPunch;
  const isInGap =
    (outReason === "break" || outReason === "travel") && getElapsedMs(outPunch.at, now) <= maxGapMs;
  return { kind: isInGap ? outReason : "clocked_out", lastPunch: outPunch };
}

/** The latest entry and those joined to it by breaks or travel, oldest first. */
export function listLatestWorkPeriod(punches: readonly Punch[]): TimeEntry[] {
  let period: TimeEntry[] = [];
  for (const entry of listAcceptedEntries(punches)) {
    const previousOut = period.at(-1)?.outPunch;
    const isContinuation =
      previousOut &&
      previousOut.outReason !== "end_of_shift" &&
      getElapsedMs(previousOut.at, entry.inPunch.at) <= maxGapMs;
    period = isContinuation ? [...period, entry] : [entry];
  }
  return period;
}

/** The instant from which an entry that is still open is `missing_out`. */
export function getMissingOutDeadline(
  inPunch: Pick<Punch, "at" | "shiftId">,
  shifts: readonly ShiftInterval[]
): string {
  const block = findShiftBlock(shifts, inPunch.shiftId);
  return block
    ? addMilliseconds(block.end, missingOutAfterShiftEndMs)
    : addMilliseconds(inPunch.at, missingOutWithoutShiftMs);
}

export function sortByDistance<Item extends Coordinates>(
  items: readonly Item[],
  origin: Coordinates
): Item[] {
  return items
    .map((item) => ({ item, distanceMeters: calculateDistanceMeters(origin, item) }))
    .sort((left, right) => left.distanceMeters - right.distanceMeters)
    .map(({ item }) => item);
}

interface JobSelectionInput {
  state: ClockState;
  jobs: readonly ClockJob[];
  shifts: readonly ShiftInterval[];
  position: Coordinates | null;
  now: string;
}

/** The job proposed for the next clock-in: the one left for a break, else the shift's, else the nearest. */
export function selectClockInJob({
  state,
  jobs,
  shifts,
  position,
  now
}: JobSelectionInput): ClockJob | undefined {
  const lastJobId = state.lastPunch?.jobId;
  const candidates =
    state.kind === "travel" && jobs.length > 1 ? jobs.filter((job) => job.id !== lastJobId) : jobs;
  const candidateShifts = shifts.filter((shift) => candidates.some((job) => job.id === shift.jobId));
  const preferredJobIds = [
    state.kind === "break" ? lastJobId : undefined,
    findCurrentShift(candidateShifts, now)?.jobId,
    position ? sortByDistance(candidates, position)[0]?.id : undefined,
    findNextShift(candidateShifts, now)?.jobId,
    lastJobId
  ];
  return (
    preferredJobIds.map((jobId) => candidates.find((job) => job.id === jobId)).find(Boolean) ?? candidates[0]
  );
}
