import { maxWeekCount } from "@crewpost/core/hours/inputSchemas";
import { hoursRoutes } from "@crewpost/core/hours/routes";
import { getPayPeriod } from "@crewpost/core/hours/workweeks";
import { addDays } from "@crewpost/core/time/dates";
import { type ReactNode, useState } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import SelectField from "../../../shared/forms/SelectField";
import { formatDate } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryView from "../../../shared/layout/QueryView";
import Screen from "../../../shared/layout/Screen";
import { useMembership } from "../../../shared/session/useMembership";
import { useSelectedWeek } from "../../../shared/session/useSelectedWeek";
import Card from "../../../shared/ui/Card";
import WeekPicker from "../../../shared/ui/WeekPicker";
import ExportButton from "../components/ExportButton";
import PeriodSummary from "../components/PeriodSummary";

const weekCounts = Array.from({ length: maxWeekCount }, (_value, index) => index + 1);

export default function PayrollExportScreen(): ReactNode {
  const t = useTranslate();
  const [weekStart, selectWeek] = useSelectedWeek(-1);
  const [weekCount, setWeekCount] = useState(1);
  const period = getPayPeriod({ weekStart, weekCount }, useMembership().organisation);
  const query = useApiQuery(hoursRoutes.getTimekeepingSummary, { query: { weekStart, weekCount } });
  const hasTotals = query.data?.isWholeOrganisation !== false;
  return (
    <Screen
      title={t("payroll.title")}
      subtitle={t("payroll.subtitle")}
      footer={
        <>
          <ExportButton kind="detail" period={period} isPrimary={!hasTotals} />
          {hasTotals && <ExportButton kind="totals" period={period} isPrimary />}
        </>
      }
    >
      <WeekPicker weekStart={weekStart} onChange={selectWeek} />
      <Card>
        <SelectField
          label={t("payroll.period")}
          options={weekCounts.map((count) => ({
            value: count,
            label: t("payroll.weeks", { count, date: formatDate(addDays(weekStart, 7 * count - 1), "short") })
          }))}
          value={weekCount}
          onChange={setWeekCount}
        />
        <QueryView query={query}>
          {(summary) => <PeriodSummary weekStart={weekStart} summary={summary} />}
        </QueryView>
      </Card>
    </Screen>
  );
}
