import { randomUUID } from "node:crypto";
import { fileRoutes } from "@crewpost/core/files/routes";
import { setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import { drawPdf } from "@crewpost/dev/files/drawPdf";
import { drawPhoto } from "@crewpost/dev/files/drawPhoto";
import { uploadFile, uploadPhoto } from "@crewpost/dev/files/uploadFiles";
import { deleteOwnerlessFilesTask } from "@crewpost/server/features/files/tasks";
import { hashSha256 } from "@crewpost/server/shared/authorization/secrets";
import sharp from "sharp";
import { beforeAll, expect, test } from "vitest";
import { drawSidewaysPhoto, inspectImage } from "../support/images";
import { buildSection, publishSections } from "../support/instructions";
import { registerTestServer } from "../support/registerTestServer";

const server = registerTestServer({ now: "2027-01-12T18:00:00Z" });

let organisation, admin;
beforeAll(async () => {
  organisation = await setUpOrganisation(server);
  admin = organisation.admin;
});

const sendUpload = (body, id = randomUUID()) => admin.send(fileRoutes.uploadFile, { params: { id }, body });
const createImage = (width, height) => sharp({ create: { width, height, channels: 3, background: "red" } });
const truncateFile = (content) => content.subarray(0, content.length / 2);

async function attachToNewJob(photoId) {
  const job = await organisation.createJob();
  return publishSections(admin, job.id, [buildSection("Alarm", { photoIds: [photoId] })]);
}

test("a 4032×3024 JPEG with EXIF orientation 6 is stored upright at 1200×1600, with a thumbnail and no EXIF", async () => {
  const params = { id: await uploadFile(admin, await drawSidewaysPhoto()) };
  const expected = { format: "jpeg", hasExif: false, topRightColor: "red" };
  expect(await inspectImage(await admin.call(fileRoutes.getFile, { params }))).toEqual({
    ...expected,
    width: 1200,
    height: 1600
  });
  expect(await inspectImage(await admin.call(fileRoutes.getThumbnail, { params }))).toEqual({
    ...expected,
    width: 300,
    height: 400
  });
});

test("a PDF larger than one download chunk is returned byte for byte, and has no thumbnail", async () => {
  const pdf = Buffer.from(`%PDF-1.7\n${"0123456789".repeat(120_000)}\n%%EOF\n`);
  const params = { id: await uploadFile(admin, pdf) };
  const { headers, body } = await admin.send(fileRoutes.getFile, { params });
  expect([headers.get("content-type"), body.equals(pdf)]).toEqual(["application/pdf", true]);
  expect((await admin.send(fileRoutes.getThumbnail, { params })).status).toBe(404);
});

test("the same upload sent twice at once is stored once, and other content under its id is 409", async () => {
  const id = randomUUID();
  const photo = await drawPhoto("door");
  const results = await Promise.all([sendUpload(photo, id), sendUpload(photo, id)]);
  expect(results.map(({ status }) => status).sort()).toEqual([200, 201]);
  expect(await sendUpload(await drawPhoto("fullBin"), id)).toMatchObject({
    status: 409,
    body: { code: "id_conflict" }
  });
});

test.each([
  ["an empty body", 400, "unsupported_file", () => Buffer.alloc(0)],
  [
    "an SVG",
    400,
    "unsupported_file",
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')
  ],
  ["half a JPEG", 400, "invalid_image", () => drawPhoto().then(truncateFile)],
  ["half a PNG", 400, "invalid_image", () => createImage(900, 900).png().toBuffer().then(truncateFile)],
  ["half a PDF", 400, "invalid_pdf", () => drawPdf({ title: "Sheet", rows: [] }).then(truncateFile)],
  [
    "a JPEG of 81 megapixels",
    413,
    "image_too_large",
    () => createImage(9000, 9000).jpeg({ optimiseCoding: false }).toBuffer()
  ],
  [
    "a progressive JPEG of 16 megapixels",
    413,
    "image_too_large",
    () => createImage(4000, 4000).jpeg({ progressive: true }).toBuffer()
  ],
  ["a PNG 20,000 pixels wide", 413, "image_too_large", () => createImage(20_000, 1).png().toBuffer()]
])("%s is refused with %i %s", async (_name, status, code, createBody) => {
  expect(await sendUpload(await createBody())).toMatchObject({ status, body: { code } });
});

test("an admin can neither read nor attach another member's ownerless file", async () => {
  const id = await uploadPhoto(await organisation.createMember("employee"));
  expect((await admin.send(fileRoutes.getFile, { params: { id } })).status).toBe(404);
  await expect(attachToNewJob(id)).rejects.toThrow("file_missing");
});

test("a file cannot be attached to a second record, even by its uploader", async () => {
  const id = await uploadPhoto(admin);
  await attachToNewJob(id);
  await expect(attachToNewJob(id)).rejects.toThrow("file_missing");
});

test("a PDF cannot be attached as a photo", async () => {
  const id = await uploadFile(admin, await drawPdf({ title: "Sheet", rows: [] }));
  await expect(attachToNewJob(id)).rejects.toThrow("file_missing");
});

test("an ownerless file is deleted after 90 days, and an attached one never", async () => {
  const ids = [await uploadPhoto(admin), await uploadPhoto(admin)];
  await attachToNewJob(ids[0]);
  async function listIdsAfterCleanup(instant) {
    server.clock.setInstant(instant);
    await deleteOwnerlessFilesTask.run(server.dependencies);
    return server.db.selectFrom("files").select("id").where("id", "in", ids).execute();
  }
  expect(await listIdsAfterCleanup("2027-04-12T17:00:00Z")).toHaveLength(2);
  expect(await listIdsAfterCleanup("2027-04-12T19:00:00Z")).toEqual([{ id: ids[0] }]);
});

test("a member's 2,001st upload in an hour is refused, and other members are not limited", async () => {
  const { admin, createMember } = await setUpOrganisation(server);
  const uploader = await createMember("employee");
  await uploadPhoto(uploader);
  const key = `uploads-by-member:${hashSha256(uploader.id).toString("base64url")}`;
  await server.db.updateTable("rateLimits").set({ points: 1999 }).where("key", "=", key).execute();
  await uploadPhoto(uploader);
  await expect(uploadPhoto(uploader)).rejects.toThrow(/429.*allows 2000/);
  await uploadPhoto(admin);
});

test("a member's uploads without a record are limited to 500 MB, also when sent at once", async () => {
  const { admin, createMember } = await setUpOrganisation(server);
  const uploader = await createMember("employee");
  const body = Buffer.from(`%PDF-1.7\n${" ".repeat(900_000)}\n%%EOF\n`);
  const sendPdf = (id = randomUUID()) => uploader.send(fileRoutes.uploadFile, { params: { id }, body });
  const { id } = (await sendPdf()).body;
  // Each file counts 20 kB more than its size, so these count 497 MB and leave room for two more PDFs.
  await server.dependencies.database.pool.query(
    `insert into files (id, org_id, uploaded_by, uploaded_at, upload_hash, content_type, content)
    select gen_random_uuid(), org_id, uploaded_by, uploaded_at, '', content_type, ''
    from files, generate_series(1, 24850) where id = $1`,
    [id]
  );

  const results = await Promise.all([sendPdf(), sendPdf(), sendPdf(), sendPdf(), sendPdf()]);
  expect(results.map(({ status }) => status).sort()).toEqual([201, 201, 413, 413, 413]);
  await expect(uploadFile(uploader, body)).rejects.toThrow(/upload_quota_exceeded.*500000000 bytes/);
  expect((await sendPdf(id)).status).toBe(200);
  await uploadFile(admin, body);

  await server.db
    .updateTable("files")
    .set({ ownerType: "invoice", ownerId: id })
    .where("id", "=", id)
    .execute();
  expect((await sendPdf()).status).toBe(201);
});
