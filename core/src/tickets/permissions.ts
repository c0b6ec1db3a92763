import { allowCustomers, allowStaff, hasAccess, type Principal } from "../api/access";
import type { TicketAction, TicketChanges, TicketStatus, WorkTicket } from "./schemas";
import { hasChanges } from "./ticketChanges";

export const ticketWorkAccess = allowStaff("tickets.edit");
export const ticketPricingAccess = allowStaff("tickets.billable");
export const ticketStaffAccess = [...ticketWorkAccess, ...ticketPricingAccess];
export const ticketCustomerAccess = allowCustomers("tickets.edit");

export const customerVisibleStatuses: readonly TicketStatus[] = ["completed", "signed"];

type Editor = Principal & { id: string };
type Authorship = Pick<WorkTicket, "createdBy">;

/** `tickets.billable` alone starts billable drafts, and no other ticket. */
export function canCreateTicket(
  author: Principal,
  { status, billable, lines }: Pick<WorkTicket, "status" | "billable"> & { lines: readonly unknown[] }
): boolean {
  if ((billable || lines.length > 0) && !hasAccess(author, ticketPricingAccess)) return false;
  return (billable && status === "draft") || hasAccess(author, ticketWorkAccess);
}

/** The details are the title, tasks, notes and photos. Their author may correct them without `tickets.edit`. */
export function canEditDetails(editor: Editor, { createdBy }: Authorship): boolean {
  return hasAccess(editor, createdBy === editor.id ? ticketStaffAccess : ticketWorkAccess);
}

export function canPerformAction(editor: Editor, ticket: Authorship, action: TicketAction): boolean {
  return action === "cancel" ? canEditDetails(editor, ticket) : hasAccess(editor, ticketWorkAccess);
}

export function canApplyChanges(
  editor: Editor,
  ticket: Authorship,
  { billable, lines, action, ...details }: TicketChanges
): boolean {
  if (hasChanges({ billable, lines }) && !hasAccess(editor, ticketPricingAccess)) return false;
  if (hasChanges(details) && !canEditDetails(editor, ticket)) return false;
  return !action || canPerformAction(editor, ticket, action);
}
