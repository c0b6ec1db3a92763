import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryScreen from "../../../shared/layout/QueryScreen";
import { useScreenParams } from "../../../shared/registry/navigation";
import { useToday } from "../../../shared/session/useCurrentWeekStart";
import { useJobOptions } from "../../jobs/api/useJobOptions";
import NoJobsScreen from "../components/NoJobsScreen";
import ShiftForm from "../components/ShiftForm";

export default function ShiftEditorScreen(): ReactNode {
  const t = useTranslate();
  const today = useToday();
  const { shiftId, jobId, date = today, employeeId = null } = useScreenParams<"ShiftEditor">();
  const jobs = useJobOptions();
  const query = useApiQuery(scheduleRoutes.getShift, shiftId ? { params: { id: shiftId } } : null, {
    requiresFreshData: true
  });
  if (shiftId) {
    return (
      <QueryScreen title={t("schedule.editShift")} query={query}>
        {(shift) => <ShiftForm source={shift} />}
      </QueryScreen>
    );
  }
  const job = jobs.options.find(({ id }) => id === (jobId ?? id));
  if (!job) return <NoJobsScreen query={jobs.query} />;
  return (
    <ShiftForm source={{ jobId: job.id, jobName: job.name, timezone: job.timezone, date, employeeId }} />
  );
}
