import { deficiencyRoutes } from "@crewpost/core/deficiencies/routes";
import { fileRoutes } from "@crewpost/core/files/routes";
import { membershipRoutes } from "@crewpost/core/memberships/routes";
import { setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import { uploadPhoto } from "@crewpost/dev/files/uploadFiles";
import { beforeEach, describe, expect, test } from "vitest";
import { openSocket } from "../support/openSocket";
import { registerTestServer } from "../support/registerTestServer";
import { setUpInspectionSite } from "../support/setUpInspectionSite";

const server = registerTestServer({ now: "2027-01-13T01:30:00Z" });
let site;
beforeEach(async () => {
  site = await setUpInspectionSite(server, await setUpOrganisation(server));
});

const readDeficiency = ({ id }, actor = site.customer) =>
  actor.send(deficiencyRoutes.getDeficiency, { params: { id } });
const listAssigned = async (actor) => (await actor.call(deficiencyRoutes.listAssignedDeficiencies)).items;
const sendAssignment = (deficiencies, assignee, dueDate?) =>
  site.supervisor.send(deficiencyRoutes.assignDeficiencies, {
    body: { deficiencyIds: deficiencies.map(({ id }) => id), assigneeId: assignee.id, dueDate }
  });
const deactivateMember = ({ id }) =>
  site.admin.call(membershipRoutes.setMembershipActive, { params: { id }, body: { active: false } });
const listPushTitles = ({ userId }) =>
  server.pushGateway.sends.filter(({ userIds }) => userIds.includes(userId)).map(({ title }) => title);

describe("assignment", () => {
  test("new deficiencies go to the job's supervisor with one notification, due in two local days", async () => {
    await site.createDeficiencies([0, 2, 3], { actor: site.customer });
    expect(await listAssigned(site.supervisor)).toMatchObject([
      { dueDate: "2027-01-14" },
      { dueDate: "2027-01-14" }
    ]);
    await expect.poll(() => listPushTitles(site.supervisor)).toEqual(["2 deficiencies to fix"]);
  });

  test("a job without a supervisor gives them to an admin", async () => {
    const job = await site.createJob({ customerAccountId: site.job.customerAccountId });
    expect(await site.createDeficiencies([1], { actor: site.customer, jobId: job.id })).toMatchObject([
      { assigneeId: site.admin.id }
    ]);
  });

  test("an assignee without any grant is told, and reaches their own deficiencies and photos only", async () => {
    const { employee, supervisor } = site;
    const socket = await openSocket(server.url, employee);
    const scores = await Promise.all(
      [0, 1, 2].map(async (score) => ({ score, photo: await uploadPhoto(supervisor) }))
    );
    const [first, second, third] = await site.createDeficiencies(scores);
    await sendAssignment([first, second], employee, "2027-01-20");
    await sendAssignment([first, second], employee, "2027-01-20");

    const expectedDeficiency = {
      dueDate: "2027-01-20",
      history: [{ kind: "created" }, { kind: "assigned", assigneeName: "Eva Peña" }]
    };
    expect(await listAssigned(employee)).toMatchObject([expectedDeficiency, expectedDeficiency]);
    await expect.poll(() => listPushTitles(employee)).toEqual(["2 deficiencies to fix"]);
    await expect.poll(socket.listTopics).toContain("deficiencies");
    const readPhoto = ({ beforePhotoId }) =>
      employee.send(fileRoutes.getFile, { params: { id: beforePhotoId } });
    const results = await Promise.all([
      readPhoto(first),
      readPhoto(third),
      readDeficiency(third, employee),
      site.sendStatus(employee, third, "resolved")
    ]);
    expect(results.map(({ status }) => status)).toEqual([200, 404, 404, 404]);
  });

  test("a deactivated assignee's deficiencies return to the supervisor, and they get no more", async () => {
    const deficiencies = await site.createDeficiencies([1]);
    await sendAssignment(deficiencies, site.employee);
    await deactivateMember(site.employee);
    expect(await listAssigned(site.supervisor)).toHaveLength(1);
    expect((await sendAssignment(deficiencies, site.employee)).body.code).toBe("assignee_inactive");
    expect((await sendAssignment(deficiencies, site.customer)).status).toBe(404);
  });
});

describe("status", () => {
  let deficiency;
  beforeEach(async () => {
    [deficiency] = await site.createDeficiencies([{ score: 1, photo: await uploadPhoto(site.supervisor) }]);
    await sendAssignment([deficiency], site.employee);
  });

  test("the customer sees the resolution, and reopens with a reason, back to the supervisor", async () => {
    const { employee, customer } = site;
    const photoIds = [await uploadPhoto(employee)];
    expect((await site.sendStatus(customer, deficiency, "resolved")).status).toBe(403);
    await site.sendStatus(employee, deficiency, "in_progress");
    await site.sendStatus(employee, deficiency, "resolved", { note: "Mopped", photoIds });
    expect((await readDeficiency(deficiency)).body).toMatchObject({
      status: "resolved",
      resolvedAt: "2027-01-13T01:30:00.000Z"
    });
    expect((await customer.send(fileRoutes.getFile, { params: { id: photoIds[0] } })).status).toBe(200);

    server.clock.setInstant("2027-01-20T18:00:00Z");
    expect((await site.sendStatus(customer, deficiency, "open")).body.fields).toEqual({ note: "required" });
    await site.sendStatus(customer, deficiency, "open", { note: "Still sticky" });
    const { body } = await readDeficiency(deficiency);
    expect(body).toMatchObject({
      status: "open",
      resolvedAt: null,
      assigneeName: "Sam Supervisor",
      dueDate: "2027-01-22"
    });
    expect(body.history.slice(2)).toMatchObject([
      { kind: "started", actorName: "Eva Peña" },
      { kind: "resolved", note: "Mopped", photoIds },
      { kind: "reopened", actorName: "Cleo Customer", note: "Still sticky" }
    ]);
    await expect.poll(() => listPushTitles(site.supervisor)).toEqual(["A deficiency to fix"]);
  });

  test("a resolution that syncs after a reassignment is accepted", async () => {
    await sendAssignment([deficiency], site.supervisor);
    expect((await site.sendStatus(site.employee, deficiency, "resolved")).body.status).toBe("resolved");
  });

  test("an overtaken change keeps its note in the history and leaves the status alone", async () => {
    await site.sendStatus(site.supervisor, deficiency, "resolved");
    expect((await site.sendStatus(site.employee, deficiency, "in_progress")).body.status).toBe("resolved");
    await site.sendStatus(site.customer, deficiency, "open", { note: "Still sticky" });
    await site.sendStatus(site.employee, deficiency, "resolved", {
      note: "Mopped yesterday",
      reopenCount: 0
    });
    const { body } = await readDeficiency(deficiency);
    expect([body.status, body.history.at(-1).note]).toEqual(["open", "Mopped yesterday"]);
  });

  test("the before photo counts toward the deficiency's 10", async () => {
    const photoIds = await Promise.all(Array.from({ length: 10 }, () => uploadPhoto(site.employee)));
    expect((await site.sendStatus(site.employee, deficiency, "resolved", { photoIds })).body.code).toBe(
      "too_many_deficiency_photos"
    );
    expect(
      (await site.sendStatus(site.employee, deficiency, "resolved", { photoIds: photoIds.slice(1) })).status
    ).toBe(201);
  });

  test.each([
    ["2027-01-15T05:59:00Z", 0],
    ["2027-01-15T06:00:00Z", 1]
  ])("at %s, around midnight after the due date, %i is overdue", async (now, expectedCount) => {
    server.clock.setInstant(now);
    expect(
      (await site.customer.call(deficiencyRoutes.listDeficiencies, { query: { filter: "overdue" } })).items
    ).toHaveLength(expectedCount);
  });
});

test("a repeat is an item that failed the previous inspection by time, whichever synced first", async () => {
  await site.submitScores([5, 1, 5], { deviceTime: "2027-01-01T18:00:00Z" });
  const latest = await site.createDeficiencies([1, 1, 1]);
  expect(latest.map(({ isRepeat }) => isRepeat)).toEqual([false, true, false]);

  await site.submitScores([2, 5, 5], { deviceTime: "2027-01-08T18:00:00Z" });
  const results = await Promise.all(latest.map((deficiency) => readDeficiency(deficiency)));
  expect(results.map(({ body }) => body.isRepeat)).toEqual([true, false, false]);
});
