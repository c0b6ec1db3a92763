import { randomUUID } from "node:crypto";
import { jobRoutes } from "@crewpost/core/jobs/routes";
import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import { addMilliseconds, hourMs } from "@crewpost/core/time/durations";
import { expect } from "@playwright/test";
import { sendPunchCluster } from "../support/sendPunchCluster";
import { fillFields, getButton, getField, getText, selectOption, test } from "./fixtures";

const expectSavedJob = ({ admin }, expectedJob) =>
  expect.poll(async () => (await admin.call(jobRoutes.listJobs)).items).toMatchObject([expectedJob]);

test("an admin sets the pin from their position or a paste, and saves contacts, a budget and scheduled work", async ({
  organisation,
  openApp
}) => {
  await organisation.createCustomerAccount("Meridian");
  const { page } = await openApp({ actor: organisation.admin, path: "admin/jobs" });
  await getButton(page, "Add job").click();
  await getButton(page, "Use my position").click();
  await expect(getField(page, "Coordinates")).toHaveValue("41.8805, -87.63");
  await expect(getButton(page, "Time zone: Central Time")).toBeVisible();
  await expect(page.locator(".map-geofence")).toBeVisible();

  await selectOption(page, "Customer", "Meridian");
  await getButton(page, "Add contact").click();
  await fillFields(page, {
    "Job name": "Union Station",
    Address: "1701 Wynkoop St, Denver",
    Coordinates: "https://maps.example/AbC123",
    "Doors, keys and alarm": "Keypad 4417",
    Name: "Front desk",
    Phone: "(303) 555-0172",
    Budget: "$12,500.50"
  });
  await getButton(page, "Save").click();
  await expect(getText(page, /^This link holds no coordinates/)).toBeVisible();
  await fillFields(page, { Coordinates: `39°45'00.0"N 105°00'00.0"W` });
  await expect(getButton(page, "Time zone: Mountain Time")).toBeVisible();
  await getButton(page, "Save").click();

  await getButton(page, /^Union Station/).click();
  await getButton(page, "Add scheduled work").click();
  await selectOption(page, "How often", "Every 3 months");
  await fillFields(page, { Work: "Wax the lobby", "First date": "2099-01-20" });
  await getButton(page, "Save").click();
  await expect(getText(page, "Every 3 months · Next on Jan 20, 2099")).toBeVisible();
  await expectSavedJob(organisation, {
    lat: 39.75,
    lng: -105,
    timezone: "America/Denver",
    accessNotes: "Keypad 4417",
    budgetAmount: "12500.50",
    billedAmount: "0.00",
    contacts: [{ name: "Front desk", phone: "+13035550172" }],
    scheduledWork: [{ title: "Wax the lobby", frequency: "quarterly" }]
  });

  await getButton(page, /^Wax the lobby/).click();
  await getButton(page, "Remove").click();
  await page.getByRole("dialog").getByRole("button", { name: "Remove" }).click();
  await getButton(page, "Remove contact 1").click();
  await getButton(page, "Save").click();
  await expectSavedJob(organisation, { contacts: [], scheduledWork: [], budgetAmount: "12500.50" });
});

test("a job whose punches cluster elsewhere says so, and the admin moves its pin there", async ({
  server,
  organisation,
  openApp
}) => {
  const job = await organisation.createJob();
  await sendPunchCluster(organisation, job, server.clock.getInstant(), 41.883);
  const { page } = await openApp({ actor: organisation.admin, path: `jobs/${job.id}` });
  await expect(getText(page, /3 people made 6 punches at one spot 334 m from the pin/)).toBeVisible();
  await getButton(page, "Review the pin").click();
  await getButton(page, "Move the pin there").click();
  await expect(getText(page, "The pin moves 334 m when you save. Past punches do not change.")).toBeVisible();
  await getButton(page, "Save").click();
  await expect(getText(page, "41.883, -87.63")).toBeVisible();
  await expect(page.getByText("This pin may be misplaced")).toHaveCount(0);
});

test("an admin archives a job after a preview of its shifts, and restores it", async ({
  server,
  organisation,
  openApp
}) => {
  const job = await organisation.createJob();
  const employee = await organisation.createMember("employee", { name: "Ana Ruiz", jobIds: [job.id] });
  const [start, end] = [24, 28].map((hours) => addMilliseconds(server.clock.getInstant(), hours * hourMs));
  await organisation.admin.call(scheduleRoutes.createShift, {
    body: { id: randomUUID(), jobId: job.id, employeeId: employee.id, start, end }
  });
  const { page } = await openApp({ actor: organisation.admin, path: "admin/jobs" });
  await getButton(page, /^Test Tower/).click();
  await getButton(page, "Archive job").click();
  await expect(getText(page, "1 future shift will be cancelled")).toBeVisible();
  await expect(getText(page, "Ana Ruiz")).toBeVisible();
  await getButton(page, "Archive job").click();
  await expect(getText(page, "No jobs yet")).toBeVisible();

  await page.getByRole("radio", { name: "Archived" }).click();
  await getButton(page, /^Test Tower/).click();
  await getButton(page, "Restore").click();
  await expectSavedJob(organisation, { archivedAt: null });
});

test("the sidebar selects no tab for a screen that was opened by its URL", async ({
  organisation,
  openApp
}) => {
  const { page } = await openApp({
    actor: organisation.admin,
    path: "admin/jobs",
    viewport: { width: 1280, height: 800 }
  });
  await expect(getButton(page, "Add job")).toBeVisible();
  await expect(page.getByRole("tab", { selected: true })).toHaveCount(0);
  await getButton(page, "Back").click();
  await expect(page.getByRole("tab", { selected: true })).toHaveText(/Today$/);
});
