import { z } from "zod";
import { questionSchema } from "./questions";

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

/** A whole percentage that is 0 only for none and 100 only for all. */
export function calculateSharePct(count: number, totalCount: number): number {
  if (count === 0) return 0;
  return count === totalCount ? 100 : Math.min(99, Math.max(1, Math.round((count * 100) / totalCount)));
}
