import { invoiceRoutes } from "@crewpost/core/invoices/routes";
import { jobRoutes } from "@crewpost/core/jobs/routes";
import { setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import { uploadInvoice } from "@crewpost/dev/api/uploadOfficeDocuments";
import { beforeEach, expect, test } from "vitest";
import { registerTestServer } from "../support/registerTestServer";

const server = registerTestServer({ now: "2027-01-12T18:00:00Z" });
let organisation, admin, job, customer;

const createContact = (builder, { customerAccountId }, fields = {}) =>
  builder.createMember("customer", { customerAccountId, ...fields });
const listNumbers = async (actor, query = {}) =>
  (await actor.call(invoiceRoutes.listInvoices, { query })).items.map(({ number }) => number);
const getPdfStatus = async (actor, { id }) =>
  (await actor.send(invoiceRoutes.getInvoicePdf, { params: { id } })).status;

beforeEach(async () => {
  organisation = await setUpOrganisation(server);
  admin = organisation.admin;
  job = await organisation.createJob({ name: "Peña Plaza" });
  customer = await createContact(organisation, job);
});

test("a customer's invoices are listed latest first, filtered and summed by status", async () => {
  const { id } = await uploadInvoice(admin, job.id, {
    number: "41",
    date: "2026-11-02",
    amount: "$1,000.10"
  });
  await uploadInvoice(admin, job.id, { number: "43", date: "2027-01-04", amount: "0.10" });
  await uploadInvoice(admin, job.id, { number: "42", date: "2026-12-01", amount: "0.20" });
  await uploadInvoice(admin, job.id, { number: "40", date: "2026-10-01", status: "paid" });
  await admin.call(invoiceRoutes.setInvoiceStatus, { params: { id }, body: { status: "overdue" } });
  expect(await listNumbers(customer)).toEqual(["43", "42", "41", "40"]);
  expect(await listNumbers(customer, { status: "overdue" })).toEqual(["41"]);
  expect(await listNumbers(customer, { search: "42" })).toEqual(["42"]);
  for (const search of ["4_", "%", "\\"]) expect(await listNumbers(customer, { search })).toEqual([]);
  expect(await listNumbers(customer, { search: "PENA", status: "paid" })).toEqual(["40"]);
  expect(await customer.call(invoiceRoutes.getAmountsDue)).toEqual({
    unpaidAmount: "1000.40",
    overdueAmount: "1000.10"
  });
});

test("another customer, or a contact limited to another job, neither sees nor opens an invoice", async () => {
  const invoice = await uploadInvoice(admin, job.id);
  const siblingJob = await organisation.createJob({ customerAccountId: job.customerAccountId });
  for (const outsider of [
    await createContact(organisation, await organisation.createJob()),
    await createContact(organisation, siblingJob, { jobIds: [siblingJob.id] })
  ]) {
    expect(await listNumbers(outsider)).toEqual([]);
    expect(await getPdfStatus(outsider, invoice)).toBe(404);
    expect((await outsider.call(invoiceRoutes.getAmountsDue)).unpaidAmount).toBe("0.00");
  }
  const response = await fetch(server.url + invoice.pdfUrl, {
    headers: { authorization: `Bearer ${customer.token}` }
  });
  expect(response.headers.get("content-type")).toBe("application/pdf");
});

test("a job's next customer does not see the invoices of its previous one", async () => {
  const invoice = await uploadInvoice(admin, job.id);
  const movedJob = { ...job, customerAccountId: (await organisation.createCustomerAccount("Buyer")).id };
  await admin.call(jobRoutes.updateJob, { params: { id: job.id }, body: movedJob });
  const buyer = await createContact(organisation, movedJob);
  expect(await listNumbers(buyer, { jobId: job.id })).toEqual([]);
  expect(await getPdfStatus(buyer, invoice)).toBe(404);
});

test("a user in two organisations reads each one's invoices only through that membership", async () => {
  const other = await setUpOrganisation(server);
  const sameUser = await other.createMember("admin", { email: customer.email });
  const ownInvoice = await uploadInvoice(admin, job.id, { number: "1" });
  const neighbourInvoice = await uploadInvoice(admin, (await organisation.createJob()).id, { number: "2" });
  await uploadInvoice(other.admin, (await other.createJob()).id, { number: "3" });
  expect(await listNumbers(customer)).toEqual(["1"]);
  expect(await listNumbers(sameUser)).toEqual(["3"]);
  expect(await getPdfStatus(sameUser, ownInvoice)).toBe(404);
  expect(await getPdfStatus(customer, neighbourInvoice)).toBe(404);
});

test("a number is used once, and is free again after its invoice is removed", async () => {
  const invoice = await uploadInvoice(admin, job.id, { number: "1042" });
  await expect(uploadInvoice(admin, job.id, { number: "1042" })).rejects.toThrow("invoice_number_taken");
  await admin.call(invoiceRoutes.deleteInvoice, { params: { id: invoice.id } });
  expect(await getPdfStatus(customer, invoice)).toBe(404);
  await uploadInvoice(admin, job.id, { number: "1042" });
  expect(await listNumbers(customer)).toEqual(["1042"]);
});
