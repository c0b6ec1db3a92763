import { hasAccess } from "@crewpost/core/api/access";
import { surveyRoutes } from "@crewpost/core/surveys/routes";
import type { Survey } from "@crewpost/core/surveys/schemas";
import { includePastJobs } from "../../shared/authorization/pastJobAssignments";
import { requireJobsInScope } from "../../shared/authorization/requireJobsInScope";
import { getJobInScope } from "../../shared/authorization/scope";
import type { ServerFeature } from "../../shared/feature";
import { bindRoute, type HandlerContext } from "../../shared/http/bindRoute";
import { exportResponses } from "./exportResponses";
import { listAssignments } from "./listAssignments";
import { getResponse, listResponses, selectResponses } from "./responseQueries";
import { responseOwnerType, signResponse, submitResponse } from "./responseWrites";
import { getSurvey, listSurveys } from "./surveyQueries";
import { hasSurveyGrant, selectAudience } from "./surveyRecipients";
import { getSurveyResults } from "./surveyResults";
import { closeSurvey, createSurvey, updateSurvey } from "./surveyWrites";

/** Also checks that the job which the query filters by is in scope. */
async function getRequestedSurvey({
  db,
  member,
  params,
  query
}: HandlerContext<typeof surveyRoutes.getSurveyResults>): Promise<Survey> {
  if (query.jobId) await getJobInScope(db, member, query.jobId);
  return getSurvey(db, member, params.id);
}

export const surveysFeature: ServerFeature = {
  routes: [
    bindRoute(surveyRoutes.listSurveys, ({ db, member, query }) => listSurveys(db, member, query)),
    bindRoute(surveyRoutes.getSurvey, ({ db, member, params }) => getSurvey(db, member, params.id)),
    bindRoute(surveyRoutes.countSurveyRecipients, async ({ db, member, body }) => {
      await requireJobsInScope(db, member, body.jobIds);
      return selectAudience(db, body)
        .select(({ fn, not }) => [
          fn.countAll<number>().filterWhere(hasSurveyGrant).as("recipientCount"),
          fn.countAll<number>().filterWhere(not(hasSurveyGrant)).as("ungrantedCount")
        ])
        .executeTakeFirstOrThrow();
    }),
    bindRoute(surveyRoutes.createSurvey, (context) => createSurvey(context, context.body.id, context.body)),
    bindRoute(surveyRoutes.updateSurvey, (context) => updateSurvey(context, context.params.id, context.body)),
    bindRoute(surveyRoutes.closeSurvey, (context) => closeSurvey(context, context.params.id)),

    bindRoute(surveyRoutes.listSurveyAssignments, (context) => listAssignments(context, context.query)),
    bindRoute(surveyRoutes.submitSurveyResponse, async (context) =>
      submitResponse(await includePastJobs(context), context.body)
    ),
    bindRoute(surveyRoutes.signSurveyResponse, (context) =>
      signResponse(context, context.params.id, { ...context.body, signerName: null })
    ),
    bindRoute(surveyRoutes.getSurveyResponse, ({ db, member, params }) => getResponse(db, member, params.id)),

    bindRoute(surveyRoutes.getSurveyResults, async (context) =>
      getSurveyResults(context.db, context.member, await getRequestedSurvey(context), context.query)
    ),
    bindRoute(surveyRoutes.listSurveyResponses, async (context) =>
      listResponses(context.db, context.member, (await getRequestedSurvey(context)).id, context.query)
    ),
    bindRoute(surveyRoutes.exportSurveyResponses, async (context) =>
      exportResponses(context.db, context.member, await getRequestedSurvey(context), context.query)
    )
  ],
  fileReadRules: {
    [responseOwnerType]: async ({ db, member }, responseId) =>
      hasAccess(member, surveyRoutes.getSurveyResponse.access) &&
      (await selectResponses(db, member).where("surveyResponses.id", "=", responseId).executeTakeFirst()) !==
        undefined
  },
  constraintErrors: { survey_responses_respondent_key: { code: "survey_already_answered" } }
};
