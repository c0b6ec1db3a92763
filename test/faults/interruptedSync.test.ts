import { randomUUID } from "node:crypto";
import { accountRoutes } from "@crewpost/core/accounts/routes";
import { clockRoutes } from "@crewpost/core/clock/routes";
import { ticketRoutes } from "@crewpost/core/tickets/routes";
import { createWorkInputBuilder } from "@crewpost/dev/api/createWorkInputBuilder";
import { setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import { createSimulatedPhone } from "@crewpost/dev/simulation/createSimulatedPhone";
import { workloadWrites } from "@crewpost/dev/simulation/workloads";
import { testPassword } from "@crewpost/dev/testLogins";
import { punchWrite } from "@crewpost/mobile/src/features/clock/api/punchWrite";
import { ticketCreateWrite } from "@crewpost/mobile/src/features/tickets/api/ticketWrites";
import { expect, onTestFinished, test } from "vitest";
import { registerTestServer } from "../support/registerTestServer";

const server = registerTestServer({ now: "2027-01-05T18:00:00.000Z" });

test("a queue of in, ticket and out survives a lost reply, a 401 and a sign-in, with its original times", async () => {
  const [inAt, deviceTime, outAt] = ["01", "03", "05"].map((hour) => `2027-01-05T${hour}:00:00.000Z`);
  const { admin, createJob } = await setUpOrganisation(server);
  const { id: jobId } = await createJob();
  const phone = createSimulatedPhone(server.url, admin, workloadWrites);
  onTestFinished(() => phone.stopApp());
  await phone.enqueueWrite(punchWrite, { body: { id: randomUUID(), jobId, type: "in", at: inAt } });
  await phone.enqueueWrite(
    ticketCreateWrite,
    createWorkInputBuilder(server).buildTicket(jobId, { deviceTime })
  );
  await phone.enqueueWrite(punchWrite, { body: { id: randomUUID(), jobId, type: "out", at: outAt } });

  const statuses = [];
  phone.interceptRequest = async (_config, sendRequest) => {
    const response = await sendRequest();
    if (statuses.push(response.status) > 1) return response;
    await server.db.deleteFrom("authTokens").execute();
    throw new Error("connection reset");
  };
  await phone.startApp();
  await expect.poll(() => statuses.slice(0, 2)).toEqual([201, 401]);
  expect(phone.listWrites()).toHaveLength(3);

  const body = { email: admin.email, password: testPassword };
  phone.token = (await phone.apiClient.request(accountRoutes.signInWithPassword, { body })).token;
  await phone.startApp();
  await expect.poll(phone.listWrites).toEqual([]);
  const { punches } = await phone.apiClient.request(clockRoutes.getClockStatus, {});
  const { items: tickets } = await phone.apiClient.request(ticketRoutes.listTickets, {});
  expect([punches, tickets]).toMatchObject([[{ at: inAt }, { at: outAt }], [{ number: 1, deviceTime }]]);
});
