import { payRoutes } from "@crewpost/core/pay/routes";
import { uploadPayDocument } from "@crewpost/dev/api/uploadOfficeDocuments";
import { drawPdf } from "@crewpost/dev/files/drawPdf";
import { drawPhoto } from "@crewpost/dev/files/drawPhoto";
import { expect } from "@playwright/test";
import { chooseFiles, countStoredFiles } from "./fileActions";
import { fillFields, getButton, getText, selectOption, test } from "./fixtures";

test("acceptance 11: without pay.view the pay stubs item is absent, and a direct request returns 403", async ({
  organisation,
  openApp
}) => {
  const granted = await openApp({ actor: await organisation.createMember("employee"), path: "me" });
  await expect(getButton(granted.page, "Pay stubs")).toBeVisible();

  const employee = await organisation.createMember("employee", { grants: ["clock"] });
  const { id } = await uploadPayDocument(organisation.admin, employee.id);
  const { page } = await openApp({ actor: employee, path: "me" });
  await expect(getButton(page, "Sign out")).toBeVisible();
  await expect(getButton(page, "Pay stubs")).toBeHidden();
  expect((await employee.send(payRoutes.listPayDocuments)).status).toBe(403);
  expect((await employee.send(payRoutes.getPayDocumentPdf, { params: { id } })).status).toBe(403);
  await page.goto("/app/pay");
  await expect(getText(page, "Not enabled by your employer/contractor.")).toBeVisible();
});

test("an admin uploads a payroll run, assigns a misnamed file by hand and removes a wrong one", async ({
  organisation,
  openApp
}) => {
  const maria = await organisation.createMember("employee", { name: "María Peña", employeeNumber: "0412" });
  const darnell = await organisation.createMember("employee", {
    name: "Darnell Brooks",
    employeeNumber: "0413"
  });
  await organisation.createMember("employee", { name: "Rosa Delgado", employeeNumber: "0414" });
  const listDocuments = async (actor) => (await actor.call(payRoutes.listPayDocuments)).items;
  const pdf = await drawPdf({ title: "Pay stub", rows: [["Net pay", "$1,204.10"]] });
  const contents = { "0412.pdf": pdf, "413.pdf": pdf, "0414.pdf": await drawPhoto() };

  const { page } = await openApp({ actor: organisation.admin, path: "admin/pay" });
  await getButton(page, "Upload documents").click();
  await fillFields(page, { "End of pay period": "2027-01-10" });
  await chooseFiles(
    getButton(page, "Choose PDFs"),
    Object.entries(contents).map(([name, buffer]) => ({ name, buffer, mimeType: "application/pdf" }))
  );
  await expect(getButton(page, "0412.pdf: María Peña · #0412")).toBeVisible();
  await getButton(page, "Upload 3 documents").click();
  await expect(getText(page, "Choose a person for each file, or remove the file.")).toBeVisible();
  expect(await listDocuments(maria)).toEqual([]);

  await selectOption(page, "413.pdf", "Darnell Brooks");
  await getButton(page, "Upload 3 documents").click();
  await expect(getText(page, "This file is not a complete PDF.")).toBeVisible();
  await expect(getButton(page, "Upload 1 document")).toBeVisible();
  expect(await listDocuments(maria)).toMatchObject([{ kind: "paystub", period: "2027-01-10" }]);
  expect(await listDocuments(darnell)).toHaveLength(1);

  await getButton(page, "Back").click();
  await getButton(page, "Discard").click();
  await getButton(page, "Remove 413.pdf").click();
  await getButton(page, "Remove").click();
  await expect.poll(() => listDocuments(darnell)).toEqual([]);
});

test("an employee reads entered balances and a pay stub, and the phone keeps neither", async ({
  organisation,
  openApp
}) => {
  const employee = await organisation.createMember("employee", { name: "María Peña" });
  await uploadPayDocument(organisation.admin, employee.id);
  const { page: adminPage } = await openApp({ actor: organisation.admin, path: "admin/balances" });
  await getButton(adminPage, /^María Peña/).click();
  await fillFields(adminPage, { "PTO hours": "46,5", "Sick hours": "18", "As of": "2027-01-03" });
  await getButton(adminPage, "Save").click();
  await expect(getButton(adminPage, /^María Peña.*PTO 46.5/)).toBeVisible();

  const { page, setApiReachable } = await openApp({ actor: employee, path: "me" });
  await expect(getText(page, "46.5 h")).toBeVisible();
  await expect(getText(page, "Balances as of Jan 3, 2027")).toBeVisible();
  await getButton(page, "Pay stubs").click();
  await getButton(page, /^Jan\s10,\s2027/).click();
  await expect(page.getByRole("region", { name: "Document" })).toContainText("Reference");

  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/pay-documents|ptoHours/);
  for (const { name } of await page.evaluate(() => indexedDB.databases()))
    expect(await countStoredFiles(page, name.replace("crewpost.", ""))).toBe(0);
  await setApiReachable(false);
  await page.goto("/app/me");
  await expect(getText(page, "Pay documents and balances need a connection.")).toBeVisible();
  await getButton(page, "Pay stubs").click();
  await expect(getText(page, "This needs a connection")).toBeVisible();
});
