import { expect, test } from "vitest";
import {
  calculateAreaScores,
  calculateAreaTotals,
  calculateOverallPct,
  formatPct,
  isFailed
} from "./scoring";

test.each([
  { scores: [5, 2, null], expectedText: "70%" },
  { scores: [4, 4, 3, null, null], expectedText: "73.33%" },
  { scores: [...Array(49).fill(5), 4], expectedText: "99.6%" },
  { scores: [...Array(31).fill(0), 1], expectedText: "0.63%" },
  { scores: [0, undefined], expectedText: "0%" },
  { scores: [5, 5], expectedText: "100%" },
  { scores: [null, null], expectedText: "—" }
])("the mean of the scored items shows as $expectedText", ({ scores, expectedText }) => {
  expect(formatPct(calculateOverallPct(scores.map((score) => ({ score }))))).toBe(expectedText);
});

test("a percentage below 100 never shows as 100%", () => {
  expect(formatPct(99.999)).toBe("99.99%");
});

test("only the scores 0 to 2 fail", () => {
  expect([0, 1, 2, 3, 4, 5, null, undefined].filter((score) => isFailed({ score }))).toEqual([0, 1, 2]);
});

test("an area's items count together wherever they stand, and an all-N/A area has no score", () => {
  const items = [
    { area: "Lobby", score: 5 },
    { area: "Roof", score: null },
    { area: "Lobby", score: 2 }
  ];
  expect(calculateAreaScores(calculateAreaTotals(items))).toEqual([
    { area: "Lobby", pct: 70 },
    { area: "Roof", pct: null }
  ]);
});
