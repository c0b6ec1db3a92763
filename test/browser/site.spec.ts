import { randomUUID } from "node:crypto";
import { clockRoutes } from "@crewpost/core/clock/routes";
import { scheduledWorkRoutes } from "@crewpost/core/scheduledWork/routes";
import { expect } from "@playwright/test";
import { test as baseTest, getText } from "./fixtures";

const test = baseTest.extend({
  job: async ({ organisation }, provide) =>
    provide(await organisation.createJob({ accessNotes: "Keypad 4417", budgetAmount: "7800" })),
  clockIn: async ({ server, organisation, job }, provide) => {
    const employee = await organisation.createMember("employee", { name: "Ana Ruiz", jobIds: [job.id] });
    await provide(() =>
      employee.call(clockRoutes.createPunch, {
        body: { id: randomUUID(), jobId: job.id, type: "in", at: server.clock.getInstant() }
      })
    );
  }
});

test("a customer switches to another site, and sees its scheduled work and who clocks in", async ({
  organisation,
  job,
  clockIn,
  openApp
}) => {
  const { customerAccountId } = job;
  await organisation.createJob({ name: "Riverbend Plaza", address: "325 N Canal St", customerAccountId });
  await organisation.admin.call(scheduledWorkRoutes.createScheduledWork, {
    body: {
      id: randomUUID(),
      jobId: job.id,
      title: "Wax the lobby",
      frequency: "monthly",
      startDate: "2020-01-01"
    }
  });
  const { page } = await openApp({
    actor: await organisation.createMember("customer", { customerAccountId })
  });
  await expect(getText(page, "325 N Canal St")).toBeVisible();

  await page.getByRole("radio", { name: "Test Tower" }).click();
  await expect(getText(page, "100 W Adams St, Chicago, IL")).toBeVisible();
  await expect(getText(page, "Wax the lobby")).toBeVisible();
  await expect(page.getByText(/Access notes|Budget|Ana Ruiz/)).toHaveCount(0);
  await clockIn();
  await expect(getText(page, "Ana Ruiz")).toBeVisible();
});

test("a customer with only attendance.view sees who is on site, and no job information", async ({
  organisation,
  job: { customerAccountId },
  clockIn,
  openApp
}) => {
  await clockIn();
  const actor = await organisation.createMember("customer", {
    customerAccountId,
    grants: ["attendance.view"]
  });
  const { page } = await openApp({ actor });
  await expect(getText(page, "Ana Ruiz")).toBeVisible();
  await expect(page.getByText(/100 W Adams St|Not enabled/)).toHaveCount(0);
});
