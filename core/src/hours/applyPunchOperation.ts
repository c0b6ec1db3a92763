import { createNotFoundError, HttpError } from "../api/errors";
import type { Punch } from "../clock/schemas";
import { evaluateGeofence, locationFlags } from "../location/geofence";
import type { PunchOperation } from "./inputSchemas";
import { planConflictUse } from "./planConflictUse";
import type { TimeAction } from "./schemas";
import { getRecordedJob, type TimeRecords } from "./timeRecords";

export interface PunchEdit {
  action: TimeAction;
  punch: Punch;
  /** Set when `action` is "edited". */
  original?: Punch;
}

type Records = Pick<TimeRecords<Punch>, "employee" | "punches" | "jobsById">;

function buildManualPunch(
  { punchId, jobId, type, at, outReason = "end_of_shift" }: PunchOperation & { action: "add" },
  employeeId: string,
  now: string
): Punch {
  return {
    id: punchId,
    employeeId,
    jobId,
    shiftId: null,
    entryId: null,
    type,
    outReason: type === "out" ? outReason : null,
    status: "accepted",
    outOfScope: false,
    at,
    deviceTime: at,
    sentAt: null,
    receivedAt: now,
    clockOffsetSeconds: null,
    lat: null,
    lng: null,
    accuracyM: null,
    locationError: null,
    inGeofence: false,
    distanceMeters: null,
    flags: ["no_location"]
  };
}

/** A punch that moves to another job has its position judged against that job's geofence. */
function editPunch(
  punch: Punch,
  { at = punch.at, jobId = punch.jobId, outReason }: PunchOperation & { action: "edit" },
  records: Records
): Punch {
  const editedPunch = { ...punch, at, jobId, outReason: punch.outReason && (outReason ?? punch.outReason) };
  if (jobId === punch.jobId) return editedPunch;
  const locationMocked = punch.flags.includes("mock_location");
  const geofence = evaluateGeofence(getRecordedJob(records, jobId), { ...punch, locationMocked });
  const timeFlags = punch.flags.filter(
    (flag) => !locationFlags.some((locationFlag) => locationFlag === flag)
  );
  return { ...editedPunch, ...geofence, flags: [...geofence.flags, ...timeFlags] };
}

function voidPunch(punch: Punch): PunchEdit {
  return { action: "voided", punch: { ...punch, status: "voided", entryId: null } };
}

function acceptConflict(conflict: Punch, punches: readonly Punch[]): PunchEdit[] {
  const plan = planConflictUse(conflict, punches);
  if (!plan)
    throw new HttpError(409, "conflict_not_usable", `punch ${conflict.id} can replace no accepted punch`);
  return [
    ...plan.usedPunches.map((punch): PunchEdit => ({
      action: "used",
      punch: { ...punch, status: "accepted" }
    })),
    ...plan.replacedPunches.map(voidPunch)
  ];
}

function getTargetPunch({ action, punchId }: PunchOperation, punches: readonly Punch[]): Punch {
  const punch = punches.find(({ id }) => id === punchId);
  if (!punch) throw createNotFoundError("punch", punchId);
  const expectedStatus = action === "use" || action === "dismiss" ? "conflict" : "accepted";
  if (punch.status !== expectedStatus) {
    throw new HttpError(
      409,
      "entry_changed",
      `action "${action}" needs status "${expectedStatus}", but punch ${punchId} has "${punch.status}"`
    );
  }
  return punch;
}

/** The direct effects of one operation. The order of the punches is checked after the last operation. */
export function applyPunchOperation(operation: PunchOperation, records: Records, now: string): PunchEdit[] {
  if ("at" in operation && operation.at && operation.at > now)
    throw new HttpError(
      400,
      "in_the_future",
      `at ${operation.at} of punch ${operation.punchId} is after ${now}`
    );
  if (operation.action === "add") {
    if (records.punches.some(({ id }) => id === operation.punchId))
      throw new HttpError(409, "id_conflict", `punch ${operation.punchId} already exists`);
    return [{ action: "added", punch: buildManualPunch(operation, records.employee.id, now) }];
  }

  const punch = getTargetPunch(operation, records.punches);
  switch (operation.action) {
    case "edit":
      return [{ action: "edited", punch: editPunch(punch, operation, records), original: punch }];
    case "void":
      return [voidPunch(punch)];
    case "dismiss":
      return [{ action: "dismissed", punch: { ...punch, status: "dismissed" } }];
    case "use":
      return acceptConflict(punch, records.punches);
  }
}
