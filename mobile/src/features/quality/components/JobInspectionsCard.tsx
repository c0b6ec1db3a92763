import { inspectionRoutes } from "@crewpost/core/inspections/routes";
import { defaultPeriodDays } from "@crewpost/core/inspections/schemas";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import type { SlotProps } from "../../../shared/registry/sections";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import ListRow from "../../../shared/ui/ListRow";
import PctTile from "../../inspections/components/scores/PctTile";
import { useInspectionSchedules } from "../../inspectionTemplates/api/useInspectionSchedules";
import { useJobOptions } from "../../jobs/api/useJobOptions";
import DeficiencyCountRow from "./DeficiencyCountRow";
import DraftRows from "./DraftRows";
import DueInspectionRow from "./DueInspectionRow";

export default function JobInspectionsCard({
  job: { id: jobId, archivedAt }
}: SlotProps["jobDetail"]): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  // A shift lets a member view a job without being able to inspect it.
  const isAssigned = useJobOptions().options.some(({ id }) => id === jobId);
  const schedule = useInspectionSchedules().data?.items.find((candidate) => candidate.jobId === jobId);
  const results = useApiQuery(
    inspectionRoutes.getJobResults,
    isAssigned || archivedAt ? { params: { jobId }, query: { periodDays: defaultPeriodDays } } : null
  ).data;
  if (!isAssigned && !results) return null;
  return (
    <Card title={t("quality.title")}>
      <DraftRows jobId={jobId} />
      {schedule && <DueInspectionRow schedule={schedule} title={t("quality.due.next")} isPlain />}
      <ListRow
        isPlain
        icon="insights"
        title={t("quality.results.title")}
        subtitle={t("quality.results.periodMean", { dayCount: defaultPeriodDays })}
        accessory={results?.averagePct != null && <PctTile pct={results.averagePct} />}
        onPress={() => navigation.navigate("JobResults", { jobId })}
      />
      <DeficiencyCountRow jobId={jobId} />
      {isAssigned && (
        <Button
          variant="soft"
          icon="add"
          label={t("inspections.start.title")}
          onPress={() => navigation.navigate("StartInspection", { jobId })}
        />
      )}
    </Card>
  );
}
