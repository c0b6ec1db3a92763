import { serializeCanonically } from "../values/text";
import type { InstructionSection, SectionFields, SiteInstructions } from "./schemas";

/** Stamps the new and edited sections with `version`. A section that only moved keeps its stamp. */
export function stampSections(
  sections: readonly SectionFields[],
  previousSections: readonly InstructionSection[],
  version: number
): InstructionSection[] {
  const versionsByContent = new Map(
    previousSections.map(({ changedInVersion, ...fields }) => [
      serializeCanonically(fields),
      changedInVersion
    ])
  );
  return sections.map((fields) => ({
    ...fields,
    changedInVersion: versionsByContent.get(serializeCanonically(fields)) ?? version
  }));
}

export function listSectionFileIds(sections: readonly SectionFields[]): string[] {
  return sections.flatMap(({ photoIds, attachments }) => [
    ...photoIds,
    ...attachments.map(({ fileId }) => fileId)
  ]);
}

export function needsAcknowledgement({ version, acknowledgedVersion, latest }: SiteInstructions): boolean {
  return acknowledgedVersion < version && !!latest?.sections.length;
}
