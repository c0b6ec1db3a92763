import type { InspectionSchedule } from "@crewpost/core/inspectionTemplates/schemas";
import type { ReactNode } from "react";
import { joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import ListRow from "../../../shared/ui/ListRow";
import DueBadge from "./DueBadge";

interface InspectionScheduleRowProps {
  schedule: InspectionSchedule;
  /** Defaults to the job's name. */
  title?: string;
  isPlain?: boolean;
  onPress(): void;
}

export default function InspectionScheduleRow({
  schedule,
  title = schedule.jobName,
  ...rowProps
}: InspectionScheduleRowProps): ReactNode {
  const t = useTranslate();
  const { templateName, frequency, dueDate, timezone } = schedule;
  return (
    <ListRow
      {...rowProps}
      icon="event-repeat"
      title={title}
      subtitle={joinDetails(templateName, t(`inspectionTemplates.frequencies.${frequency}`))}
    >
      <DueBadge dueDate={dueDate} timeZone={timezone} />
    </ListRow>
  );
}
