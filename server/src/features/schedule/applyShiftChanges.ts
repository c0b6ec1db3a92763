import { ownShiftTopic, shiftTopic } from "@crewpost/core/schedule/routes";
import type { Shift } from "@crewpost/core/schedule/schemas";
import { isWithinShiftScope } from "@crewpost/core/schedule/shiftMatching";
import type { MemberContext } from "../../shared/http/bindRoute";
import { revalidateMemberSockets } from "../../shared/realtime/revalidateMemberSockets";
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

/** The employees whose job scope depends on one of `shifts` now. */
function listNearbyEmployeeIds(shifts: readonly Shift[], now: string): string[] {
  return shifts
    .filter((shift) => isWithinShiftScope(shift, now))
    .flatMap(({ employeeId }) => employeeId ?? []);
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
  await revalidateMemberSockets(context, "id", listNearbyEmployeeIds(versions, context.now));
  for (const jobId of new Set(requestedChanges.map(({ current }) => current.jobId)))
    publishChange(shiftTopic, { jobId });
  publishChange(ownShiftTopic, {
    membershipIds: [...new Set(versions.flatMap(({ employeeId }) => employeeId ?? []))]
  });
}
