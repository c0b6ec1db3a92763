import type { InspectionSchedule } from "@crewpost/core/inspectionTemplates/schemas";
import type { ReactNode } from "react";
import { useAppNavigation } from "../../../shared/registry/navigation";
import InspectionScheduleRow from "../../inspectionTemplates/components/InspectionScheduleRow";

interface DueInspectionRowProps {
  schedule: InspectionSchedule;
  title?: string;
  isPlain?: boolean;
}

/** Starts or resumes the inspection that is due. */
export default function DueInspectionRow(props: DueInspectionRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { jobId, templateId } = props.schedule;
  return (
    <InspectionScheduleRow
      {...props}
      onPress={() => navigation.navigate("InspectionRunner", { jobId, templateId })}
    />
  );
}
