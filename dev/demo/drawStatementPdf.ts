import { buffer } from "node:stream/consumers";
import { createUtcDayjs } from "@crewpost/core/time/dates";
import PDFDocument from "pdfkit";

export type StatementLine = [description: string, basis: string, amountCents: number];

export interface Statement {
  title: string;
  recipientLines: string[];
  facts: string[];
  sections: Record<string, StatementLine[]>;
  total?: [label: string, amountCents: number];
}

const margin = 48;
const colors = { accent: "#115e59", tint: "#dff7f4", main: "#0f172a", muted: "#475569", border: "#d1d5db" };

export function formatCents(amountCents: number): string {
  return (amountCents / 100).toLocaleString("en-US", { style: "currency", currency: "USD" });
}

export function formatStatementDate(date: string): string {
  return createUtcDayjs(date).format("MMM D, YYYY");
}

export function sumLines(lines: readonly StatementLine[]): number {
  return lines.reduce((sum, [, , amountCents]) => sum + amountCents, 0);
}

/** A pay stub, tax summary or invoice on the demo contractor's letterhead. */
export function drawStatementPdf({
  title,
  recipientLines,
  facts,
  sections,
  total
}: Statement): Promise<Buffer> {
  const document = new PDFDocument({ size: "LETTER", margin });
  const alignRight = { align: "right" } as const;

  document.rect(0, 0, document.page.width, 104).fill(colors.accent).fillColor("white");
  document.font("Helvetica-Bold").fontSize(20).text("Lakefront Building Services", margin, 34);
  document.text(title, margin, 34, alignRight);
  document
    .font("Helvetica")
    .fontSize(11)
    .text("500 Example Avenue, Chicago, IL 60601 · (312) 555-0100", margin, 62);

  document.fillColor(colors.main).fontSize(13).lineGap(4).text(recipientLines.join("\n"), margin, 132);
  document.fillColor(colors.muted).text(facts.join("\n"), margin, 132, alignRight).lineGap(0);

  for (const [heading, lines] of Object.entries(sections)) {
    document.moveDown(1.6).font("Helvetica-Bold").fillColor(colors.accent).text(heading, margin);
    document
      .font("Helvetica")
      .fillColor(colors.main)
      .table({
        columnStyles: ["*", 140, 100],
        defaultStyle: { border: [0, 0, 1, 0], borderColor: colors.border, padding: [9, 0, 5, 0] },
        data: lines.map(([description, basis, amountCents]) => [
          description,
          { text: basis, textColor: colors.muted },
          { text: formatCents(amountCents), align: { x: "right" as const } }
        ])
      });
  }

  if (total) {
    const top = document.y + 28;
    const width = document.page.width - 2 * margin;
    document.roundedRect(margin, top, width, 52, 8).fill(colors.tint);
    document
      .fillColor(colors.accent)
      .font("Helvetica-Bold")
      .fontSize(18)
      .text(total[0], margin + 16, top + 19);
    document.text(formatCents(total[1]), margin, top + 19, { ...alignRight, width: width - 16 });
  }

  document.font("Helvetica").fontSize(10).fillColor(colors.muted);
  document.text(
    "SAMPLE. All names and figures are fictional. Not valid for payment or tax filing.",
    margin,
    724,
    { align: "center" }
  );
  document.end();
  return buffer(document);
}
