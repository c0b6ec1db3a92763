import { getWeekStart } from "@crewpost/core/time/dates";
import { getLocalDate } from "@crewpost/core/time/zones";
import { useNow } from "../device/useNow";
import { useMembership } from "./useMembership";

/** The current date in the organisation's zone. */
export function useToday(): string {
  return getLocalDate(useNow(60_000), useMembership().organisation.timezone);
}

/** The first date of the organisation's current workweek. */
export function useCurrentWeekStart(): string {
  return getWeekStart(useToday(), useMembership().organisation.workweekStartDay);
}
