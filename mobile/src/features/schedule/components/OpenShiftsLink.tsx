import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { formatInstant } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import ListRow from "../../../shared/ui/ListRow";

export default function OpenShiftsLink(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const nextShift = useApiQuery(scheduleRoutes.listOpenShifts, { query: { limit: 1 } }).data?.items[0];
  return (
    <ListRow
      icon="event-busy"
      tone={nextShift ? "warning" : "accent"}
      title={t("schedule.openShifts.title")}
      subtitle={
        nextShift
          ? t("schedule.openShifts.next", { time: formatInstant(nextShift.start, nextShift.timezone) })
          : t("schedule.openShifts.subtitle")
      }
      onPress={() => navigation.navigate("OpenShiftList")}
    />
  );
}
