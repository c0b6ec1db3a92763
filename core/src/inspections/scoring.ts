import { maxPhotosPerRecord } from "../files/schemas";
import { groupByArea } from "../inspectionTemplates/templateRules";

export const maxScore = 5;
const maxFailingScore = 2;

/** `score` is null for N/A, and undefined for an item of a draft that is not scored yet. */
interface Scored {
  score?: number | null;
}

export interface AreaTotal {
  area: string;
  scoreSum: number;
  scoredCount: number;
}

export interface AreaScore {
  area: string;
  /** Null when every item of the area is N/A. */
  pct: number | null;
}

export type Grade = "good" | "fair" | "poor";

/** A failed item creates a deficiency. */
export function isFailed<Item extends Scored>(item: Item): item is Item & { score: number } {
  return item.score != null && item.score <= maxFailingScore;
}

/** How many more photos the inspection can take. A failed item's photo belongs to its deficiency. */
export function countRemainingPhotos(items: readonly (Scored & { photo?: string | null })[]): number {
  return maxPhotosPerRecord - items.filter((item) => item.photo && !isFailed(item)).length;
}

function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function totalScores(items: readonly Scored[]): Omit<AreaTotal, "area"> {
  const scores = items.flatMap(({ score }) => score ?? []);
  return { scoreSum: sumValues(scores), scoredCount: scores.length };
}

/** Rounds half up to two decimals. One division of integers keeps an exact half exact. */
function convertToPct({ scoreSum, scoredCount }: Omit<AreaTotal, "area">): number | null {
  return scoredCount === 0 ? null : Math.round((scoreSum * 10_000) / (scoredCount * maxScore)) / 100;
}

/** The mean of the scores other than N/A, as a percentage; null if there is none. */
export function calculateOverallPct(items: readonly Scored[]): number | null {
  return convertToPct(totalScores(items));
}

export function calculateAreaTotals(items: readonly (Scored & { area: string })[]): AreaTotal[] {
  return groupByArea(items).map((group) => ({ area: group.area, ...totalScores(group.items) }));
}

/** Totals of the same area, as from several inspections, are merged. */
export function calculateAreaScores(totals: readonly AreaTotal[]): AreaScore[] {
  return groupByArea(totals).map(({ area, items }) => ({
    area,
    pct: convertToPct({
      scoreSum: sumValues(items.map(({ scoreSum }) => scoreSum)),
      scoredCount: sumValues(items.map(({ scoredCount }) => scoredCount))
    })
  }));
}

export function getPctGrade(pct: number): Grade {
  return pct >= 80 ? "good" : pct >= 60 ? "fair" : "poor";
}

export function getScoreGrade(score: number): Grade {
  return getPctGrade((score * 100) / maxScore);
}

/** Shows up to two decimals, and 100% only for exactly 100. */
export function formatPct(pct: number | null): string {
  if (pct === null) return "—";
  return `${pct < 100 ? Math.min(99.99, Number(pct.toFixed(2))) : pct}%`;
}
