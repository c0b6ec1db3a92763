import { randomUUID } from "node:crypto";
import { instructionRoutes } from "@crewpost/core/instructions/routes";
import { jobRoutes } from "@crewpost/core/jobs/routes";
import { scheduledWorkRoutes } from "@crewpost/core/scheduledWork/routes";
import { expect } from "@playwright/test";
import { insertJobCopies } from "../support/insertJobCopies";
import { getButton, getText, openTab, signIn, test } from "./fixtures";
import { waitForCachedRoutes } from "./waitForCachedRoutes";

const getFigure = (page, label) => getText(page, label).locator("..");

test("acceptance 12: a job with nothing billed shows the margin as a dash", async ({
  organisation,
  openApp
}) => {
  const job = await organisation.createJob({ budgetAmount: "7800", actualCost: "1950", billedAmount: "0" });
  const actor = await organisation.createMember("supervisor", { jobIds: [job.id] });
  const { page } = await openApp({ actor });
  await openTab(page, "Jobs");
  await getButton(page, /^Test Tower/).click();
  await expect(getFigure(page, "Margin")).toHaveText("Margin—");
  await expect(getFigure(page, "Billed")).toHaveText("Billed$0.00");
  await expect(page.getByRole("progressbar", { name: "Cost against budget" })).toHaveAttribute(
    "aria-valuenow",
    "25"
  );

  await organisation.admin.call(jobRoutes.updateJob, {
    params: { id: job.id },
    body: { ...job, billedAmount: "3000" }
  });
  await expect(getFigure(page, "Margin")).toHaveText("Margin35.0%");
});

test("after a restart without the API, an employee reads an assigned job that they never opened", async ({
  organisation,
  openApp
}) => {
  const job = await organisation.createJob({
    accessNotes: "Keypad 4417",
    contacts: [{ name: "Front desk", phone: "312 555 0172" }]
  });
  await organisation.admin.call(scheduledWorkRoutes.createScheduledWork, {
    body: {
      id: randomUUID(),
      jobId: job.id,
      title: "Burnish the lobby",
      frequency: "daily",
      startDate: "2020-01-01"
    }
  });
  await organisation.admin.call(instructionRoutes.publishInstructions, {
    params: { jobId: job.id },
    body: {
      id: randomUUID(),
      baseVersion: 0,
      sections: [{ id: randomUUID(), title: "Closing up", body: "Lock the dock door." }]
    }
  });
  const employee = await organisation.createMember("employee", { jobIds: [job.id] });
  const { page, setApiReachable } = await openApp();
  await signIn(page, employee.email);
  await waitForCachedRoutes(page, [
    jobRoutes.listJobSummaries,
    jobRoutes.listOfflineJobs,
    instructionRoutes.getInstructions
  ]);

  await setApiReachable(false);
  await page.reload();
  await openTab(page, "Jobs");
  await getButton(page, /^Test Tower/).click();
  for (const text of [
    "100 W Adams St, Chicago, IL",
    "Front desk",
    "(312) 555-0172",
    "Burnish the lobby",
    "Due today"
  ])
    await expect(getText(page, text)).toBeVisible();
  await expect(page.getByText("Margin")).toHaveCount(0);
  await expect(page.getByText("Keypad 4417")).toHaveCount(0);
  await getButton(page, /^Access notes/).click();
  await expect(getText(page, "Keypad 4417")).toBeVisible();

  await getButton(page, /^Site instructions/).click();
  await expect(getText(page, "Lock the dock door.")).toBeVisible();
  await getButton(page, "Back").click();
  await expect(getText(page, "Doors and alarm. Tap to show.")).toBeVisible();
});

test("an admin searches and sorts 1,200 jobs after a restart without the API", async ({
  server,
  organisation,
  openApp
}) => {
  await insertJobCopies(
    server,
    await organisation.createJob({ lat: 41.9, accessNotes: "x".repeat(2000) }),
    1198
  );
  const { id: customerAccountId } = await organisation.createCustomerAccount("Meridian");
  await organisation.createJob({
    name: "Peña Plaza",
    jobNumber: "A-77",
    address: "5 Wójcik Way",
    customerAccountId
  });
  const { page, setApiReachable } = await openApp({ actor: organisation.admin, path: "jobs" });
  await waitForCachedRoutes(page, [jobRoutes.listJobSummaries]);
  await setApiReachable(false);
  await page.reload();

  const plazaRow = getButton(page, /^Peña Plaza/);
  for (const searchText of ["PENA", "a-77", "meridian wojcik"]) {
    await page.getByRole("searchbox").fill(searchText);
    await expect(getText(page, "1 job")).toBeVisible();
    await expect(plazaRow).toBeVisible();
    await page.getByRole("searchbox").clear();
    await expect(getText(page, "1200 jobs")).toBeVisible();
  }

  await expect(plazaRow).toHaveCount(0);
  await page.getByRole("radio", { name: "Nearest first" }).click();
  await expect(plazaRow).toContainText("56 m");
  await plazaRow.click();
  await expect(getText(page, "41.88, -87.63")).toBeVisible();
  await expect(getText(page, "This needs a connection")).toBeVisible();
});

test("on a small phone, an inspector's few jobs come before the Quality card", async ({
  organisation,
  openApp
}) => {
  const job = await organisation.createJob();
  const actor = await organisation.createMember("employee", {
    grants: ["jobs.view", "inspections.perform"],
    jobIds: [job.id]
  });
  const { page } = await openApp({ actor, path: "jobs", viewport: { width: 320, height: 568 } });
  await expect(getButton(page, /^Test Tower/)).toBeInViewport({ ratio: 1 });
  const jobBox = await getButton(page, /^Test Tower/).boundingBox();
  expect((await getButton(page, "Inspect").boundingBox()).y).toBeGreaterThan(jobBox.y);
});

test("a member without a job is told so in place of a form that cannot be submitted", async ({
  organisation,
  openApp
}) => {
  const { page } = await openApp({ actor: await organisation.createMember("employee"), path: "tickets" });
  await getButton(page, "New ticket").click();
  await expect(
    getText(page, "You need a job for this. Ask Test Contractor to add you to one.")
  ).toBeVisible();
  await expect(getButton(page, "Save")).toBeHidden();
});
