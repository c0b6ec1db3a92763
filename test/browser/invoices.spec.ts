import { drawPdf } from "@crewpost/dev/files/drawPdf";
import { expect } from "@playwright/test";
import { chooseFiles } from "./fileActions";
import { fillFields, getButton, getText, selectOption, test } from "./fixtures";

test("an admin uploads an invoice and marks it paid, and the customer opens it under Billing", async ({
  organisation,
  openApp
}) => {
  const { customerAccountId } = await organisation.createJob({ name: "Peña Plaza" });
  const customer = await organisation.createMember("customer", { customerAccountId });
  const { page: adminPage } = await openApp({ actor: organisation.admin, path: "invoices" });
  const choosePdf = (buffer) =>
    chooseFiles(getButton(adminPage, "Choose PDF"), [
      { name: "1042.pdf", mimeType: "application/pdf", buffer }
    ]);

  await getButton(adminPage, "Upload invoice").click();
  await choosePdf(Buffer.alloc(20 * 1024 * 1024 + 1));
  await expect(getText(adminPage, /larger than 20 MB/)).toBeVisible();
  await choosePdf(await drawPdf({ title: "Invoice", rows: [["Floor care", "$1,250.50"]] }));
  await expect(getButton(adminPage, "1042.pdf")).toBeVisible();
  await selectOption(adminPage, "Job", "Peña Plaza");
  await fillFields(adminPage, { "Invoice number": "1042", Amount: "1,250.50" });
  await getButton(adminPage, "Save").click();
  await getButton(adminPage, /^Invoice 1042/).click();

  const { page, setApiReachable } = await openApp({ actor: customer, path: "billing" });
  await getButton(page, /^Invoice 1042.*\$1,250\.50.*Open$/).click();
  await expect(page.getByRole("region", { name: "Document" })).toContainText("Floor care");
  await expect(getButton(page, "Change status or remove")).toBeHidden();

  await getButton(adminPage, "Change status or remove").click();
  await adminPage.getByRole("radio", { name: "Paid" }).click();
  await expect(getText(page, "$1,250.50 · Paid")).toBeVisible();

  await setApiReachable(false);
  await page.goto("/app/billing");
  await expect(getText(page, "This needs a connection")).toBeVisible();
});
