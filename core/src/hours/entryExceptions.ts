import { getMissingOutDeadline, maxGapMs } from "../clock/clockState";
import { getEntryPunches, type TimeEntry } from "../clock/timeEntries";
import { getElapsedMs, hourMs, minuteMs } from "../time/durations";
import { getPaidUntil } from "./paidTime";
import { type TimeException, timeExceptions } from "./schemas";
import { hasEvent, type RecordedPunch, type TimeRecords } from "./timeRecords";

const immediateReturnMs = 2 * minuteMs;
const shortUnpaidGapMs = hourMs;

/**
 * The latest instant at which the entry is known to have been open. A tapped `out` closes it at the tap, however
 * late it syncs; a typed one closes it when the server receives it.
 */
function getOpenUntil(
  { inPunch, outPunch }: TimeEntry<RecordedPunch>,
  { events }: TimeRecords,
  now: string
): string {
  if (!outPunch) return now;
  const { id, at, deviceTime, receivedAt, flags } = outPunch;
  const isManual = hasEvent(events, id, "added");
  if (isManual && hasEvent(events, inPunch.id, "added")) return at;
  const closedAt =
    isManual || flags.includes("self_reported") || receivedAt < deviceTime ? receivedAt : deviceTime;
  return closedAt > at ? closedAt : at;
}

function listPunchExceptions({ id, flags }: RecordedPunch, { events }: TimeRecords): TimeException[] {
  // A typed time never has a position, so that says nothing more.
  const isTyped = flags.includes("self_reported") || hasEvent(events, id, "added");
  const exceptions: TimeException[] = flags.filter((flag) => !(isTyped && flag === "no_location"));
  return hasEvent(events, id, "accepted_after_edit") ? [...exceptions, "accepted_after_edit"] : exceptions;
}

function listGapExceptions(
  outPunch: RecordedPunch,
  nextInPunch: RecordedPunch | undefined,
  { punches }: TimeRecords,
  now: string
): TimeException[] {
  const gapMs = getElapsedMs(outPunch.at, nextInPunch?.at ?? now);
  if (gapMs > maxGapMs) return outPunch.outReason === "end_of_shift" ? [] : ["no_return"];
  if (!nextInPunch) return [];

  const exceptions: TimeException[] = [];
  const isTravel = outPunch.outReason === "travel";
  if (nextInPunch.jobId === outPunch.jobId) {
    if (isTravel) exceptions.push("travel_to_same_job");
    if (gapMs <= immediateReturnMs) exceptions.push("immediate_return");
  } else if (gapMs < shortUnpaidGapMs && getPaidUntil(outPunch, nextInPunch) < nextInPunch.at) {
    exceptions.push("unpaid_gap");
  }
  const isVoidedInGap = ({ status, type, at }: RecordedPunch): boolean =>
    status === "voided" && type === "in" && at >= outPunch.at && at < nextInPunch.at;
  if (isTravel && punches.some(isVoidedInGap)) exceptions.push("travel_over_voided_entry");
  return exceptions;
}

/** Everything about an entry and the gap after it that a supervisor must review, whether or not one has. */
export function listEntryExceptions(
  entry: TimeEntry<RecordedPunch>,
  nextInPunch: RecordedPunch | undefined,
  records: TimeRecords,
  now: string
): TimeException[] {
  const { inPunch, outPunch } = entry;
  const exceptions = getEntryPunches(entry).flatMap((punch) => listPunchExceptions(punch, records));
  if (outPunch) exceptions.push(...listGapExceptions(outPunch, nextInPunch, records, now));
  if (getOpenUntil(entry, records, now) >= getMissingOutDeadline(inPunch, records.shifts))
    exceptions.push("missing_out");
  if (records.corrections.some(({ entryId, status }) => entryId === inPunch.id && status === "pending"))
    exceptions.push("correction");
  return timeExceptions.filter((exception) => exceptions.includes(exception));
}
