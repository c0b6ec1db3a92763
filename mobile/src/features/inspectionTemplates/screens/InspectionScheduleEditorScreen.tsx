import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryScreen from "../../../shared/layout/QueryScreen";
import { useScreenParams } from "../../../shared/registry/navigation";
import { useInspectionSchedules } from "../api/useInspectionSchedules";
import InspectionScheduleForm from "../components/InspectionScheduleForm";

export default function InspectionScheduleEditorScreen(): ReactNode {
  const t = useTranslate();
  const { jobId } = useScreenParams<"InspectionScheduleEditor">();
  return (
    <QueryScreen title={t("inspectionTemplates.schedule.title")} query={useInspectionSchedules()}>
      {({ items }) => (
        <InspectionScheduleForm schedule={items.find((schedule) => schedule.jobId === jobId)} />
      )}
    </QueryScreen>
  );
}
