import { z } from "zod";
import type { Answer } from "./answers";
import { type Question, questionSchema, ratings } from "./questions";

export const questionResultSchema = z.object({
  question: questionSchema,
  /** False for a question that was reworded or removed before an offline answer to it arrived. */
  isCurrent: z.boolean(),
  answerCount: z.number(),
  /** The mean rating, to one decimal place. */
  average: z.number().nullable(),
  /** Every rating from the highest, or every choice. Empty for a text question. */
  distribution: z.array(z.object({ value: z.union([z.number(), z.string()]), count: z.number() }))
});
export type QuestionResult = z.output<typeof questionResultSchema>;

export interface AnswerTally {
  questionId: string;
  /** Null for text answers, which are only counted. */
  value: Answer["value"] | null;
  count: number;
}

function summarizeQuestion(
  question: Question,
  tallies: readonly AnswerTally[]
): Omit<QuestionResult, "isCurrent"> {
  const isRating = question.type === "rating";
  const answerCount = tallies.reduce((sum, { count }) => sum + count, 0);
  const ratingSum = isRating ? tallies.reduce((sum, { value, count }) => sum + Number(value) * count, 0) : 0;
  return {
    question,
    answerCount,
    average: ratingSum > 0 ? Math.round((ratingSum * 10) / answerCount) / 10 : null,
    distribution: (isRating ? [...ratings].reverse() : question.choices).map((value) => ({
      value,
      count: tallies.find((tally) => tally.value === value)?.count ?? 0
    }))
  };
}

/** `questionsByVersion` is newest first. A question of an earlier version is included only if it has an answer. */
export function summarizeQuestions(
  questionsByVersion: readonly (readonly Question[])[],
  tallies: readonly AnswerTally[]
): QuestionResult[] {
  const resultsById = new Map<string, QuestionResult>();
  for (const [versionIndex, questions] of questionsByVersion.entries()) {
    for (const question of questions.filter(({ id }) => !resultsById.has(id))) {
      const questionTallies = tallies.filter(({ questionId }) => questionId === question.id);
      resultsById.set(question.id, {
        ...summarizeQuestion(question, questionTallies),
        isCurrent: versionIndex === 0
      });
    }
  }
  return [...resultsById.values()].filter(({ isCurrent, answerCount }) => isCurrent || answerCount > 0);
}

/** A whole percentage that is 0 only for none and 100 only for all. */
export function calculateSharePct(count: number, totalCount: number): number {
  if (count === 0) return 0;
  return count === totalCount ? 100 : Math.min(99, Math.max(1, Math.round((count * 100) / totalCount)));
}
