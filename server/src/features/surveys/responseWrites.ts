import { createFieldError, createNotFoundError, HttpError } from "@crewpost/core/api/errors";
import type { SignatureInput } from "@crewpost/core/signatures/schemas";
import { type Answer, createAnswersSchema } from "@crewpost/core/surveys/answers";
import type { Question } from "@crewpost/core/surveys/questions";
import { ownSurveyResponseTopic, surveyResponseTopic } from "@crewpost/core/surveys/routes";
import type { SurveyResponse, SurveyResponseInput } from "@crewpost/core/surveys/schemas";
import {
  getSurveyResponseSignedContent,
  isSignatureMissing,
  isSurveyOpen
} from "@crewpost/core/surveys/surveyRules";
import { clampToNow } from "@crewpost/core/time/clampToNow";
import type { MemberContext } from "../../shared/http/bindRoute";
import { storeSignature } from "../../shared/signatures/signatureStorage";
import { getResponse } from "./responseQueries";
import { questionsColumn } from "./surveyQueries";
import { matchesRespondentJobs, matchesSurveyAudience } from "./surveyVisibility";

export const responseOwnerType = "surveyResponse";

function parseAnswers(questions: readonly Question[], answers: readonly Answer[]): Answer[] {
  const values = Object.fromEntries(answers.map(({ questionId, value }) => [questionId, value]));
  const { data, error } = createAnswersSchema(questions).safeParse(values);
  if (data?.length === answers.length) return data;
  const message = error
    ? error.issues.map((issue) => `${["answers", ...issue.path].join(".")}: ${issue.message}`).join("; ")
    : "answers has a repeated or unknown questionId";
  throw createFieldError("answers", "invalid_input", message);
}

function publishResponseChange({ member, publishChange }: MemberContext, jobId: string): void {
  publishChange(surveyResponseTopic, { jobId });
  publishChange(ownSurveyResponseTopic, { membershipIds: [member.id] });
}

/** Judges the response by the version that the phone showed and the time that it was given, since it may sync late. */
export async function submitResponse(
  context: MemberContext,
  { deviceTime, answers, ...input }: SurveyResponseInput
): Promise<SurveyResponse> {
  const { db, member, now } = context;
  const survey = await db
    .selectFrom("surveys")
    .innerJoin("surveyVersions", "surveyVersions.surveyId", "surveys.id")
    .innerJoin("surveyJobs", "surveyJobs.surveyId", "surveys.id")
    .select(["closesOn", "closedAt", questionsColumn])
    .where("surveys.id", "=", input.surveyId)
    .where("surveyVersions.version", "=", input.surveyVersion)
    .where("surveyJobs.jobId", "=", input.jobId)
    .where(matchesRespondentJobs(member))
    .where(matchesSurveyAudience(member))
    .executeTakeFirstOrThrow(() => createNotFoundError("survey", input.surveyId));
  const submittedAt = clampToNow(deviceTime, now);
  if (!isSurveyOpen(survey, submittedAt, member.organisation.timezone))
    throw new HttpError(409, "survey_closed", `survey ${input.surveyId} had closed by ${submittedAt}`);

  await db
    .insertInto("surveyResponses")
    .values({
      ...input,
      submittedAt,
      orgId: member.orgId,
      membershipId: member.id,
      customerAccountId: member.customerAccountId,
      answers: JSON.stringify(parseAnswers(survey.questions, answers))
    })
    .execute();
  publishResponseChange(context, input.jobId);
  return getResponse(db, member, input.id);
}

export async function signResponse(
  context: MemberContext,
  id: string,
  input: SignatureInput
): Promise<SurveyResponse> {
  const { db, member } = context;
  await db
    .selectFrom("surveyResponses")
    .select("id")
    .where("id", "=", id)
    .where("membershipId", "=", member.id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError("survey response", id));
  const response = await getResponse(db, member, id);
  if (!isSignatureMissing(response))
    throw new HttpError(
      409,
      "survey_signature_not_needed",
      `survey response ${id} is signed or requires no signature`
    );

  const owner = { type: responseOwnerType, id };
  const signature = await storeSignature(context, owner, input, getSurveyResponseSignedContent(response));
  await db.updateTable("surveyResponses").set({ signatureId: signature.id }).where("id", "=", id).execute();
  publishResponseChange(context, response.jobId);
  return { ...response, signature };
}
