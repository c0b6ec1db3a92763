import { expect, test } from "vitest";
import { summarizeBudget } from "./budget";

test.each([
  ["0.00", "1260.00", null],
  ["19800.00", "14212.40", "28.2"],
  ["100.00", "125.00", "-25.0"],
  ["100.00", "0.00", "100.0"],
  // In binary floating point, 100 − 99.95 is just below 0.05.
  ["100.00", "99.95", "0.1"],
  ["10000.00", "10000.01", "0.0"]
])("billed %s at a cost of %s has the margin %s", (billedAmount, actualCost, expectedMarginPct) => {
  expect(summarizeBudget({ budgetAmount: "0.00", actualCost, billedAmount }).marginPct).toBe(
    expectedMarginPct
  );
});

test.each([
  ["200.00", "150.00", { fraction: 0.75, isOverBudget: false, differenceAmount: "50.00" }],
  ["200.00", "200.00", { fraction: 1, isOverBudget: false, differenceAmount: "0.00" }],
  ["0.10", "0.30", { fraction: 3, isOverBudget: true, differenceAmount: "0.20" }],
  ["0.00", "150.00", null]
])("a budget of %s with a cost of %s has the usage %o", (budgetAmount, actualCost, expectedUsage) => {
  expect(summarizeBudget({ budgetAmount, actualCost, billedAmount: "0.00" }).usage).toEqual(expectedUsage);
});
