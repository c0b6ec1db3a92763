import type { Timesheet } from "@crewpost/core/hours/schemas";
import { groupBy } from "@crewpost/core/values/groupBy";
import type { ReactNode } from "react";
import { View } from "react-native";
import { formatHours } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Card from "../../../shared/ui/Card";
import EmptyState from "../../../shared/ui/EmptyState";
import Text from "../../../shared/ui/Text";
import CorrectionCard from "./CorrectionCard";
import HistoryCard from "./HistoryCard";
import OwnDayCard from "./OwnDayCard";

function renderCorrections(corrections: Timesheet["corrections"]): ReactNode {
  return corrections.map((correction) => <CorrectionCard key={correction.id} correction={correction} />);
}

interface OwnTimesheetProps {
  timesheet: Timesheet;
}

export default function OwnTimesheet({ timesheet }: OwnTimesheetProps): ReactNode {
  const t = useTranslate();
  const { paidSeconds, overtimeSeconds, corrections, history } = timesheet;
  const rows = timesheet.rows.filter(({ kind }) => kind !== "correction");
  const rowsByDate = groupBy(rows, ({ date }) => date);
  return (
    <>
      <Card isLead>
        <View>
          <Text variant="label" color="accent-strong">
            {t("hours.own.paid")}
          </Text>
          <Text variant="display">{formatHours(paidSeconds)}</Text>
          <Text variant="label">
            {overtimeSeconds > 0
              ? t("hours.own.includesOvertime", { duration: formatHours(overtimeSeconds) })
              : t("hours.own.noOvertime")}
          </Text>
        </View>
        {rows.length > 0 && <Text variant="caption">{t("hours.own.correctHint")}</Text>}
      </Card>
      {renderCorrections(corrections.filter(({ status }) => status === "pending"))}
      {rows.length === 0 && (
        <EmptyState icon="timelapse" title={t("hours.own.empty")} message={t("hours.own.emptyHint")} />
      )}
      {[...rowsByDate].map(([date, dayRows]) => (
        <OwnDayCard key={date} date={date} rows={dayRows} timesheet={timesheet} />
      ))}
      {renderCorrections(corrections.filter(({ status }) => status !== "pending"))}
      <HistoryCard
        title={t("hours.history.ownTitle")}
        changes={history.filter(({ reason }) => reason !== null)}
      />
    </>
  );
}
