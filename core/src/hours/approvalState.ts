import type { Approval } from "./inputSchemas";
import type { TimeException } from "./schemas";
import type { TimeEvent } from "./timeRecords";

/**
 * Compares an entry as it is now with its approvals since it was last reopened. An approval holds while the paid time
 * is the same, and covers only the exceptions that the approver saw. Returns those that remain unreviewed.
 */
export function getApprovalState(
  entryId: string,
  current: Approval,
  events: readonly TimeEvent[]
): { isLocked: boolean; exceptions: TimeException[] } {
  let approvals: Approval[] = [];
  for (const { punchId, action, approval } of events) {
    if (punchId !== entryId) continue;
    if (approval) approvals.push(approval);
    if (action === "reopened") approvals = [];
  }
  const lastApproval = approvals.at(-1);
  if (!lastApproval) return { isLocked: false, exceptions: current.exceptions };
  if (!hasSamePaidTime(lastApproval, current))
    return { isLocked: false, exceptions: [...current.exceptions, "approval_lapsed"] };
  const reviewedExceptions = approvals.flatMap(({ exceptions }) => exceptions);
  return {
    isLocked: true,
    exceptions: current.exceptions.filter((exception) => !reviewedExceptions.includes(exception))
  };
}

function hasSamePaidTime(left: Approval, right: Approval): boolean {
  return left.start === right.start && left.paidUntil === right.paidUntil;
}

/** Whether what the approver saw still describes the entry. */
export function isApprovalCurrent(approval: Approval, current: Approval): boolean {
  return (
    hasSamePaidTime(approval, current) &&
    current.exceptions.every((exception) => approval.exceptions.includes(exception))
  );
}
