import { randomUUID } from "node:crypto";
import { createNotFoundError, HttpError } from "@crewpost/core/api/errors";
import { canApplyChanges, canCreateTicket } from "@crewpost/core/tickets/permissions";
import { type ticketRoutes, ticketTopic } from "@crewpost/core/tickets/routes";
import { maxItemCounts, type WorkTicket } from "@crewpost/core/tickets/schemas";
import {
  applyTicketChanges,
  getEditErrorCode,
  getSignErrorCode,
  getTicketSignedContent,
  type TicketErrorCode
} from "@crewpost/core/tickets/ticketChanges";
import { calculateTicketTotal } from "@crewpost/core/tickets/totals";
import { clampToNow } from "@crewpost/core/time/clampToNow";
import { sql } from "kysely";
import { includePastJobs } from "../../shared/authorization/pastJobAssignments";
import { getJobInScope, isJobInScope } from "../../shared/authorization/scope";
import { attachFiles } from "../../shared/files/fileOwners";
import type { HandlerContext, MemberContext } from "../../shared/http/bindRoute";
import { storeSignature } from "../../shared/signatures/signatureStorage";
import { notifyTicketCompleted, notifyTicketSigned } from "./ticketNotifications";
import { getTicket, lockTicket } from "./ticketQueries";

function createMissingGrantError({ member }: MemberContext): HttpError {
  return new HttpError(
    403,
    "forbidden",
    `membership ${member.id} needs grant tickets.billable for billable and lines, and tickets.edit for the other fields`
  );
}

function requireAllowedStatus({ id, status }: WorkTicket, errorCode: TicketErrorCode | null): void {
  if (errorCode)
    throw new HttpError(409, errorCode, `status "${status}" of ticket ${id} does not allow this write`);
}

/** Two edits that are each within the limits can exceed them together. */
function requireItemLimits(ticket: WorkTicket): void {
  for (const field of ["tasks", "lines", "photos"] as const) {
    if (ticket[field].length <= maxItemCounts[field]) continue;
    throw new HttpError(
      409,
      "ticket_limit_exceeded",
      `ticket ${ticket.id} would have ${ticket[field].length} ${field}; the limit is ${maxItemCounts[field]}`
    );
  }
}

function serializeItems(items: readonly { id?: string }[]): string {
  return JSON.stringify(items.map((item) => ({ ...item, id: item.id ?? randomUUID() })));
}

/** Locks the organisation's counter until the commit, so call it as late as possible. */
async function allocateTicketNumber({ db, member: { orgId } }: MemberContext): Promise<number> {
  const counter = await db
    .insertInto("ticketCounters")
    .values({ orgId, lastNumber: 1 })
    .onConflict((conflict) =>
      conflict.column("orgId").doUpdateSet({ lastNumber: sql`ticket_counters.last_number + 1` })
    )
    .returning("lastNumber")
    .executeTakeFirstOrThrow();
  return counter.lastNumber;
}

export async function createTicket(
  context: HandlerContext<typeof ticketRoutes.createTicket>
): Promise<WorkTicket> {
  const { db, member, body } = context;
  const { photos, tasks, lines, ...fields } = body;
  if (!canCreateTicket(member, body)) throw createMissingGrantError(context);
  await getJobInScope(db, member, body.jobId);
  await attachFiles(context, { type: "ticket", id: body.id }, photos);
  await db
    .insertInto("tickets")
    .values({
      ...fields,
      orgId: member.orgId,
      createdBy: member.id,
      photoIds: photos,
      tasks: serializeItems(tasks),
      lines: serializeItems(lines),
      total: calculateTicketTotal(lines),
      number: await allocateTicketNumber(context)
    })
    .execute();
  context.publishChange(ticketTopic, { jobId: body.jobId });
  return getTicket(context, body.id);
}

export async function editTicket(
  context: HandlerContext<typeof ticketRoutes.editTicket>
): Promise<WorkTicket> {
  const { db, member, params } = context;
  const { id: _editId, deviceTime, ...changes } = context.body;
  const storedTicket = await lockTicket(await includePastJobs(context), params.id);
  // The response holds the whole ticket, so a job that has left the scope accepts only its author's edits.
  if (!isJobInScope(member, storedTicket.jobId) && storedTicket.createdBy !== member.id)
    throw createNotFoundError("ticket", params.id);
  if (!canApplyChanges(member, storedTicket, changes)) throw createMissingGrantError(context);
  requireAllowedStatus(storedTicket, getEditErrorCode(storedTicket));

  const ticket = applyTicketChanges(storedTicket, changes, clampToNow(deviceTime, context.now));
  const { id, jobId, title, notes, billable, total, status, completedAt } = ticket;
  const isNewlyCompleted = status === "completed" && storedTicket.status !== status;
  requireItemLimits(ticket);
  await attachFiles(context, { type: "ticket", id }, changes.addedPhotos ?? []);
  await db
    .updateTable("tickets")
    .set({ title, notes, billable, total, status, completedAt })
    .set({
      photoIds: ticket.photos,
      tasks: serializeItems(ticket.tasks),
      lines: serializeItems(ticket.lines)
    })
    .$if(isNewlyCompleted, (update) =>
      update.set({ customerAccountId: sql`(select customer_account_id from jobs where id = ${jobId})` })
    )
    .where("id", "=", id)
    .execute();
  if (isNewlyCompleted) await notifyTicketCompleted(context, ticket);
  context.publishChange(ticketTopic, { jobId });
  return ticket;
}

export async function signTicket(
  context: HandlerContext<typeof ticketRoutes.signTicket>
): Promise<WorkTicket> {
  const { db, params, body } = context;
  const ticket = await lockTicket(context, params.id);
  const { id, jobId } = ticket;
  requireAllowedStatus(ticket, getSignErrorCode(ticket));

  const signature = await storeSignature(
    context,
    { type: "ticket", id },
    body,
    getTicketSignedContent(ticket)
  );
  await db
    .updateTable("tickets")
    .set({ status: "signed", signatureId: signature.id })
    .where("id", "=", id)
    .execute();
  await notifyTicketSigned(context, ticket, signature.signerName);
  context.publishChange(ticketTopic, { jobId });
  return { ...ticket, status: "signed", signature };
}
