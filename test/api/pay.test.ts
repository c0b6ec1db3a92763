import { fileRoutes } from "@crewpost/core/files/routes";
import { payRoutes } from "@crewpost/core/pay/routes";
import { setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import { uploadInvoice, uploadPayDocument, uploadPdf } from "@crewpost/dev/api/uploadOfficeDocuments";
import { drawPdf } from "@crewpost/dev/files/drawPdf";
import { uploadFile, uploadPhoto } from "@crewpost/dev/files/uploadFiles";
import { beforeEach, expect, test } from "vitest";
import { registerTestServer } from "../support/registerTestServer";

const server = registerTestServer({ now: "2027-01-12T18:00:00Z" });
let organisation, admin, job, employee;

beforeEach(async () => {
  organisation = await setUpOrganisation(server);
  admin = organisation.admin;
  job = await organisation.createJob();
  employee = await organisation.createMember("employee", { name: "María Peña", jobIds: [job.id] });
});

const listPeriods = async (actor, query = {}) =>
  (await actor.call(payRoutes.listPayDocuments, { query })).items.map(({ period }) => period);
const getPdfStatus = async (actor, { id }) =>
  (await actor.send(payRoutes.getPayDocumentPdf, { params: { id } })).status;

test("an employee's pdfUrl serves the uploaded bytes, with their token only and never from a cache", async () => {
  const content = await drawPdf({ title: "Pay stub", rows: [["Net pay", "$1,204.10"]] });
  await uploadPayDocument(admin, employee.id, { fileId: await uploadFile(admin, content) });
  const url = server.url + (await employee.call(payRoutes.listPayDocuments)).items[0].pdfUrl;
  const response = await fetch(url, { headers: { authorization: `Bearer ${employee.token}` } });
  expect(Buffer.from(await response.arrayBuffer())).toEqual(content);
  expect(response.headers.get("cache-control")).toBe("no-store");
  expect((await fetch(url)).status).toBe(401);
});

test("documents are listed by kind, latest period first", async () => {
  for (const period of ["2026-12-27", "2025", "2027-01-10", "2026"])
    await uploadPayDocument(admin, employee.id, { period, kind: period.length === 4 ? "w2" : "paystub" });
  expect(await listPeriods(employee, { kind: "paystub" })).toEqual(["2027-01-10", "2026-12-27"]);
  expect(await listPeriods(employee, { kind: "w2" })).toEqual(["2026", "2025"]);
});

test("neither a colleague, a supervisor, an admin nor the uploader opens another person's document", async () => {
  const fileId = await uploadPdf(admin, "Pay stub");
  const document = await uploadPayDocument(admin, employee.id, { fileId });
  const others = ["employee", "supervisor", "admin"].map((role) =>
    organisation.createMember(role, { jobIds: [job.id] })
  );
  for (const actor of [admin, ...(await Promise.all(others))]) {
    expect(await listPeriods(actor)).toEqual([]);
    expect(await getPdfStatus(actor, document)).toBe(404);
    expect((await actor.send(fileRoutes.getFile, { params: { id: fileId } })).status).toBe(404);
  }
  await expect(uploadPayDocument(admin, admin.id, { fileId })).rejects.toThrow("file_missing");
  await expect(uploadPayDocument(admin, admin.id, { fileId, id: document.id })).rejects.toThrow(
    "id_conflict"
  );
  await expect(uploadInvoice(admin, job.id, { fileId, id: document.id })).rejects.toThrow("file_missing");
});

test("a user in two organisations reads each one's documents only through that membership", async () => {
  const other = await setUpOrganisation(server);
  const sameUser = await other.createMember("admin", { email: employee.email });
  const ownDocument = await uploadPayDocument(admin, employee.id);
  const adminDocument = await uploadPayDocument(admin, admin.id);
  await uploadPayDocument(other.admin, sameUser.id, { period: "2027-01-03" });
  expect(await listPeriods(employee)).toEqual(["2027-01-10"]);
  expect(await listPeriods(sameUser)).toEqual(["2027-01-03"]);
  expect((await sameUser.call(payRoutes.listPayUploads)).items).toHaveLength(1);
  expect(await getPdfStatus(sameUser, ownDocument)).toBe(404);
  expect(await getPdfStatus(sameUser, adminDocument)).toBe(404);
  expect(await getPdfStatus(employee, adminDocument)).toBe(404);
});

test("removing a wrong upload deletes its file, and both changes are audited", async () => {
  const fileId = await uploadPdf(admin, "Pay stub");
  await uploadPayDocument(admin, employee.id, { fileId, fileName: "0413.pdf" });
  const [{ id }] = (await admin.call(payRoutes.listPayUploads, { query: { search: "pena" } })).items;
  await admin.call(payRoutes.deletePayDocument, { params: { id } });
  expect(await getPdfStatus(employee, { id })).toBe(404);
  expect(await server.db.selectFrom("files").select("id").where("id", "=", fileId).execute()).toEqual([]);
  const events = await server.db
    .selectFrom("auditEvents")
    .selectAll()
    .where("subjectId", "=", id)
    .orderBy("action")
    .execute();
  const event = { actorId: admin.id, details: { employeeId: employee.id, fileName: "0413.pdf" } };
  expect(events).toMatchObject([
    { ...event, action: "payDocument.created" },
    { ...event, action: "payDocument.deleted" }
  ]);
});

test("the same file is refused for the same period, and a second stub is not", async () => {
  const content = await drawPdf({ title: "Pay stub", rows: [["Net pay", "$1"]] });
  const uploadContent = async () =>
    uploadPayDocument(admin, employee.id, { fileId: await uploadFile(admin, content) });
  await uploadContent();
  await expect(uploadContent()).rejects.toThrow("pay_document_exists");
  await uploadPayDocument(admin, employee.id);
  expect(await listPeriods(employee)).toEqual(["2027-01-10", "2027-01-10"]);
});

test("an image, or a period of the wrong form, is refused", async () => {
  await expect(uploadPayDocument(admin, employee.id, { fileId: await uploadPhoto(admin) })).rejects.toThrow(
    "409"
  );
  await expect(uploadPayDocument(admin, employee.id, { kind: "w2" })).rejects.toThrow("invalid_tax_year");
  await expect(uploadPayDocument(admin, employee.id, { period: "2026" })).rejects.toThrow("invalid_date");
});

test("balances are exact, and hidden from a supervisor of the same job", async () => {
  const params = { employeeId: employee.id };
  expect((await employee.call(payRoutes.getBalance, { params })).balance).toBeNull();
  await admin.call(payRoutes.setBalance, {
    params,
    body: { ptoHours: "46,5", sickHours: "-2", asOf: "2027-01-10" }
  });
  const { balance } = await employee.call(payRoutes.getBalance, { params });
  expect(balance).toEqual({ ...params, ptoHours: "46.5", sickHours: "-2", asOf: "2027-01-10" });
  const supervisor = await organisation.createMember("supervisor", { jobIds: [job.id] });
  expect((await supervisor.send(payRoutes.getBalance, { params })).status).toBe(404);
});
