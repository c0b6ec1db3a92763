import {
  calculateAreaScores,
  calculateAreaTotals,
  formatPct,
  getPctGrade
} from "@crewpost/core/inspections/scoring";
import {
  contentWidth,
  drawColumns,
  gradeColors,
  pageMargin,
  pageWidth,
  palette,
  type Pdf,
  reserveHeight,
  writeHeading,
  writeText
} from "./pdfLayout";
import type { ReportContent } from "./reportContent";

const ringRadius = 42;

function drawOverallRing(pdf: Pdf, { inspection: { overallPct }, texts }: ReportContent, top: number): void {
  const centerX = pageWidth - pageMargin - ringRadius - 4;
  const centerY = top + ringRadius;
  const circumference = 2 * Math.PI * ringRadius;
  pdf.save().lineWidth(8).circle(centerX, centerY, ringRadius).stroke(palette.hairline);
  // pdfkit starts a circle at its left and rejects a dash of length 0.
  if (overallPct > 0) {
    pdf
      .rotate(90, { origin: [centerX, centerY] })
      .dash((circumference * overallPct) / 100, { space: circumference })
      .circle(centerX, centerY, ringRadius)
      .stroke(gradeColors[getPctGrade(overallPct)].strong);
  }
  pdf.restore();
  const column = { x: centerX - ringRadius, width: 2 * ringRadius, align: "center" } as const;
  writeText(pdf, "heading", formatPct(overallPct), { ...column, y: centerY - 14 });
  writeText(pdf, "caption", texts.overall, { ...column, y: centerY + 3 });
}

function drawTitle(pdf: Pdf, content: ReportContent): void {
  const { texts, organisationName, inspection, address } = content;
  pdf.rect(0, 0, pageWidth, 72).fill(palette.accent);
  const column = { width: contentWidth - 2 * ringRadius - 32 };
  writeText(pdf, "heading", organisationName, { ...column, y: 30, color: palette.white, maxLineCount: 2 });
  writeText(pdf, "strong", texts.title, { y: 33, align: "right", color: palette.accentSoft });

  const top = 96;
  drawOverallRing(pdf, content, top);
  writeText(pdf, "title", inspection.jobName, { ...column, y: top + 18, maxLineCount: 7 });
  writeText(pdf, "body", address, { ...column, color: palette.muted, maxLineCount: 7 });
  pdf.y = Math.max(pdf.y, top + 2 * ringRadius) + 18;
}

function drawFacts(pdf: Pdf, { texts, inspection, customerName, formatInstant }: ReportContent): void {
  const facts = [
    { label: texts.customer, value: customerName },
    { label: texts.date, value: formatInstant(inspection.submittedAt) },
    { label: texts.inspector, value: inspection.performerName },
    {
      label: `${texts.template}, ${texts.version} ${inspection.templateVersion}`,
      value: inspection.templateName
    }
  ];
  drawColumns(pdf, facts, facts.length, ({ label, value }, column) => {
    writeText(pdf, "caption", label, column);
    writeText(pdf, "strong", value, { ...column, maxLineCount: 12 });
  });
}

function drawAreaScores(pdf: Pdf, { texts, inspection }: ReportContent): void {
  const bar = { x: pageMargin + 190, width: contentWidth - 250, height: 7 };
  writeHeading(pdf, texts.areas);
  for (const { area, pct } of calculateAreaScores(calculateAreaTotals(inspection.scores))) {
    reserveHeight(pdf, 30);
    const { y } = pdf;
    const drawBar = (width: number, color: string): Pdf =>
      pdf.roundedRect(bar.x, y + 3, width, bar.height, bar.height / 2).fill(color);
    drawBar(bar.width, palette.hairline);
    if (pct) drawBar(Math.max(bar.height, (bar.width * pct) / 100), gradeColors[getPctGrade(pct)].strong);
    writeText(pdf, "strong", pct === null ? texts.notApplicable : formatPct(pct), { y, align: "right" });
    writeText(pdf, "body", area, { y, width: 180 });
    pdf.y += 5;
  }
}

export function drawOverview(pdf: Pdf, content: ReportContent): void {
  drawTitle(pdf, content);
  drawFacts(pdf, content);
  drawAreaScores(pdf, content);
  if (!content.inspection.notes) return;
  writeHeading(pdf, content.texts.notes);
  writeText(pdf, "body", content.inspection.notes);
}
