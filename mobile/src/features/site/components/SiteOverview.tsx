import { jobRoutes } from "@crewpost/core/jobs/routes";
import type { ReactNode } from "react";
import { useHasAccess } from "../../../shared/session/useMembership";
import SiteInformation from "./SiteInformation";

interface SiteOverviewProps {
  jobId: string;
}

export default function SiteOverview({ jobId }: SiteOverviewProps): ReactNode {
  const canViewJob = useHasAccess(jobRoutes.getJob.access);
  return <>{canViewJob && <SiteInformation jobId={jobId} />}</>;
}
