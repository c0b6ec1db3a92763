import { attendanceRoutes } from "@crewpost/core/attendance/routes";
import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import { alertNoShowsTask } from "@crewpost/server/features/attendance/alertNoShowsTask";
import { expect } from "@playwright/test";
import { buildInstant, createScheduleFixture } from "../support/createScheduleFixture";
import { test as baseTest, fillFields, getButton, getText, openTab, selectOption } from "./fixtures";

const startTime = buildInstant("12:00");

const test = baseTest.extend({
  crew: async ({ server }, provide) => {
    server.clock.setInstant(startTime);
    await provide(await createScheduleFixture(server));
  }
});

const listWeek = async ({ supervisor, job }, weekStart) =>
  (await supervisor.call(scheduleRoutes.listShifts, { query: { jobId: job.id, weekStart } })).items;

test("a supervisor in another time zone adds a night shift, and a double booking names it", async ({
  crew,
  openApp
}) => {
  const { page } = await openApp({ actor: crew.supervisor, startTime, timezoneId: "Asia/Tokyo" });
  const addShift = async (fields) => {
    await getButton(page, "Add shift").click();
    await selectOption(page, "Employee", "Ana Ruiz");
    await fillFields(page, fields);
    await getButton(page, "Save").click();
  };
  await openTab(page, "People");
  await getButton(page, /^Schedule/).click();
  await addShift({ Date: "2027-01-15", Start: "22:00", End: "06:00" });
  await expect(getText(page, "1 shift · 8 h")).toBeVisible();
  expect(await listWeek(crew, "2027-01-11")).toMatchObject([
    { start: "2027-01-16T04:00:00.000Z", end: "2027-01-16T12:00:00.000Z" }
  ]);

  await addShift({ Date: "2027-01-16", Start: "05:00", End: "09:00" });
  await expect(
    getText(page, "Already working at Test Tower: Fri, Jan 15, 10:00 PM – 6:00 AM.")
  ).toBeVisible();
  await fillFields(page, { Start: "06:00" });
  await getButton(page, "Save").click();
  await expect(getText(page, "2 shifts · 11 h")).toBeVisible();
});

test("on the week grid a series is added, reassigned from one shift on, and ended", async ({
  crew,
  openApp
}) => {
  await crew.createShift(crew.ana, "14:00", "16:00");
  const { page } = await openApp({
    actor: crew.supervisor,
    startTime,
    path: "schedule/job",
    viewport: { width: 1280, height: 800 }
  });
  await getButton(page, "Add shift: Ana Ruiz, Wed, Jan 13").click();
  await fillFields(page, { Start: "09:00", End: "17:00" });
  await page.getByRole("checkbox", { name: "Repeat every week" }).click();
  await page.getByRole("checkbox", { name: "Friday" }).click();
  await getButton(page, "Save").click();
  await expect(getText(page, "3 shifts · 18 h")).toBeVisible();

  await getButton(page, /^Ana Ruiz, Fri, Jan 15/).click();
  await getButton(page, "Edit shift").click();
  await page.getByRole("radio", { name: "This and following" }).click();
  await selectOption(page, "Employee", "Ben Cole");
  await getButton(page, "Save").click();
  await expect(getButton(page, "Edit shift")).toBeVisible();
  await page.goBack();
  await expect(getButton(page, /^Ana Ruiz, Wed, Jan 13/)).toBeVisible();

  await getButton(page, "Next week").click();
  await getButton(page, /^Ben Cole, Fri, Jan 22/).click();
  await getButton(page, "Cancel this and following").click();
  await page.getByRole("dialog").getByRole("button", { name: "Cancel this and following" }).click();
  await expect(getText(page, "1 shift · 8 h")).toBeVisible();
  expect(await listWeek(crew, "2027-01-25")).toEqual([]);
});

