import { deficiencyRoutes } from "@crewpost/core/deficiencies/routes";
import { inspectionRoutes } from "@crewpost/core/inspections/routes";
import { inspectionTemplateRoutes } from "@crewpost/core/inspectionTemplates/routes";
import { createTemplate, generateTemplateItems } from "@crewpost/dev/api/inspectionActions";
import { expect } from "@playwright/test";
import { setUpInspectionSite } from "../support/setUpInspectionSite";
import { addPhotos, drawOnSignaturePad } from "./fileActions";
import {
  test as baseTest,
  fillFields,
  getButton,
  getField,
  getText,
  openTab,
  selectOption,
  selectOptions
} from "./fixtures";

const test = baseTest.extend({
  site: async ({ server, organisation }, provide) => provide(await setUpInspectionSite(server, organisation))
});

const getItem = (page, number) => page.getByRole("group", { name: `Item ${number}`, exact: true });
const getScore = (page, number, score) =>
  getItem(page, number).getByRole("radio", { name: String(score), exact: true });
const getThumbnails = (page) => getButton(page, /^Photo \d+ of \d+$/);
const listInspections = async (actor) => (await actor.call(inspectionRoutes.listInspections)).items;
const listDeficiencies = async (actor) => (await actor.call(deficiencyRoutes.listDeficiencies)).items;

async function scoreItems(page, scores, firstNumber = 1) {
  for (const [index, score] of scores.entries()) await getScore(page, firstNumber + index, score).click();
}

async function submitSummary(page) {
  await getButton(page, "Submit and sign").click();
  await getButton(page, "Submit").click();
}

async function signOnPad(page) {
  await drawOnSignaturePad(page);
  await getButton(page, "Sign").click();
}

test("acceptance 7: a customer scores 5, 2 and N/A, and gets 70% and one open deficiency", async ({
  site,
  openApp
}) => {
  const { page } = await openApp({ actor: site.customer, viewport: { width: 320, height: 568 } });
  await openTab(page, "Inspections");
  await getButton(page, "Start inspection").click();
  await expect(getButton(page, /^Site.*Test Tower/)).toBeVisible();
  await getButton(page, /^Test Checklist/).click();
  await scoreItems(page, [5, 2, "N/A"]);
  await expect(getItem(page, 2)).toContainText("This creates a deficiency.");
  for (const score of [0, 1, 2, 3, 4, 5, "N/A"]) {
    const { x, width, height } = await getScore(page, 3, score).boundingBox();
    expect([x >= 0, x + width <= 320, width >= 44, height >= 44]).toEqual([true, true, true, true]);
  }

  await getButton(page, "Review").click();
  await expect(getText(page, "70%")).toBeVisible();
  await submitSummary(page);
  await signOnPad(page);
  await expect(getText(page, "1 deficiency")).toBeVisible();
  await expect(getButton(page, /^Item 2.*Open/)).toBeVisible();
  await expect.poll(() => listInspections(site.admin)).toMatchObject([{ overallPct: 70, status: "signed" }]);
  expect(await listDeficiencies(site.admin)).toMatchObject([{ itemText: "Item 2", status: "open" }]);
});

