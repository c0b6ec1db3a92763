import { randomUUID } from "node:crypto";
import { replacementRoutes } from "@crewpost/core/replacements/routes";
import { postShift } from "@crewpost/dev/api/createShifts";
import { defineAccessCase } from "./accessCase";

const createOpenShift = ({ supervisor, job }, start = "2027-01-12T22:00:00Z") =>
  postShift(supervisor, { jobId: job.id, start, end: "2027-01-13T02:00:00Z" });

async function buildOfferBody(fixture) {
  return {
    id: randomUUID(),
    shiftId: (await createOpenShift(fixture)).id,
    employeeIds: [fixture.employee.id]
  };
}

async function arrangeAnswer(fixture) {
  const { id } = await fixture.supervisor.call(replacementRoutes.createOffer, {
    body: await buildOfferBody(fixture)
  });
  return { actor: fixture.employee, params: { id } };
}

export default [
  defineAccessCase(replacementRoutes.listCandidates, async (fixture) => ({
    actor: fixture.supervisor,
    params: { id: (await createOpenShift(fixture)).id },
    query: {}
  })),
  defineAccessCase(replacementRoutes.createReliefShift, async (fixture) => ({
    actor: fixture.supervisor,
    params: { id: (await createOpenShift(fixture, "2027-01-12T17:00:00Z")).id },
    body: { id: randomUUID(), employeeId: fixture.employee.id, start: "2027-01-12T18:30:00Z" }
  })),
  defineAccessCase(replacementRoutes.createOffer, async (fixture) => ({
    actor: fixture.supervisor,
    body: await buildOfferBody(fixture)
  })),
  defineAccessCase(replacementRoutes.acceptOffer, arrangeAnswer),
  defineAccessCase(replacementRoutes.dismissOffer, arrangeAnswer)
];
