import { getRowOutcome, type ImportResult, type RowOutcome } from "@crewpost/core/imports/schemas";
import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import Figure from "../../../shared/ui/Figure";
import Notice from "../../../shared/ui/Notice";
import WrapRow from "../../../shared/ui/WrapRow";

const maxListedItemCount = 12;

interface ImportSummaryProps {
  result: ImportResult;
}

export default function ImportSummary({ result }: ImportSummaryProps): ReactNode {
  const t = useTranslate();
  const { rows, errorCount } = result;
  const countRows = (outcome: RowOutcome): number =>
    rows.filter((row) => getRowOutcome(row) === outcome).length;
  const notices = [
    { key: "newCustomers", tone: "accent", items: errorCount > 0 ? [] : result.newCustomerNames },
    { key: "ignoredColumns", tone: "warning", items: result.ignoredHeadings },
    { key: "skippedRows", tone: "neutral", items: result.skippedRowNumbers }
  ] as const;
  return (
    <>
      {errorCount === 0 && (
        <WrapRow>
          <Figure label={t("imports.outcomes.created")} value={countRows("created")} />
          <Figure label={t("imports.outcomes.changed")} value={countRows("changed")} />
        </WrapRow>
      )}
      {errorCount === 0 && countRows("unchanged") > 0 && (
        <Notice tone="neutral" text={t("imports.unchangedRows", { count: countRows("unchanged") })} />
      )}
      {notices.map(({ key, tone, items }) => {
        const list = `${items.slice(0, maxListedItemCount).join(", ")}${items.length > maxListedItemCount ? ", …" : ""}`;
        return (
          items.length > 0 && (
            <Notice key={key} tone={tone} text={t(`imports.${key}`, { count: items.length, list })} />
          )
        );
      })}
    </>
  );
}