test("a 40-item inspection survives a restart offline, arrives once, and its deficiency is fixed with proof", async ({
  server,
  site,
  openApp
}) => {
  test.slow();
  const template = await createTemplate(site.admin, {
    name: "Whole building",
    items: generateTemplateItems(40)
  });
  const { page, setApiReachable } = await openApp({ actor: site.supervisor, path: "jobs" });
  await getButton(page, "Inspect").click();
  await getButton(page, /^Whole building/).click();
  await setApiReachable(false);
  await site.admin.call(inspectionTemplateRoutes.updateTemplate, {
    params: { id: template.id },
    body: { ...template, items: template.items.slice(0, 5) }
  });

  await scoreItems(page, [1, 5, 5, 5, 5, 5, 5, 5, 5, 5]);
  await addPhotos(page, 1);
  await fillFields(page, { Comment: " Stain by the café " });
  await getButton(page, "Next").click();
  await scoreItems(page, Array(10).fill(4), 11);
  await getButton(getItem(page, 20), "Add a photo or comment").click();
  await addPhotos(page, 1);

  await page.goto("/app/jobs");
  await getButton(page, /Draft · 20 of 40 scored/).click();
  await expect(getScore(page, 20, 4)).toBeChecked();
  await expect(getThumbnails(page)).toHaveCount(1);
  await getButton(page, "Next").click();
  await scoreItems(page, [2, 5, 5, 5, 5, 5, 5, 5, 5, 5], 21);
  await addPhotos(page, 1);
  await getButton(page, "Next").click();
  await scoreItems(page, Array(8).fill(3), 31);
  await getButton(page, "Review").click();
  await expect(getButton(page, "Submit and sign")).toBeDisabled();
  await getButton(page, "Keep scoring").click();
  await expect(getItem(page, 39)).toBeInViewport();
  await getButton(page, "Review").click();
  await getButton(page, "Mark as N/A").click();
  await submitSummary(page);
  await signOnPad(page);
  await expect(getText(page, "Queued")).toBeVisible();
  expect(await listInspections(site.admin)).toEqual([]);

  await setApiReachable(true);
  await expect(getText(page, "Queued")).toBeHidden();
  // 157 points of 38 × 5.
  expect(await listInspections(site.admin)).toMatchObject([
    { overallPct: 82.63, status: "signed", templateVersion: 1 }
  ]);
  expect(await listDeficiencies(site.admin)).toMatchObject([
    { itemText: "Item 21" },
    { itemText: "Item 1", comment: "Stain by the café" }
  ]);
  const files = await server.db.selectFrom("files").select("ownerType").orderBy("ownerType").execute();
  expect(files.map(({ ownerType }) => ownerType)).toEqual([
    "deficiency",
    "deficiency",
    "inspection",
    "inspection"
  ]);
  await expect(getText(page, "On site")).toBeVisible();

  await getButton(page, "Back").click();
  await getButton(page, /^Deficiencies.*2 to fix/).click();
  await getButton(page, "Select to reassign").click();
  await getButton(page, "Select all").click();
  await getButton(page, "Reassign (2)").click();
  await selectOption(page, "Assignee", "Eva Peña");
  await getButton(page, "Save").click();

  const { page: customerPage } = await openApp({ actor: site.customer, path: "inspections" });
  await getButton(customerPage, /Needs your signature/).click();
  await getButton(customerPage, "Sign off").click();
  await signOnPad(customerPage);
  await expect.poll(() => listInspections(site.admin)).toMatchObject([{ isSignedOff: true }]);

  const employeeDevice = await openApp({ actor: site.employee });
  const employeePage = employeeDevice.page;
  await expect(getText(employeePage, "Deficiencies to fix")).toBeVisible();
  await employeePage.waitForFunction(
    () =>
      performance.getEntriesByType("resource").filter(({ name }) => name.endsWith("/thumbnail")).length >= 2
  );
  await employeeDevice.setApiReachable(false);
  await getButton(employeePage, /^Item 1 /).click();
  await expect(getThumbnails(employeePage).locator("img")).toHaveCount(1);
  await getButton(employeePage, "Start work").click();
  await getButton(employeePage, "Resolve").click();
  await fillFields(employeePage, { "What was done": "Shampooed" });
  await addPhotos(employeePage, 1);
  await getButton(employeePage, "Mark resolved").click();
  await expect(getText(employeePage, "Resolved by Eva Peña")).toBeVisible();
  await employeeDevice.setApiReachable(true);
  await employeePage.reload();

  await getButton(customerPage, /^Item 1 .*Resolved/).click();
  await expect(getText(customerPage, "Shampooed")).toBeVisible();
  await expect(getThumbnails(customerPage).locator("img")).toHaveCount(2);
  await getButton(customerPage, "Reopen").click();
  await fillFields(customerPage, { "What is still wrong": "It came back" });
  await getButton(customerPage, "Reopen deficiency").click();
  await expect
    .poll(async () => (await listDeficiencies(site.admin))[1])
    .toMatchObject({ status: "open", reopenCount: 1 });
});

