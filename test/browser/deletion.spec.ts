import { expect } from "@playwright/test";
import { getButton, getText, test } from "./fixtures";

test("a customer reads what is erased and requests deletion, and is signed out when an admin completes it", async ({
  organisation,
  openApp
}) => {
  const { customerAccountId } = await organisation.createJob();
  const customer = await organisation.createMember("customer", { name: "Priya Raman", customerAccountId });

  const { page } = await openApp({ actor: customer });
  await getButton(page, "Account").click();
  await getButton(page, "Request data deletion").click();
  for (const text of ["What is erased", "Your inbox", "What stays", "Signed documents"])
    await expect(getText(page, text)).toBeVisible();
  await getButton(page, "Request data deletion").click();
  await getButton(page, "Send request").click();
  await expect(getButton(page, "Withdraw request")).toBeVisible();

  const { page: adminPage } = await openApp({ actor: organisation.admin });
  await getButton(adminPage, "1 deletion request is waiting").click();
  await getButton(adminPage, "Complete deletion").click();
  await expect(getText(adminPage, "Erase the data of Priya Raman?")).toBeVisible();
  await getButton(adminPage, "Erase data").click();
  await expect(getText(adminPage, "No requests are waiting")).toBeVisible();
  await expect(getButton(page, "Sign in")).toBeVisible();
});
