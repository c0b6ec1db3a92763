import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import { createHoursFixture, parseTime } from "../support/createHoursFixture";
import { fillFields, getButton, getField, getText, openTab, selectOption, test } from "./fixtures";

async function downloadLines(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent("download"), getButton(page, buttonName).click()]);
  return (await readFile(await download.path(), "utf8")).split("\r\n").slice(1, -1);
}

async function submitWithReason(page, buttonName, reason) {
  await getButton(page, buttonName).click();
  await fillFields(page, { Reason: reason });
  await getButton(page, buttonName).click();
  await expect(getField(page, "Reason")).toBeHidden();
}

test("a week runs from a weekly series to approved hours and the payroll export", async ({
  server,
  openApp
}) => {
  test.slow();
  const startTime = parseTime("11 09:00");
  server.clock.setInstant(startTime);
  const { employee, supervisor, tower } = await createHoursFixture(server);
  const countPunches = async () => (await server.db.selectFrom("punches").select("id").execute()).length;

  await test.step("the supervisor schedules four 10-hour nights", async () => {
    const { page, context } = await openApp({
      actor: supervisor,
      startTime,
      path: `schedule/job?jobId=${tower.id}`
    });
    await getButton(page, "Add shift").click();
    await selectOption(page, "Employee", "Ana");
    await fillFields(page, { Date: "2027-01-11", Start: "20:00", End: "06:00" });
    for (const name of ["Repeat every week", "Tuesday", "Wednesday", "Thursday"])
      await page.getByRole("checkbox", { name }).click();
    await getButton(page, "Save").click();
    await expect(getButton(page, "Add shift")).toBeVisible();
    await context.close();
  });

  const phone = await openApp({ actor: employee, startTime });
  await expect(getButton(phone.page, "Clock In")).toBeVisible();

  /** The app is closed while both clocks jump, so that it never measures an offset between them. */
  async function reopenAt(time, path = "") {
    await phone.page.goto("about:blank");
    server.clock.setInstant(parseTime(time));
    await phone.context.clock.setFixedTime(parseTime(time));
    await phone.page.goto(`/app/${path}`);
  }

  async function tapAt(time, buttonName) {
    const expectedCount = (await countPunches()) + 1;
    await reopenAt(time);
    await getButton(phone.page, buttonName).click();
    await expect.poll(countPunches).toBe(expectedCount);
    await expect(getText(phone.page, "Queued")).toBeHidden();
  }

  await test.step("Monday has a paid 15-minute break: 10 h", async () => {
    await tapAt("11 20:00", "Clock In");
    await tapAt("12 00:30", "Take a break");
    await tapAt("12 00:45", "Back to work");
    await tapAt("12 06:00", "Clock Out");
  });

  await test.step("Tuesday has travel to a second job and an offline clock-out: 10.5 h", async () => {
    await tapAt("12 20:00", "Clock In");
    await tapAt("13 02:00", "Go to another job");
    await tapAt("13 02:30", "Back to work");
    await phone.setApiReachable(false);
    await reopenAt("13 06:30");
    await getButton(phone.page, "Clock Out").click();
    await expect(getText(phone.page, "Queued")).toBeVisible();
    await expect(getText(phone.page, "Checking location…")).toBeHidden();
    await reopenAt("13 12:00");
    await phone.setApiReachable(true);
    await phone.page.reload();
    await expect.poll(countPunches).toBe(8);
  });

  await test.step("Wednesday's clock-out is forgotten and typed the next evening: 10 h", async () => {
    await tapAt("13 20:00", "Clock In");
    await reopenAt("14 20:19");
    await getButton(phone.page, "Enter the time I left").click();
    await getButton(phone.page, "Save clock-out").click();
    await expect.poll(countPunches).toBe(10);
  });

  await test.step("Thursday starts 20 minutes late, and a correction is requested offline", async () => {
    const { page } = phone;
    await tapAt("14 20:20", "Clock In");
    await tapAt("15 06:00", "Clock Out");
    await expect(getText(page, "40 h 10 min this week")).toBeVisible();
    await phone.setApiReachable(false);
    await reopenAt("15 09:00", "hours");
    await getButton(page, /8:20\sPM – 6:00\sAM/).click();
    await fillFields(page, { "Clock-in": "20:00", "What happened?": "My phone was charging" });
    await getButton(page, "Send request").click();
    await expect(getText(page, "Queued")).toBeVisible();
    await phone.setApiReachable(true);
    await page.reload();
  });

  const { page } = await openApp({ actor: supervisor, startTime: parseTime("15 09:00") });

  await test.step("the supervisor accepts it, takes 45 minutes off Wednesday and approves", async () => {
    await getButton(page, /^Ana Thu, Jan 14/).click();
    await submitWithReason(page, "Accept", "The guard saw you");
    await getButton(page, "Back").click();

    await openTab(page, "People");
    await getButton(page, /^Timekeeping/).click();
    await getButton(page, /Missing clock-out/).click();
    await getButton(page, "Edit").last().click();
    await fillFields(page, { "Clock-out": "05:15", Reason: "Alarm set at 5:15" });
    await getButton(page, "Save").click();
    await expect(getText(page, "9 h 15 min")).toBeVisible();
    await getButton(page, "Approve").last().click();
    await expect(getButton(page, "Reopen")).toBeVisible();
    await getButton(page, "Back").click();

    await expect(getText(page, "No exceptions")).toBeVisible();
    await getButton(page, "Approve the week's 5 clean entries").click();
    await expect(getText(page, "39 h 45 min of 39 h 45 min approved")).toBeVisible();
  });

  await test.step("the employee sees the answer and the edit", async () => {
    await expect(getText(phone.page, "Answer from Teresa")).toBeVisible();
    await expect(getText(phone.page, "“Alarm set at 5:15”")).toBeVisible();
  });

  await test.step("an unapproved 3 h on Saturday brings the export to 42.75 h", async () => {
    await tapAt("16 09:00", "Clock In");
    await tapAt("16 12:00", "Clock Out");
    await page.goto("/app/payroll?weekStart=2027-01-11");
    expect(await downloadLines(page, "Totals by employee")).toEqual([
      '"=""0042""",Ana,2027-01-11,2027-01-17,40,2.75,42.75,3,Unapproved,0,0,'
    ]);
    const detailRows = (await downloadLines(page, "Detail by entry")).map((line) => line.split(","));
    expect(detailRows.map((cells) => [cells[3], ...cells.slice(10, 15)].join(" "))).toEqual([
      "2027-01-11 4.5 0.25 0 4.75 Approved",
      "2027-01-12 5.25 0 0 5.25 Approved",
      "2027-01-12 6 0 0.5 6.5 Approved",
      "2027-01-13 4 0 0 4 Approved",
      "2027-01-13 9.25 0 0 9.25 Approved",
      "2027-01-14 10 0 0 10 Approved",
      "2027-01-16 3 0 0 3 Unapproved"
    ]);
  });
});

