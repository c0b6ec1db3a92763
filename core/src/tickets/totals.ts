import { Decimal } from "decimal.js";
import type { LineAmounts } from "./schemas";

/** The largest sum has 27 significant digits; decimal.js rounds at 20 by default. */
const ExactDecimal = Decimal.clone({ precision: 40 });

/** Not rounded. */
export function calculateLineTotal({ qty, rate }: LineAmounts): string {
  return ExactDecimal.mul(qty, rate).toFixed();
}

/** Rounds half up to cents, once. */
export function calculateTicketTotal(lines: readonly LineAmounts[]): string {
  return ExactDecimal.sum(0, ...lines.map(calculateLineTotal)).toFixed(2, Decimal.ROUND_HALF_UP);
}
