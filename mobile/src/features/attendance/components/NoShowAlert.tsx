import type { ReactNode } from "react";
import { useAttendance } from "../api/useAttendance";
import AttendanceSummary from "./AttendanceSummary";

/** Shows on Today while a shift has had nobody on it for 15 minutes, or has started unassigned. */
export default function NoShowAlert(): ReactNode {
  const hasNoShow = useAttendance().unattended.some(({ record }) => record.status !== "late");
  return hasNoShow && <AttendanceSummary maxRowCount={2} />;
}
