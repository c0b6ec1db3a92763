import { randomUUID } from "node:crypto";
import type { RouteInput } from "@crewpost/core/api/route";
import { deficiencyRoutes } from "@crewpost/core/deficiencies/routes";
import type { Deficiency } from "@crewpost/core/deficiencies/schemas";
import { getInspectionSignedContent } from "@crewpost/core/inspections/inspectionRules";
import { inspectionRoutes } from "@crewpost/core/inspections/routes";
import type { Inspection, ItemScore } from "@crewpost/core/inspections/schemas";
import { inspectionTemplateRoutes } from "@crewpost/core/inspectionTemplates/routes";
import type {
  InspectionTemplate,
  TemplateFields,
  TemplateItem
} from "@crewpost/core/inspectionTemplates/schemas";
import { uploadSignature } from "../files/uploadFiles";
import type { Actor } from "./setUpOrganisation";

type InspectionBody = RouteInput<typeof inspectionRoutes.createInspection>["body"];

export interface InspectionFields extends Omit<
  InspectionBody,
  "id" | "templateId" | "templateVersion" | "scores"
> {
  template: InspectionTemplate;
  /** For the template's items in order: a score, or one with a comment or photo. */
  scores: (ItemScore["score"] | (Pick<ItemScore, "score"> & Partial<ItemScore>))[];
}

/** "Item 1" and onward, in "Area 1" and onward. */
export function generateTemplateItems(itemCount: number, itemsPerArea = 10): TemplateItem[] {
  return Array.from({ length: itemCount }, (_, index) => ({
    id: randomUUID(),
    area: `Area ${Math.floor(index / itemsPerArea) + 1}`,
    text: `Item ${index + 1}`
  }));
}

/** Defaults to three items, for all jobs. */
export function createTemplate(
  admin: Actor,
  fields: Partial<TemplateFields> = {}
): Promise<InspectionTemplate> {
  return admin.call(inspectionTemplateRoutes.createTemplate, {
    body: { id: randomUUID(), name: "Test Checklist", items: generateTemplateItems(3), ...fields }
  });
}

export function buildInspectionBody({ template, scores, ...fields }: InspectionFields): InspectionBody {
  return {
    ...fields,
    id: randomUUID(),
    templateId: template.id,
    templateVersion: template.version,
    scores: template.items.map(({ id: itemId }, index) => {
      const score = scores[index] ?? null;
      return score !== null && typeof score === "object" ? { itemId, ...score } : { itemId, score };
    })
  };
}

export function submitInspection(actor: Actor, fields: InspectionFields): Promise<Inspection> {
  return actor.call(inspectionRoutes.createInspection, { body: buildInspectionBody(fields) });
}

/** Uploads a signature, and returns the input for either of an inspection's sign routes. */
export async function prepareSignature(
  actor: Actor,
  inspection: Inspection,
  signerName?: string
): Promise<RouteInput<typeof inspectionRoutes.signInspection>> {
  const body = await uploadSignature(
    actor,
    getInspectionSignedContent(inspection),
    inspection.submittedAt,
    signerName
  );
  return { params: { id: inspection.id }, body };
}

export async function listInspectionDeficiencies(
  actor: Actor,
  { id }: { id: string }
): Promise<Deficiency[]> {
  return (await actor.call(deficiencyRoutes.listDeficiencies, { query: { inspectionId: id } })).items;
}
