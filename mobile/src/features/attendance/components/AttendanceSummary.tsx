import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import ListRow from "../../../shared/ui/ListRow";
import { useAttendance } from "../api/useAttendance";
import { describeHeadcount } from "../i18n/describeAttendance";
import AttendanceRow from "./AttendanceRow";

interface AttendanceSummaryProps {
  maxRowCount?: number;
}

/** The link to Attendance, and below it whoever is missing now. */
export default function AttendanceSummary({ maxRowCount = 3 }: AttendanceSummaryProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const attendance = useAttendance();
  const { unattended, now } = attendance;
  const openAttendance = (): void => navigation.navigate("Attendance");
  const link = {
    title: t("attendance.title"),
    subtitle: describeHeadcount(attendance, t),
    onPress: openAttendance
  };
  if (unattended.length === 0) return <ListRow {...link} icon="how-to-reg" />;
  return (
    <Card>
      <ListRow {...link} isPlain icon="person-off" tone="danger" />
      {unattended.slice(0, maxRowCount).map((row) => (
        <AttendanceRow key={row.record.id} {...row} now={now} showsJob />
      ))}
      {unattended.length > maxRowCount && (
        <Button variant="plain" size="small" label={t("attendance.seeAllMissing")} onPress={openAttendance} />
      )}
    </Card>
  );
}
