// The times of an entry as people type them: a date and two wall-clock times in the job's zone.
import { z } from "zod";
import type { Interval } from "../schedule/shiftTimes";
import { addDays } from "../time/dates";
import { getLocalDate, getLocalTime, resolveInstant } from "../time/zones";
import { createOptionalSchema, dateSchema, localTimeSchema } from "../values/fields";

const optionalTimeSchema = createOptionalSchema(localTimeSchema);

export const typedTimesSchema = z.object({
  date: dateSchema,
  inTime: localTimeSchema,
  outTime: optionalTimeSchema,
  /** Without it, the entry ends at the first `outTime` after it starts. */
  outDate: createOptionalSchema(dateSchema),
  breakStartTime: optionalTimeSchema,
  breakEndTime: optionalTimeSchema
});
type TypedTimes = z.output<typeof typedTimesSchema>;
type TypedTimesInput = z.input<typeof typedTimesSchema>;

export interface OriginalTimes {
  start: string;
  end: string | null;
}

export interface ResolvedTimes {
  inAt: string;
  outAt: string | null;
  newBreak: Interval | null;
}

function resolveNextInstant(previousAt: string, localTime: string, timeZone: string): string {
  const dayCount = localTime > getLocalTime(previousAt, timeZone) ? 0 : 1;
  return resolveInstant(addDays(getLocalDate(previousAt, timeZone), dayCount), localTime, timeZone);
}

/** A time that was not retyped keeps its seconds, and its side of a repeated hour. */
function keepOriginalInstant(at: string, originalAt: string | null | undefined, timeZone: string): string {
  if (!originalAt) return at;
  const retypedAt = resolveInstant(
    getLocalDate(originalAt, timeZone),
    getLocalTime(originalAt, timeZone),
    timeZone
  );
  return retypedAt === at ? originalAt : at;
}

export function resolveTypedTimes(
  { date, inTime, outTime, outDate, breakStartTime, breakEndTime }: TypedTimes,
  timeZone: string,
  original: OriginalTimes | undefined
): ResolvedTimes {
  const inAt = keepOriginalInstant(resolveInstant(date, inTime, timeZone), original?.start, timeZone);
  const typedOutAt =
    outTime &&
    (outDate ? resolveInstant(outDate, outTime, timeZone) : resolveNextInstant(inAt, outTime, timeZone));
  const breakStart = breakStartTime && resolveNextInstant(inAt, breakStartTime, timeZone);
  const breakEnd = breakStart && breakEndTime && resolveNextInstant(breakStart, breakEndTime, timeZone);
  return {
    inAt,
    outAt: typedOutAt && keepOriginalInstant(typedOutAt, original?.end, timeZone),
    newBreak: breakStart && breakEnd ? { start: breakStart, end: breakEnd } : null
  };
}

/** Resolves the times inside a form's schema, and reports each problem at its field. */
export function validateTypedTimes(
  times: TypedTimes,
  { timeZone, original, now }: { timeZone: string; original: OriginalTimes | undefined; now: string },
  context: z.RefinementCtx
): ResolvedTimes {
  const addIssue = (field: keyof TypedTimes, message: string): void =>
    context.addIssue({ code: "custom", path: [field], message });
  const resolvedTimes = resolveTypedTimes(times, timeZone, original);
  const { inAt, outAt, newBreak } = resolvedTimes;
  if (inAt > now) addIssue("inTime", "in_the_future");
  if (outAt && outAt > now) addIssue("outTime", "in_the_future");
  if (outAt && outAt <= inAt) addIssue("outTime", "out_before_in");
  if (!newBreak && (times.breakStartTime || times.breakEndTime))
    addIssue(times.breakStartTime ? "breakEndTime" : "breakStartTime", "required");
  if (newBreak && newBreak.end >= (outAt ?? now)) addIssue("breakEndTime", "break_outside_entry");
  return resolvedTimes;
}

/** The form values for existing times. `outDate` is filled only if the two times do not imply it. */
export function convertToTypedTimes({ start, end }: OriginalTimes, timeZone: string): TypedTimesInput {
  const outTime = end ? getLocalTime(end, timeZone) : "";
  const outDate = end ? getLocalDate(end, timeZone) : "";
  const isOutDateImplied =
    !end || getLocalDate(resolveNextInstant(start, outTime, timeZone), timeZone) === outDate;
  return {
    date: getLocalDate(start, timeZone),
    inTime: getLocalTime(start, timeZone),
    outTime,
    outDate: isOutDateImplied ? "" : outDate
  };
}
