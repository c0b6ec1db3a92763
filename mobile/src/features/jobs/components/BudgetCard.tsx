import { summarizeBudget } from "@crewpost/core/jobs/budget";
import type { ReactNode } from "react";
import { formatMoney } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import type { SlotProps } from "../../../shared/registry/sections";
import Badge from "../../../shared/ui/Badge";
import Card from "../../../shared/ui/Card";
import Figure from "../../../shared/ui/Figure";
import ProgressBar from "../../../shared/ui/ProgressBar";
import WrapRow from "../../../shared/ui/WrapRow";

export default function BudgetCard({
  job: { budgetAmount, actualCost, billedAmount }
}: SlotProps["jobDetail"]): ReactNode {
  const t = useTranslate();
  if (budgetAmount === undefined || actualCost === undefined || billedAmount === undefined) return null;
  const { marginPct, isLoss, usage } = summarizeBudget({ budgetAmount, actualCost, billedAmount });
  const badge = usage ? (
    <Badge
      tone={usage.isOverBudget ? "danger" : "success"}
      label={t(usage.isOverBudget ? "jobs.budget.over" : "jobs.budget.left", {
        amount: formatMoney(usage.differenceAmount)
      })}
    />
  ) : (
    <Badge label={t("jobs.budget.notSet")} />
  );
  return (
    <Card title={t("jobs.budget.title")} accessory={badge}>
      {usage && (
        <ProgressBar
          label={t("jobs.budget.usage")}
          fraction={usage.fraction}
          color={usage.isOverBudget ? "danger" : "accent"}
        />
      )}
      <WrapRow>
        <Figure label={t("jobs.budget.budgetAmount")} value={formatMoney(budgetAmount)} />
        <Figure label={t("jobs.budget.actualCost")} value={formatMoney(actualCost)} />
        <Figure label={t("jobs.budget.billedAmount")} value={formatMoney(billedAmount)} />
        <Figure
          label={t("jobs.budget.margin")}
          value={marginPct === null ? "—" : `${marginPct}%`}
          tone={isLoss ? "danger" : "neutral"}
        />
      </WrapRow>
    </Card>
  );
}
