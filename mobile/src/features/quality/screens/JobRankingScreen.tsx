import { inspectionRoutes } from "@crewpost/core/inspections/routes";
import { defaultPeriodDays } from "@crewpost/core/inspections/schemas";
import { type ReactNode, useState } from "react";
import { usePagedList } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import ListScreen from "../../../shared/layout/ListScreen";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Badge from "../../../shared/ui/Badge";
import EmptyState from "../../../shared/ui/EmptyState";
import IconButton from "../../../shared/ui/IconButton";
import ListRow from "../../../shared/ui/ListRow";
import PctTile from "../../inspections/components/scores/PctTile";
import PeriodPicker from "../components/PeriodPicker";

export default function JobRankingScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const [periodDays, setPeriodDays] = useState(defaultPeriodDays);
  const [order, setOrder] = useState<"highest" | "lowest">("highest");
  const reverseOrder = order === "highest" ? "lowest" : "highest";
  const query = usePagedList(
    inspectionRoutes.listJobRanking,
    { query: { periodDays, order } },
    { keepsPreviousData: true }
  );
  return (
    <ListScreen
      title={t("quality.results.title")}
      subtitle={t(`quality.ranking.${order}`)}
      actions={
        <IconButton
          icon="swap-vert"
          label={t(`quality.ranking.${reverseOrder}`)}
          onPress={() => setOrder(reverseOrder)}
        />
      }
      query={query}
      items={query.data?.items}
      renderItem={({ id: jobId, name, averagePct, inspectionCount, openCount, overdueCount }) => (
        <ListRow
          title={name}
          subtitle={t("quality.results.inspectionCount", { count: inspectionCount })}
          accessory={<PctTile pct={averagePct} />}
          onPress={() => navigation.navigate("JobResults", { jobId })}
        >
          {openCount > 0 && (
            <>
              <Badge icon="flag" label={t("quality.openCount", { number: openCount })} />
              {overdueCount > 0 && (
                <Badge tone="danger" label={t("quality.overdueCount", { number: overdueCount })} />
              )}
            </>
          )}
        </ListRow>
      )}
      emptyState={
        <EmptyState
          icon="apartment"
          title={t("quality.ranking.empty")}
          message={t("quality.ranking.emptyHint")}
        />
      }
    >
      <PeriodPicker periodDays={periodDays} onChange={setPeriodDays} />
    </ListScreen>
  );
}
