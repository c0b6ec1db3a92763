import { type ReactNode, useState } from "react";
import SelectField from "../../../shared/forms/SelectField";
import { useTranslate } from "../../../shared/i18n/translation";
import ListScreen from "../../../shared/layout/ListScreen";
import { useMembership } from "../../../shared/session/useMembership";
import Card from "../../../shared/ui/Card";
import EmptyState from "../../../shared/ui/EmptyState";
import { useJobOptions } from "../../jobs/api/useJobOptions";
import { useAttendance } from "../api/useAttendance";
import AttendanceRow from "../components/AttendanceRow";
import { describeHeadcount } from "../i18n/describeAttendance";

export default function AttendanceScreen(): ReactNode {
  const t = useTranslate();
  const { role } = useMembership();
  const [jobId, setJobId] = useState("");
  const { options } = useJobOptions();
  const attendance = useAttendance(jobId || undefined);
  return (
    <ListScreen
      isWide
      title={t("attendance.title")}
      subtitle={describeHeadcount(attendance, t)}
      query={attendance.query}
      items={attendance.jobs}
      renderItem={(job) => (
        <Card title={job.name}>
          {job.records.map((record) => (
            <AttendanceRow key={record.id} job={job} record={record} now={attendance.now} />
          ))}
        </Card>
      )}
      emptyState={
        <EmptyState icon="how-to-reg" title={t("attendance.empty")} message={t("attendance.emptyHint")} />
      }
    >
      {options.length > 1 && (
        <SelectField
          label={t("site.jobLabel", { context: role })}
          options={[{ value: "", label: t("site.allJobs", { context: role }) }, ...options]}
          value={jobId}
          onChange={setJobId}
        />
      )}
    </ListScreen>
  );
}
