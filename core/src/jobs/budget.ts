import { Decimal } from "decimal.js";

export interface BudgetAmounts {
  budgetAmount: string;
  actualCost: string;
  billedAmount: string;
}

interface BudgetSummary {
  /** (billed − cost) ÷ billed × 100, rounded half up to one decimal place. Null when nothing is billed. */
  marginPct: string | null;
  isLoss: boolean;
  /** Null when no budget is set. */
  usage: {
    /** Cost ÷ budget. */
    fraction: number;
    isOverBudget: boolean;
    /** The amount left, or the amount over. */
    differenceAmount: string;
  } | null;
}

export function summarizeBudget({ budgetAmount, actualCost, billedAmount }: BudgetAmounts): BudgetSummary {
  const budget = new Decimal(budgetAmount);
  const cost = new Decimal(actualCost);
  const billed = new Decimal(billedAmount);
  return {
    marginPct: billed.isZero()
      ? null
      : billed.minus(cost).times(100).div(billed).toDecimalPlaces(1).toFixed(1),
    isLoss: !billed.isZero() && cost.gt(billed),
    usage: budget.isZero()
      ? null
      : {
          fraction: cost.div(budget).toNumber(),
          isOverBudget: cost.gt(budget),
          differenceAmount: budget.minus(cost).abs().toFixed(2)
        }
  };
}
