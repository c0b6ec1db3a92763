import { addDays, getWeekStart } from "@crewpost/core/time/dates";
import { dateSchema } from "@crewpost/core/values/fields";
import { CommonActions, useNavigation, useRoute } from "@react-navigation/native";
import { z } from "zod";
import { useCurrentWeekStart } from "./useCurrentWeekStart";
import { useMembership } from "./useMembership";

const paramsSchema = z.object({ weekStart: dateSchema });

/** The workweek that contains the screen's `weekStart` parameter, so that a reload or a notification opens that week. */
export function useSelectedWeek(defaultWeekOffset = 0): [string, (weekStart: string) => void] {
  const navigation = useNavigation();
  const { workweekStartDay } = useMembership().organisation;
  const defaultDate = addDays(useCurrentWeekStart(), 7 * defaultWeekOffset);
  const date = paramsSchema.safeParse(useRoute().params).data?.weekStart ?? defaultDate;
  return [
    getWeekStart(date, workweekStartDay),
    (weekStart) => navigation.dispatch(CommonActions.setParams({ weekStart }))
  ];
}
