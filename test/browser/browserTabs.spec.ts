import { clockRoutes } from "@crewpost/core/clock/routes";
import { expect } from "@playwright/test";
import { test as baseTest, getButton, getText, signIn, signOut } from "./fixtures";

const test = baseTest.extend({
  createEmployee: async ({ organisation }, provide) => {
    const job = await organisation.createJob();
    await provide(() => organisation.createMember("employee", { grants: ["clock"], jobIds: [job.id] }));
  }
});

const listPunches = async (employee) => (await employee.call(clockRoutes.getClockStatus)).punches;

async function openSecondPage({ page, context }) {
  await expect(getButton(page, "Clock In")).toBeVisible();
  const secondPage = await context.newPage();
  await secondPage.goto("/app/");
  await expect(getButton(secondPage, "Clock In")).toBeVisible();
  return secondPage;
}

test("a punch queued in one browser tab is shown by another, which sends it after the first is closed", async ({
  createEmployee,
  openApp
}) => {
  const employee = await createEmployee();
  const device = await openApp({ actor: employee });
  const secondPage = await openSecondPage(device);
  await device.setApiReachable(false);
  await getButton(device.page, "Clock In").click();
  await expect(getText(secondPage, "Clocked in")).toBeVisible();
  await device.page.close();

  await getButton(secondPage, "Clock Out").click();
  await device.setApiReachable(true);
  await expect
    .poll(() => listPunches(employee), { timeout: 45_000 })
    .toMatchObject([
      { type: "in", status: "accepted" },
      { type: "out", status: "accepted" }
    ]);
});

test("every browser tab follows an offline sign-out, and then punches as the next user", async ({
  createEmployee,
  openApp
}) => {
  const [employee, coworker] = [await createEmployee(), await createEmployee()];
  const device = await openApp({ actor: employee });
  const secondPage = await openSecondPage(device);
  await device.setApiReachable(false);
  await signOut(device.page);
  await expect(getButton(secondPage, "Sign in")).toBeVisible();

  await device.setApiReachable(true);
  await signIn(device.page, coworker.email);
  await getButton(secondPage, "Clock In").click();
  await expect.poll(() => listPunches(coworker), { timeout: 45_000 }).toHaveLength(1);
  expect(await listPunches(employee)).toEqual([]);
});
