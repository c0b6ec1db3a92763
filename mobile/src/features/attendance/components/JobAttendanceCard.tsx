import { type ReactNode, useState } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryView from "../../../shared/layout/QueryView";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import Text from "../../../shared/ui/Text";
import { useAttendance } from "../api/useAttendance";
import AttendanceRow from "./AttendanceRow";

const collapsedRowCount = 5;

interface JobAttendanceCardProps {
  jobId: string;
}

/** One job's live attendance, for a member with `attendance.view`. */
export default function JobAttendanceCard({ jobId }: JobAttendanceCardProps): ReactNode {
  const t = useTranslate();
  const { query, now, jobs, presentCount } = useAttendance(jobId);
  const [isExpanded, setIsExpanded] = useState(false);
  const [job] = jobs;
  const count = job?.records.length ?? 0;
  const rowCount = isExpanded ? count : collapsedRowCount;
  return (
    <Card
      title={t("attendance.todayTitle")}
      subtitle={job && t("attendance.presentCount", { count: presentCount })}
    >
      <QueryView query={query}>
        {() =>
          job?.records
            .slice(0, rowCount)
            .map((record) => <AttendanceRow key={record.id} job={job} record={record} now={now} />) ?? (
            <Text color="muted">{t("attendance.emptyHint")}</Text>
          )
        }
      </QueryView>
      {count > rowCount && (
        <Button
          variant="soft"
          size="small"
          label={t("attendance.showAll", { count })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
