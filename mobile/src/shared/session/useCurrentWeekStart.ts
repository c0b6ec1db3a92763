import { getWeekStart } from "@crewpost/core/time/dates";
import { getLocalDate } from "@crewpost/core/time/zones";
import { useNow } from "../device/useNow";
import { useMembership } from "./useMembership";

/** The first date of the organisation's current workweek. */
export function useCurrentWeekStart(): string {
  const { timezone, workweekStartDay } = useMembership().organisation;
  return getWeekStart(getLocalDate(useNow(60_000), timezone), workweekStartDay);
}
