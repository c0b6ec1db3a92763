import type { Role } from "../api/access";
import type { TimelinePunch } from "../clock/reconcilePunches";
import type { ClockJob, Punch } from "../clock/schemas";
import type { ShiftInterval } from "../schedule/shiftMatching";
import type { Approval } from "./inputSchemas";
import type { TimeAction, TimeCorrection } from "./schemas";

export type RecordedPunch = TimelinePunch & Pick<Punch, "deviceTime" | "receivedAt">;

/** The fields of a punch that a supervisor can change. `outReason` is null on an `in`. */
export type PunchValues = Pick<Punch, "at" | "jobId" | "outReason">;

/** One step in a punch's history. Approvals are recorded on the entry's `in`. */
export interface TimeEvent {
  changeId: string;
  punchId: string;
  action: TimeAction;
  actorId: string;
  actorName: string;
  createdAt: string;
  reason: string | null;
  punchValues: PunchValues;
  /** Set when `action` is "edited". */
  originalValues: PunchValues | null;
  /** Set when `action` is "approved". */
  approval: Approval | null;
}

export type TimeJob = ClockJob & { jobNumber: string | null };

/** What is stored about one employee around a range of dates. Hours, exceptions and approvals derive from it. */
export interface TimeRecords<P extends RecordedPunch = RecordedPunch> {
  employee: { id: string; name: string; employeeNumber: string | null };
  /** Of every status, including the whole entries before and after the range. */
  punches: readonly P[];
  /** Without cancelled ones. */
  shifts: readonly ShiftInterval[];
  /** Oldest first. */
  events: readonly TimeEvent[];
  shiftReviews: readonly { shiftId: string; actorName: string; reason: string }[];
  corrections: readonly TimeCorrection[];
  jobsById: ReadonlyMap<string, TimeJob>;
}

/** Local dates, both included. */
export interface DateRange {
  from: string;
  to: string;
}

export function isInDateRange(date: string, { from, to }: DateRange): boolean {
  return date >= from && date <= to;
}

export function getRecordedJob({ jobsById }: Pick<TimeRecords, "jobsById">, jobId: string): TimeJob {
  const job = jobsById.get(jobId);
  if (!job) throw new Error(`job ${jobId} is missing from jobsById`);
  return job;
}

export function hasEvent(events: readonly TimeEvent[], punchId: string, action: TimeAction): boolean {
  return events.some((event) => event.punchId === punchId && event.action === action);
}

export function isEditAction(action: TimeAction): boolean {
  return action !== "approved" && action !== "reopened";
}

export function findLastEdit(
  events: readonly TimeEvent[],
  punches: readonly RecordedPunch[]
): TimeEvent | undefined {
  return events
    .filter(({ action, punchId }) => isEditAction(action) && punches.some(({ id }) => id === punchId))
    .at(-1);
}

/** Nobody but an admin edits or approves their own time. */
export function canManageTimeOf(manager: { id: string; role: Role }, employeeId: string): boolean {
  return manager.role === "admin" || manager.id !== employeeId;
}
