import { randomUUID } from "node:crypto";
import { defaultGrantsByRole, grants, hasAccess } from "@crewpost/core/api/access";
import { getRouteId } from "@crewpost/core/api/route";
import { clockRoutes } from "@crewpost/core/clock/routes";
import { jobRoutes } from "@crewpost/core/jobs/routes";
import { allRoutes } from "@crewpost/core/routes";
import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import { expect, test } from "vitest";
import { registerTestServer } from "../../support/registerTestServer";
import { accessCases, createAccessFixture } from "./accessFixture";

const server = registerTestServer({ now: "2027-01-12T18:00:00Z" });

const privateJobFields = {
  accessNotes: "Alarm code 9021",
  budgetAmount: "71717.17",
  actualCost: "62626.26",
  billedAmount: "53535.35"
};
const punchPosition = { lat: 41.884321, lng: -87.634321, accuracyM: 12 };
const privateValues = [...Object.values(privateJobFields), "41.8843", "87.6343", "outside_geofence"];
const privateKeys = [...Object.keys(privateJobFields), "accuracyM", "distanceMeters", "inGeofence", "flags"];

/** Every GET request of a signed-in customer: one for each access case, or one without input if the route has none. */
const customerRequests = allRoutes
  .filter(({ method, access }) => method === "GET" && access !== "public")
  .filter(
    ({ access }) =>
      typeof access === "string" ||
      hasAccess({ role: "customer", grants: defaultGrantsByRole.customer }, access)
  )
  .flatMap((route) => {
    const cases = accessCases.filter((accessCase) => accessCase.route === route);
    return cases.length > 0 ? cases : [{ route, arrangeRequest: ({ customer }) => ({ actor: customer }) }];
  })
  .map((accessCase) => [getRouteId(accessCase.route), accessCase]);

/** A fixture whose job has a budget and access notes, and someone who is clocked in there off site. */
async function createPrivateFixture() {
  const fixture = await createAccessFixture(server);
  const { admin, job } = fixture;
  await admin.call(jobRoutes.updateJob, { params: { id: job.id }, body: { ...job, ...privateJobFields } });
  const worker = await fixture.createMember("employee", { jobIds: [job.id] });
  const [start, end] = ["2027-01-12T17:00:00Z", "2027-01-12T21:00:00Z"];
  await admin.call(scheduleRoutes.createShift, {
    body: { id: randomUUID(), jobId: job.id, employeeId: worker.id, start, end }
  });
  await worker.call(clockRoutes.createPunch, {
    body: { id: randomUUID(), jobId: job.id, type: "in", at: start, ...punchPosition }
  });
  return { ...fixture, worker };
}

function serializeBody(body) {
  return Buffer.isBuffer(body) ? body.toString("latin1") : JSON.stringify(body);
}

function findPrivateContent(body) {
  const text = serializeBody(body);
  return [
    ...privateValues.filter((value) => text.includes(value)),
    ...privateKeys.filter((key) => text.includes(`"${key}":`)),
    // The only latitude that a customer may receive is the job's.
    ...(text.match(/"lat":(?!41\.88\b)[^,}]+/g) ?? [])
  ];
}

test("the search for private content finds it in responses to staff", async () => {
  const { supervisor, worker } = await createPrivateFixture();
  const responses = [
    await supervisor.call(jobRoutes.listJobs),
    await worker.call(clockRoutes.getClockStatus)
  ];
  expect(findPrivateContent(responses)).toEqual([...privateValues, ...privateKeys, '"lat":41.884321']);
});

test.each(customerRequests)(
  "%s gives a customer no budget, access note or person's coordinates, and another customer nothing of the job",
  async (_name, { route, arrangeRequest }) => {
    const fixture = await createPrivateFixture();
    const { customer: otherCustomer } = await createAccessFixture(server, fixture);
    const request = await arrangeRequest(fixture);

    const { status, body } = await fixture.customer.send(route, request);
    // A record that was arranged for staff may be hidden from the customer altogether.
    expect(request.actor === fixture.customer ? [200] : [200, 404], serializeBody(body)).toContain(status);
    expect(findPrivateContent(body)).toEqual([]);

    const otherResponse = await otherCustomer.send(route, request);
    if (otherResponse.status !== 404) expect(serializeBody(otherResponse.body)).not.toContain(fixture.job.id);
  }
);

test("a customer cannot read another customer's job, even with every grant and that job assigned in the database", async () => {
  const fixture = await createAccessFixture(server);
  const { customer, orgId } = await createAccessFixture(server, fixture);
  await server.db.updateTable("memberships").set({ grants }).where("id", "=", customer.id).execute();
  await server.db
    .insertInto("membershipJobs")
    .values({ orgId, membershipId: customer.id, jobId: fixture.job.id })
    .execute();
  expect((await customer.send(jobRoutes.getJob, { params: { id: fixture.job.id } })).status).toBe(404);
});
