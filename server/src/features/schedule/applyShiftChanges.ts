import { ownShiftTopic, shiftTopic } from "@crewpost/core/schedule/routes";
import { isWithinShiftScope } from "@crewpost/core/schedule/shiftMatching";
import type { MemberContext } from "../../shared/http/bindRoute";
import { revalidateMemberSockets } from "../../shared/realtime/revalidateMemberSockets";
import { bulkTaskPriority } from "../../shared/tasks/defineTask";
import { notifyShiftChanges } from "./notifyShiftChanges";
import { enqueuePunchRematch, rematchStoredPunches } from "./rematchStoredPunches";
import { requireNoOverlap } from "./shiftOverlaps";
import {
  insertShifts,
  listEmployeeIds,
  listShiftVersions,
  type ShiftChange,
  updateShifts
} from "./shiftStore";

declare module "../../shared/feature" {
  interface DomainEvents {
    /** Existing shifts were moved, reassigned or cancelled. */
    shiftsChanged: { changes: readonly ShiftChange[] };
  }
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
  requestedChanges: readonly ShiftChange[],
  { isImport = false } = {}
): Promise<void> {
  const { db, member, now, publishChange } = context;
  const changes = requestedChanges.filter(isEffective);
  const edits = changes.filter(({ previous }) => previous !== null);
  await requireNoOverlap(
    context,
    changes.map(({ current }) => current)
  );
  await updateShifts(db, edits);
  await insertShifts(
    db,
    member.orgId,
    changes.flatMap(({ previous, current }) => (previous ? [] : [current]))
  );
  if (edits.length > 0) await context.emitEvent("shiftsChanged", { changes: edits });
  await notifyShiftChanges(context, changes, isImport ? bulkTaskPriority : undefined);

  const versions = listShiftVersions(changes);
  const scopeShifts = versions.filter((shift) => isWithinShiftScope(shift, now));
  await revalidateMemberSockets(context, "id", listEmployeeIds(scopeShifts));
  for (const jobId of new Set(requestedChanges.map(({ current }) => current.jobId)))
    publishChange(shiftTopic, { jobId });
  publishChange(ownShiftTopic, { membershipIds: listEmployeeIds(versions) });
  // Rematching makes the employees' punches wait for the commit, so it comes last, or after an import's long transaction.
  await (isImport ? enqueuePunchRematch : rematchStoredPunches)(context, versions);
}