test("the grid of an empty week has a row for each of the job's staff", async ({ crew, openApp }) => {
  await crew.createEmployee("Cara Diaz", { jobIds: [] });
  const { page } = await openApp({
    actor: crew.admin,
    startTime,
    path: "schedule/job",
    viewport: { width: 1280, height: 800 }
  });
  await expect(getText(page, "Ana Ruiz")).toBeVisible();
  await expect(getText(page, "Cara Diaz")).toBeHidden();
  await getButton(page, "Add shift: Ben Cole, Fri, Jan 15").click();
  await fillFields(page, { Date: "2027-03-13", Start: "22:00", End: "06:00" });
  await expect(getText(page, "7 h · Ends the next day")).toBeVisible();
  await getButton(page, "Save").click();
  await expect(getButton(page, /^Ben Cole, Sat, Mar 13/)).toBeVisible();
});

test("the shift form offers Retry instead of an empty picker when the staff cannot be loaded", async ({
  crew,
  openApp
}) => {
  const { page } = await openApp({ actor: crew.supervisor, startTime, path: "schedule/job" });
  await page.route(/staff-options/, (route) =>
    route.fulfill({ status: 500, json: { code: "internal_error", message: "" } })
  );
  await getButton(page, "Add shift").click();
  await expect(getButton(page, "Retry")).toBeVisible();
  await page.unroute(/staff-options/);
  await getButton(page, "Retry").click();
  await selectOption(page, "Employee", "Ana Ruiz");
  await expect(getButton(page, "Save")).toBeVisible();
});

test("on a phone the week opens at the day of the night shift in progress", async ({
  server,
  crew,
  openApp
}) => {
  await crew.createShift(crew.ben, "09:00", "17:00");
  await crew.createShift(crew.ana, "22:00", "06:00", { dayOfMonth: 13 });
  const now = buildInstant("01:00", 14);
  server.clock.setInstant(now);
  const { page } = await openApp({ actor: crew.supervisor, startTime: now, path: "schedule/job" });
  await expect(getText(page, "Ana Ruiz")).toBeVisible();
  await expect(getText(page, "Ben Cole")).toBeHidden();
  await getButton(page, "Show earlier days").click();
  await expect(getText(page, "Ben Cole")).toBeVisible();
});

test("an employee reads this and next week offline without having opened them, and is reminded", async ({
  crew,
  openApp
}) => {
  await crew.createShift(crew.ana, "13:00", "14:00");
  await crew.createShift(crew.ana, "22:00", "06:00", { dayOfMonth: 19 });
  const { page, context, setApiReachable } = await openApp({ actor: crew.ana, startTime });
  await expect(getButton(page, "Clock In")).toBeVisible();
  await expect
    .poll(() =>
      page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes("own-shifts")).length)
    )
    .toBe(2);
  await setApiReachable(false);
  await page.reload();

  await getButton(page, /^My schedule/).click();
  await expect(getText(page, "1:00 PM – 2:00 PM")).toBeVisible();
  await getButton(page, "Next week").click();
  await expect(getText(page, "10:00 PM – 6:00 AM")).toBeVisible();
  await getButton(page, "Back").click();

  await context.clock.fastForward("30:00");
  await expect(getText(page, "Your shift starts at 1:00 PM")).toBeVisible();
  await getButton(page, "Clock In").click();
  await expect(getButton(page, "Clock Out")).toBeVisible();
  await context.clock.fastForward("01:41:00");
  await expect(getText(page, "Your shift ended at 2:00 PM")).toBeVisible();
});

test("attendance advances from scheduled to late to absent by the device's clock", async ({
  server,
  crew,
  openApp
}) => {
  await crew.createShift(crew.ana, "12:30", "18:00");
  const { page, context } = await openApp({ actor: crew.supervisor, startTime, path: "attendance" });
  await expect(getText(page, "Scheduled")).toBeVisible();

  // A refetch after a reconnect gets the response of 12:00, so the later statuses cannot come from the server.
  const json = await crew.supervisor.call(attendanceRoutes.listAttendance);
  await page.route(/orgs.*attendance/, (route) => route.fulfill({ json }));
  server.clock.setInstant(buildInstant("12:36"));
  await context.clock.fastForward("36:00");
  await expect(getText(page, "Late")).toBeVisible();
  server.clock.setInstant(buildInstant("12:46"));
  await context.clock.fastForward("10:00");
  await expect(getText(page, "No punch received")).toBeVisible();
});

