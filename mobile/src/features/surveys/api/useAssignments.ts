import type { Page } from "@crewpost/core/api/list";
import { surveyRoutes } from "@crewpost/core/surveys/routes";
import type { SurveyAssignment } from "@crewpost/core/surveys/schemas";
import { isAssignmentPending } from "@crewpost/core/surveys/surveyRules";
import { type ApiQuery, useCompleteList } from "../../../shared/api/useApiQuery";
import { useNow } from "../../../shared/device/useNow";
import { useHasAccess, useMembership } from "../../../shared/session/useMembership";

const route = surveyRoutes.listSurveyAssignments;

/** The query is disabled for an admin who reads results without the grant to answer. */
export function useAssignments(): ApiQuery<Page<SurveyAssignment>> {
  return useCompleteList(route, useHasAccess(route.access) ? { query: {} } : null);
}

/** The surveys that the member still has to answer or sign. */
export function usePendingAssignments(): SurveyAssignment[] {
  const now = useNow(60_000);
  const { timezone } = useMembership().organisation;
  return (
    useAssignments().data?.items.filter((assignment) => isAssignmentPending(assignment, now, timezone)) ?? []
  );
}
