import { z } from "zod";
import { areDistinct } from "../values/areDistinct";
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
  .refine(({ choices }) => areDistinct(choices), {
    path: ["choices"],
    error: "duplicate_choice"
  });
export type QuestionInput = z.output<typeof questionInputSchema>;

export const questionSchema = questionFieldsSchema.extend({ id: idSchema });
export type Question = z.output<typeof questionSchema>;
