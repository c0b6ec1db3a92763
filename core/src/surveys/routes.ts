import { z } from "zod";
import { allowAdmins, allowMembers, type Grant } from "../api/access";
import { createPageSchema, pageQuerySchema } from "../api/list";
import { defineRoute, fileResponseSchema, type Topic } from "../api/route";
import { jobTopic } from "../jobs/routes";
import { signatureInputSchema } from "../signatures/schemas";
import { idSchema } from "../values/fields";
import {
  responseFilterSchema,
  surveyAssignmentSchema,
  surveyFieldsSchema,
  surveyInputSchema,
  surveyResponseInputSchema,
  surveyResponseSchema,
  surveyResponseSummarySchema,
  surveyResultsSchema,
  surveySchema,
  surveySummarySchema,
  surveyTargetSchema
} from "./schemas";

export const surveyGrant: Grant = "inspections.perform";

const respondentAccess = allowMembers(surveyGrant);
const readerAccess = [...allowAdmins(), ...respondentAccess];

export const surveyTopic: Topic = { name: "surveys", access: readerAccess };
export const surveyResponseTopic: Topic = { name: "surveyResponses", access: readerAccess };
/** Reaches only the respondent's own devices. */
export const ownSurveyResponseTopic: Topic = { name: "ownSurveyResponses", access: [] };

export const surveyRoutes = {
  listSurveys: defineRoute({
    method: "GET",
    path: "/surveys",
    summary: "Lists the surveys that the caller may read, newest first",
    access: readerAccess,
    query: pageQuerySchema,
    response: createPageSchema(surveySummarySchema),
    topics: [surveyTopic, surveyResponseTopic],
    offlineCache: "evictable"
  }),
  getSurvey: defineRoute({
    method: "GET",
    path: "/surveys/:id",
    summary: "Returns a survey with its current questions",
    access: readerAccess,
    response: surveySchema,
    topics: [surveyTopic, surveyResponseTopic]
  }),
  countSurveyRecipients: defineRoute({
    method: "POST",
    path: "/surveys/recipient-count",
    summary: "Counts the people whom a survey would reach, without creating it",
    access: allowAdmins(),
    body: surveyTargetSchema,
    response: z.object({
      recipientCount: z.number(),
      /** People in the audience who are left out because they lack the grant. */
      ungrantedCount: z.number()
    })
  }),
  createSurvey: defineRoute({
    method: "POST",
    path: "/surveys",
    summary: "Opens a survey and notifies its recipients",
    access: allowAdmins(),
    body: surveyInputSchema,
    status: 201,
    idempotent: true,
    response: surveySchema,
    topics: [surveyTopic]
  }),
  updateSurvey: defineRoute({
    method: "PUT",
    path: "/surveys/:id",
    summary: "Saves a new version of a survey; its questions are fixed once it has a response",
    access: allowAdmins(),
    body: surveyFieldsSchema,
    response: surveySchema,
    topics: [surveyTopic]
  }),
  closeSurvey: defineRoute({
    method: "POST",
    path: "/surveys/:id/close",
    summary: "Closes a survey now",
    access: allowAdmins(),
    response: surveySchema,
    topics: [surveyTopic]
  }),
  listSurveyAssignments: defineRoute({
    method: "GET",
    path: "/survey-assignments",
    summary: "Lists the open surveys addressed to the caller, and those that await their signature",
    access: respondentAccess,
    query: pageQuerySchema,
    response: createPageSchema(surveyAssignmentSchema),
    topics: [surveyTopic, ownSurveyResponseTopic, jobTopic],
    offlineCache: "pinned"
  }),
  submitSurveyResponse: defineRoute({
    method: "POST",
    path: "/survey-responses",
    summary: "Submits the caller's one response to a survey",
    access: respondentAccess,
    body: surveyResponseInputSchema,
    status: 201,
    idempotent: true,
    response: surveyResponseSchema,
    topics: [surveyResponseTopic, ownSurveyResponseTopic]
  }),
  signSurveyResponse: defineRoute({
    method: "POST",
    path: "/survey-responses/:id/signature",
    summary: "Signs the caller's own response",
    access: respondentAccess,
    body: signatureInputSchema.omit({ signerName: true }),
    status: 201,
    idempotent: true,
    response: surveyResponseSchema,
    topics: [surveyResponseTopic, ownSurveyResponseTopic]
  }),
  getSurveyResponse: defineRoute({
    method: "GET",
    path: "/survey-responses/:id",
    summary: "Returns one response with the questions as they were asked",
    access: readerAccess,
    response: surveyResponseSchema,
    topics: [surveyResponseTopic],
    offlineCache: "evictable"
  }),
  getSurveyResults: defineRoute({
    method: "GET",
    path: "/surveys/:id/results",
    summary: "Returns the response rate and distributions over the responses that the caller may read",
    access: readerAccess,
    query: responseFilterSchema,
    response: surveyResultsSchema,
    topics: [surveyTopic, surveyResponseTopic]
  }),
  listSurveyResponses: defineRoute({
    method: "GET",
    path: "/surveys/:id/responses",
    summary:
      "Lists the responses that the caller may read, newest first; questionId keeps those that answer it",
    access: readerAccess,
    query: pageQuerySchema.extend({ ...responseFilterSchema.shape, questionId: idSchema.optional() }),
    response: createPageSchema(surveyResponseSummarySchema),
    topics: [surveyResponseTopic]
  }),
  exportSurveyResponses: defineRoute({
    method: "GET",
    path: "/surveys/:id/export",
    summary: "Downloads the responses that the caller may read as CSV",
    access: readerAccess,
    query: responseFilterSchema,
    response: fileResponseSchema
  })
};
