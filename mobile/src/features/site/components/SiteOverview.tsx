import { attendanceRoutes } from "@crewpost/core/attendance/routes";
import { jobRoutes } from "@crewpost/core/jobs/routes";
import type { ReactNode } from "react";
import Slot from "../../../shared/registry/Slot";
import { useHasAccess } from "../../../shared/session/useMembership";
import JobAttendanceCard from "../../attendance/components/JobAttendanceCard";
import JobScheduleCard from "../../schedule/components/JobScheduleCard";
import SiteInformation from "./SiteInformation";

interface SiteOverviewProps {
  jobId: string;
}

export default function SiteOverview({ jobId }: SiteOverviewProps): ReactNode {
  const canViewAttendance = useHasAccess(attendanceRoutes.listAttendance.access);
  const canViewJob = useHasAccess(jobRoutes.getJob.access);
  return (
    <>
      {canViewAttendance && <JobAttendanceCard jobId={jobId} />}
      <JobScheduleCard jobId={jobId} />
      <Slot name="siteLinks" />
      {canViewJob && <SiteInformation jobId={jobId} />}
    </>
  );
}
