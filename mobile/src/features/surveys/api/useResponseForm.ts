import { type Answer, type AnswerValues, createAnswersSchema } from "@crewpost/core/surveys/answers";
import type { SurveyAssignment } from "@crewpost/core/surveys/schemas";
import { useEffect } from "react";
import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";
import { type FormSubmission, useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { defineDraft, useDraft } from "../../../shared/offline/useDraft";
import { useEnqueueWrite } from "../../../shared/offline/useQueue";
import { useWriteIdentity } from "../../../shared/offline/useWriteIdentity";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useMembership } from "../../../shared/session/useMembership";
import { responseWrite } from "./responseWrites";

interface ResponseValues {
  /** The chosen job's id. Someone with one job is not asked. */
  job: string;
  answers: AnswerValues;
}

interface ParsedResponse {
  job: SurveyAssignment["jobs"][number];
  answers: Answer[];
}

export type ResponseForm = UseFormReturn<ResponseValues, unknown, ParsedResponse> & FormSubmission;

export const responseDraft = defineDraft<ResponseValues | null>("surveyResponse", 1);

function createResponseSchema({
  jobs,
  questions
}: SurveyAssignment): z.ZodType<ParsedResponse, ResponseValues> {
  return z.object({
    job: z
      .string()
      .transform((jobId) => (jobs.length === 1 ? jobs[0] : jobs.find(({ id }) => id === jobId)))
      .pipe(z.custom<ParsedResponse["job"]>(Boolean, "required")),
    answers: createAnswersSchema(questions)
  });
}

/** The runner's form. It resumes from the draft, saves every change to it, and submits through the queue. */
export function useResponseForm(assignment: SurveyAssignment): ResponseForm {
  const {
    id: surveyId,
    version: surveyVersion,
    title,
    description,
    questions,
    requiresSignature
  } = assignment;
  const { name: respondentName, role } = useMembership();
  const createWriteIdentity = useWriteIdentity();
  const navigation = useAppNavigation();
  const enqueueWrite = useEnqueueWrite();
  const { value: draft, saveDraft, deleteDraft } = useDraft(responseDraft, surveyId, null);

  const form = useSchemaForm({
    schema: createResponseSchema(assignment),
    defaultValues: draft ?? { job: "", answers: {} },
    async onSubmit({ job, answers }) {
      const body = { ...createWriteIdentity(), surveyId, surveyVersion, jobId: job.id, answers };
      const respondent = {
        respondentName,
        isCustomer: role === "customer",
        jobName: job.name,
        timezone: job.timezone
      };
      const metadata = { ...respondent, title, description, questions, requiresSignature };
      await enqueueWrite(responseWrite, { body }, { metadata });
      await deleteDraft();
      if (requiresSignature) navigation.navigate("SurveySignature", { surveyId });
    }
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // The form mutates its values, so the draft gets a copy.
        callback: ({ values }) => void saveDraft({ ...values, answers: { ...values.answers } })
      }),
    [subscribe, saveDraft]
  );
  return form;
}
