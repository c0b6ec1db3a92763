import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import type { ReactNode } from "react";
import { usePagedList } from "../../../shared/api/useApiQuery";
import { useNow } from "../../../shared/device/useNow";
import { useTranslate } from "../../../shared/i18n/translation";
import ListScreen from "../../../shared/layout/ListScreen";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Badge from "../../../shared/ui/Badge";
import EmptyState from "../../../shared/ui/EmptyState";
import ListRow from "../../../shared/ui/ListRow";
import { formatShiftTime } from "../i18n/describeShift";

export default function OpenShiftListScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const now = useNow();
  const query = usePagedList(scheduleRoutes.listOpenShifts, { query: {} });
  return (
    <ListScreen
      title={t("schedule.openShifts.title")}
      subtitle={t("schedule.openShifts.subtitle")}
      query={query}
      items={query.data?.items}
      renderItem={(shift) => (
        <ListRow
          icon="event-busy"
          tone="warning"
          title={shift.jobName}
          subtitle={formatShiftTime(shift)}
          onPress={() => navigation.navigate("ShiftDetail", { shiftId: shift.id })}
        >
          {shift.start <= now && <Badge tone="danger" label={t("schedule.openShifts.started")} />}
        </ListRow>
      )}
      emptyState={
        <EmptyState
          icon="event-available"
          tone="success"
          title={t("schedule.openShifts.empty")}
          message={t("schedule.openShifts.emptyHint")}
        />
      }
    />
  );
}
