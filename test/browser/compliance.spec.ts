import { expect } from "@playwright/test";
import { fillFields, getButton, getText, openTab, test } from "./fixtures";

test("an admin enters an expired credential, the supervisor sees it flagged, and a renewal clears the flag", async ({
  organisation,
  openApp
}) => {
  const jobIds = [(await organisation.createJob()).id];
  await organisation.createMember("employee", { name: "Ana Ruiz", jobIds });
  const supervisor = await organisation.createMember("supervisor", { jobIds });

  const { page: adminPage } = await openApp({ actor: organisation.admin, path: "admin/people" });
  await getButton(adminPage, /^Ana Ruiz/).click();
  await getButton(adminPage, "Add credential").click();
  await fillFields(adminPage, { "Licence or certification": "Guard licence", "Expiry date": "2020-03-31" });
  await getButton(adminPage, "Save").click();

  const { page } = await openApp({ actor: supervisor });
  await openTab(page, "People");
  await getButton(page, /^Compliance/).click();
  await expect(getText(page, "Expired")).toBeVisible();

  await getButton(adminPage, /^Guard licence/).click();
  await fillFields(adminPage, { "Expiry date": "2120-03-31" });
  await getButton(adminPage, "Save").click();
  await expect(getText(page, "Valid through Mar 31, 2120")).toBeVisible();
  await expect(getText(page, "Expired")).toBeHidden();
});
