import { clockRoutes } from "@crewpost/core/clock/routes";
import { useApiQuery, useCompleteList } from "../../../shared/api/useApiQuery";

/** Keeps what a punch needs cached, whichever screen is open. */
export default function ClockPrefetch(): null {
  useApiQuery(clockRoutes.getClockStatus, {});
  useCompleteList(clockRoutes.listClockJobs, { query: {} });
  return null;
}
