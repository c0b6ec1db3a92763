import { hoursRoutes } from "@crewpost/core/hours/routes";
import type { Timesheet } from "@crewpost/core/hours/schemas";
import { type ApiQuery, useApiQuery } from "../../../shared/api/useApiQuery";
import { useMembership } from "../../../shared/session/useMembership";

export function useOwnTimesheet(weekStart: string): ApiQuery<Timesheet> {
  return useApiQuery(hoursRoutes.getTimesheet, {
    params: { employeeId: useMembership().id },
    query: { weekStart }
  });
}
