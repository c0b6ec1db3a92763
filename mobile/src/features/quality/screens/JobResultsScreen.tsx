import { inspectionRoutes } from "@crewpost/core/inspections/routes";
import { defaultPeriodDays } from "@crewpost/core/inspections/schemas";
import { formatPct } from "@crewpost/core/inspections/scoring";
import { type ReactNode, useState } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryView from "../../../shared/layout/QueryView";
import { useAppNavigation, useScreenParams } from "../../../shared/registry/navigation";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import Figure from "../../../shared/ui/Figure";
import Text from "../../../shared/ui/Text";
import WrapRow from "../../../shared/ui/WrapRow";
import InspectionHistoryLayout from "../../inspections/components/InspectionHistoryLayout";
import AreaScoresCard from "../../inspections/components/scores/AreaScoresCard";
import ScoreRing from "../../inspections/components/scores/ScoreRing";
import PeriodPicker from "../components/PeriodPicker";
import TrendChart from "../components/TrendChart";

const weakestAreaCount = 5;

export default function JobResultsScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { jobId } = useScreenParams<"JobResults">();
  const [periodDays, setPeriodDays] = useState(defaultPeriodDays);
  const query = useApiQuery(
    inspectionRoutes.getJobResults,
    { params: { jobId }, query: { periodDays } },
    { keepsPreviousData: true }
  );
  return (
    <InspectionHistoryLayout title={t("quality.results.title")} subtitle={query.data?.name} jobId={jobId}>
      <PeriodPicker periodDays={periodDays} onChange={setPeriodDays} />
      <QueryView query={query}>
        {({ averagePct, inspectionCount, trend, areas, openCount, overdueCount }) => (
          <>
            <Card>
              <ScoreRing pct={averagePct}>
                <Text variant="heading">{t("quality.results.mean")}</Text>
                <Text color="muted">{t("quality.results.inspectionCount", { count: inspectionCount })}</Text>
                {trend.length > 0 && (
                  <Text variant="caption">
                    {t("quality.results.latest", { pct: formatPct(trend.at(-1)?.pct ?? null) })}
                  </Text>
                )}
              </ScoreRing>
              <TrendChart trend={trend} />
            </Card>
            <Card
              title={t("deficiencies.title")}
              accessory={
                <Button
                  variant="soft"
                  size="small"
                  label={t("deficiencies.assigned.showAll")}
                  onPress={() => navigation.navigate("DeficiencyList", { jobId })}
                />
              }
            >
              <WrapRow>
                <Figure label={t("deficiencies.filters.unresolved.label")} value={openCount} />
                <Figure
                  label={t("deficiencies.filters.overdue.label")}
                  value={overdueCount}
                  tone={overdueCount > 0 ? "danger" : "neutral"}
                />
              </WrapRow>
            </Card>
            {areas.length > 0 && (
              <AreaScoresCard
                title={t("quality.results.weakestAreas")}
                areas={areas.slice(0, weakestAreaCount)}
              />
            )}
          </>
        )}
      </QueryView>
    </InspectionHistoryLayout>
  );
}
