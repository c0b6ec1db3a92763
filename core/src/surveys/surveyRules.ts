import { getLocalDate } from "../time/zones";
import type { SurveyAssignment, SurveyResponseSummary, SurveySummary } from "./schemas";

/** `timeZone` is the organisation's. */
export function isSurveyOpen(
  { closesOn, closedAt }: Pick<SurveySummary, "closesOn" | "closedAt">,
  instant: string,
  timeZone: string
): boolean {
  return (
    (closedAt === null || instant < closedAt) &&
    (closesOn === null || getLocalDate(instant, timeZone) <= closesOn)
  );
}

export function isSignatureMissing({ requiresSignature, signature }: SurveyResponseSummary): boolean {
  return requiresSignature && signature === null;
}

/** True while the recipient still has to answer or sign. A response can be signed after the survey has closed. */
export function isAssignmentPending(
  assignment: SurveyAssignment,
  instant: string,
  timeZone: string
): boolean {
  return assignment.response
    ? isSignatureMissing(assignment.response)
    : isSurveyOpen(assignment, instant, timeZone);
}

/** `surveyVersion` stands for the wording, which never changes within a version. */
export function getSurveyResponseSignedContent({
  id,
  surveyId,
  surveyVersion,
  jobId,
  answers
}: SurveyResponseSummary): object {
  return { id, surveyId, surveyVersion, jobId, answers };
}
