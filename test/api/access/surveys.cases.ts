import { randomUUID } from "node:crypto";
import { surveyRoutes } from "@crewpost/core/surveys/routes";
import { buildResponseBody, createSurvey, prepareSignRequest } from "@crewpost/dev/api/surveyActions";
import { defineAccessCase } from "./accessCase";

const createJobSurvey = ({ admin, job }) =>
  createSurvey(admin, { jobIds: [job.id], requiresSignature: true });

async function createResponse(fixture) {
  const body = buildResponseBody(await createJobSurvey(fixture), fixture.job.id, [4]);
  return fixture.customer.call(surveyRoutes.submitSurveyResponse, { body });
}

const { getSurvey, getSurveyResults, listSurveyResponses, exportSurveyResponses, closeSurvey } = surveyRoutes;

export default [
  ...[getSurvey, getSurveyResults, listSurveyResponses, exportSurveyResponses, closeSurvey].map((route) =>
    defineAccessCase(route, async (fixture) => ({
      actor: fixture.admin,
      params: { id: (await createResponse(fixture)).surveyId }
    }))
  ),
  defineAccessCase(surveyRoutes.countSurveyRecipients, ({ admin, job }) => ({
    actor: admin,
    body: { audience: "both", jobIds: [job.id] }
  })),
  defineAccessCase(surveyRoutes.createSurvey, async (fixture) => ({
    actor: fixture.admin,
    body: { ...(await createJobSurvey(fixture)), id: randomUUID() }
  })),
  defineAccessCase(surveyRoutes.updateSurvey, async (fixture) => {
    const survey = await createJobSurvey(fixture);
    return { actor: fixture.admin, params: { id: survey.id }, body: survey };
  }),
  defineAccessCase(surveyRoutes.submitSurveyResponse, async (fixture) => ({
    actor: fixture.employee,
    body: buildResponseBody(await createJobSurvey(fixture), fixture.job.id, [4])
  })),
  defineAccessCase(surveyRoutes.getSurveyResponse, async (fixture) => ({
    actor: fixture.supervisor,
    params: { id: (await createResponse(fixture)).id }
  })),
  defineAccessCase(surveyRoutes.signSurveyResponse, async (fixture) => ({
    actor: fixture.customer,
    ...(await prepareSignRequest(fixture.customer, await createResponse(fixture)))
  }))
];