test("a no-show is pushed and shown on Today, and corrects itself when the punch arrives", async ({
  server,
  crew,
  openApp
}) => {
  await crew.createShift(crew.ana, "12:30", "18:00");
  const { page } = await openApp({ actor: crew.supervisor, startTime });
  await expect
    .poll(() => server.db.selectFrom("pushInstallations").select("token").execute())
    .toHaveLength(1);
  server.clock.setInstant(buildInstant("12:46"));
  await alertNoShowsTask.run(server.dependencies);
  await expect(getText(page, "No punch received from Ana Ruiz")).toBeVisible();
  await expect(getButton(page, "Call Ana Ruiz, (312) 555-0142")).toBeVisible();

  await crew.sendPunch(crew.ana, "in", "12:28");
  await expect(getButton(page, /^Call Ana Ruiz/)).toBeHidden();
  await openTab(page, "People");
  await expect(getText(page, "1 at work")).toBeVisible();
});

test("one tap on People shows who is missing, and a relief covers the rest of the night", async ({
  server,
  crew,
  openApp
}) => {
  const lateEvening = buildInstant("23:40");
  await crew.createShift(crew.ana, "21:00", "06:00");
  server.clock.setInstant(lateEvening);
  const { page } = await openApp({ actor: crew.supervisor, startTime: lateEvening });
  await openTab(page, "People");
  await expect(getText(page, "Ana Ruiz")).toBeVisible();
  await getButton(page, "Find replacement").click();
  await page.getByRole("radio", { name: "Ben Cole" }).click();
  await fillFields(page, { "Agreed start": "00:30" });
  await getButton(page, "Give the shift").click();

  await expect(getText(page, "0 at work")).toBeVisible();
  await getButton(page, /^Attendance/).click();
  await expect(getText(page, "Covered by Ben Cole")).toBeVisible();
  expect((await listWeek(crew, "2027-01-11"))[1]).toMatchObject({
    employeeId: crew.ben.id,
    start: "2027-01-13T06:30:00.000Z"
  });
});

test("acceptance 10: an offer goes to two employees and both accept; the first is assigned", async ({
  crew,
  openApp
}) => {
  await crew.createShift(null, "18:00", "23:00");
  const { page } = await openApp({ actor: crew.supervisor, startTime, path: "people" });
  const { page: firstPage } = await openApp({ actor: crew.ana, startTime });
  const { page: secondPage } = await openApp({ actor: crew.ben, startTime });
  await getButton(page, /^Open shifts/).click();
  await getButton(page, /^Test Tower/).click();
  await getButton(page, "Find replacement").click();
  for (const name of ["Ana Ruiz", "Ben Cole"]) await page.getByRole("checkbox", { name }).click();
  await getButton(page, "Offer to 2 people").click();

  // The second acceptance is held in transit until the first has been answered.
  const heldRoutes = [];
  await secondPage.route(/\/accept$/, (route) => heldRoutes.push(route));
  await expect(getButton(firstPage, "Accept")).toBeVisible();
  await getButton(secondPage, "Accept").click();
  await getButton(firstPage, "Accept").click();
  await expect(getText(firstPage, "Next shift")).toBeVisible();
  const secondResponse = secondPage.waitForResponse(/\/accept$/);
  await heldRoutes[0].continue();

  expect((await secondResponse).status()).toBe(409);
  await expect(getText(secondPage, "Shift already covered.")).toBeVisible();
  await expect(getText(page, "Ana Ruiz")).toBeVisible();
  expect(await listWeek(crew, "2027-01-11")).toMatchObject([{ status: "covered", employeeId: crew.ana.id }]);
  await getButton(page, "Back").click();
  await expect(getText(page, "Every shift has someone")).toBeVisible();
});
