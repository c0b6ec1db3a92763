import { inspectionRoutes } from "@crewpost/core/inspections/routes";
import type { InspectionSummary } from "@crewpost/core/inspections/schemas";
import { getLocalDate } from "@crewpost/core/time/zones";
import type { PropsWithChildren, ReactNode } from "react";
import { usePagedList } from "../../../shared/api/useApiQuery";
import { formatDate, joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import ListScreen from "../../../shared/layout/ListScreen";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Badge from "../../../shared/ui/Badge";
import Button from "../../../shared/ui/Button";
import EmptyState from "../../../shared/ui/EmptyState";
import ListRow from "../../../shared/ui/ListRow";
import Text from "../../../shared/ui/Text";
import InspectionBadges from "./InspectionBadges";
import PctTile from "./scores/PctTile";

const emptyPage = { items: [], nextCursor: null };

interface InspectionHistoryLayoutProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Limits the list, and the inspection that the footer starts, to one job. */
  jobId?: string;
}

/** A screen that lists inspections, newest first, below its `children`. */
export default function InspectionHistoryLayout({
  jobId,
  children,
  ...header
}: InspectionHistoryLayoutProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const query = usePagedList(
    inspectionRoutes.listInspections,
    { query: { jobId } },
    { fallbackData: emptyPage }
  );

  function renderInspection(inspection: InspectionSummary): ReactNode {
    const { id, jobName, templateName, performerName, submittedAt, timezone, deficiencyCount } = inspection;
    return (
      <ListRow
        title={jobId ? templateName : jobName}
        subtitle={joinDetails(formatDate(getLocalDate(submittedAt, timezone), "year"), performerName)}
        accessory={<PctTile pct={inspection.overallPct} />}
        onPress={() => navigation.navigate("InspectionDetail", { inspectionId: id })}
      >
        <InspectionBadges inspection={inspection} />
        {deficiencyCount > 0 && <Badge label={t("deficiencies.count", { count: deficiencyCount })} />}
      </ListRow>
    );
  }

  return (
    <ListScreen
      {...header}
      query={query}
      items={query.data?.items}
      renderItem={renderInspection}
      emptyState={
        <EmptyState icon="fact-check" title={t("inspections.empty")} message={t("inspections.emptyHint")} />
      }
      footer={
        <Button
          icon="add"
          label={t("inspections.start.title")}
          onPress={() => navigation.navigate("StartInspection", jobId ? { jobId } : undefined)}
        />
      }
    >
      {children}
      <Text role="heading" aria-level={2} variant="heading" className="px-1 pt-2">
        {t("inspections.history")}
      </Text>
    </ListScreen>
  );
}
