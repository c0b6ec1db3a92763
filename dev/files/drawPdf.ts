import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";

export interface PdfContent {
  title: string;
  subtitle?: string;
  rows: readonly (readonly [label: string, value: string])[];
}

/** A Letter-size document with a heading and a two-column table. */
export function drawPdf({ title, subtitle = "", rows }: PdfContent): Promise<Buffer> {
  const document = new PDFDocument({ size: "LETTER", margin: 56 });
  document.font("Helvetica-Bold").fontSize(26).fillColor("#115e59").text(title);
  document.font("Helvetica").fontSize(14).fillColor("#475569").text(subtitle).moveDown(1.5);
  document.fillColor("#0f172a").table({
    defaultStyle: { border: [0, 0, 1, 0], borderColor: "#d1d5db", padding: [10, 4] },
    data: rows.map((row) => [...row])
  });
  document.end();
  return buffer(document);
}
