import { convertToHours } from "@crewpost/core/hours/paidTime";
import type { TimekeepingSummary } from "@crewpost/core/hours/schemas";
import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Button from "../../../shared/ui/Button";
import Figure from "../../../shared/ui/Figure";
import Notice from "../../../shared/ui/Notice";
import WrapRow from "../../../shared/ui/WrapRow";
import ApprovalProgress from "../../hours/components/ApprovalProgress";

interface PeriodSummaryProps {
  weekStart: string;
  summary: TimekeepingSummary;
}

export default function PeriodSummary({ weekStart, summary }: PeriodSummaryProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { employeeCount, paidSeconds, unapprovedSeconds, exceptionCount, openCount } = summary;
  if (employeeCount === 0) return <Notice tone="neutral" text={t("payroll.empty")} />;
  return (
    <>
      <WrapRow>
        <Figure label={t("payroll.employees")} value={employeeCount} />
        <Figure label={t("payroll.paid")} value={convertToHours(paidSeconds, 2).toFixed(2)} />
        <Figure
          label={t("payroll.exceptions")}
          value={exceptionCount}
          tone={exceptionCount ? "warning" : "neutral"}
        />
        <Figure label={t("payroll.openEntries")} value={openCount} tone={openCount ? "warning" : "neutral"} />
      </WrapRow>
      {unapprovedSeconds + exceptionCount + openCount === 0 ? (
        <Notice tone="success" text={t("payroll.complete")} />
      ) : (
        <>
          <ApprovalProgress summary={summary} />
          <Notice tone="warning" text={t("payroll.incomplete")} />
          <Button
            variant="soft"
            size="small"
            label={t("payroll.review")}
            onPress={() => navigation.navigate("Timekeeping", { weekStart })}
          />
        </>
      )}
      {!summary.isWholeOrganisation && <Notice text={t("payroll.partialScope")} />}
    </>
  );
}
