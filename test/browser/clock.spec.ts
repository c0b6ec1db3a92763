import { randomUUID } from "node:crypto";
import { clockRoutes } from "@crewpost/core/clock/routes";
import { membershipRoutes } from "@crewpost/core/memberships/routes";
import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import { expect } from "@playwright/test";
import { takeMail } from "../support/takeMail";
import {
  test as baseTest,
  fillFields,
  getButton,
  getField,
  getText,
  openTab,
  selectOption,
  selectOptions,
  signIn,
  signOut
} from "./fixtures";

const test = baseTest.extend({
  job: async ({ organisation }, provide) => provide(await organisation.createJob()),
  employee: async ({ organisation, job }, provide) =>
    provide(await organisation.createMember("employee", { grants: ["clock"], jobIds: [job.id] }))
});

const listPunches = async (employee) => (await employee.call(clockRoutes.getClockStatus)).punches;
const expectPunches = (employee, expectedPunches) =>
  expect.poll(() => listPunches(employee), { timeout: 45_000 }).toMatchObject(expectedPunches);
const suspendGeolocation = (page) =>
  page.evaluate(() => void (navigator.geolocation.getCurrentPosition = () => undefined));

test("acceptance 1: an admin sets up an empty organisation, and the employee signs in and sees Clock In", async ({
  server,
  organisation,
  openApp
}) => {
  const acceptInvitation = async (email) => {
    const { page } = await openApp({
      path: (await takeMail(server.inbox, email, /invited you/)).link.split("/app/")[1]
    });
    await getButton(page, "Accept invitation").click();
    return page;
  };
  const adminPage = await acceptInvitation(organisation.admin.email);
  await openTab(adminPage, "Admin");
  await getButton(adminPage, /Add a customer/).click();
  await fillFields(adminPage, { "Company name": "Meridian" });
  await getButton(adminPage, "Save").click();

  await getButton(adminPage, /Add a job/).click();
  await fillFields(adminPage, {
    "Job name": "Peña Plaza",
    Address: "100 W Adams St",
    Coordinates: "41.88, -87.63"
  });
  await selectOption(adminPage, "Customer", "Meridian");
  await getButton(adminPage, "Save").click();

  await getButton(adminPage, /Invite an employee/).click();
  await fillFields(adminPage, { Name: "Ana Ruiz", "E-mail": "ana@example.com" });
  await selectOptions(adminPage, "Jobs", ["Peña Plaza"]);
  await expect(adminPage.getByRole("checkbox", { name: "Clock in and out" })).toBeChecked();
  await getButton(adminPage, "Save and send invitation").click();

  const page = await acceptInvitation("ana@example.com");
  await fillFields(page, { "New password": "mop bucket lantern" });
  await getButton(page, "Save password").click();
  await signOut(page);
  await signIn(page, "ana@example.com", "mop bucket lantern");
  await expect(getText(page, "Peña Plaza")).toBeVisible();
  await expect(getButton(page, "Clock In")).toBeVisible();
  await expect(page.getByRole("tab", { name: "Admin" })).toBeHidden();
});

test("acceptance 2: a clock-in 56 m from the job is inside the geofence", async ({ employee, openApp }) => {
  const { page } = await openApp({ actor: employee });
  await expect(getText(page, "On site")).toBeVisible();
  await expect(getText(page, "56 m from the job's pin.")).toBeVisible();
  await getButton(page, "Clock In").dblclick();
  await expect(getText(page, "Clocked in")).toBeVisible();
  await expect(page.getByRole("timer")).toHaveText(/0:00:(0[2-9]|[1-5]\d)/);
  await expectPunches(employee, [{ type: "in", status: "accepted", inGeofence: true, flags: [] }]);
});

test("acceptance 3: a second device that does not know of the first punch is refused", async ({
  employee,
  job,
  openApp
}) => {
  const secondDevice = await openApp({ actor: employee });
  await expect(getButton(secondDevice.page, "Clock In")).toBeVisible();
  await secondDevice.context.route("**/clock/status", (route) => route.abort());
  await getButton((await openApp({ actor: employee })).page, "Clock In").click();
  await expectPunches(employee, [{ status: "accepted" }]);

  await getButton(secondDevice.page, "Clock In").click();
  await expect(getText(secondDevice.page, "Already clocked in.")).toBeVisible();
  await expectPunches(employee, [{ status: "accepted" }, { status: "duplicate" }]);
  const body = { id: randomUUID(), jobId: job.id, type: "in", at: new Date().toISOString() };
  expect(await employee.send(clockRoutes.createPunch, { body })).toMatchObject({
    status: 409,
    body: { code: "already_clocked_in" }
  });
});

