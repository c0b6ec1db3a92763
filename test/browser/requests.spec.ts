import { requestRoutes } from "@crewpost/core/requests/routes";
import { createWorkInputBuilder } from "@crewpost/dev/api/createWorkInputBuilder";
import { setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import { expect } from "@playwright/test";
import { test as baseTest, fillFields, getButton, getField, getText, openTab } from "./fixtures";

// January 12, 19:30 in Chicago.
const startTime = "2027-01-13T01:30:00.000Z";

const test = baseTest.extend({
  organisation: async ({ server }, provide) => {
    server.clock.setInstant(startTime);
    await provide(await setUpOrganisation(server));
  },
  job: async ({ organisation }, provide) => provide(await organisation.createJob()),
  customer: async ({ organisation, job: { customerAccountId } }, provide) =>
    provide(await organisation.createMember("customer", { customerAccountId }))
});

test("acceptance 8: a request needed by yesterday shows an error, and one needed today is sent after reconnecting", async ({
  customer,
  openApp
}) => {
  const { page, setApiReachable } = await openApp({ actor: customer, startTime, timezoneId: "UTC" });
  await openTab(page, "Requests");
  await getButton(page, "New request").click();
  await fillFields(page, { Description: "Extra guard tonight", "Needed by": "2027-01-11" });
  await setApiReachable(false);
  await page.getByRole("radio", { name: "Coverage" }).click();
  await getButton(page, "Submit request").click();
  await expect(getText(page, "Choose today or a later date.")).toBeVisible();

  await fillFields(page, { "Needed by": "2027-01-12" });
  await getButton(page, "Submit request").click();
  await expect(getButton(page, /Extra guard tonight.*Submitted.*Queued/)).toBeVisible();
  await setApiReachable(true);
  await page.reload();
  await expect
    .poll(async () => (await customer.call(requestRoutes.listRequests)).items)
    .toMatchObject([{ kind: "coverage", neededBy: "2027-01-12" }]);
  await getButton(page, "New request").click();
  await expect(getField(page, "Description")).toHaveValue("");
});

test("acceptance 9: a supervisor acknowledges and then declines a request, and the customer sees each status", async ({
  server,
  organisation,
  job,
  customer,
  openApp
}) => {
  await customer.call(requestRoutes.createRequest, createWorkInputBuilder(server).buildRequest(job.id));
  const { page: customerPage } = await openApp({ actor: customer, startTime, path: "requests" });
  await expect(getButton(customerPage, /Shampoo.*Submitted/)).toBeVisible();

  const actor = await organisation.createMember("supervisor", {
    grants: ["requests.submit"],
    jobIds: [job.id]
  });
  const { page } = await openApp({ actor, startTime });
  await expect(getText(page, "Requests to acknowledge")).toBeVisible();
  await openTab(page, "Tickets");
  await getButton(page, /Shampoo/).click();
  await getButton(page, "Acknowledge").click();
  await getButton(customerPage, /Shampoo.*Acknowledged/).click();
  await expect(getText(customerPage, "History")).toBeVisible();
  await expect(getButton(customerPage, /Mark|Decline/)).toHaveCount(0);

  await getButton(page, /Shampoo/).click();
  await getButton(page, "Decline").click();
  await getButton(page, "Decline request").click();
  await expect(getText(page, "This is required.")).toBeVisible();
  await fillFields(page, { Reason: "No crew that week" });
  await getButton(page, "Decline request").click();
  await expect(getText(customerPage, "No crew that week")).toBeVisible();
});

test("a discarded form opens empty the next time", async ({ customer, openApp }) => {
  const { page } = await openApp({ actor: customer, startTime, path: "requests" });
  await getButton(page, "New request").click();
  await fillFields(page, { Description: "Never mind" });
  await getButton(page, "Back").click();
  await getButton(page, "Discard").click();
  await getButton(page, "New request").click();
  await expect(getField(page, "Description")).toHaveValue("");
});

test("each request submitted in a row appears in the list that its form covered", async ({
  customer,
  openApp
}) => {
  const { page } = await openApp({ actor: customer, startTime, path: "requests" });
  for (const requestCount of [1, 2, 3, 4]) {
    await getButton(page, "New request").click();
    await fillFields(page, { Description: `Extra guard ${requestCount}`, "Needed by": "2027-01-20" });
    await getButton(page, "Submit request").click();
    await expect(getButton(page, /^Extra guard/)).toHaveCount(requestCount);
  }
});
