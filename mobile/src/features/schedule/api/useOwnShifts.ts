import type { Page } from "@crewpost/core/api/list";
import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import type { ShiftSummary } from "@crewpost/core/schedule/schemas";
import { addDays } from "@crewpost/core/time/dates";
import { useMemo } from "react";
import { type ApiQuery, useCompleteList } from "../../../shared/api/useApiQuery";
import { useCurrentWeekStart } from "../../../shared/session/useCurrentWeekStart";

export function useOwnShifts(weekStart: string): ApiQuery<Page<ShiftSummary>> {
  return useCompleteList(scheduleRoutes.listOwnShifts, { query: { weekStart } });
}

/** The member's shifts of this week and the next. */
export function useNearbyOwnShifts(): ShiftSummary[] {
  const weekStart = useCurrentWeekStart();
  const thisWeek = useOwnShifts(weekStart).data;
  const nextWeek = useOwnShifts(addDays(weekStart, 7)).data;
  return useMemo(() => [thisWeek, nextWeek].flatMap((page) => page?.items ?? []), [thisWeek, nextWeek]);
}
