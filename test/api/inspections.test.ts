import { randomUUID } from "node:crypto";
import { inspectionRoutes } from "@crewpost/core/inspections/routes";
import { jobRoutes } from "@crewpost/core/jobs/routes";
import {
  buildInspectionBody,
  createTemplate,
  generateTemplateItems,
  listInspectionDeficiencies,
  prepareSignature
} from "@crewpost/dev/api/inspectionActions";
import { setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import { drawBlankImage } from "@crewpost/dev/files/drawSignature";
import { uploadFile, uploadPhoto } from "@crewpost/dev/files/uploadFiles";
import { getDocument } from "pdfjs-dist/legacy/build/pdf.mjs";
import { beforeEach, describe, expect, test } from "vitest";
import { registerTestServer } from "../support/registerTestServer";
import { setUpInspectionSite } from "../support/setUpInspectionSite";

const server = registerTestServer({ now: "2027-01-13T01:30:00Z" });
let site;
beforeEach(async () => {
  site = await setUpInspectionSite(server, await setUpOrganisation(server));
});

const sendInspection = (body) => site.supervisor.send(inspectionRoutes.createInspection, { body });
const sendScores = (scores, fields?) => sendInspection(buildInspectionBody(site.buildFields(scores, fields)));
const getInspection = (actor, { id }) => actor.call(inspectionRoutes.getInspection, { params: { id } });
const sendSignature = async (actor, inspection) =>
  actor.send(inspectionRoutes.signInspection, await prepareSignature(actor, inspection));
const sendSignOff = async (actor, inspection, signerName?) =>
  actor.send(inspectionRoutes.signOffInspection, await prepareSignature(actor, inspection, signerName));

describe("submitting", () => {
  test("5, 2 and N/A give 70% and one open deficiency, however often the request is repeated", async () => {
    const body = buildInspectionBody(site.buildFields([5, { score: 2, comment: "Streaks" }, null]));
    const results = await Promise.all([sendInspection(body), sendInspection(body)]);
    expect(results.map(({ status }) => status).sort()).toEqual([200, 201]);
    expect(results[0].body).toMatchObject({ ...body, overallPct: 70, status: "submitted" });
    expect(await listInspectionDeficiencies(site.customer, body)).toMatchObject([
      { itemText: "Item 2", comment: "Streaks", status: "open" }
    ]);
    expect((await sendInspection({ ...body, scores: body.scores.slice(0, 1) })).status).toBe(409);
  });

  test.each([
    ["all N/A", [null, null, null]],
    ["a score of 6", [6]],
    ["a fractional score", [2.5]],
    ["an item that is not in the template", [{ itemId: randomUUID(), score: 5 }]],
    ["a comment of 1,001 characters", [{ score: 5, comment: "x".repeat(1001) }]]
  ])("%s is refused", async (_name, scores) => {
    expect((await sendScores(scores)).status).toBe(400);
  });

  test("15 failed items can each have a photo beside the inspection's own 10, but not its 11th", async () => {
    const template = await createTemplate(site.admin, { items: generateTemplateItems(26) });
    const scores = await Promise.all(
      template.items.map(async (_, index) => ({
        score: index < 15 ? 0 : 4,
        photo: await uploadPhoto(site.supervisor)
      }))
    );
    expect((await sendScores(scores, { template })).body.fields).toEqual({
      scores: "too_many_inspection_photos"
    });
    const deficiencies = await site.createDeficiencies(scores.slice(0, 25), { template });
    expect(deficiencies.map(({ beforePhotoId }) => beforePhotoId)).toEqual(
      scores.slice(0, 15).map(({ photo }) => photo)
    );
  });

  test("a queued inspection keeps its time, and a future one gets the time of receipt", async () => {
    const submitAt = async (deviceTime) => (await site.submitScores([5], { deviceTime })).submittedAt;
    expect(await submitAt("2027-01-02T15:00:00Z")).toBe("2027-01-02T15:00:00.000Z");
    expect(await submitAt("2027-03-01T15:00:00Z")).toBe("2027-01-13T01:30:00.000Z");
  });

  test("a queued inspection's deficiency is found at that time, and due two days after its receipt", async () => {
    expect(await site.createDeficiencies([1], { deviceTime: "2027-01-02T15:00:00Z" })).toMatchObject([
      { dueDate: "2027-01-14", history: [{ kind: "created", at: "2027-01-02T15:00:00.000Z" }] }
    ]);
  });

  test("staff see whether the inspector was on site, and a customer gets nothing of their position", async () => {
    const inspection = await site.submitScores([5], { lat: 41.907, lng: -87.63, accuracyM: 20 });
    expect((await getInspection(site.admin, inspection)).location).toEqual({
      inGeofence: false,
      distanceMeters: 3002.3,
      flags: ["outside_geofence"]
    });
    expect(JSON.stringify(await getInspection(site.customer, inspection))).not.toMatch(
      /41\.907|3002\.3|geofence/i
    );
  });
});

describe("signing", () => {
  const countAwaiting = async (actor) =>
    (await actor.call(inspectionRoutes.listAwaitingSignature)).items.length;

  test("an inspection waits for its inspector, then for the customer, who is notified", async () => {
    const { supervisor, customer } = site;
    const inspection = await site.submitScores([5]);
    expect([await countAwaiting(supervisor), await countAwaiting(customer)]).toEqual([1, 0]);
    expect((await sendSignOff(customer, inspection)).body.code).toBe("inspection_not_signed");
    expect((await sendSignature(site.admin, inspection)).body.code).toBe("not_the_inspector");

    expect((await sendSignature(supervisor, inspection)).body.status).toBe("signed");
    expect([await countAwaiting(supervisor), await countAwaiting(customer)]).toEqual([0, 1]);
    await expect
      .poll(() => server.pushGateway.sends)
      .toContainEqual(expect.objectContaining({ userIds: [customer.userId], body: "Test Tower: 100%" }));

    await sendSignOff(customer, inspection);
    expect(await countAwaiting(customer)).toBe(0);
    expect(await getInspection(customer, inspection)).toMatchObject({
      signature: {
        signerId: supervisor.id,
        signerName: "Sam Supervisor",
        signedAt: "2027-01-13T01:30:00.000Z"
      },
      signOff: { signerId: customer.id, collectedByName: null }
    });
  });

  test("a sign-off on the inspector's phone records the signer's name and the collector", async () => {
    const inspection = await site.submitScores([5]);
    await sendSignature(site.supervisor, inspection);
    expect((await sendSignOff(site.supervisor, inspection)).body.fields).toEqual({ signerName: "required" });
    await sendSignOff(site.supervisor, inspection, "Andrés Muñoz");
    expect((await sendSignOff(site.customer, inspection)).body.code).toBe("inspection_already_signed_off");
    expect((await getInspection(site.customer, inspection)).signOff).toMatchObject({
      signerId: null,
      signerName: "Andrés Muñoz",
      collectedByName: "Sam Supervisor"
    });
  });

  test("a customer's own inspection takes one of two simultaneous signatures, and no sign-off", async () => {
    const inspection = await site.submitScores([5], { actor: site.customer });
    const results = await Promise.all([
      sendSignature(site.customer, inspection),
      sendSignature(site.customer, inspection)
    ]);
    expect(results.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect(await countAwaiting(site.customer)).toBe(0);
    expect((await sendSignOff(site.customer, inspection)).body.code).toBe("inspection_by_customer");
  });

  test.each(["white", "transparent"])(
    "an all-%s signature is refused and the status does not change",
    async (fill) => {
      const inspection = await site.submitScores([5]);
      const { params, body } = await prepareSignature(site.supervisor, inspection);
      const fileId = await uploadFile(site.supervisor, await drawBlankImage(fill));
      const result = await site.supervisor.send(inspectionRoutes.signInspection, {
        params,
        body: { ...body, fileId }
      });
      expect(result.body.code).toBe("blank_signature");
      expect(await getInspection(site.supervisor, inspection)).toMatchObject({
        status: "submitted",
        signature: null
      });
    }
  );

  test("a signature over other scores than the stored ones is refused", async () => {
    const inspection = await site.submitScores([1]);
    const altered = { ...inspection, scores: inspection.scores.map((item) => ({ ...item, score: 5 })) };
    expect((await sendSignature(site.supervisor, altered)).body.code).toBe("signed_content_changed");
  });
});

describe("results", () => {
  test("cover the period by local date, with the weakest area first and the current deficiency counts", async () => {
    const template = await createTemplate(site.admin, { items: generateTemplateItems(4, 2) });
    await site.submitScores([0, 5, 5, 5], { template, deviceTime: "2026-11-01T18:00:00Z" });
    server.clock.setInstant("2027-01-05T03:00:00Z");
    await site.submitScores([5, 5, 2, 4], { template });
    server.clock.setInstant("2027-01-13T01:30:00Z");
    await site.submitScores([5, 4, 3, null], { template });
    await site.submitScores([5, 5, 5, 5], { template });

    expect(
      await site.customer.call(inspectionRoutes.getJobResults, {
        params: { jobId: site.job.id },
        query: { periodDays: 30 }
      })
    ).toMatchObject({
      averagePct: 86.67,
      inspectionCount: 3,
      trend: [
        { date: "2027-01-04", pct: 80 },
        { date: "2027-01-12", pct: 90 }
      ],
      areas: [
        { area: "Area 2", pct: 76 },
        { area: "Area 1", pct: 96.67 }
      ],
      openCount: 2,
      overdueCount: 1
    });
  });

  test.each([
    ["highest", [100, 60, 0, null]],
    ["lowest", [0, 60, 100, null]]
  ])("jobs are ranked %s first across pages, with uninspected ones last", async (order, expectedPcts) => {
    for (const score of [3, 0, 5])
      await site.submitScores([score], { actor: site.admin, jobId: (await site.createJob()).id });
    const pcts = [];
    let cursor;
    do {
      const page = await site.admin.call(inspectionRoutes.listJobRanking, {
        query: { order, cursor, limit: 1 }
      });
      pcts.push(page.items[0].averagePct);
      cursor = page.nextCursor;
    } while (cursor);
    expect(pcts).toEqual(expectedPcts);
  });
});

describe("the report", () => {
  async function readReportText({ id }, language, actor = site.customer) {
    const { body } = await actor.send(inspectionRoutes.getReport, {
      params: { id },
      query: { language }
    });
    const document = await getDocument({ data: new Uint8Array(body) }).promise;
    const lines = [];
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++)
      lines.push(
        ...(await (await document.getPage(pageNumber)).getTextContent()).items.map(({ str }) => str)
      );
    return lines.join(" ").replace(/\s+/g, " ");
  }

  test.each([
    [
      "en",
      [
        "Inspection report",
        "Jan 12, 2027, 7:30 PM",
        "Resolved",
        "Before",
        "After",
        "Collected by Sam Supervisor"
      ]
    ],
    [
      "es",
      [
        "Informe de inspección",
        "Puntaje por área",
        "Resuelta",
        "Antes",
        "Después",
        "Recogida por Sam Supervisor"
      ]
    ]
  ])("in %s holds the scores, comments, resolution and signatures", async (language, expectedLabels) => {
    const { supervisor } = site;
    const inspection = await site.submitScores([
      5,
      { score: 2, comment: "¿Baño sucio? <b>(sí)</b>", photo: await uploadPhoto(supervisor) }
    ]);
    const [deficiency] = await listInspectionDeficiencies(supervisor, inspection);
    await site.sendStatus(supervisor, deficiency, "resolved", {
      note: "Mopped twice",
      photoIds: [await uploadPhoto(supervisor)]
    });
    await sendSignature(supervisor, inspection);
    await sendSignOff(supervisor, inspection, "Łucja Nguyễn");

    const text = await readReportText(inspection, language);
    for (const expectedText of [
      ...expectedLabels,
      "70%",
      "¿Baño sucio? <b>(sí)</b>",
      "Mopped twice",
      "Łucja Nguyễn"
    ])
      expect(text).toContain(expectedText);
  });

  test("prints emoji, Chinese, Japanese and Korean as text", async () => {
    const comment = "Bien 👍🏽🧹 地板很干净 きれいです 깨끗합니다";
    const text = await readReportText(await site.submitScores([{ score: 5, comment }]), "en");
    expect(text.replaceAll(" ", "")).toContain("Bien👍🏽🧹地板很干净きれいです깨끗합니다");
  });

  test("names the customer of its time after the job has passed to another", async () => {
    const { admin, job } = site;
    const inspection = await site.submitScores([5]);
    const { id: customerAccountId } = await site.createCustomerAccount("Next Owner");
    await admin.call(jobRoutes.updateJob, { params: { id: job.id }, body: { ...job, customerAccountId } });
    expect(await readReportText(inspection, "en", admin)).toContain("Test Customer");
  });

  test("loses no word of comments that run across pages", async () => {
    const template = await createTemplate(site.admin, { items: generateTemplateItems(10) });
    const inspection = await site.submitScores(
      Array(10).fill({ score: 4, comment: "smudge\n".repeat(100) }),
      { template }
    );
    expect((await readReportText(inspection, "en")).match(/smudge/g)).toHaveLength(1000);
  });
});
