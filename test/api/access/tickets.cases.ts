import { ticketRoutes } from "@crewpost/core/tickets/routes";
import { createWorkInputBuilder } from "@crewpost/dev/api/createWorkInputBuilder";
import { defineAccessCase } from "./accessCase";

async function createCompletedTicket({ server, employee, job }) {
  const { buildTicket, buildEdit } = createWorkInputBuilder(server);
  const { id } = await employee.call(ticketRoutes.createTicket, buildTicket(job.id));
  return employee.call(ticketRoutes.editTicket, buildEdit(id, { action: "complete" }));
}

export default [
  defineAccessCase(ticketRoutes.listTickets, ({ employee, job }) => ({
    actor: employee,
    query: { jobId: job.id }
  })),
  defineAccessCase(ticketRoutes.getTicket, async (fixture) => ({
    actor: fixture.customer,
    params: { id: (await createCompletedTicket(fixture)).id }
  })),
  defineAccessCase(ticketRoutes.createTicket, ({ server, employee, job }) => ({
    actor: employee,
    ...createWorkInputBuilder(server).buildTicket(job.id)
  })),
  defineAccessCase(ticketRoutes.editTicket, async (fixture) => ({
    actor: fixture.supervisor,
    ...createWorkInputBuilder(fixture.server).buildEdit((await createCompletedTicket(fixture)).id, {
      notes: "Done"
    })
  })),
  defineAccessCase(ticketRoutes.signTicket, async (fixture) => ({
    actor: fixture.customer,
    ...(await createWorkInputBuilder(fixture.server).buildSignature(
      fixture.customer,
      await createCompletedTicket(fixture)
    ))
  }))
];
