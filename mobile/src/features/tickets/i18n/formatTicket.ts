import type { LineAmounts, WorkTicket } from "@crewpost/core/tickets/schemas";
import type { Translate } from "../../../shared/i18n/translation";

const unroundedMoneyFormat = new Intl.NumberFormat("en-US", {
  style: "currency",
  currency: "USD",
  maximumFractionDigits: 4
});

/** Rates and line totals keep their fractions of a cent, so that the lines visibly add up to the total. */
export function formatUnroundedMoney(amount: string): string {
  return unroundedMoneyFormat.format(Number(amount));
}

export function formatLineAmounts({ qty, rate }: LineAmounts): string {
  return `${qty} × ${formatUnroundedMoney(rate)}`;
}

export function formatTicketName({ number }: Pick<WorkTicket, "number">, t: Translate): string {
  return number === null ? t("tickets.numberPending") : t("tickets.numbered", { number });
}
