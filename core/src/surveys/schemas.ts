import { z } from "zod";
import { signatureSchema } from "../signatures/schemas";
import {
  createOptionalSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema
} from "../values/fields";
import { answerSchema } from "./answers";
import { maxQuestionCount, questionInputSchema, questionSchema } from "./questions";
import { questionResultSchema } from "./results";

export const surveyAudiences = ["customers", "staff", "both"] as const;
export type SurveyAudience = (typeof surveyAudiences)[number];

export const surveyTargetSchema = z.object({
  audience: z.enum(surveyAudiences),
  jobIds: z.array(idSchema).min(1).max(5000)
});
export type SurveyTarget = z.output<typeof surveyTargetSchema>;

export const surveyFieldsSchema = surveyTargetSchema.extend({
  title: nameSchema,
  description: createOptionalSchema(createTextSchema(1000)),
  questions: z.array(questionInputSchema).min(1).max(maxQuestionCount),
  /** The last day for answers, in the organisation's zone. */
  closesOn: createOptionalSchema(dateSchema),
  requiresSignature: z.boolean().default(false)
});
export type SurveyFields = z.output<typeof surveyFieldsSchema>;

export const surveyInputSchema = surveyFieldsSchema.extend({ id: idSchema });

const surveyBaseSchema = z.object({
  id: idSchema,
  title: z.string(),
  closesOn: dateSchema.nullable(),
  /** Set when an admin closed the survey. */
  closedAt: instantSchema.nullable()
});

const surveyContentShape = {
  version: z.number(),
  description: z.string().nullable(),
  questions: z.array(questionSchema),
  requiresSignature: z.boolean()
};

export const surveySummarySchema = surveyBaseSchema.extend({
  audience: z.enum(surveyAudiences),
  createdAt: instantSchema,
  /** Of the responses that the caller may read. */
  responseCount: z.number(),
  ownResponseId: idSchema.nullable()
});
export type SurveySummary = z.output<typeof surveySummarySchema>;

export const surveySchema = surveySummarySchema.extend({
  ...surveyContentShape,
  /** Those in the caller's scope. */
  jobIds: z.array(idSchema)
});
export type Survey = z.output<typeof surveySchema>;

export const surveyResponseInputSchema = z.object({
  id: idSchema,
  surveyId: idSchema,
  surveyVersion: z.int32().positive(),
  /** The job that the answers are about. */
  jobId: idSchema,
  answers: z.array(answerSchema).max(maxQuestionCount),
  deviceTime: instantSchema
});
export type SurveyResponseInput = z.output<typeof surveyResponseInputSchema>;

export const surveyResponseSummarySchema = surveyResponseInputSchema.omit({ deviceTime: true }).extend({
  respondentName: z.string(),
  isCustomer: z.boolean(),
  jobName: z.string(),
  timezone: z.string(),
  submittedAt: instantSchema,
  requiresSignature: z.boolean(),
  signature: signatureSchema.nullable()
});
export type SurveyResponseSummary = z.output<typeof surveyResponseSummarySchema>;

/** Includes the title, description and questions as the respondent saw them. */
export const surveyResponseSchema = surveyResponseSummarySchema.extend(
  surveySchema.pick({ title: true, description: true, questions: true }).shape
);
export type SurveyResponse = z.output<typeof surveyResponseSchema>;

/** A survey as its recipient sees it, with everything needed to answer and sign it offline. */
export const surveyAssignmentSchema = surveyBaseSchema.extend({
  ...surveyContentShape,
  jobs: z.array(z.object({ id: idSchema, name: z.string(), timezone: z.string() })),
  response: surveyResponseSchema.nullable()
});
export type SurveyAssignment = z.output<typeof surveyAssignmentSchema>;

export const responseFilterSchema = z.object({
  jobId: idSchema.optional(),
  audience: z.enum(surveyAudiences).default("both")
});
export type ResponseFilter = z.output<typeof responseFilterSchema>;

export const surveyResultsSchema = z.object({
  responseCount: z.number(),
  /** Those who answered, and the current recipients who have not. */
  recipientCount: z.number(),
  questions: z.array(questionResultSchema)
});
export type SurveyResults = z.output<typeof surveyResultsSchema>;
