import { randomUUID } from "node:crypto";
import type { RouteInput } from "@crewpost/core/api/route";
import { surveyRoutes } from "@crewpost/core/surveys/routes";
import type { Survey, SurveyResponse, SurveyResponseInput } from "@crewpost/core/surveys/schemas";
import { getSurveyResponseSignedContent } from "@crewpost/core/surveys/surveyRules";
import { uploadSignature } from "../files/uploadFiles";
import type { ApiCaller } from "./createApiCaller";

type SurveyBody = RouteInput<typeof surveyRoutes.createSurvey>["body"];

/** Defaults to one rating question for customers and staff. */
export function createSurvey(
  admin: ApiCaller,
  fields: Partial<SurveyBody> & { jobIds: string[] }
): Promise<Survey> {
  const questions = [{ type: "rating" as const, text: "How clean is the lobby?" }];
  return admin.call(surveyRoutes.createSurvey, {
    body: { id: randomUUID(), title: "Service check", audience: "both", questions, ...fields }
  });
}

/** `values` are in question order; null skips a question. */
export function buildResponseBody(
  { id: surveyId, version: surveyVersion, questions, createdAt }: Survey,
  jobId: string,
  values: (number | string | null)[],
  deviceTime = createdAt
): SurveyResponseInput {
  const answers = questions.flatMap(({ id }, index) =>
    values[index] == null ? [] : [{ questionId: id, value: values[index] }]
  );
  return { id: randomUUID(), surveyId, surveyVersion, jobId, answers, deviceTime };
}

/** Uploads a drawn signature and returns the request that signs `response` with it. */
export async function prepareSignRequest(
  signer: ApiCaller,
  response: SurveyResponse
): Promise<RouteInput<typeof surveyRoutes.signSurveyResponse>> {
  const body = await uploadSignature(signer, getSurveyResponseSignedContent(response), response.submittedAt);
  return { params: { id: response.id }, body };
}
