import { randomUUID } from "node:crypto";
import { instructionRoutes } from "@crewpost/core/instructions/routes";
import type { SectionFields } from "@crewpost/core/instructions/schemas";
import { addMilliseconds, dayMs, hourMs } from "@crewpost/core/time/durations";
import type { Actor } from "../api/setUpOrganisation";
import { drawPdf } from "../files/drawPdf";
import { uploadFile, uploadPhoto } from "../files/uploadFiles";
import type { DemoSiteKey } from "./demoDirectory";
import { demoInstructions, type DemoSection, towerRevision } from "./demoInstructions";
import type { Demo } from "./seedOrganisation";

async function uploadSection(
  admin: Actor,
  { scenes = [], pdfs = [], ...text }: DemoSection
): Promise<SectionFields> {
  const photoIds = await Promise.all(scenes.map((scene) => uploadPhoto(admin, scene)));
  const attachments = await Promise.all(
    pdfs.map(async (pdf) => ({ name: pdf.title, fileId: await uploadFile(admin, await drawPdf(pdf)) }))
  );
  return { id: randomUUID(), ...text, photoIds, attachments };
}

/** Everyone has read the first versions. The test logins have yet to read the tower's second. */
export async function seedInstructions({ server, now, admin, supervisor, crew, jobs }: Demo): Promise<void> {
  async function publishVersion(
    jobId: string,
    body: { baseVersion: number; sections: SectionFields[]; changeNote?: string },
    readers: Actor[],
    ageDays: number
  ): Promise<void> {
    const params = { jobId };
    const publishedAt = addMilliseconds(now, -ageDays * dayMs);
    server.clock.setInstant(publishedAt);
    const { version } = await admin.call(instructionRoutes.publishInstructions, {
      params,
      body: { id: randomUUID(), ...body }
    });
    server.clock.setInstant(now);
    for (const [index, reader] of readers.entries()) {
      const deviceTime = addMilliseconds(publishedAt, (index + 1) * 3.3 * hourMs);
      await reader.call(instructionRoutes.acknowledgeInstructions, {
        params,
        body: { id: randomUUID(), version, deviceTime }
      });
    }
  }

  for (const [siteKey, demoSections] of Object.entries(demoInstructions) as [DemoSiteKey, DemoSection[]][]) {
    const jobId = jobs[siteKey].id;
    const siteCrew = crew.filter(({ assignment }) => assignment.sites.includes(siteKey));
    const sections = await Promise.all(demoSections.map((section) => uploadSection(admin, section)));
    await publishVersion(jobId, { baseVersion: 0, sections }, [supervisor, ...siteCrew], 20);
    if (siteKey !== "tower") continue;
    const { changeNote, section } = towerRevision;
    await publishVersion(
      jobId,
      { baseVersion: 1, changeNote, sections: [await uploadSection(admin, section), ...sections] },
      [supervisor, ...siteCrew.filter(({ assignment }) => !assignment.email)],
      1
    );
  }
}
