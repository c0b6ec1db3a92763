import { deficiencyRoutes } from "@crewpost/core/deficiencies/routes";
import { fileRoutes } from "@crewpost/core/files/routes";
import { inspectionRoutes } from "@crewpost/core/inspections/routes";
import { jobRoutes } from "@crewpost/core/jobs/routes";
import { requestRoutes } from "@crewpost/core/requests/routes";
import { ticketRoutes } from "@crewpost/core/tickets/routes";
import { createWorkInputBuilder } from "@crewpost/dev/api/createWorkInputBuilder";
import { prepareSignature } from "@crewpost/dev/api/inspectionActions";
import { setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import { uploadPhoto } from "@crewpost/dev/files/uploadFiles";
import { beforeEach, describe, expect, test } from "vitest";
import { waitForTasks } from "../../support/createScheduleFixture";
import { registerTestServer } from "../../support/registerTestServer";
import { setUpInspectionSite } from "../../support/setUpInspectionSite";

const server = registerTestServer({ now: "2027-01-12T18:00:00.000Z" });
const { buildTicket, buildEdit, buildRequest, buildStatusChange } = createWorkInputBuilder(server);

let site, nextCustomer, transferJob;
beforeEach(async () => {
  site = await setUpInspectionSite(server, await setUpOrganisation(server));
  const { admin, job } = site;
  const { id: customerAccountId } = await site.createCustomerAccount("Next Owner");
  nextCustomer = await site.createMember("customer", { customerAccountId });
  transferJob = () =>
    admin.call(jobRoutes.updateJob, { params: { id: job.id }, body: { ...job, customerAccountId } });
});

const getStatus = async (route, id) => (await nextCustomer.send(route, { params: { id } })).status;
const listIds = async (route) => (await nextCustomer.call(route)).items.map(({ id }) => id);

describe("a job's next customer", () => {
  test("reads only the tickets that were completed after the transfer", async () => {
    const { supervisor, job } = site;
    const createTicket = (fields?) => supervisor.call(ticketRoutes.createTicket, buildTicket(job.id, fields));
    const completeTicket = ({ id }) =>
      supervisor.call(ticketRoutes.editTicket, buildEdit(id, { action: "complete" }));
    const earlierTicket = await completeTicket(
      await createTicket({ photos: [await uploadPhoto(supervisor)] })
    );
    const laterTicket = await createTicket();
    await transferJob();
    await completeTicket(laterTicket);

    expect(await listIds(ticketRoutes.listTickets)).toEqual([laterTicket.id]);
    expect(await getStatus(ticketRoutes.getTicket, earlierTicket.id)).toBe(404);
    expect(await getStatus(fileRoutes.getFile, earlierTicket.photos[0])).toBe(404);
  });

  test("reads only the inspections, deficiencies and results from after the transfer", async () => {
    const [earlierDeficiency] = await site.createDeficiencies(
      [{ score: 1, photo: await uploadPhoto(site.customer) }],
      { actor: site.customer }
    );
    await transferJob();
    const [laterDeficiency] = await site.createDeficiencies([5, 2]);

    expect(await listIds(inspectionRoutes.listInspections)).toEqual([laterDeficiency.inspectionId]);
    expect(await listIds(deficiencyRoutes.listDeficiencies)).toEqual([laterDeficiency.id]);
    expect(
      await nextCustomer.call(inspectionRoutes.getJobResults, { params: { jobId: site.job.id } })
    ).toMatchObject({
      averagePct: 70,
      inspectionCount: 1,
      openCount: 1,
      trend: [{ pct: 70 }],
      areas: [{ pct: 70 }]
    });
    expect(await getStatus(inspectionRoutes.getReport, earlierDeficiency.inspectionId)).toBe(404);
    expect(await getStatus(deficiencyRoutes.getDeficiency, earlierDeficiency.id)).toBe(404);
    expect(await getStatus(fileRoutes.getFile, earlierDeficiency.beforePhotoId)).toBe(404);
  });

  test("is notified only of their own company's requests", async () => {
    const submitRequest = (actor) => actor.call(requestRoutes.createRequest, buildRequest(site.job.id));
    const earlierRequest = await submitRequest(site.customer);
    await transferJob();
    const laterRequest = await submitRequest(nextCustomer);
    for (const { id } of [earlierRequest, laterRequest])
      await site.supervisor.call(requestRoutes.changeRequestStatus, buildStatusChange(id, "completed"));

    await waitForTasks(server.dependencies.database);
    const pushes = server.pushGateway.sends.filter(({ userIds }) => userIds.includes(nextCustomer.userId));
    expect(pushes.map(({ data }) => data.params.requestId)).toEqual([laterRequest.id]);
  });

  test("is not asked to sign off an inspection from before the transfer", async () => {
    const { supervisor } = site;
    const earlierInspection = await site.submitScores([3]);
    await transferJob();
    for (const inspection of [earlierInspection, await site.submitScores([4])])
      await supervisor.call(inspectionRoutes.signInspection, await prepareSignature(supervisor, inspection));

    await waitForTasks(server.dependencies.database);
    const pushes = server.pushGateway.sends.filter(({ userIds }) => userIds.includes(nextCustomer.userId));
    expect(pushes.map(({ body }) => body)).toEqual(["Test Tower: 80%"]);
  });
});
