import { randomUUID } from "node:crypto";
import { jobRoutes } from "@crewpost/core/jobs/routes";
import { scheduledWorkRoutes } from "@crewpost/core/scheduledWork/routes";
import { beforeEach, expect, test } from "vitest";
import { registerTestServer } from "../support/registerTestServer";
import { createAccessFixture } from "./access/accessFixture";

const server = registerTestServer({ now: "2027-01-12T18:00:00Z" });

const fields = {
  title: "Wax the lobby",
  frequency: "quarterly",
  startDate: "2027-01-20",
  endDate: "2027-12-31"
};

let admin, customer, job;
beforeEach(async () => {
  ({ admin, customer, job } = await createAccessFixture(server));
});

const sendWork = (overrides = {}) =>
  admin.send(scheduledWorkRoutes.createScheduledWork, {
    body: { id: randomUUID(), jobId: job.id, ...fields, ...overrides }
  });
const listWork = async () =>
  (await customer.call(jobRoutes.getJob, { params: { id: job.id } })).scheduledWork;

test("the customer's job shows work as it is added, changed and removed", async () => {
  const params = { id: randomUUID() };
  await sendWork(params);
  expect(await listWork()).toEqual([{ ...params, ...fields, notes: null }]);

  await admin.call(scheduledWorkRoutes.updateScheduledWork, {
    params,
    body: { ...fields, frequency: "once" }
  });
  expect(await listWork()).toMatchObject([{ frequency: "once", endDate: null }]);

  await admin.call(scheduledWorkRoutes.deleteScheduledWork, { params });
  expect(await listWork()).toEqual([]);
});

test("a last date before the first is refused, unless the work occurs once", async () => {
  expect(await sendWork({ endDate: "2027-01-19" })).toMatchObject({
    status: 400,
    body: { fields: { endDate: "work_ends_before_start" } }
  });
  expect(await sendWork({ endDate: "2027-01-19", frequency: "once" })).toMatchObject({
    status: 201,
    body: { endDate: null }
  });
});

test("a job holds at most 50 items", async () => {
  for (let index = 0; index < 50; index++) await sendWork();
  expect(await sendWork()).toMatchObject({ status: 400, body: { code: "scheduled_work_limit" } });
  expect(await listWork()).toHaveLength(50);
});
