import { z } from "zod";
import { createOptionalSchema, createTextSchema, idSchema } from "../values/fields";
import { type Question, ratings } from "./questions";

const textAnswerSchema = createTextSchema(2000);

export const answerSchema = z.object({
  questionId: idSchema,
  /** A rating, the text of a choice, or free text. */
  value: z.union([z.number(), textAnswerSchema])
});
export type Answer = z.output<typeof answerSchema>;

/** Answers by question id, as the runner holds them. */
export type AnswerValues = Record<string, Answer["value"] | null | undefined>;

function createValueSchema({ type, choices }: Question): z.ZodType<Answer["value"], Answer["value"]> {
  return { rating: z.literal(ratings), choice: z.enum(choices), text: textAnswerSchema }[type];
}

/** Validates the values against `questions`. The output is in question order, without the unanswered ones. */
export function createAnswersSchema(questions: readonly Question[]): z.ZodType<Answer[], AnswerValues> {
  const entries = questions.map((question) => {
    const schema = createValueSchema(question);
    return [question.id, question.required ? schema : createOptionalSchema(schema)] as const;
  });
  return z
    .object(Object.fromEntries(entries))
    .transform((values) =>
      questions.flatMap(({ id }) => (values[id] == null ? [] : [{ questionId: id, value: values[id] }]))
    )
    .refine((answers) => answers.length > 0, "no_answers");
}

export function findAnswerValue(answers: readonly Answer[], questionId: string): Answer["value"] | undefined {
  return answers.find((answer) => answer.questionId === questionId)?.value;
}
