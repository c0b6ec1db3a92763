import { randomUUID } from "node:crypto";
import type { RouteInput } from "@crewpost/core/api/route";
import type { requestRoutes } from "@crewpost/core/requests/routes";
import type { TargetRequestStatus } from "@crewpost/core/requests/schemas";
import type { ticketRoutes } from "@crewpost/core/tickets/routes";
import type { TicketChanges, WorkTicket } from "@crewpost/core/tickets/schemas";
import { getTicketSignedContent } from "@crewpost/core/tickets/ticketChanges";
import { addDays } from "@crewpost/core/time/dates";
import type { AdjustableClock } from "../fakes/createAdjustableClock";
import { uploadSignature } from "../files/uploadFiles";
import type { ApiCaller } from "./createApiCaller";

type TicketInput = RouteInput<typeof ticketRoutes.createTicket>;
type RequestInput = RouteInput<typeof requestRoutes.createRequest>;

/** Builds valid inputs for the ticket and request routes, each with a new id and the clock's time. */
interface WorkInputBuilder {
  buildTicket(jobId: string, fields?: Partial<TicketInput["body"]>): TicketInput;
  buildEdit(ticketId: string, changes: TicketChanges): RouteInput<typeof ticketRoutes.editTicket>;
  /** Uploads the signature's image as `actor`. */
  buildSignature(
    actor: ApiCaller,
    ticket: WorkTicket,
    signerName?: string
  ): Promise<RouteInput<typeof ticketRoutes.signTicket>>;
  buildRequest(jobId: string, fields?: Partial<RequestInput["body"]>): RequestInput;
  buildStatusChange(
    requestId: string,
    status: TargetRequestStatus,
    reason?: string
  ): RouteInput<typeof requestRoutes.changeRequestStatus>;
}

export function createWorkInputBuilder(server: {
  clock: Pick<AdjustableClock, "getInstant">;
}): WorkInputBuilder {
  const identifyWrite = (): { id: string; deviceTime: string } => ({
    id: randomUUID(),
    deviceTime: server.clock.getInstant()
  });
  return {
    buildTicket: (jobId, fields) => ({
      body: { ...identifyWrite(), jobId, title: "Strip and wax", billable: false, lines: [], ...fields }
    }),
    buildEdit: (id, changes) => ({ params: { id }, body: { ...identifyWrite(), ...changes } }),
    buildSignature: async (actor, ticket, signerName) => ({
      params: { id: ticket.id },
      body: await uploadSignature(
        actor,
        getTicketSignedContent(ticket),
        server.clock.getInstant(),
        signerName
      )
    }),
    buildRequest: (jobId, fields) => ({
      body: {
        ...identifyWrite(),
        jobId,
        kind: "extra_work",
        description: "Shampoo the lobby carpet",
        neededBy: addDays(server.clock.getInstant(), 7),
        ...fields
      }
    }),
    buildStatusChange: (id, status, reason) => ({
      params: { id },
      body: { ...identifyWrite(), status, reason }
    })
  };
}
