import type { Question, QuestionInput } from "./questions";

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