test("acceptance 4: an offline clock-out is queued and arrives with its original time", async ({
  employee,
  openApp
}) => {
  const { page, context, setApiReachable } = await openApp({ actor: employee });
  await getButton(page, "Clock In").click();
  await expectPunches(employee, [{ type: "in" }]);
  await expect(getText(page, "Queued")).toBeHidden();
  await Promise.all([context.setOffline(true), setApiReachable(false)]);

  const beforeTap = new Date().toISOString();
  await getButton(page, "Clock Out").click();
  await expect(getText(page, "Queued")).toBeVisible();
  const afterTap = new Date().toISOString();
  await expect(getText(page, "No connection. 1 item is saved on this phone.")).toBeVisible();
  await expect(getButton(page, "Clock In")).toBeEnabled();
  expect(await listPunches(employee)).toHaveLength(1);

  await Promise.all([setApiReachable(true), context.setOffline(false)]);
  await expect(getText(page, "Queued")).toBeHidden();
  const [, outPunch] = await listPunches(employee);
  expect([beforeTap <= outPunch.at, outPunch.at <= afterTap, afterTap < outPunch.receivedAt]).toEqual([
    true,
    true,
    true
  ]);
});

test("the app restarts from its cache without the API and can clock in off site", async ({
  employee,
  openApp
}) => {
  const { page, setApiReachable } = await openApp({
    actor: employee,
    geolocation: { latitude: 41.907, longitude: -87.63, accuracy: 20 }
  });
  await expect(getText(page, "Off site, 3.0 km away")).toBeVisible();
  await setApiReachable(false);
  await page.reload();
  await getButton(page, "Clock In").click();
  await expect(getText(page, "Queued")).toBeVisible();
  await expect(getText(page, "Checking location…")).toBeHidden();
  await page.reload();
  await expect(getText(page, "Clocked in")).toBeVisible();
  await setApiReachable(true);
  await expectPunches(employee, [{ inGeofence: false, distanceMeters: 3002.3, flags: ["outside_geofence"] }]);
});

test("a clock-out after permission is withdrawn has no coordinates", async ({ employee, openApp }) => {
  const { page, context } = await openApp({ actor: employee });
  await getButton(page, "Clock In").click();
  await expectPunches(employee, [{ lat: 41.8805 }]);
  await context.clearPermissions();
  await context.grantPermissions([]);
  await getButton(page, "Clock Out").click();
  await expectPunches(employee, [
    { lat: 41.8805 },
    { lat: null, flags: ["no_location"], locationError: "permission_denied" }
  ]);
  await expect(getText(page, "Location not verified")).toBeVisible();
});

for (const isRestarted of [false, true]) {
  test(`a punch keeps its tap time when no fix arrives${isRestarted ? " and the app is killed meanwhile" : ""}`, async ({
    employee,
    openApp
  }) => {
    const { page } = await openApp({ actor: employee });
    await expect(getText(page, "On site")).toBeVisible();
    await suspendGeolocation(page);
    await getButton(page, "Clock In").click();
    await expect(getText(page, "Clocked in")).toBeVisible();
    const afterTap = new Date().toISOString();
    if (isRestarted) await page.reload();
    await expectPunches(employee, [{ flags: ["no_location"], locationError: "timeout" }]);
    expect((await listPunches(employee))[0].at <= afterTap).toBe(true);
  });
}

test("a queued punch is neither shown nor sent as the next user, and is sent when its owner returns", async ({
  organisation,
  job,
  employee,
  openApp
}) => {
  const coworker = await organisation.createMember("employee", { jobIds: [job.id] });
  const { page, setApiReachable } = await openApp();
  await signIn(page, employee.email);
  await expect(getButton(page, "Clock In")).toBeVisible();
  await setApiReachable(false);
  await getButton(page, "Clock In").click();
  await getButton(page, "Back").click();
  await signOut(page);
  await setApiReachable(true);

  await signIn(page, coworker.email);
  await expect(getText(page, "Not clocked in")).toBeVisible();
  await signOut(page);
  expect([await listPunches(employee), await listPunches(coworker)]).toEqual([[], []]);

  await signIn(page, employee.email);
  await expectPunches(employee, [{ type: "in", status: "accepted" }]);
});

