import { evaluateGeofence, type Geofence } from "../location/geofence";
import { isWithinShiftScope, type ShiftInterval } from "../schedule/shiftMatching";
import { clampToNow } from "../time/clampToNow";
import { hasClockSkew } from "./clockOffset";
import { matchShift } from "./matchShift";
import { hasPunchChanged, reconcilePunches, type TimelinePunch } from "./reconcilePunches";
import type { Punch, PunchFlag, PunchInput, StoredPunchErrorCode } from "./schemas";
import { buildTimeEntries, listAcceptedEntries, listEntryPunches } from "./timeEntries";

export interface PunchContext<P extends TimelinePunch = TimelinePunch> {
  employeeId: string;
  receivedAt: string;
  lateThresholdMinutes: number;
  /** Whether `input.jobId` is in the employee's scope now. A shift near the punch's time also puts it in scope. */
  isJobInScope: boolean;
  /** Includes the job of the input and the job of the open `in`. */
  jobs: readonly (Geofence & { id: string })[];
  /** The employee's shifts around the punch, without cancelled ones. */
  shifts: readonly ShiftInterval[];
  /** All of the employee's punches from some accepted `in` that precedes the punch's shift. */
  punches: readonly P[];
}

export interface PunchResult<P extends TimelinePunch = TimelinePunch> {
  punch: Punch;
  /** The stored punches whose status, entry, shift or flags changed as a consequence. */
  changedPunches: P[];
}

/** `closedInPunch` is the open `in` that `input` names; the `out` takes its job and cannot precede it. */
function buildPunch(
  input: PunchInput,
  context: PunchContext,
  closedInPunch: TimelinePunch | undefined
): Punch | null {
  const jobId = closedInPunch?.jobId ?? input.jobId;
  const job = context.jobs.find(({ id }) => id === jobId);
  if (!job) return null;

  const nonFutureAt = clampToNow(input.at, context.receivedAt);
  const at = closedInPunch && closedInPunch.at > nonFutureAt ? closedInPunch.at : nonFutureAt;
  const shiftMatch =
    input.type === "in" ? matchShift({ jobId, at }, context.shifts, context.lateThresholdMinutes) : null;
  const geofence = evaluateGeofence(job, input);
  const flags: PunchFlag[] = [...geofence.flags];
  if (hasClockSkew(input, at, context.receivedAt)) flags.push("clock_skew");
  if (shiftMatch?.isLate) flags.push("late");
  if (input.selfReported) flags.push("self_reported");
  const isInScope =
    closedInPunch !== undefined ||
    context.isJobInScope ||
    context.shifts.some((shift) => shift.jobId === jobId && isWithinShiftScope(shift, at));

  return {
    id: input.id,
    employeeId: context.employeeId,
    jobId,
    shiftId: shiftMatch?.shiftId ?? null,
    entryId: null,
    type: input.type,
    outReason: input.type === "out" ? (input.outReason ?? "end_of_shift") : null,
    status: "conflict",
    outOfScope: !isInScope,
    at,
    deviceTime: input.at,
    sentAt: input.sentAt ?? null,
    receivedAt: context.receivedAt,
    clockOffsetSeconds: input.clockOffsetSeconds ?? null,
    lat: input.lat ?? null,
    lng: input.lng ?? null,
    accuracyM: input.accuracyM ?? null,
    locationError: input.lat == null ? (input.locationError ?? null) : null,
    inGeofence: geofence.inGeofence,
    distanceMeters: geofence.distanceMeters,
    flags
  };
}

/**
 * Decides a new punch's time, geofence result, shift, flags and status. The phone calls it to answer offline, and the
 * server to store the punch. Returns null if the punch's job is not in `context.jobs`.
 */
export function applyPunch<P extends TimelinePunch>(
  input: PunchInput,
  context: PunchContext<P>
): PunchResult<P> | null {
  const entries = listAcceptedEntries(context.punches);
  const lastEntry = entries.at(-1);
  const closesOpenEntry =
    input.type === "out" && lastEntry?.outPunch === null && lastEntry.inPunch.id === input.inPunchId;
  const punch = buildPunch(input, context, closesOpenEntry ? lastEntry.inPunch : undefined);
  if (!punch) return null;

  const acceptedPunches = listEntryPunches(entries);
  if (!punch.outOfScope && buildTimeEntries([...acceptedPunches, punch])) punch.status = "accepted";

  const storedPunches = [
    ...acceptedPunches,
    ...context.punches.filter(({ status }) => status === "conflict")
  ];
  const results = reconcilePunches([...storedPunches, punch], context.shifts);
  return {
    punch: { ...punch, ...results.at(-1) },
    changedPunches: storedPunches.flatMap((original, index) => {
      const result = { ...original, ...results[index] };
      return hasPunchChanged(original, result) ? [result] : [];
    })
  };
}

/** Why a stored punch does not count, or null if it was accepted. */
export function getPunchErrorCode(punch: TimelinePunch): StoredPunchErrorCode | null {
  if (punch.status === "accepted" || punch.status === "voided") return null;
  if (punch.outOfScope) return "job_out_of_scope";
  return punch.type === "in" ? "already_clocked_in" : "not_clocked_in";
}
