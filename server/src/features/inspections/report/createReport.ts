import { buffer } from "node:stream/consumers";
import type { FileResponse } from "@crewpost/core/api/route";
import { getReportFileName } from "@crewpost/core/inspections/inspectionRules";
import type { Language } from "@crewpost/core/values/fields";
import type { MemberContext } from "../../../shared/http/bindRoute";
import { drawDeficiencies, drawItems } from "./drawItems";
import { drawOverview } from "./drawOverview";
import { drawSignatures } from "./drawSignatures";
import { createPdf, writePageFooters } from "./pdfLayout";
import { loadReportContent } from "./reportContent";

export async function createReport(
  context: MemberContext,
  inspectionId: string,
  language: Language
): Promise<FileResponse> {
  const content = await loadReportContent(context, inspectionId, language);
  const { texts, inspection, organisationName, formatInstant } = content;
  const pdf = await createPdf({
    lang: language,
    info: { Title: `${texts.title}: ${inspection.jobName}`, Author: organisationName }
  });
  drawOverview(pdf, content);
  await drawDeficiencies(pdf, content);
  await drawItems(pdf, content);
  await drawSignatures(pdf, content);
  writePageFooters(
    pdf,
    `${texts.generated} ${formatInstant(context.now)} · ${organisationName} · ${inspection.jobName}`
  );
  pdf.end();
  return {
    fileName: getReportFileName(inspection),
    contentType: "application/pdf",
    content: await buffer(pdf)
  };
}
