import { jobRoutes } from "@crewpost/core/jobs/routes";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useJobSummaries } from "../api/useJobSummaries";

/** Keeps the member's jobs cached, so that one that was never opened is readable offline. */
export default function JobPrefetch(): null {
  useJobSummaries();
  useApiQuery(jobRoutes.listOfflineJobs, {});
  useApiQuery(jobRoutes.getMapSettings, {});
  return null;
}
