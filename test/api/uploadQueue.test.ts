import { randomBytes, randomUUID } from "node:crypto";
import { clockRoutes } from "@crewpost/core/clock/routes";
import { fileRoutes } from "@crewpost/core/files/routes";
import { buildScoredItems, getInspectionSignedContent } from "@crewpost/core/inspections/inspectionRules";
import { inspectionRoutes } from "@crewpost/core/inspections/routes";
import { inspectionTemplateRoutes } from "@crewpost/core/inspectionTemplates/routes";
import { hashSignedContent } from "@crewpost/core/signatures/signing";
import { surveyRoutes } from "@crewpost/core/surveys/routes";
import { getSurveyResponseSignedContent } from "@crewpost/core/surveys/surveyRules";
import { ticketRoutes } from "@crewpost/core/tickets/routes";
import { getTicketSignedContent } from "@crewpost/core/tickets/ticketChanges";
import { createWorkInputBuilder } from "@crewpost/dev/api/createWorkInputBuilder";
import { setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import { buildResponseBody, createSurvey } from "@crewpost/dev/api/surveyActions";
import { drawSignature } from "@crewpost/dev/files/drawSignature";
import { createSimulatedPhone } from "@crewpost/dev/simulation/createSimulatedPhone";
import { punchWrite } from "@crewpost/mobile/src/features/clock/api/punchWrite";
import {
  inspectionReducers,
  inspectionWrite
} from "@crewpost/mobile/src/features/inspections/api/inspectionWrites";
import { signatureWrites } from "@crewpost/mobile/src/features/inspections/api/signatureWrites";
import { responseSignatureWrite } from "@crewpost/mobile/src/features/surveys/api/responseWrites";
import { ticketEditWrite, ticketSignWrite } from "@crewpost/mobile/src/features/tickets/api/ticketWrites";
import { createUploadQueue } from "@crewpost/mobile/src/shared/files/createUploadQueue";
import { applyQueuedWrites } from "@crewpost/mobile/src/shared/offline/queueReducers";
import sharp from "sharp";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { registerTestServer } from "../support/registerTestServer";

const server = registerTestServer({ now: "2027-01-12T18:00:00Z" });
const deviceTime = "2027-01-12T17:00:00Z";
/** Noise of this size compresses to about 400 kB. */
const photo = await sharp(randomBytes(900 * 720 * 3), { raw: { width: 900, height: 720, channels: 3 } })
  .jpeg()
  .toBuffer();

let organisation, admin, job, template, phone;
beforeEach(async () => {
  organisation = await setUpOrganisation(server);
  admin = organisation.admin;
  job = await organisation.createJob();
  const items = Array.from({ length: 10 }, (_value, index) => ({
    id: randomUUID(),
    area: "Lobby",
    text: `Item ${index}`
  }));
  template = await admin.call(inspectionTemplateRoutes.createTemplate, {
    body: { id: randomUUID(), name: "Nightly", items }
  });
  phone = createSimulatedPhone(server.url, admin, [
    punchWrite,
    inspectionWrite,
    ...Object.values(signatureWrites),
    ticketEditWrite,
    ticketSignWrite
  ]);
  phone.interceptRequest = () => Promise.reject(new Error("the network is unreachable"));
  await phone.startApp();
});
afterEach(() => {
  phone.stopApp();
  vi.useRealTimers();
});

async function savePhoto() {
  const id = randomUUID();
  await phone.fileStores.unsent.writeFile(id, { contentType: "image/jpeg", content: photo });
  return id;
}

async function enqueueInspection(photoCount) {
  const scores = await Promise.all(
    template.items
      .slice(0, photoCount)
      .map(async ({ id }) => ({ itemId: id, score: 4, photo: await savePhoto() }))
  );
  const body = {
    id: randomUUID(),
    jobId: job.id,
    templateId: template.id,
    templateVersion: 1,
    scores,
    deviceTime
  };
  const inspection = { ...body, notes: null, scores: buildScoredItems(template.items, scores) };
  await phone.enqueueWrite(inspectionWrite, { body }, { metadata: { inspection } });
  return inspection;
}

/** Returns the list to which the resource name of each answered request is appended. */
async function restartOnline(beforeRequest = async (_resourceName) => {}) {
  const resourceNames = [];
  phone.stopApp();
  phone.interceptRequest = async (config, sendRequest) => {
    const resourceName = config.url.split("/")[3];
    await beforeRequest(resourceName);
    return sendRequest().finally(() => resourceNames.push(resourceName));
  };
  await phone.startApp();
  return resourceNames;
}

const waitForEmptyQueue = () => expect.poll(() => phone.listWrites().length, { timeout: 240_000 }).toBe(0);
const listUnsentIds = () => phone.fileStores.unsent.listKeys();

test(
  "a punch queued after 12 inspections with 10 photos of 400 kB each arrives first, and all 120 photos arrive",
  { timeout: 300_000 },
  async () => {
    expect(photo.length).toBeGreaterThan(400_000);
    for (let index = 0; index < 12; index++) await enqueueInspection(10);
    await phone.enqueueWrite(punchWrite, {
      body: { id: randomUUID(), jobId: job.id, type: "in", at: deviceTime }
    });
    const resourceNames = await restartOnline();
    await waitForEmptyQueue();

    expect([resourceNames[0], resourceNames.length]).toEqual(["punches", 133]);
    const files = server.db.selectFrom("files").select("id").where("orgId", "=", admin.orgId);
    expect(await files.where("ownerId", "is not", null).execute()).toHaveLength(120);
    expect(await listUnsentIds()).toEqual([]);
  }
);

test("a punch does not wait for a photo that is stuck in flight", async () => {
  await enqueueInspection(1);
  await restartOnline((name) => name === "files" && new Promise(() => {}));
  await phone.enqueueWrite(punchWrite, {
    body: { id: randomUUID(), jobId: job.id, type: "in", at: deviceTime }
  });
  await expect.poll(async () => (await admin.call(clockRoutes.getClockStatus)).punches).toHaveLength(1);
});

test("a photo that the server deleted before its record arrived is uploaded again on Retry", async () => {
  const { id, scores } = await enqueueInspection(1);
  await restartOnline(
    (name) =>
      name === "inspections" && server.db.deleteFrom("files").where("id", "=", scores[0].photo).execute()
  );
  await expect.poll(phone.listWrites).toMatchObject([{ refusal: { code: "file_missing" } }]);

  await restartOnline();
  await phone.uploadQueue.retryWrite(phone.listWrites()[0]);
  await waitForEmptyQueue();
  expect((await admin.call(inspectionRoutes.getInspection, { params: { id } })).scores[0]).toMatchObject(
    scores[0]
  );
});

describe("dropping a file that the phone has lost", () => {
  const getRecord = (route, { id }) => admin.call(route, { params: { id } });
  const getImageWidth = async (id) =>
    (await sharp((await admin.send(fileRoutes.getFile, { params: { id } })).body).metadata()).width;

  async function enqueueSignature(definition, signedContent) {
    const fileId = randomUUID();
    const content = await drawSignature("Cleo");
    await phone.fileStores.unsent.writeFile(fileId, { contentType: "image/png", content });
    const contentHash = hashSignedContent(signedContent);
    await phone.enqueueWrite(definition, {
      params: { id: signedContent.id },
      body: { id: randomUUID(), fileId, contentHash, deviceTime, signerName: "Cleo" }
    });
    return fileId;
  }

  async function loseAndDropFile(id, beforeRequest?) {
    await phone.fileStores.unsent.deleteFiles([id]);
    await restartOnline(beforeRequest);
    await expect.poll(() => phone.listWrites().find(({ refusal }) => refusal)?.id).toBe(id);
    await phone.uploadQueue.dropFile(id);
  }

  test("keeps both signatures of an inspection, with a placeholder for that photo only", async () => {
    const inspection = await enqueueInspection(2);
    for (const definition of Object.values(signatureWrites))
      await enqueueSignature(definition, getInspectionSignedContent(inspection));
    await loseAndDropFile(inspection.scores[0].photo);
    await waitForEmptyQueue();

    const { scores, status, isSignedOff } = await getRecord(inspectionRoutes.getInspection, inspection);
    expect([status, isSignedOff]).toEqual(["signed", true]);
    expect([await getImageWidth(scores[0].photo), await getImageWidth(scores[1].photo)]).toEqual([200, 900]);
  });

  test("keeps the signature of a ticket, and a photo that the server already has", async () => {
    const { buildTicket, buildEdit } = createWorkInputBuilder(server);
    const ticket = await admin.call(ticketRoutes.createTicket, buildTicket(job.id));
    const photos = [await savePhoto()];
    await admin.call(fileRoutes.uploadFile, { params: { id: photos[0] }, body: photo });
    await phone.enqueueWrite(
      ticketEditWrite,
      buildEdit(ticket.id, { addedPhotos: photos, action: "complete" })
    );
    await enqueueSignature(ticketSignWrite, getTicketSignedContent({ ...ticket, photos }));
    await loseAndDropFile(photos[0]);
    await waitForEmptyQueue();

    expect(await getRecord(ticketRoutes.getTicket, ticket)).toMatchObject({ status: "signed", photos });
    expect(await getImageWidth(photos[0])).toBe(900);
  });

  test("removes the photo from an unsigned inspection, which can then be signed while it is still queued", async () => {
    const { id, scores } = await enqueueInspection(1);
    await loseAndDropFile(scores[0].photo, () => new Promise(() => {}));
    const route = inspectionRoutes.getInspection;
    const queued = applyQueuedWrites(
      inspectionReducers,
      route,
      { params: { id } },
      undefined,
      phone.listWrites()
    );
    await enqueueSignature(signatureWrites.signature, getInspectionSignedContent(queued));
    await restartOnline();

    await expect.poll(async () => (await admin.send(route, { params: { id } })).body.status).toBe("signed");
    expect((await getRecord(route, { id })).scores[0].photo).toBeNull();
  });

  test("lets a survey response whose signature it was be signed again", async () => {
    const customer = await organisation.createMember("customer", {
      customerAccountId: job.customerAccountId
    });
    const survey = await createSurvey(admin, { jobIds: [job.id], requiresSignature: true });
    const response = await customer.call(surveyRoutes.submitSurveyResponse, {
      body: buildResponseBody(survey, job.id, [4])
    });
    const signResponse = () =>
      enqueueSignature(responseSignatureWrite, getSurveyResponseSignedContent(response));
    phone = createSimulatedPhone(server.url, customer, [responseSignatureWrite]);
    await loseAndDropFile(await signResponse());
    const fileId = await signResponse();
    await expect
      .poll(() => getRecord(surveyRoutes.getSurveyResponse, response))
      .toMatchObject({ signature: { fileId } });
  });

  test("never passes the placeholder off as a signature", async () => {
    const inspection = await enqueueInspection(1);
    await loseAndDropFile(
      await enqueueSignature(signatureWrites.signature, getInspectionSignedContent(inspection))
    );
    await expect.poll(phone.listWrites).toMatchObject([{ refusal: { status: 400 } }]);
    expect((await getRecord(inspectionRoutes.getInspection, inspection)).status).toBe("submitted");
  });
});

test("discarding a record deletes its photos and uploads, and no others", async () => {
  await enqueueInspection(2);
  const discardedWrite = phone.listWrites().at(-1);
  const { id, scores } = await enqueueInspection(1);
  await phone.uploadQueue.discardWrite(discardedWrite);
  expect(phone.listWrites().map((write) => write.id)).toEqual([scores[0].photo, id]);
  expect(await listUnsentIds()).toEqual([scores[0].photo]);
});

test("after a month only a photo that no write or draft refers to is deleted", async () => {
  const { scores } = await enqueueInspection(1);
  const draftPhotoId = await savePhoto();
  await savePhoto();
  vi.setSystemTime(Date.now() + 30 * 86_400_000);
  await createUploadQueue({ ...phone, getDrafts: () => [{ photos: [draftPhotoId] }] }).deleteAbandonedFiles();
  expect(await listUnsentIds()).toEqual([scores[0].photo, draftPhotoId]);
});
