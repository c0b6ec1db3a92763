import { jobRoutes } from "@crewpost/core/jobs/routes";
import type { ReactNode } from "react";
import HubScreen from "../../../shared/layout/HubScreen";
import { useHasAccess } from "../../../shared/session/useMembership";
import JobDirectory from "../components/JobDirectory";

/** Staff without `jobs.view` still reach the features that have a section on this tab. */
export default function JobsScreen(): ReactNode {
  const canListJobs = useHasAccess(jobRoutes.listJobSummaries.access);
  return canListJobs ? <JobDirectory /> : <HubScreen tabKey="Jobs" slot="jobs" />;
}
