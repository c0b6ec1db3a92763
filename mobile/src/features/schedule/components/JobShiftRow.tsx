import type { ShiftSummary } from "@crewpost/core/schedule/schemas";
import type { ReactNode } from "react";
import { formatTimeRange } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Badge from "../../../shared/ui/Badge";
import ListRow from "../../../shared/ui/ListRow";
import { useOpenShiftDetail } from "../api/useOpenShiftDetail";
import { formatShiftTime } from "../i18n/describeShift";

interface JobShiftRowProps {
  shift: ShiftSummary;
  showsDate?: boolean;
}

export default function JobShiftRow({ shift, showsDate }: JobShiftRowProps): ReactNode {
  const t = useTranslate();
  return (
    <ListRow
      isPlain
      title={shift.employeeName ?? t("schedule.openShift")}
      subtitle={showsDate ? formatShiftTime(shift) : formatTimeRange(shift.start, shift.end, shift.timezone)}
      onPress={useOpenShiftDetail(shift.id)}
    >
      {shift.status === "open" && <Badge tone="warning" label={t("schedule.statuses.open")} />}
    </ListRow>
  );
}
