import { createNotFoundError } from "@crewpost/core/api/errors";
import type { Page } from "@crewpost/core/api/list";
import { customerVisibleStatuses } from "@crewpost/core/tickets/permissions";
import type { ticketRoutes } from "@crewpost/core/tickets/routes";
import type { WorkTicket } from "@crewpost/core/tickets/schemas";
import { type SelectQueryBuilder, sql } from "kysely";
import { getJobInScope, matchesCustomerScope, matchesJobScope } from "../../shared/authorization/scope";
import { fetchPage } from "../../shared/database/fetchPage";
import type { DB } from "../../shared/database/schema.generated";
import type { HandlerContext, MemberContext } from "../../shared/http/bindRoute";
import { selectSignature } from "../../shared/signatures/signatureStorage";

/** The tickets that the member may read. */
function selectTickets({
  db,
  member
}: MemberContext): SelectQueryBuilder<DB, "tickets" | "jobs", WorkTicket> {
  const tickets = db
    .selectFrom("tickets")
    .innerJoin("jobs", "jobs.id", "tickets.jobId")
    .selectAll("tickets")
    .select([
      "tickets.photoIds as photos",
      "jobs.name as jobName",
      "jobs.timezone",
      sql<string>`(select name from memberships where id = tickets.created_by)`.as("createdByName"),
      selectSignature("tickets.signatureId").as("signature")
    ])
    .$narrowType<Pick<WorkTicket, "tasks" | "lines">>()
    .where(matchesJobScope(member, "tickets"))
    .where(matchesCustomerScope(member, sql.ref("tickets.customerAccountId")));
  return member.role === "customer"
    ? tickets.where("tickets.status", "in", customerVisibleStatuses)
    : tickets;
}

export async function listTickets(
  context: HandlerContext<typeof ticketRoutes.listTickets>
): Promise<Page<WorkTicket>> {
  const { db, member, query } = context;
  let tickets = selectTickets(context);
  if (query.jobId) tickets = tickets.where("jobId", "=", (await getJobInScope(db, member, query.jobId)).id);
  if (query.status) tickets = tickets.where("tickets.status", "=", query.status);
  return fetchPage(tickets, query, ["tickets.status", sql`-tickets.number`]);
}

export function findTicket(context: MemberContext, id: string): Promise<WorkTicket | undefined> {
  return selectTickets(context).where("tickets.id", "=", id).executeTakeFirst();
}

export async function getTicket(context: MemberContext, id: string): Promise<WorkTicket> {
  const ticket = await findTicket(context, id);
  if (!ticket) throw createNotFoundError("ticket", id);
  return ticket;
}

/** Serialises the edits and the signature of one ticket, across processes. */
export function lockTicket(context: MemberContext, id: string): Promise<WorkTicket> {
  return selectTickets(context)
    .where("tickets.id", "=", id)
    .forUpdate("tickets")
    .executeTakeFirstOrThrow(() => createNotFoundError("ticket", id));
}
