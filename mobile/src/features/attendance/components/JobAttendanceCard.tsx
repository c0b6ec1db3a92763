import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryView from "../../../shared/layout/QueryView";
import Card from "../../../shared/ui/Card";
import Text from "../../../shared/ui/Text";
import { useAttendance } from "../api/useAttendance";
import AttendanceRow from "./AttendanceRow";

interface JobAttendanceCardProps {
  jobId: string;
}

/** One job's live attendance, for a member with `attendance.view`. */
export default function JobAttendanceCard({ jobId }: JobAttendanceCardProps): ReactNode {
  const t = useTranslate();
  const { query, now, jobs, presentCount } = useAttendance(jobId);
  const [job] = jobs;
  return (
    <Card
      title={t("attendance.todayTitle")}
      subtitle={job && t("attendance.presentCount", { count: presentCount })}
    >
      <QueryView query={query}>
        {() =>
          job?.records.map((record) => (
            <AttendanceRow key={record.id} job={job} record={record} now={now} />
          )) ?? <Text color="muted">{t("attendance.emptyHint")}</Text>
        }
      </QueryView>
    </Card>
  );
}
