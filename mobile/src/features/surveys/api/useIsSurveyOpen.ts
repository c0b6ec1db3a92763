import type { SurveySummary } from "@crewpost/core/surveys/schemas";
import { isSurveyOpen } from "@crewpost/core/surveys/surveyRules";
import { useNow } from "../../../shared/device/useNow";
import { useMembership } from "../../../shared/session/useMembership";

export function useIsSurveyOpen(survey: SurveySummary): boolean {
  return isSurveyOpen(survey, useNow(), useMembership().organisation.timezone);
}
