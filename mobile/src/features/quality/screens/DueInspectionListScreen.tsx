import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import ListScreen from "../../../shared/layout/ListScreen";
import EmptyState from "../../../shared/ui/EmptyState";
import { useInspectionSchedules } from "../../inspectionTemplates/api/useInspectionSchedules";
import { useDueInspections } from "../api/useDueInspections";
import DueInspectionRow from "../components/DueInspectionRow";

export default function DueInspectionListScreen(): ReactNode {
  const t = useTranslate();
  return (
    <ListScreen
      title={t("quality.due.title")}
      query={useInspectionSchedules()}
      items={useDueInspections().map((schedule) => ({ id: schedule.jobId, schedule }))}
      renderItem={({ schedule }) => <DueInspectionRow schedule={schedule} />}
      emptyState={<EmptyState icon="event-available" title={t("quality.due.empty")} />}
    />
  );
}
