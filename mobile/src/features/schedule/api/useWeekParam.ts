import { dateSchema } from "@crewpost/core/values/fields";
import { useAppNavigation, useScreenParams } from "../../../shared/registry/navigation";
import { useCurrentWeekStart } from "../../../shared/session/useCurrentWeekStart";

/** The selected week as a screen parameter, so that a reload or a notification opens that week. */
export function useWeekParam(): [string, (weekStart: string) => void] {
  const navigation = useAppNavigation();
  const currentWeekStart = useCurrentWeekStart();
  const selectedWeekStart = dateSchema.safeParse(useScreenParams<"OwnSchedule">().weekStart).data;
  return [selectedWeekStart ?? currentWeekStart, (weekStart) => navigation.setParams({ weekStart })];
}
