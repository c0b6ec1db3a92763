import { randomUUID } from "node:crypto";
import { instructionRoutes } from "@crewpost/core/instructions/routes";

export function buildSection(title: string, fields = {}) {
  return { id: randomUUID(), title, body: "Lock every door.", ...fields };
}

/** Publishes `sections` as the job's next version, and returns that version's id. */
export async function publishSections(admin, jobId: string, sections, changeNote?: string) {
  const params = { jobId };
  const id = randomUUID();
  const { version: baseVersion } = await admin.call(instructionRoutes.getInstructions, { params });
  await admin.call(instructionRoutes.publishInstructions, {
    params,
    body: { id, baseVersion, sections, changeNote }
  });
  return id;
}