test("a supervisor uses a conflict, reopens and voids an entry, and fills in a shift with no punch", async ({
  server,
  openApp
}) => {
  const startTime = parseTime("14 09:00");
  server.clock.setInstant(startTime);
  const fixture = await createHoursFixture(server);
  await fixture.recordEntry("11 17:00", "11 22:00");
  await fixture.sendPunch("out", "11 22:30", { lat: 41.907 });
  await fixture.createShift("12 22:00", "13 06:00");
  const { page } = await openApp({
    actor: fixture.supervisor,
    startTime,
    path: "timekeeping",
    viewport: { width: 1280, height: 800 }
  });

  await getButton(page, /Conflicting punch/).click();
  await expect(getText(page, "Off site, 3.0 km away")).toBeVisible();
  await submitWithReason(page, "Use this punch", "Took the keys to the office");
  await expect(getText(page, "5 h 30 min")).toBeVisible();
  await getButton(page, "Approve").click();
  await submitWithReason(page, "Reopen", "Wrong person");
  await submitWithReason(page, "Void", "Her sister used the phone");
  await expect(getText(page, "Nothing on this day")).toBeVisible();
  await getButton(page, "Back").click();

  await getButton(page, /Shift with no punch/).click();
  await getButton(page, "Add the time worked").click();
  await getButton(page, "Add a break").click();
  await fillFields(page, {
    "Break start": "01:00",
    "Break end": "01:30",
    Reason: "Dead phone"
  });
  await getButton(page, "Save").click();
  await expect(getText(page, "Then 30 min unpaid break")).toBeVisible();
  expect(await fixture.getTimesheet()).toMatchObject({
    paidSeconds: 27_000,
    rows: [{ status: "ready" }, { status: "ready" }]
  });
});
