import { summarizeBudget } from "@crewpost/core/jobs/budget";
import type { ReactNode } from "react";
import { View } from "react-native";
import { formatMoney } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import type { SlotProps } from "../../../shared/registry/sections";
import Badge from "../../../shared/ui/Badge";
import Card from "../../../shared/ui/Card";
import Figure from "../../../shared/ui/Figure";
import ProgressBar from "../../../shared/ui/ProgressBar";
import WrapRow from "../../../shared/ui/WrapRow";

const figureCharacterWidth = 13;

export default function BudgetCard({
  job: { budgetAmount, actualCost, billedAmount }
}: SlotProps["jobDetail"]): ReactNode {
  const t = useTranslate();
  if (budgetAmount === undefined || actualCost === undefined || billedAmount === undefined) return null;
  const { marginPct, isLoss, usage } = summarizeBudget({ budgetAmount, actualCost, billedAmount });
  const figures = [
    ["budgetAmount", formatMoney(budgetAmount)],
    ["actualCost", formatMoney(actualCost)],
    ["billedAmount", formatMoney(billedAmount)],
    ["margin", marginPct === null ? "—" : `${marginPct}%`]
  ] as const;
  // The tiles stack rather than break an amount across lines.
  const minFigureWidth = (Math.max(...figures.map(([, value]) => value.length)) + 2) * figureCharacterWidth;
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
        {figures.map(([name, value]) => (
          <View key={name} className="grow basis-[45%] flex-row" style={{ minWidth: minFigureWidth }}>
            <Figure
              label={t(`jobs.budget.${name}`)}
              value={value}
              tone={name === "margin" && isLoss ? "danger" : "neutral"}
            />
          </View>
        ))}
      </WrapRow>
    </Card>
  );
}
