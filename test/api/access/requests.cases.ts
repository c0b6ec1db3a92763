import { requestRoutes } from "@crewpost/core/requests/routes";
import { createWorkInputBuilder } from "@crewpost/dev/api/createWorkInputBuilder";
import { defineAccessCase } from "./accessCase";

function submitRequest({ server, customer, job }) {
  return customer.call(requestRoutes.createRequest, createWorkInputBuilder(server).buildRequest(job.id));
}

export default [
  defineAccessCase(requestRoutes.listRequests, ({ customer, job }) => ({
    actor: customer,
    query: { jobId: job.id }
  })),
  defineAccessCase(requestRoutes.getRequest, async (fixture) => ({
    actor: fixture.employee,
    params: { id: (await submitRequest(fixture)).id }
  })),
  defineAccessCase(requestRoutes.createRequest, ({ server, customer, job }) => ({
    actor: customer,
    ...createWorkInputBuilder(server).buildRequest(job.id)
  })),
  defineAccessCase(requestRoutes.changeRequestStatus, async (fixture) => ({
    actor: fixture.supervisor,
    ...createWorkInputBuilder(fixture.server).buildStatusChange(
      (await submitRequest(fixture)).id,
      "acknowledged"
    )
  }))
];
