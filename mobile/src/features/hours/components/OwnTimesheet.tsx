import type { Timesheet } from "@crewpost/core/hours/schemas";
import type { ReactNode } from "react";
import { formatHours } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Card from "../../../shared/ui/Card";
import EmptyState from "../../../shared/ui/EmptyState";
import Figure from "../../../shared/ui/Figure";
import Text from "../../../shared/ui/Text";
import WrapRow from "../../../shared/ui/WrapRow";
import CorrectionCard from "./CorrectionCard";
import HistoryCard from "./HistoryCard";
import OwnDayCard from "./OwnDayCard";

interface OwnTimesheetProps {
  timesheet: Timesheet;
}

export default function OwnTimesheet({ timesheet }: OwnTimesheetProps): ReactNode {
  const t = useTranslate();
  const { paidSeconds, overtimeSeconds, corrections, history } = timesheet;
  const rows = timesheet.rows.filter(({ kind }) => kind !== "correction");
  const dates = [...new Set(rows.map(({ date }) => date))];
  return (
    <>
      <Card isLead>
        <WrapRow>
          <Figure label={t("hours.own.paid")} value={formatHours(paidSeconds)} />
          <Figure label={t("hours.own.overtime")} value={formatHours(overtimeSeconds)} />
        </WrapRow>
        {overtimeSeconds > 0 && <Text variant="caption">{t("hours.own.totalsHint")}</Text>}
        {rows.length > 0 && <Text variant="caption">{t("hours.own.correctHint")}</Text>}
      </Card>
      {corrections.map((correction) => (
        <CorrectionCard key={correction.id} correction={correction} />
      ))}
      {rows.length === 0 && (
        <EmptyState icon="timelapse" title={t("hours.own.empty")} message={t("hours.own.emptyHint")} />
      )}
      {dates.map((date) => (
        <OwnDayCard
          key={date}
          date={date}
          rows={rows.filter((row) => row.date === date)}
          timesheet={timesheet}
        />
      ))}
      <HistoryCard
        title={t("hours.history.ownTitle")}
        changes={history.filter(({ reason }) => reason !== null)}
      />
    </>
  );
}
