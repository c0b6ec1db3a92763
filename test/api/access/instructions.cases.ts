import { randomUUID } from "node:crypto";
import { fileRoutes } from "@crewpost/core/files/routes";
import { instructionRoutes } from "@crewpost/core/instructions/routes";
import { uploadPhoto } from "@crewpost/dev/files/uploadFiles";
import { buildSection, publishSections } from "../../support/instructions";
import { defineAccessCase } from "./accessCase";

const { getInstructions, listInstructionVersions, listInstructionReaders } = instructionRoutes;
const sections = [buildSection("Closing up")];

export default [
  ...[getInstructions, listInstructionVersions, listInstructionReaders].map((route) =>
    defineAccessCase(route, ({ supervisor, job }) => ({ actor: supervisor, params: { jobId: job.id } }))
  ),
  defineAccessCase(instructionRoutes.publishInstructions, ({ admin, job }) => ({
    actor: admin,
    params: { jobId: job.id },
    body: { id: randomUUID(), baseVersion: 0, sections }
  })),
  defineAccessCase(instructionRoutes.getInstructionVersion, async ({ admin, supervisor, job }) => ({
    actor: supervisor,
    params: { id: await publishSections(admin, job.id, sections) }
  })),
  defineAccessCase(instructionRoutes.acknowledgeInstructions, async ({ admin, employee, job }) => {
    await publishSections(admin, job.id, sections);
    const body = { id: randomUUID(), version: 1, deviceTime: "2027-01-12T18:00:00Z" };
    return { actor: employee, params: { jobId: job.id }, body };
  }),
  defineAccessCase(fileRoutes.getFile, async ({ admin, employee, job }) => {
    const id = await uploadPhoto(admin);
    await publishSections(admin, job.id, [buildSection("Alarm", { photoIds: [id] })]);
    return { actor: employee, params: { id } };
  })
];
