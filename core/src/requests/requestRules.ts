import { createFieldError } from "../api/errors";
import { getLocalDate } from "../time/zones";
import type { RequestHistoryEntry, RequestStatus, TargetRequestStatus, WorkRequest } from "./schemas";

/** A status may be skipped, and none comes back. */
export const nextRequestStatuses: Record<RequestStatus, readonly TargetRequestStatus[]> = {
  submitted: ["acknowledged", "scheduled", "completed", "declined"],
  acknowledged: ["scheduled", "completed", "declined"],
  scheduled: ["completed", "declined"],
  completed: [],
  declined: []
};

export function isRequestOpen({ status }: Pick<WorkRequest, "status">): boolean {
  return nextRequestStatuses[status].length > 0;
}

/** `timeZone` is the job's. */
export function isNeededByPast(neededBy: string, instant: string, timeZone: string): boolean {
  return neededBy < getLocalDate(instant, timeZone);
}

/** A new request is judged at the instant it was written, so syncing late cannot refuse it. */
export function requireNeededByNotPast(neededBy: string, writtenAt: string, timeZone: string): void {
  if (!isNeededByPast(neededBy, writtenAt, timeZone)) return;
  throw createFieldError(
    "neededBy",
    "needed_by_in_past",
    `neededBy ${neededBy} precedes ${writtenAt} in ${timeZone}`
  );
}

export function buildHistoryEntry(
  {
    status,
    deviceTime,
    reason = null
  }: { status: RequestStatus; deviceTime: string; reason?: string | null },
  member: { id: string; name: string }
): RequestHistoryEntry {
  return { status, at: deviceTime, by: member.id, byName: member.name, reason };
}

/** Returns null unless `entry.status` is ahead of the request's. */
export function advanceRequest(request: WorkRequest, entry: RequestHistoryEntry): WorkRequest | null {
  return nextRequestStatuses[request.status].some((status) => status === entry.status)
    ? { ...request, status: entry.status, history: [...request.history, entry] }
    : null;
}
