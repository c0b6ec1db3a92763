import { applyItemChanges, diffItems, omitEmptyList } from "./itemChanges";
import type {
  TicketAction,
  TicketChanges,
  TicketContent,
  TicketStatus,
  TicketTask,
  WorkTicket
} from "./schemas";
import { calculateTicketTotal } from "./totals";

const transitions: Record<TicketAction, Partial<Record<TicketStatus, TicketStatus>>> = {
  start: { draft: "open" },
  complete: { draft: "completed", open: "completed" },
  reopen: { completed: "open" },
  cancel: { draft: "cancelled", open: "cancelled", completed: "cancelled" }
};

export function isActionApplicable(action: TicketAction, status: TicketStatus): boolean {
  return status in transitions[action];
}

export type TicketErrorCode = "ticket_signed" | "ticket_cancelled" | "ticket_not_completed";

export function getEditErrorCode({ status }: WorkTicket): TicketErrorCode | null {
  return status === "signed" || status === "cancelled" ? `ticket_${status}` : null;
}

export function getSignErrorCode(ticket: WorkTicket): TicketErrorCode | null {
  return ticket.status === "completed" ? null : (getEditErrorCode(ticket) ?? "ticket_not_completed");
}

export function isTicketReadOnly(ticket: WorkTicket): boolean {
  return getEditErrorCode(ticket) !== null;
}

export function countTasks(tasks: readonly TicketTask[]): { done: number; total: number } {
  return { done: tasks.filter((task) => task.done).length, total: tasks.length };
}

/** A member of the result is undefined where the contents are equal. */
export function diffTicketContent(original: TicketContent, edited: TicketContent): TicketChanges {
  const getChangedValue = <Key extends keyof TicketContent>(key: Key): TicketContent[Key] | undefined =>
    edited[key] === original[key] ? undefined : edited[key];
  return {
    title: getChangedValue("title"),
    notes: getChangedValue("notes"),
    billable: getChangedValue("billable"),
    tasks: diffItems(original.tasks, edited.tasks),
    lines: diffItems(original.lines, edited.lines),
    addedPhotos: omitEmptyList(edited.photos.filter((id) => !original.photos.includes(id))),
    removedPhotos: omitEmptyList(original.photos.filter((id) => !edited.photos.includes(id)))
  };
}

export function hasChanges(changes: TicketChanges): boolean {
  return Object.values(changes).some((value) => value !== undefined);
}

/** Idempotent. An action that another phone has overtaken leaves the status as it is. */
export function applyTicketChanges(
  ticket: WorkTicket,
  changes: TicketChanges,
  deviceTime: string
): WorkTicket {
  if (isTicketReadOnly(ticket)) return ticket;
  const { addedPhotos = [], removedPhotos = [], action } = changes;
  const lines = applyItemChanges(ticket.lines, changes.lines);
  const status = (action && transitions[action][ticket.status]) ?? ticket.status;
  return {
    ...ticket,
    title: changes.title ?? ticket.title,
    notes: changes.notes ?? ticket.notes,
    billable: changes.billable ?? ticket.billable,
    tasks: applyItemChanges(ticket.tasks, changes.tasks),
    photos: [...new Set([...ticket.photos, ...addedPhotos])].filter((id) => !removedPhotos.includes(id)),
    lines,
    total: calculateTicketTotal(lines),
    status,
    completedAt: status === "completed" ? (ticket.completedAt ?? deviceTime) : null
  };
}

export function getTicketSignedContent(ticket: WorkTicket): TicketContent & Pick<WorkTicket, "id" | "jobId"> {
  const { id, jobId, title, tasks, notes, photos, billable, lines } = ticket;
  return { id, jobId, title, tasks, notes, photos, billable, lines };
}
