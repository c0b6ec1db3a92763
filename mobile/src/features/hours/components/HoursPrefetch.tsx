import { addDays } from "@crewpost/core/time/dates";
import { useCurrentWeekStart } from "../../../shared/session/useCurrentWeekStart";
import { useOwnTimesheet } from "../api/useOwnTimesheet";

/** Keeps this workweek and the last one readable offline. */
export default function HoursPrefetch(): null {
  const weekStart = useCurrentWeekStart();
  useOwnTimesheet(weekStart);
  useOwnTimesheet(addDays(weekStart, -7));
  return null;
}
