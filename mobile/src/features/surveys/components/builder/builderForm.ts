import type { QuestionInput } from "@crewpost/core/surveys/questions";
import type { surveyInputSchema } from "@crewpost/core/surveys/schemas";
import type { UseFormReturn } from "react-hook-form";
import type { z } from "zod";

export type BuilderValues = z.input<typeof surveyInputSchema>;

export type BuilderForm = UseFormReturn<BuilderValues, unknown, z.output<typeof surveyInputSchema>>;

export const blankQuestion: QuestionInput = { type: "rating", text: "", required: true, choices: [] };

export const blankSurvey: Omit<BuilderValues, "id"> = {
  title: "",
  description: "",
  questions: [blankQuestion],
  audience: "customers",
  jobIds: [],
  closesOn: "",
  requiresSignature: false
};
