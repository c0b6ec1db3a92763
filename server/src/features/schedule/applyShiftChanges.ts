import { createNotFoundError, HttpError } from "@crewpost/core/api/errors";
import { ownShiftTopic, shiftTopic } from "@crewpost/core/schedule/routes";
import type { Shift } from "@crewpost/core/schedule/schemas";
import { isWithinShiftScope } from "@crewpost/core/schedule/shiftMatching";
import { matchesJobScope, matchesPeopleScope } from "../../shared/authorization/scope";
import { isAnyOf } from "../../shared/database/expressions";
import type { MemberContext } from "../../shared/http/bindRoute";
import { notifyShiftChanges } from "./notifyShiftChanges";
import { rematchStoredPunches } from "./rematchStoredPunches";
import { requireNoOverlap } from "./shiftOverlaps";
import { insertShifts, type ShiftChange, updateShifts } from "./shiftStore";

declare module "../../shared/feature" {
  interface DomainEvents {
    /** Existing shifts were moved, reassigned or cancelled. */
    shiftsChanged: { changes: readonly ShiftChange[] };
  }
}

/** Requires each employee to be active staff in the caller's scope. Null stands for an open shift. */
export async function requireAssignableEmployees(
  { db, member }: MemberContext,
  employeeIds: readonly (string | null)[]
): Promise<void> {
  const ids = [...new Set(employeeIds)].filter((id) => id !== null);
  const employees = await db
    .selectFrom("memberships")
    .select(["id", "active"])
    .where(isAnyOf("id", ids))
    .where("role", "<>", "customer")
    .where(matchesPeopleScope(member, "memberships", "id"))
    .execute();
  const isActiveById = new Map(employees.map(({ id, active }) => [id, active]));
  for (const id of ids) {
    if (!isActiveById.has(id)) throw createNotFoundError("employee", id);
    if (!isActiveById.get(id))
      throw new HttpError(409, "membership_inactive", `employeeId ${id} has active false`);
  }
}

/** Adds its job's time zone to each item, requiring the job to be unarchived and in the caller's scope. */
export async function joinSchedulableJobs<Item extends { jobId: string }>(
  { db, member }: MemberContext,
  items: readonly Item[]
): Promise<(Item & { timezone: string })[]> {
  const jobs = await db
    .selectFrom("jobs")
    .select(["id", "timezone", "archivedAt"])
    .where(isAnyOf("id", [...new Set(items.map(({ jobId }) => jobId))]))
    .where(matchesJobScope(member, "jobs", "id"))
    .execute();
  const jobsById = new Map(jobs.map((job) => [job.id, job]));
  return items.map((item) => {
    const job = jobsById.get(item.jobId);
    if (!job) throw createNotFoundError("job", item.jobId);
    if (job.archivedAt)
      throw new HttpError(409, "job_archived", `job ${job.id} has archivedAt ${job.archivedAt}`);
    return { ...item, timezone: job.timezone };
  });
}

/** A nearby shift puts its job in the employee's scope, and their sockets hold a copy of that scope. */
async function revalidateEmployeeSockets(
  { db, now, revalidateSockets }: MemberContext,
  shifts: readonly Shift[]
): Promise<void> {
  const employeeIds = shifts.flatMap((shift) =>
    shift.employeeId && isWithinShiftScope(shift, now) ? shift.employeeId : []
  );
  const employees = await db
    .selectFrom("memberships")
    .select("userId")
    .where(isAnyOf("id", employeeIds))
    .execute();
  employees.forEach(revalidateSockets);
}

function isEffective({ previous, current }: ShiftChange): boolean {
  return (["employeeId", "start", "end", "status"] as const).some((key) => previous?.[key] !== current[key]);
}

/**
 * The one path by which a request changes shifts: refuses double bookings, stores the changes, corrects the punches
 * around them and tells the employees. The caller holds `lockSchedule` and has checked scope.
 */
export async function applyShiftChanges(
  context: MemberContext,
  requestedChanges: readonly ShiftChange[]
): Promise<void> {
  const { db, member, publishChange } = context;
  const changes = requestedChanges.filter(isEffective);
  const edits = changes.filter(({ previous }) => previous !== null);
  await requireNoOverlap(
    context,
    changes.map(({ current }) => current)
  );
  await updateShifts(
    db,
    edits.map(({ current }) => current)
  );
  await insertShifts(
    db,
    member.orgId,
    changes.flatMap(({ previous, current }) => (previous ? [] : [current]))
  );

  const versions = changes.flatMap(({ previous, current }) => (previous ? [previous, current] : [current]));
  await rematchStoredPunches(context, versions);
  if (edits.length > 0) await context.emitEvent("shiftsChanged", { changes: edits });
  await notifyShiftChanges(context, changes);
  await revalidateEmployeeSockets(context, versions);
  for (const jobId of new Set(requestedChanges.map(({ current }) => current.jobId)))
    publishChange(shiftTopic, { jobId });
  publishChange(ownShiftTopic, {
    membershipIds: [...new Set(versions.flatMap(({ employeeId }) => employeeId ?? []))]
  });
}