test("a forgotten clock-out is asked about the next day and answered offline", async ({
  server,
  organisation,
  job,
  employee,
  openApp
}) => {
  const start = "2027-01-11T23:00:00.000Z";
  server.clock.setInstant("2027-01-12T22:58:00Z");
  await organisation.admin.call(scheduleRoutes.createShift, {
    body: { id: randomUUID(), jobId: job.id, employeeId: employee.id, start, end: "2027-01-12T05:00:00Z" }
  });
  await employee.call(clockRoutes.createPunch, {
    body: { id: randomUUID(), jobId: job.id, type: "in", at: start }
  });
  const { page, setApiReachable } = await openApp({ actor: employee, startTime: "2027-01-12T22:58:00Z" });
  await expect(getText(page, "When did you leave?")).toBeVisible();
  await setApiReachable(false);

  await getButton(page, "Enter the time I left").click();
  await expect(getField(page, "Time")).toHaveValue("23:00");
  await getButton(page, "Save clock-out").click();
  await getButton(page, "Clock In").click();
  await setApiReachable(true);
  await expectPunches(employee, [
    { at: start },
    { at: "2027-01-12T05:00:00.000Z", status: "accepted", flags: expect.arrayContaining(["self_reported"]) },
    { type: "in", status: "accepted" }
  ]);
});

test("removing the clock grant hides the clock in an open app", async ({
  organisation,
  employee,
  openApp
}) => {
  const { page } = await openApp({ actor: employee });
  await expect(getButton(page, "Clock In")).toBeVisible();
  await organisation.admin.call(membershipRoutes.updateMembership, {
    params: { id: employee.id },
    body: { name: "Ana", role: "employee", grants: [], jobIds: [] }
  });
  await expect(getButton(page, "Clock In")).toBeHidden();
  await page.goto("/app/shift");
  await expect(getText(page, "Not enabled by your employer/contractor.")).toBeVisible();
});

test("with the phone's storage full, the app says that the punch was not saved", async ({
  employee,
  openApp
}) => {
  const { page } = await openApp({ actor: employee });
  await expect(getButton(page, "Clock In")).toBeVisible();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("The quota has been exceeded.", "QuotaExceededError");
    };
  });
  await getButton(page, "Clock In").click();
  await expect(getText(page, /^Not saved: this phone's storage is full/)).toBeVisible();
  await expect(getText(page, "Not clocked in")).toBeVisible();
  expect(await listPunches(employee)).toEqual([]);
});

test("a punch is sent without waiting for its fix when the phone is locked", async ({
  employee,
  openApp
}) => {
  const { page } = await openApp({ actor: employee });
  await expect(getText(page, "On site")).toBeVisible();
  await suspendGeolocation(page);
  // A locked phone never fires the 10-second timeout.
  await page.evaluate(() => {
    const setRealTimeout = window.setTimeout;
    window.setTimeout = (callback, delayMs, ...rest) =>
      delayMs === 10_000 ? 0 : setRealTimeout(callback, delayMs, ...rest);
  });
  await getButton(page, "Clock In").click();
  await expect(getText(page, "Queued")).toBeVisible();
  await page.evaluate(() => {
    Object.defineProperty(document, "visibilityState", { value: "hidden" });
    document.dispatchEvent(new Event("visibilitychange"));
  });
  await expectPunches(employee, [{ type: "in", locationError: "timeout" }]);
});

test("a job chosen on Today while traveling is the one clocked in at from the shift detail", async ({
  organisation,
  job,
  openApp
}) => {
  const nearJob = await organisation.createJob({ name: "Near Plaza", lat: 41.89 });
  const farJob = await organisation.createJob({ name: "Far Clinic", lat: 41.95 });
  const employee = await organisation.createMember("employee", { jobIds: [job.id, nearJob.id, farJob.id] });
  const { page } = await openApp({ actor: employee });
  await expect(getText(page, "On site")).toBeVisible();
  await getButton(page, "Clock In").click();
  await getButton(page, "Back").click();
  await getButton(page, "Go to another job").click();
  await getButton(page, "Change job").click();
  await page.getByRole("radio", { name: "Far Clinic" }).click();

  await getButton(page, /^Your shift/).click();
  await getButton(page, "Back to work").click();
  await expectPunches(employee, [{ jobId: job.id }, { jobId: job.id }, { jobId: farJob.id }]);
});

test("a clock-out is confirmed in view on a small phone that was scrolled down", async ({
  employee,
  openApp
}) => {
  const { page } = await openApp({ actor: employee, viewport: { width: 320, height: 568 } });
  await getButton(page, "Clock In").click();
  await getButton(page, "Back").click();
  await getButton(page, /^My hours/).scrollIntoViewIfNeeded();
  await getButton(page, "Clock Out").click();
  await expect(getButton(page, /^You clocked out at .*Sent/)).toBeInViewport({ ratio: 1 });
});
