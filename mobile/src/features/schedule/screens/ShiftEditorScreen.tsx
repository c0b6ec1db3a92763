import { membershipRoutes } from "@crewpost/core/memberships/routes";
import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import type { ShiftDetail } from "@crewpost/core/schedule/schemas";
import type { ReactNode } from "react";
import { useApiQuery, useCompleteList } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryScreen from "../../../shared/layout/QueryScreen";
import { useScreenParams } from "../../../shared/registry/navigation";
import { useToday } from "../../../shared/session/useCurrentWeekStart";
import { useJobOptions } from "../../jobs/api/useJobOptions";
import type { ShiftDraft } from "../api/useShiftForm";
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
  const staffQuery = useCompleteList(membershipRoutes.listStaffOptions, { query: {} });
  const title = t(shiftId ? "schedule.editShift" : "schedule.addShift");
  const renderForm = (source: ShiftDetail | ShiftDraft): ReactNode => (
    <QueryScreen title={title} query={staffQuery}>
      {() => <ShiftForm title={title} source={source} />}
    </QueryScreen>
  );
  if (shiftId) {
    return (
      <QueryScreen title={title} query={query}>
        {renderForm}
      </QueryScreen>
    );
  }
  const job = jobs.options.find(({ id }) => id === (jobId ?? id));
  if (!job) return <NoJobsScreen query={jobs.query} />;
  return renderForm({ jobId: job.id, jobName: job.name, timezone: job.timezone, date, employeeId });
}
