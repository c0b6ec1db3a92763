import type { PayPeriod } from "@crewpost/core/pay/schemas";
import { formatDate } from "../../../shared/i18n/format";

export function formatPayPeriod({ kind, period }: PayPeriod): string {
  return kind === "w2" ? period : formatDate(period, "year").replaceAll(" ", "\u00a0");
}
