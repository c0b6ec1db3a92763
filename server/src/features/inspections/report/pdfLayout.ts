// Lengths are in PDF points, on a US Letter page.
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import type { Grade } from "@crewpost/core/inspections/scoring";
import type { Font } from "fontkit";
import PDFDocument from "pdfkit";
import { primaryFonts, splitTextRuns, type TextRun } from "./fonts";
import { wrapText } from "./wrapText";

export type Pdf = PDFKit.PDFDocument;

export const pageWidth = 612;
export const pageMargin = 48;
export const contentWidth = pageWidth - 2 * pageMargin;

export const palette = {
  accent: "#0f766e",
  accentSoft: "#ccfbf1",
  main: "#0f172a",
  muted: "#475569",
  hairline: "#e2e8f0",
  tint: "#edf4f3",
  white: "#ffffff"
};

export const gradeColors: Record<Grade, { strong: string; soft: string }> = {
  good: { strong: "#15803d", soft: "#dcfce7" },
  fair: { strong: "#b45309", soft: "#fef3c7" },
  poor: { strong: "#b91c1c", soft: "#fee2e2" }
};

const textStyles = {
  title: { font: "heavy", size: 22 },
  heading: { font: "heavy", size: 14 },
  strong: { font: "strong", size: 10 },
  body: { font: "regular", size: 10 },
  label: { font: "strong", size: 8.5 },
  caption: { font: "regular", size: 8.5 }
} satisfies Record<string, { font: keyof typeof primaryFonts; size: number }>;

interface TextOptions {
  x?: number;
  y?: number;
  width?: number;
  align?: "center" | "right";
  color?: string;
  /** Truncates the text. Without it, long text continues on the next page. */
  maxLineCount?: number;
}

const lineGap = 2;

function selectFont(pdf: Pdf, font: Font, size: number): Pdf {
  // pdfkit accepts a fontkit font, which its type declarations omit.
  return pdf.font(font as unknown as PDFKit.Mixins.PDFFontSource, size);
}

export async function createPdf(options: Pick<PDFKit.PDFDocumentOptions, "info" | "lang">): Promise<Pdf> {
  const pdf = new PDFDocument({ ...options, size: "LETTER", margin: pageMargin, bufferPages: true });
  for (const font of Object.values(primaryFonts)) {
    await yieldToEventLoop();
    // A font's tables are parsed at its first use. Measuring here parses one font per turn of the event loop.
    selectFont(pdf, font, textStyles.body.size).widthOfString("Aa");
  }
  await yieldToEventLoop();
  return pdf;
}

/** The fonts have no glyph for a tab, another control character or a direction mark. */
function removeUnprintableCharacters(text: string): string {
  return text.replace(/[^\P{Cc}\n]/gu, " ").replace(/\p{Bidi_Control}/gu, "");
}

/** Writes wrapped text and leaves `pdf.y` below it. */
export function writeText(
  pdf: Pdf,
  style: keyof typeof textStyles,
  text: string,
  {
    x = pageMargin,
    y = pdf.y,
    width = pageWidth - pageMargin - x,
    align,
    color,
    maxLineCount
  }: TextOptions = {}
): void {
  const { size } = textStyles[style];
  const primaryFont = primaryFonts[textStyles[style].font];
  const lineHeight = selectFont(pdf, primaryFont, size).currentLineHeight(true);
  const ascent = (primaryFont.ascent / primaryFont.unitsPerEm) * size;
  const measureRun = (run: TextRun): number => selectFont(pdf, run.font, size).widthOfString(run.text);
  const measureWidth = (part: string): number =>
    splitTextRuns(part, primaryFont).reduce((sum, run) => sum + measureRun(run), 0);

  pdf.y = y;
  for (const line of wrapText(removeUnprintableCharacters(text), measureWidth, width, maxLineCount)) {
    if (!maxLineCount) reserveHeight(pdf, lineHeight);
    const top: number = pdf.y;
    let left = align ? x + (width - measureWidth(line)) / (align === "center" ? 2 : 1) : x;
    pdf.fillColor(color ?? (style === "caption" ? palette.muted : palette.main));
    for (const run of splitTextRuns(line, primaryFont)) {
      selectFont(pdf, run.font, size).text(run.text, left, top + ascent, {
        lineBreak: false,
        baseline: "alphabetic"
      });
      left += measureRun(run);
    }
    pdf.y = top + lineHeight + lineGap;
  }
}

/** Starts a new page unless `height` still fits on this one. */
export function reserveHeight(pdf: Pdf, height: number): void {
  if (pdf.y + height > pdf.page.maxY()) pdf.addPage();
}

export function drawRule(pdf: Pdf, x = pageMargin, width = contentWidth): void {
  pdf.rect(x, pdf.y, width, 0.75).fill(palette.hairline);
}

/** `firstBlockHeight` keeps the heading on the same page as what follows it. */
export function writeHeading(pdf: Pdf, text: string, firstBlockHeight = 80): void {
  pdf.y += 20;
  reserveHeight(pdf, 26 + firstBlockHeight);
  writeText(pdf, "heading", text, { color: palette.accent });
  pdf.y += 6;
}

/** Draws equally wide columns from the current position, and leaves `pdf.y` below the tallest. */
export function drawColumns<Item>(
  pdf: Pdf,
  items: readonly Item[],
  columnCount: number,
  drawItem: (item: Item, column: { x: number; width: number }) => void
): void {
  const gap = 18;
  const width = (contentWidth + gap) / columnCount - gap;
  const top = pdf.y;
  let bottom = top;
  for (const [index, item] of items.entries()) {
    pdf.y = top;
    drawItem(item, { x: pageMargin + index * (width + gap), width });
    bottom = Math.max(bottom, pdf.y);
  }
  pdf.y = bottom;
}

export function writePageFooters(pdf: Pdf, text: string): void {
  const { count } = pdf.bufferedPageRange();
  for (let pageIndex = 0; pageIndex < count; pageIndex++) {
    pdf.switchToPage(pageIndex);
    const line = { y: pdf.page.maxY() + 16, maxLineCount: 1 };
    writeText(pdf, "caption", text, { ...line, width: contentWidth - 60 });
    writeText(pdf, "caption", `${pageIndex + 1} / ${count}`, { ...line, align: "right" });
  }
}
