// Each workload is an endless generator that queues one write for each step, and notes what the server must store.
import { randomUUID } from "node:crypto";
import { buildSubmittedInspection, createInspectionDraft } from "@crewpost/core/inspections/inspectionDraft";
import { inspectionInputSchema } from "@crewpost/core/inspections/schemas";
import type { InspectionTemplate } from "@crewpost/core/inspectionTemplates/schemas";
import type { Job } from "@crewpost/core/jobs/schemas";
import { hashSignedContent } from "@crewpost/core/signatures/signing";
import type { TicketContent } from "@crewpost/core/tickets/schemas";
import { addDays } from "@crewpost/core/time/dates";
import { punchWrite } from "@crewpost/mobile/src/features/clock/api/punchWrite";
import { inspectionWrite } from "@crewpost/mobile/src/features/inspections/api/inspectionWrites";
import {
  requestCreateWrite,
  requestStatusWrite
} from "@crewpost/mobile/src/features/requests/api/requestWrites";
import {
  ticketCreateWrite,
  ticketEditWrite,
  ticketSignWrite
} from "@crewpost/mobile/src/features/tickets/api/ticketWrites";
import type { WriteDefinition } from "@crewpost/mobile/src/shared/offline/queuedWrite";
import type { SimulatedPhone } from "./createSimulatedPhone";

export interface WorkloadContext extends Pick<SimulatedPhone, "enqueueWrite"> {
  member: { id: string; name: string; role: "employee" };
  job: Job;
  /** Has two items. */
  template: InspectionTemplate;
  createWriteIdentity(): { id: string; deviceTime: string };
  /** Saves an image on the phone for the record `ownerId`, and returns its id. */
  saveImage(kind: "photo" | "signature", ownerId: string): Promise<string>;
  /** A later call with the same key replaces the expectation. */
  expectRecord(key: string, time: string | null, content: string): void;
}

async function* recordPunches({
  job,
  enqueueWrite,
  createWriteIdentity,
  expectRecord
}: WorkloadContext): AsyncGenerator<void> {
  const position = { jobId: job.id, lat: job.lat, lng: job.lng, accuracyM: 10 };
  let inPunchId: string | undefined;
  while (true) {
    const { id, deviceTime: at } = createWriteIdentity();
    const type = inPunchId ? "out" : "in";
    expectRecord(`punch ${id}`, at, `${type} accepted`);
    yield enqueueWrite(punchWrite, { body: { ...position, id, type, at, inPunchId } }, { metadata: { job } });
    inPunchId = inPunchId ? undefined : id;
  }
}

async function* workTickets(context: WorkloadContext): AsyncGenerator<void> {
  const { member, job, enqueueWrite, createWriteIdentity, saveImage, expectRecord } = context;
  const { id: jobId, name: jobName, timezone } = job;
  const title = "Carpet extraction";
  const author = { member, createdBy: member.id, createdByName: member.name };
  const options = { metadata: { ...author, title, jobName, timezone, tasks: [], lines: [] } };
  while (true) {
    const { id, deviceTime } = createWriteIdentity();
    const lines = [{ id: randomUUID(), desc: "Labor", qty: "1.5", rate: "37.50" }];
    const photos = [await saveImage("photo", id)];
    let content: TicketContent = { title, notes: "", billable: true, tasks: [], lines, photos };
    expectRecord(`ticket ${id}`, deviceTime, "");
    yield enqueueWrite(ticketCreateWrite, { body: { ...content, id, jobId, deviceTime } }, options);

    // Every edit replaces the notes, so one that is applied twice or out of order leaves the wrong text.
    for (const action of ["start", undefined, "complete"] as const) {
      const edit = createWriteIdentity();
      const notes = `Edit ${edit.id}`;
      const task = { id: edit.id, text: "Extract", done: true };
      const addedPhotos = action ? [] : [await saveImage("photo", id)];
      content = {
        ...content,
        notes,
        tasks: [...content.tasks, task],
        photos: [...content.photos, ...addedPhotos]
      };
      expectRecord(`ticket ${id}`, deviceTime, notes);
      expectRecord(`task ${task.id}`, null, id);
      if (action === "complete") expectRecord(`completion ${id}`, edit.deviceTime, "56.25");
      const body = { ...edit, action, notes, addedPhotos, tasks: { added: [task] } };
      yield enqueueWrite(ticketEditWrite, { params: { id }, body }, options);
    }

    const signature = {
      ...createWriteIdentity(),
      fileId: await saveImage("signature", id),
      contentHash: hashSignedContent({ ...content, id, jobId }),
      signerName: "Sam Lee"
    };
    expectRecord(`signature ${signature.id}`, signature.deviceTime, id);
    yield enqueueWrite(ticketSignWrite, { params: { id }, body: signature }, options);
  }
}

async function* submitRequests(context: WorkloadContext): AsyncGenerator<void> {
  const { member, job, enqueueWrite, createWriteIdentity, saveImage, expectRecord } = context;
  const fields = { jobId: job.id, kind: "supplies", description: "Hand towels" } as const;
  const options = {
    metadata: { ...fields, member, jobName: job.name, timezone: job.timezone, customerAccountId: null }
  };
  while (true) {
    const { id, deviceTime } = createWriteIdentity();
    const photos = [await saveImage("photo", id)];
    expectRecord(`request ${id} submitted`, deviceTime, fields.description);
    const request = { ...fields, id, deviceTime, photos, neededBy: addDays(deviceTime, 1) };
    yield enqueueWrite(requestCreateWrite, { body: request }, options);

    for (const status of ["acknowledged", "completed"] as const) {
      const body = { ...createWriteIdentity(), status };
      expectRecord(`request ${id} ${status}`, body.deviceTime, fields.description);
      yield enqueueWrite(requestStatusWrite, { params: { id }, body }, options);
    }
  }
}

async function* submitInspections(context: WorkloadContext): AsyncGenerator<void> {
  const { member, job, template, enqueueWrite, createWriteIdentity, saveImage, expectRecord } = context;
  const fields = { jobId: job.id, templateId: template.id, templateVersion: template.version };
  while (true) {
    const { id, deviceTime } = createWriteIdentity();
    const photo = await saveImage("photo", id);
    const scores = template.items.map(({ id: itemId }, index) =>
      index === 0 ? { itemId, score: 2, photo } : { itemId, score: 5 }
    );
    const body = inspectionInputSchema.parse({ ...fields, id, deviceTime, scores });
    const inspection = buildSubmittedInspection(createInspectionDraft(id, job, template), body, member);
    expectRecord(`inspection ${id}`, deviceTime, "70");
    expectRecord(`deficiency ${id}`, null, "2");
    yield enqueueWrite(inspectionWrite, { body }, { metadata: { inspection } });
  }
}

export const workloads = [recordPunches, workTickets, submitRequests, submitInspections];

export const workloadWrites: readonly WriteDefinition[] = [
  punchWrite,
  ticketCreateWrite,
  ticketEditWrite,
  ticketSignWrite,
  requestCreateWrite,
  requestStatusWrite,
  inspectionWrite
];
