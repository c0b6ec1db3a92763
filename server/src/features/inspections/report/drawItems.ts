import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { findResolution } from "@crewpost/core/deficiencies/deficiencyRules";
import type { Deficiency, DeficiencyStatus } from "@crewpost/core/deficiencies/schemas";
import {
  calculateOverallPct,
  formatPct,
  getScoreGrade,
  type Grade,
  isFailed
} from "@crewpost/core/inspections/scoring";
import { groupByArea } from "@crewpost/core/inspectionTemplates/templateRules";
import {
  contentWidth,
  drawRule,
  gradeColors,
  pageMargin,
  palette,
  type Pdf,
  reserveHeight,
  writeHeading,
  writeText
} from "./pdfLayout";
import type { ReportContent } from "./reportContent";

const scoreTile = { width: 28, height: 18 };
const textColumn = { x: pageMargin + 40 };
const photo = { width: 152, height: 114, gap: 10, countPerRow: 3 };
const photoRowHeight = photo.height + 20;
const statusGrades: Record<DeficiencyStatus, Grade> = { open: "poor", in_progress: "fair", resolved: "good" };

/** What a row needs on its first page: its text is usually a few lines, and longer text flows on. */
function estimateRowHeight(lineCount: number, hasPhoto: boolean): number {
  return 14 * (lineCount + 1) + (hasPhoto ? photoRowHeight : 0);
}

function beginRow(pdf: Pdf, { texts }: ReportContent, score: number | null, height: number): void {
  reserveHeight(pdf, height);
  const top = pdf.y + 4;
  const { soft, strong } =
    score === null ? { soft: palette.tint, strong: palette.muted } : gradeColors[getScoreGrade(score)];
  pdf.roundedRect(pageMargin, top, scoreTile.width, scoreTile.height, 6).fill(soft);
  writeText(pdf, "strong", String(score ?? texts.notApplicable), {
    y: top + 3,
    width: scoreTile.width,
    align: "center",
    color: strong
  });
  pdf.y = top + 3;
}

/** Yields, so that a long report never holds up other requests for more than one row. */
async function endRow(pdf: Pdf): Promise<void> {
  pdf.y += 5;
  drawRule(pdf);
  await yieldToEventLoop();
}

async function drawPhotos(
  pdf: Pdf,
  content: ReportContent,
  photos: readonly { fileId: string; label?: string }[]
): Promise<void> {
  for (let start = 0; start < photos.length; start += photo.countPerRow) {
    const row = photos.slice(start, start + photo.countPerRow);
    const images = await content.readThumbnails(row.map(({ fileId }) => fileId));
    reserveHeight(pdf, photoRowHeight);
    const top = pdf.y + 4;
    pdf.y = top + photo.height + 3;
    for (const [index, { fileId, label }] of row.entries()) {
      const x = textColumn.x + index * (photo.width + photo.gap);
      const image = images.get(fileId);
      pdf.save().roundedRect(x, top, photo.width, photo.height, 8).clip();
      pdf.rect(x, top, photo.width, photo.height).fill(palette.tint);
      if (image)
        pdf.image(image, x, top, { fit: [photo.width, photo.height], align: "center", valign: "center" });
      pdf.restore();
      if (label) writeText(pdf, "caption", label, { x, y: top + photo.height + 3, maxLineCount: 1 });
    }
  }
}

async function drawDeficiency(pdf: Pdf, content: ReportContent, deficiency: Deficiency): Promise<void> {
  const { texts, formatDate, formatInstant } = content;
  const { score, itemText, area, comment, status, isRepeat, beforePhotoId, assigneeName, dueDate } =
    deficiency;
  const resolution = findResolution(deficiency);
  const photos = [
    ...(beforePhotoId ? [{ fileId: beforePhotoId, label: texts.before }] : []),
    ...(resolution?.photoIds ?? []).map((fileId) => ({ fileId, label: texts.after }))
  ];
  const statusDetails = resolution
    ? [formatInstant(resolution.at), resolution.actorName]
    : [`${texts.due} ${formatDate(dueDate)}`, `${texts.assignee} ${assigneeName}`];

  beginRow(pdf, content, score, estimateRowHeight(5, photos.length > 0));
  writeText(pdf, "strong", itemText, textColumn);
  writeText(pdf, "caption", isRepeat ? `${area} · ${texts.repeat}` : area, textColumn);
  if (comment) writeText(pdf, "body", comment, textColumn);
  pdf.y += 3;
  writeText(pdf, "label", [texts.statuses[status], ...statusDetails].join(" · "), {
    ...textColumn,
    color: gradeColors[statusGrades[status]].strong
  });
  if (resolution?.note) writeText(pdf, "body", resolution.note, textColumn);
  await drawPhotos(pdf, content, photos);
  await endRow(pdf);
}

export async function drawDeficiencies(pdf: Pdf, content: ReportContent): Promise<void> {
  const { texts, deficiencies } = content;
  writeHeading(
    pdf,
    `${texts.deficiencies} (${deficiencies.length})`,
    estimateRowHeight(5, deficiencies.length > 0)
  );
  if (deficiencies.length === 0) writeText(pdf, "body", texts.noDeficiencies);
  for (const deficiency of deficiencies) await drawDeficiency(pdf, content, deficiency);
}

/** A failed item's photo is shown with its deficiency instead. */
export async function drawItems(pdf: Pdf, content: ReportContent): Promise<void> {
  const { texts, inspection } = content;
  const rows = inspection.scores.map((item) => {
    const photos = item.photo && !isFailed(item) ? [{ fileId: item.photo }] : [];
    return { ...item, photos, height: estimateRowHeight(item.comment ? 3 : 1, photos.length > 0) };
  });
  const areaHeadingHeight = 32;
  writeHeading(pdf, texts.items, 14 + areaHeadingHeight + (rows[0]?.height ?? 0));
  writeText(pdf, "caption", texts.scale);
  for (const { area, items } of groupByArea(rows)) {
    reserveHeight(pdf, areaHeadingHeight + (items[0]?.height ?? 0));
    const y = pdf.y + 13;
    writeText(pdf, "strong", formatPct(calculateOverallPct(items)), { y, align: "right" });
    writeText(pdf, "strong", area, { y, width: contentWidth - 60 });
    await endRow(pdf);
    for (const { score, text, comment, photos, height } of items) {
      beginRow(pdf, content, score, height);
      writeText(pdf, "body", text, textColumn);
      if (comment) writeText(pdf, "caption", comment, textColumn);
      await drawPhotos(pdf, content, photos);
      await endRow(pdf);
    }
  }
}
