import type { Page } from "@crewpost/core/api/list";
import { buildSignature } from "@crewpost/core/signatures/signing";
import { findAnswerValue } from "@crewpost/core/surveys/answers";
import { surveyRoutes } from "@crewpost/core/surveys/routes";
import type { SurveyAssignment, SurveyResponse, SurveyResponseInput } from "@crewpost/core/surveys/schemas";
import { joinDetails } from "../../../shared/i18n/format";
import type { WriteDefinition } from "../../../shared/offline/queuedWrite";
import { defineQueueReducer } from "../../../shared/offline/queueReducers";

type ResponseMetadata = Omit<SurveyResponse, keyof SurveyResponseInput | "submittedAt" | "signature">;

export const responseWrite: WriteDefinition<typeof surveyRoutes.submitSurveyResponse, ResponseMetadata> = {
  route: surveyRoutes.submitSurveyResponse,
  lane: "records",
  getOrderKey: ({ body }) => body.id,
  describeWrite: ({ body, metadata: { title, jobName, questions } }, t) => ({
    title: joinDetails(t("surveys.survey"), title),
    lines: [
      jobName,
      ...questions.map(
        ({ id, text }) => `${text} — ${findAnswerValue(body.answers, id) ?? t("surveys.response.noAnswer")}`
      )
    ]
  })
};

export const responseSignatureWrite: WriteDefinition<
  typeof surveyRoutes.signSurveyResponse,
  { title: string; signer: { id: string; name: string } }
> = {
  route: surveyRoutes.signSurveyResponse,
  lane: "records",
  getOrderKey: ({ params }) => params.id,
  // A refused signature is replaced by signing again, which must not wait behind it.
  continuesAfterRefusal: true,
  describeWrite: ({ metadata: { title, signer } }, t) => ({
    title: t("surveys.response.signature"),
    lines: [title, signer.name]
  })
};

function mapResponses(
  page: Page<SurveyAssignment>,
  getResponse: (assignment: SurveyAssignment) => SurveyResponse | null
): Page<SurveyAssignment> {
  return {
    ...page,
    items: page.items.map((assignment) => ({ ...assignment, response: getResponse(assignment) }))
  };
}

export const responseReducers = [
  defineQueueReducer(responseWrite, surveyRoutes.listSurveyAssignments, {
    applyWrite: (page, { body: { deviceTime, ...fields }, metadata }) =>
      mapResponses(page, ({ id, response }) =>
        id === fields.surveyId && !response
          ? { ...metadata, ...fields, submittedAt: deviceTime, signature: null }
          : response
      )
  }),
  defineQueueReducer(responseSignatureWrite, surveyRoutes.listSurveyAssignments, {
    applyWrite: (page, { params, body, metadata }) =>
      mapResponses(page, ({ response }) =>
        response?.id === params.id && !response.signature
          ? { ...response, signature: buildSignature(body, metadata.signer) }
          : response
      )
  })
];
