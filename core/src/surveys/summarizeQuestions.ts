import type { Answer } from "./answers";
import { type Question, ratings } from "./questions";
import type { QuestionResult } from "./results";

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
