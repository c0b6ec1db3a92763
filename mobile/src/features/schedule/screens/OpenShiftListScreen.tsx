import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import type { ReactNode } from "react";
import { usePagedList } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import ListScreen from "../../../shared/layout/ListScreen";
import EmptyState from "../../../shared/ui/EmptyState";
import OpenShiftCard from "../components/OpenShiftCard";

export default function OpenShiftListScreen(): ReactNode {
  const t = useTranslate();
  const query = usePagedList(scheduleRoutes.listOpenShifts, { query: {} });
  return (
    <ListScreen
      isWide
      title={t("schedule.openShifts.title")}
      subtitle={t("schedule.openShifts.subtitle")}
      query={query}
      items={query.data?.items}
      renderItem={(shift) => <OpenShiftCard shift={shift} />}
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
