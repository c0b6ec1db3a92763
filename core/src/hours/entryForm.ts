import { z } from "zod";
import { type OutReason, punchSchema } from "../clock/schemas";
import { idSchema } from "../values/fields";
import { reasonSchema } from "./inputSchemas";
import { type OriginalTimes, type ResolvedTimes, typedTimesSchema, validateTypedTimes } from "./typedTimes";

const entryFieldsSchema = typedTimesSchema.extend({
  id: idSchema,
  employeeId: idSchema,
  jobId: idSchema,
  outReason: punchSchema.shape.outReason.unwrap(),
  reason: reasonSchema
});
export type EntryFormInput = z.input<typeof entryFieldsSchema>;
export type EntryFormOutput = z.output<typeof entryFieldsSchema> & ResolvedTimes;

interface EntryFormOptions {
  /** Absent for a new entry. */
  original: (OriginalTimes & { jobId: string | null; outReason: OutReason }) | undefined;
  isOutRequired: boolean;
  now: string;
  getTimeZone(jobId: string): string;
}

/** The form in which a supervisor edits or adds an entry, and in which an employee asks for that. */
export function createEntryFormSchema({
  original,
  isOutRequired,
  now,
  getTimeZone
}: EntryFormOptions): z.ZodType<EntryFormOutput, EntryFormInput> {
  return entryFieldsSchema.transform((fields, context) => {
    const times = validateTypedTimes(fields, { timeZone: getTimeZone(fields.jobId), original, now }, context);
    const isUnchanged =
      original?.start === times.inAt &&
      original.end === times.outAt &&
      original.jobId === fields.jobId &&
      (original.outReason === fields.outReason || !times.outAt) &&
      !times.newBreak;
    if (isUnchanged) context.addIssue({ code: "custom", path: ["outTime"], message: "entry_unchanged" });
    if (isOutRequired && !times.outAt)
      context.addIssue({ code: "custom", path: ["outTime"], message: "required" });
    return { ...fields, ...times };
  });
}
