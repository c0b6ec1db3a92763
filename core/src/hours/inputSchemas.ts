import { z } from "zod";
import { punchSchema } from "../clock/schemas";
import { dayMs, getElapsedMs } from "../time/durations";
import {
  createOptionalSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema
} from "../values/fields";
import { timeExceptions } from "./schemas";

export const reasonSchema = createTextSchema(500, 3);

export const maxWeekCount = 6;

export const workweekRangeSchema = z.object({
  /** Any date selects the workweek that contains it. */
  weekStart: dateSchema,
  weekCount: z.coerce.number<number>().int().min(1).max(maxWeekCount).default(1)
});

const outReasonSchema = punchSchema.shape.outReason.unwrap();
const punchFieldsSchema = z.object({
  jobId: idSchema,
  at: instantSchema,
  outReason: outReasonSchema.optional()
});

const punchOperationSchema = z.discriminatedUnion("action", [
  punchFieldsSchema.extend({ action: z.literal("add"), punchId: idSchema, type: punchSchema.shape.type }),
  punchFieldsSchema.partial().extend({ action: z.literal("edit"), punchId: idSchema }),
  z.object({ action: z.enum(["void", "use", "dismiss"]), punchId: idSchema })
]);
export type PunchOperation = z.output<typeof punchOperationSchema>;

export const punchChangeInputSchema = z.object({
  id: idSchema,
  employeeId: idSchema,
  reason: reasonSchema,
  operations: z.array(punchOperationSchema).min(1).max(20)
});
export type PunchChangeInput = z.output<typeof punchChangeInputSchema>;

/** The paid time and the exceptions that the approver saw. */
export const approvalSchema = z.object({
  start: instantSchema,
  paidUntil: instantSchema.nullable(),
  exceptions: z.array(z.enum(timeExceptions)).max(timeExceptions.length)
});
export type Approval = z.output<typeof approvalSchema>;

const maxRequestedEntryMs = 2 * dayMs;

export const timeCorrectionInputSchema = z
  .object({
    id: idSchema,
    jobId: idSchema,
    entryId: createOptionalSchema(idSchema),
    inAt: createOptionalSchema(instantSchema),
    outAt: createOptionalSchema(instantSchema),
    reason: reasonSchema,
    deviceTime: instantSchema
  })
  .superRefine(({ entryId, inAt, outAt }, context) => {
    const addIssue = (message: string): void =>
      context.addIssue({ code: "custom", path: ["outAt"], message });
    if (!inAt || !outAt) {
      if (!entryId || !(inAt ?? outAt)) addIssue("required");
    } else if (outAt <= inAt) addIssue("out_before_in");
    else if (getElapsedMs(inAt, outAt) > maxRequestedEntryMs) addIssue("entry_too_long");
  });
