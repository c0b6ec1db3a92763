import { HttpError } from "../api/errors";
import { rematchPunch } from "../clock/matchShift";
import { hasPunchChanged, reconcilePunches } from "../clock/reconcilePunches";
import type { Punch } from "../clock/schemas";
import { buildTimeEntries, listAcceptedEntries, listEntryPunches } from "../clock/timeEntries";
import { findShiftBlock } from "../schedule/shiftMatching";
import { applyPunchOperation, type PunchEdit } from "./applyPunchOperation";
import type { PunchOperation } from "./inputSchemas";
import type { TimeRecords } from "./timeRecords";
import { buildTimesheetRows } from "./timesheetRows";

interface ChangeContext {
  /** From at least 2 days before the earliest time concerned, until the employee's last punch. */
  records: TimeRecords<Punch>;
  now: string;
  lateThresholdMinutes: number;
}

export interface PunchChangeResult {
  /** The new state of every punch that must be stored. */
  changedPunches: Punch[];
  /** What the history records, in order. */
  edits: PunchEdit[];
}

/** Decides `shiftId` and `late` again for the edited clock-ins, and for the others of the shifts that they leave. */
function rematchShifts(
  punches: readonly Punch[],
  edits: readonly PunchEdit[],
  { records: { shifts }, lateThresholdMinutes }: ChangeContext
): Punch[] {
  const editedIns = edits.filter(({ action, punch }) => action !== "dismissed" && punch.type === "in");
  const shiftIds = editedIns.flatMap(({ punch }) => findShiftBlock(shifts, punch.shiftId)?.shiftIds ?? []);
  return punches.map((punch) => {
    const isAffected =
      editedIns.some((edit) => edit.punch.id === punch.id) || shiftIds.some((id) => id === punch.shiftId);
    if (!isAffected || punch.type !== "in" || punch.status !== "accepted") return punch;
    return rematchPunch(punch, shifts, lateThresholdMinutes);
  });
}

/** An approved entry's own punches cannot be edited, voided or parted. A change to the gap after it lapses the approval. */
function requireUnlockedEntries(
  results: readonly Punch[],
  editedIds: ReadonlySet<string>,
  { records, now }: ChangeContext
): void {
  for (const { id: entryId } of buildTimesheetRows(records, now).filter(({ isLocked }) => isLocked)) {
    const isChanged = records.punches.some(
      (punch) =>
        punch.entryId === entryId &&
        (editedIds.has(punch.id) || results.find(({ id }) => id === punch.id)?.entryId !== entryId)
    );
    if (isChanged) throw new HttpError(409, "entry_locked", `entry ${entryId} is approved; reopen it first`);
  }
}

/** Applies a supervisor's operations as one change, and throws an `HttpError` if its result is not allowed. */
export function applyPunchChange(
  operations: readonly PunchOperation[],
  context: ChangeContext
): PunchChangeResult {
  const { records, now } = context;
  // Accepted punches go first in their stored order, which decides the pairing of equal times.
  const storedPunches = [
    ...listEntryPunches(listAcceptedEntries(records.punches)),
    ...records.punches.filter(({ status }) => status !== "accepted")
  ];
  const punchesById = new Map(storedPunches.map((punch) => [punch.id, punch]));
  const edits: PunchEdit[] = [];
  for (const operation of operations) {
    for (const edit of applyPunchOperation(
      operation,
      { ...records, punches: [...punchesById.values()] },
      now
    )) {
      punchesById.set(edit.punch.id, edit.punch);
      edits.push(edit);
    }
  }

  const editedPunches = rematchShifts([...punchesById.values()], edits, context);
  if (!buildTimeEntries(editedPunches.filter(({ status }) => status === "accepted"))) {
    throw new HttpError(
      409,
      "punch_order",
      `the accepted punches of employee ${records.employee.id} would not alternate "in", "out" at one job`
    );
  }
  const results = reconcilePunches(editedPunches, records.shifts);
  for (const punch of results) {
    if (punch.status === "accepted" && punchesById.get(punch.id)?.status === "conflict")
      edits.push({ action: "accepted_after_edit", punch });
  }

  const editedIds = new Set(edits.map(({ punch }) => punch.id));
  requireUnlockedEntries(results, editedIds, context);
  const changedPunches = results.filter(
    (punch) => editedIds.has(punch.id) || hasPunchChanged(punchesById.get(punch.id) ?? punch, punch)
  );
  return { changedPunches, edits };
}
