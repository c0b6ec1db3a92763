import { expect } from "@playwright/test";
import { fillFields, getButton, getText, openTab, selectOptions, test } from "./fixtures";

test("a supervisor's message reaches a crew and a customer, is read offline, and the sender sees who has read it", async ({
  organisation,
  openApp
}) => {
  const { id: jobId, customerAccountId } = await organisation.createJob();
  const supervisor = await organisation.createMember("supervisor", { name: "Teresa", jobIds: [jobId] });
  const employee = await organisation.createMember("employee", { name: "Ana", grants: [], jobIds: [jobId] });
  const customer = await organisation.createMember("customer", { name: "Priya", customerAccountId });

  const { page } = await openApp({ actor: supervisor });
  await openTab(page, "People");
  await getButton(page, /^Messages/).click();
  await getButton(page, "New message").click();
  await selectOptions(page, "Jobs", ["Test Tower"]);
  await expect(getText(page, "Goes to 1 person")).toBeVisible();
  await selectOptions(page, "People", ["Priya"]);
  await expect(getText(page, "Goes to 2 people · 1 is a customer")).toBeVisible();
  await fillFields(page, { Message: "The dock is closed tonight." });
  await getButton(page, "Send").click();
  await getButton(page, /Read by 0 of 2/).click();

  const phone = await openApp({ actor: employee });
  await expect(getText(phone.page, "1 unread message")).toBeVisible();
  await phone.setApiReachable(false);
  await phone.page.reload();
  await getButton(phone.page, /^Teresa/).click();
  await expect(getText(phone.page, "The dock is closed tonight.")).toBeVisible();
  await getButton(phone.page, "Back").click();
  await expect(phone.page.getByRole("heading", { name: "Today" })).toBeVisible();
  await expect(getText(phone.page, "1 unread message")).toBeHidden();
  await phone.setApiReachable(true);
  await phone.page.reload();
  await expect(getText(page, "Read by 1 of 2")).toBeVisible();
  await expect(getText(page, "Priya")).toBeVisible();

  const { page: customerPage } = await openApp({ actor: customer });
  await getButton(customerPage, "Inbox · 1 unread message").click();
  await getButton(customerPage, /^Teresa/).click();
  await expect(getText(page, "Everyone has read it")).toBeVisible();
});
