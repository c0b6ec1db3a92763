import { isStaffInspection } from "@crewpost/core/inspections/inspectionRules";
import { drawColumns, drawRule, type Pdf, writeHeading, writeText } from "./pdfLayout";
import type { ReportContent } from "./reportContent";

const imageHeight = 70;

export async function drawSignatures(
  pdf: Pdf,
  { texts, inspection, formatInstant, readThumbnails }: ReportContent
): Promise<void> {
  const entries = [
    { label: texts.inspectorSignature, signature: inspection.signature },
    ...(isStaffInspection(inspection) ? [{ label: texts.signOff, signature: inspection.signOff }] : [])
  ];
  const images = await readThumbnails(entries.flatMap(({ signature }) => signature?.fileId ?? []));
  writeHeading(pdf, texts.signatures, imageHeight + 90);
  drawColumns(pdf, entries, 2, ({ label, signature }, { x, width }) => {
    const column = { x, width, maxLineCount: 2 };
    writeText(pdf, "caption", label, column);
    const top = pdf.y;
    const image = signature && images.get(signature.fileId);
    if (image) pdf.image(image, x, top, { fit: [width, imageHeight] });
    pdf.y = top + imageHeight + 2;
    drawRule(pdf, x, width);
    pdf.y += 5;
    writeText(pdf, "strong", signature?.signerName ?? texts.unsigned, column);
    if (signature) writeText(pdf, "caption", formatInstant(signature.signedAt), column);
    if (signature?.collectedByName)
      writeText(pdf, "caption", `${texts.collectedBy} ${signature.collectedByName}`, column);
  });
}