test("the customer signs off on the inspector's phone while it is offline", async ({ site, openApp }) => {
  const { page, setApiReachable } = await openApp({ actor: site.supervisor, path: `jobs/${site.job.id}` });
  await page.waitForFunction(() =>
    ["/inspection-templates", "/job-options"].every((path) => Object.keys(localStorage).join().includes(path))
  );
  await expect(getButton(page, "Start inspection")).toBeVisible();
  await setApiReachable(false);
  await getButton(page, "Start inspection").click();
  await getButton(page, /^Test Checklist/).click();
  await scoreItems(page, ["N/A", "N/A", "N/A"]);
  await getButton(page, "Review").click();
  await expect(getText(page, "Score at least one item.")).toBeVisible();
  await getButton(page, "Previous").click();
  await scoreItems(page, [4, 4, 3]);
  await getButton(page, "Review").click();
  await submitSummary(page);
  await signOnPad(page);
  await getButton(page, "Customer sign-off").click();
  await fillFields(page, { "Signer's name": "Andrés Muñoz" });
  await signOnPad(page);
  await expect(getText(page, "Signed off")).toBeVisible();
  await expect(getText(page, "The report is ready once this has been sent.")).toBeVisible();

  await setApiReachable(true);
  await page.reload();
  await expect
    .poll(() => listInspections(site.customer))
    .toMatchObject([{ overallPct: 73.33, isSignedOff: true }]);
  await expect(getText(page, "Andrés Muñoz")).toBeVisible();
  await getButton(page, "Report").click();
  await expect(page.locator("canvas").filter({ visible: true }).first()).toBeVisible();
});

test("an admin adapts a starter template and schedules it, and it comes due on the Jobs tab", async ({
  site,
  openApp
}) => {
  const { page } = await openApp({ actor: site.admin, path: "admin/templates" });
  await getButton(page, "New template").click();
  await getButton(page, "Security checklist").click();
  await fillFields(page, { "Template name": "Night post" });
  await getButton(page, /^Post /).click();
  await getButton(page, "Move up").click();
  await getButton(page, "Add item").click();
  await getButton(page, "Save").click();
  await expect(getText(page, "This is required.")).toBeVisible();
  await getField(page, "Item 5").fill("Heater works");
  await getButton(page, "Actions for item 5").click();
  await getButton(page, "Move up").last().click();
  await getButton(page, "Save").click();
  await expect(getButton(page, /^Night post.*17 items/)).toBeVisible();
  const [{ items }] = (await site.admin.call(inspectionTemplateRoutes.listTemplates)).items;
  expect(items.slice(3, 6)).toMatchObject([
    { area: "Post", text: "Heater works" },
    { area: "Post", text: "All keys and badges are accounted for" },
    { area: "Officer" }
  ]);

  await getButton(page, /^Inspection schedule/).click();
  await getButton(page, "Schedule inspections").click();
  await selectOptions(page, "Jobs", ["Test Tower"]);
  await selectOption(page, "Template", "Night post");
  await getButton(page, "Save").click();
  await expect(getText(page, "Night post · Monthly")).toBeVisible();
  await page.goto("/app/jobs");
  await getButton(page, /Night post · Monthly/).click();
  await expect(getText(page, "0 of 17 scored")).toBeVisible();
});

test("an admin who starts an inspection with no template is led to the templates", async ({
  organisation,
  openApp
}) => {
  await organisation.createJob();
  const { page } = await openApp({ actor: organisation.admin, path: "inspections/start" });
  await getButton(page, "Inspection templates").click();
  await expect(getButton(page, "New template")).toBeVisible();
});

test("an assignee from another job is not offered the inspection, which they cannot read", async ({
  site,
  openApp
}) => {
  const [{ id }] = await site.createDeficiencies([1]);
  const actor = await site.createMember("employee", { grants: ["inspections.perform"] });
  await site.admin.call(deficiencyRoutes.assignDeficiencies, {
    body: { deficiencyIds: [id], assigneeId: actor.id }
  });
  const { page } = await openApp({ actor, path: `deficiencies/${id}` });
  await expect(getButton(page, "Resolve")).toBeVisible();
  await expect(getButton(page, "View the inspection")).toBeHidden();
});
