import { z } from "zod";
import { resolveInstant } from "../time/zones";
import { dateSchema, localTimeSchema } from "../values/fields";

/** The typed time of a forgotten clock-out: local to the job, after the clock-in and not in the future. */
export function createReportedTimeSchema(
  inAt: string,
  now: string,
  timeZone: string
): z.ZodType<{ at: string }, { date: string; time: string }> {
  return z.object({ date: dateSchema, time: localTimeSchema }).transform(({ date, time }, context) => {
    const at = resolveInstant(date, time, timeZone);
    if (at <= inAt) context.addIssue({ code: "custom", path: ["time"], message: "before_clock_in" });
    if (at > now) context.addIssue({ code: "custom", path: ["time"], message: "in_the_future" });
    return { at };
  });
}
