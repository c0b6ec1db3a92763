import type { Role } from "../api/access";
import type { TemplateItem } from "../inspectionTemplates/schemas";
import { getLocalDate } from "../time/zones";
import type { Inspection, InspectionSummary, ItemScore, ScoredItem } from "./schemas";

/** Joins each template item to its score. An item without one is N/A. */
export function buildScoredItems(items: readonly TemplateItem[], scores: readonly ItemScore[]): ScoredItem[] {
  const scoresByItemId = new Map(scores.map((itemScore) => [itemScore.itemId, itemScore]));
  return items.map(({ id, area, text }) => ({
    itemId: id,
    area,
    text,
    score: null,
    comment: null,
    photo: null,
    ...scoresByItemId.get(id)
  }));
}

/** What the inspector's signature and the customer's sign-off cover. */
export function getInspectionSignedContent({
  id,
  jobId,
  templateId,
  templateVersion,
  scores,
  notes
}: Inspection): unknown {
  return {
    id,
    jobId,
    templateId,
    templateVersion,
    notes,
    scores: scores.map(({ itemId, score, comment, photo }) => ({ itemId, score, comment, photo }))
  };
}

/** Why the member cannot sign as the inspector, or null if they can. */
export function getSignErrorCode(
  { performedBy, status }: InspectionSummary,
  membershipId: string
): string | null {
  if (performedBy !== membershipId) return "not_the_inspector";
  return status === "signed" ? "inspection_already_signed" : null;
}

/** A customer's own inspection needs no sign-off, and does not count as the one that is due. */
export function isStaffInspection({ performerRole }: { performerRole: Role }): boolean {
  return performerRole !== "customer";
}

/** Why the customer cannot sign off, or null if they can. */
export function getSignOffErrorCode(inspection: InspectionSummary): string | null {
  if (!isStaffInspection(inspection)) return "inspection_by_customer";
  if (inspection.status !== "signed") return "inspection_not_signed";
  return inspection.isSignedOff ? "inspection_already_signed_off" : null;
}

/** The fields of an inspection that hold the inspector's signature and the customer's. */
export const signatureKinds = ["signature", "signOff"] as const;
export type SignatureKind = (typeof signatureKinds)[number];

/** The signature that the member can give or collect now. */
export function getNextSignatureKind(
  inspection: InspectionSummary,
  membershipId: string
): SignatureKind | null {
  if (getSignErrorCode(inspection, membershipId) === null) return "signature";
  return getSignOffErrorCode(inspection) === null ? "signOff" : null;
}

export function getReportFileName({
  jobName,
  templateName,
  submittedAt,
  timezone
}: InspectionSummary): string {
  // File systems limit a name to 255 bytes, and a character takes up to four.
  const title = [...`${jobName} - ${templateName}`].slice(0, 60).join("");
  return `${getLocalDate(submittedAt, timezone)} ${title}.pdf`;
}
