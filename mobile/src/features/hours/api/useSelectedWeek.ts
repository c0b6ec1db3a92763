import { addDays, getWeekStart } from "@crewpost/core/time/dates";
import { dateSchema } from "@crewpost/core/values/fields";
import { useAppNavigation, useScreenParams } from "../../../shared/registry/navigation";
import { useCurrentWeekStart } from "../../../shared/session/useCurrentWeekStart";
import { useMembership } from "../../../shared/session/useMembership";

/** The workweek of the screen's `date` parameter, so that a reload or a notification opens the right week. */
export function useSelectedWeek(
  defaultWeekOffset = 0
): [weekStart: string, selectWeek: (date: string) => void] {
  const navigation = useAppNavigation();
  const { workweekStartDay } = useMembership().organisation;
  const defaultDate = addDays(useCurrentWeekStart(), 7 * defaultWeekOffset);
  const date = dateSchema.catch(defaultDate).parse(useScreenParams<"MyHours">().date);
  return [
    getWeekStart(date, workweekStartDay),
    (selectedDate) => navigation.setParams({ date: selectedDate })
  ];
}
