import { selectEditedItems } from "@crewpost/core/tickets/itemChanges";
import type { TicketChanges, WorkTicket } from "@crewpost/core/tickets/schemas";
import { hasChanges } from "@crewpost/core/tickets/ticketChanges";
import { useEnqueueWrite } from "../../../shared/offline/useQueue";
import { useWriteIdentity } from "../../../shared/offline/useWriteIdentity";
import { ticketEditWrite } from "./ticketWrites";

/** Returns a function that queues changes to `ticket`. */
export function useEditTicket(ticket: WorkTicket): (changes: TicketChanges) => Promise<void> {
  const enqueueWrite = useEnqueueWrite();
  const createWriteIdentity = useWriteIdentity();
  const { id, title, jobName } = ticket;
  return async (changes) => {
    if (!hasChanges(changes)) return;
    const tasks = selectEditedItems(ticket.tasks, changes.tasks);
    const lines = selectEditedItems(ticket.lines, changes.lines);
    await enqueueWrite(
      ticketEditWrite,
      { params: { id }, body: { ...createWriteIdentity(), ...changes } },
      { metadata: { title, jobName, tasks, lines } }
    );
  };
}
