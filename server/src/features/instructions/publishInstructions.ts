import { isDeepStrictEqual } from "node:util";
import { HttpError } from "@crewpost/core/api/errors";
import { instructionTopic } from "@crewpost/core/instructions/routes";
import type { InstructionInput, InstructionStatus } from "@crewpost/core/instructions/schemas";
import { stampSections } from "@crewpost/core/instructions/versioning";
import { attachFiles } from "../../shared/files/fileOwners";
import type { MemberContext } from "../../shared/http/bindRoute";
import { recordAcknowledgement } from "./acknowledgements";
import { getInstructions } from "./instructionQueries";

export async function publishInstructions(
  context: MemberContext,
  jobId: string,
  { id, baseVersion, changeNote, sections: sectionFields }: InstructionInput
): Promise<InstructionStatus> {
  const { db, member, now } = context;
  const previous = await getInstructions(context, jobId);
  const previousSections = previous.latest?.sections ?? [];
  const version = previous.version + 1;
  const sections = stampSections(sectionFields, previousSections, version);
  if (isDeepStrictEqual(sections, previousSections)) return previous;
  if (baseVersion !== previous.version) {
    throw new HttpError(
      409,
      "instructions_outdated",
      `baseVersion ${baseVersion} is not the latest version, ${previous.version}`
    );
  }

  const owner = { type: "instructions", id: jobId };
  const photoIds = sections.flatMap((section) => section.photoIds);
  const pdfIds = sections.flatMap((section) => section.attachments.map(({ fileId }) => fileId));
  await attachFiles(context, owner, photoIds);
  await attachFiles(context, owner, pdfIds, "application/pdf");
  await db
    .insertInto("instructionVersions")
    .values({
      id,
      orgId: member.orgId,
      jobId,
      version,
      sections: JSON.stringify(sections),
      changeNote,
      publishedBy: member.id,
      publishedAt: now
    })
    .execute();
  await recordAcknowledgement(context, jobId, { version, deviceTime: now });
  context.publishChange(instructionTopic, { jobId });
  return { jobId, version, acknowledgedVersion: version };
}
