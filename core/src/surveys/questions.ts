import { z } from "zod";
import { createTextSchema, idSchema } from "../values/fields";

export const maxQuestionCount = 50;
export const maxChoiceCount = 12;

export const questionTypes = ["rating", "choice", "text"] as const;

export const ratings = [1, 2, 3, 4, 5] as const;

const questionFieldsSchema = z.object({
  type: z.enum(questionTypes),
  text: createTextSchema(300),
  required: z.boolean().default(true),
  choices: z.array(createTextSchema(100, 0)).max(maxChoiceCount).default([])
});

/** Drops blank choices, and the choices of a question of another type. */
export const questionInputSchema = questionFieldsSchema
  .overwrite((question) => ({
    ...question,
    choices: question.type === "choice" ? question.choices.filter(Boolean) : []
  }))
  .refine(({ type, choices }) => type !== "choice" || choices.length >= 2, {
    path: ["choices"],
    error: "too_few_choices"
  })
  .refine(({ choices }) => new Set(choices).size === choices.length, {
    path: ["choices"],
    error: "duplicate_choice"
  });
export type QuestionInput = z.output<typeof questionInputSchema>;

export const questionSchema = questionFieldsSchema.extend({ id: idSchema });
export type Question = z.output<typeof questionSchema>;

function serializeWording({ type, text, choices }: QuestionInput): string {
  return JSON.stringify([type, text, choices]);
}

/** A question keeps its id only while its wording is unchanged, so an answer never counts toward another wording. */
export function assignQuestionIds(
  inputs: readonly QuestionInput[],
  previousQuestions: readonly Question[],
  generateId: () => string
): Question[] {
  const assignedIds = new Set<string>();
  return inputs.map((input) => {
    const previous = previousQuestions.find(
      (question) => !assignedIds.has(question.id) && serializeWording(question) === serializeWording(input)
    );
    const id = previous?.id ?? generateId();
    assignedIds.add(id);
    return { ...input, id };
  });
}
