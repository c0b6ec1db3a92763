import type { ShiftDetail } from "@crewpost/core/schedule/schemas";
import { getLocalDate } from "@crewpost/core/time/zones";
import type { ReactNode } from "react";
import { formatDate, formatTimeRange, joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Slot from "../../../shared/registry/Slot";
import type { Tone } from "../../../shared/theme/theme";
import Badge from "../../../shared/ui/Badge";
import Card from "../../../shared/ui/Card";
import ListRow from "../../../shared/ui/ListRow";
import Notice from "../../../shared/ui/Notice";
import { formatTotalHours } from "../i18n/describeShift";
import { formatWeekdays } from "../i18n/formatWeekdays";

const statusTones: Record<ShiftDetail["status"], Tone> = {
  scheduled: "neutral",
  open: "warning",
  covered: "success",
  cancelled: "danger"
};

interface ShiftDetailCardProps {
  shift: ShiftDetail;
}

export default function ShiftDetailCard({ shift }: ShiftDetailCardProps): ReactNode {
  const t = useTranslate();
  const { start, end, timezone, status, series, reliefName } = shift;
  return (
    <Card>
      <ListRow isPlain icon="person-outline" title={shift.employeeName ?? t("schedule.openShift")}>
        <Badge tone={statusTones[status]} label={t(`schedule.statuses.${status}`)} />
      </ListRow>
      <ListRow
        isPlain
        icon="schedule"
        title={formatTimeRange(start, end, timezone)}
        subtitle={joinDetails(formatDate(getLocalDate(start, timezone)), formatTotalHours([shift]))}
      />
      <ListRow isPlain icon="apartment" title={shift.jobName} subtitle={shift.jobAddress} />
      {series && (
        <ListRow
          isPlain
          icon="repeat"
          title={
            series.endDate
              ? t("schedule.repeatsUntil", { date: formatDate(series.endDate, "year") })
              : t("schedule.repeats")
          }
          subtitle={formatWeekdays(series.weekdays)}
        />
      )}
      {reliefName === null ? (
        <Slot name="shiftActions" shift={shift} />
      ) : (
        <Notice tone="success" text={t("schedule.coveredBy", { name: reliefName })} />
      )}
    </Card>
  );
}
