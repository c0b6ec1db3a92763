import type { ReactNode } from "react";
import { formatHours } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useCurrentWeekStart } from "../../../shared/session/useCurrentWeekStart";
import ListRow from "../../../shared/ui/ListRow";
import { useOwnTimesheet } from "../api/useOwnTimesheet";

export default function MyHoursLink(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const timesheet = useOwnTimesheet(useCurrentWeekStart()).data;
  return (
    <ListRow
      icon="timelapse"
      title={t("hours.own.title")}
      subtitle={timesheet && t("hours.own.weekTotal", { duration: formatHours(timesheet.paidSeconds) })}
      onPress={() => navigation.navigate("MyHours")}
    />
  );
}
