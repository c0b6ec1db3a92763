import { inspectionRoutes } from "@crewpost/core/inspections/routes";
import { inspectionTemplateRoutes } from "@crewpost/core/inspectionTemplates/routes";
import {
  buildInspectionBody,
  createTemplate,
  generateTemplateItems
} from "@crewpost/dev/api/inspectionActions";
import { setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import { beforeEach, describe, expect, test } from "vitest";
import { registerTestServer } from "../support/registerTestServer";
import { setUpInspectionSite } from "../support/setUpInspectionSite";

const server = registerTestServer({ now: "2027-01-13T01:30:00Z" });
let site;
beforeEach(async () => {
  site = await setUpInspectionSite(server, await setUpOrganisation(server));
});

const sendEdit = ({ id, name, items }, changes) =>
  site.admin.send(inspectionTemplateRoutes.updateTemplate, {
    params: { id },
    body: { id, name, items, ...changes }
  });
const setArchived = (archived) =>
  site.admin.call(inspectionTemplateRoutes.setTemplateArchived, {
    params: { id: site.template.id },
    body: { archived }
  });
const listTemplates = async (actor) => (await actor.call(inspectionTemplateRoutes.listTemplates)).items;

describe("versions", () => {
  test("each edit is a new version, also when two arrive at once, and a repeated edit is not", async () => {
    const results = await Promise.all(["A", "B"].map((name) => sendEdit(site.template, { name })));
    expect([site.template.version, ...results.map(({ body }) => body.version).sort()]).toEqual([1, 2, 3]);
    await sendEdit(site.template, { name: "C" });
    expect((await sendEdit(site.template, { name: "C" })).body.version).toBe(4);
  });

  test("an inspection keeps the version on which it began, after an edit and archiving", async () => {
    await sendEdit(site.template, {
      name: "Renamed",
      items: [{ ...site.template.items[0], text: "Reworded" }]
    });
    await setArchived(true);
    expect(await listTemplates(site.supervisor)).toEqual([]);
    const deficiencies = await site.createDeficiencies([1, 5, 0]);
    expect(deficiencies.map(({ itemText }) => itemText)).toEqual(["Item 1", "Item 3"]);
  });

  test.each([
    ["no items", () => []],
    ["501 items", () => generateTemplateItems(501)],
    ["one item id twice", () => [site.template.items[0], site.template.items[0]]]
  ])("a template with %s is refused", async (_name, buildItems) => {
    expect((await sendEdit(site.template, { items: buildItems() })).status).toBe(400);
  });
});

describe("a template for chosen jobs", () => {
  test("is hidden from other customers, also after an edit that omits jobIds", async () => {
    const otherJob = await site.createJob();
    const privateTemplate = await createTemplate(site.admin, { name: "Private", jobIds: [otherJob.id] });
    await createTemplate(site.admin, { name: "Shared", jobIds: [otherJob.id, site.job.id] });
    await sendEdit(privateTemplate, { name: "Private, edited" });

    expect(await listTemplates(site.customer)).toMatchObject([
      { name: "Shared", jobIds: [site.job.id] },
      { name: "Test Checklist", jobIds: [] }
    ]);
    const body = buildInspectionBody(site.buildFields([5], { template: privateTemplate }));
    expect((await site.customer.send(inspectionRoutes.createInspection, { body })).status).toBe(404);
  });
});

describe("a schedule", () => {
  const sendSchedule = (fields) =>
    site.admin.send(inspectionTemplateRoutes.setSchedules, {
      body: {
        jobIds: [site.job.id],
        templateId: site.template.id,
        frequency: "weekly",
        dueDate: "2027-01-10",
        ...fields
      }
    });
  const listDueDates = async () =>
    (await site.supervisor.call(inspectionTemplateRoutes.listSchedules)).items.map(({ dueDate }) => dueDate);

  test("moves on from the local date of a staff inspection on its template, and never back", async () => {
    await sendSchedule({});
    await site.submitScores([5], { actor: site.customer });
    await site.submitScores([5], { template: await createTemplate(site.admin) });
    expect(await listDueDates()).toEqual(["2027-01-10"]);
    await site.submitScores([5]);
    await site.submitScores([5], { deviceTime: "2027-01-05T18:00:00Z" });
    expect(await listDueDates()).toEqual(["2027-01-19"]);
  });

  test("is suspended while its template is archived, and ends when deleted", async () => {
    await sendSchedule({});
    await setArchived(true);
    expect(await listDueDates()).toEqual([]);
    await setArchived(false);
    expect(await listDueDates()).toEqual(["2027-01-10"]);
    await site.admin.call(inspectionTemplateRoutes.deleteSchedule, { params: { jobId: site.job.id } });
    expect(await listDueDates()).toEqual([]);
  });

  test("is refused for a template that is not for the job, and for another organisation's job", async () => {
    const template = await createTemplate(site.admin, { jobIds: [(await site.createJob()).id] });
    expect((await sendSchedule({ templateId: template.id })).body.code).toBe("template_not_for_job");
    const foreignJob = await (await setUpOrganisation(server)).createJob();
    expect((await sendSchedule({ jobIds: [foreignJob.id] })).status).toBe(404);
  });
});
