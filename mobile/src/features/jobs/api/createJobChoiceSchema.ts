import type { JobOption } from "@crewpost/core/jobs/schemas";
import { z } from "zod";

/** A form field that holds a job's id and yields the job. */
export function createJobChoiceSchema(jobs: readonly JobOption[]): z.ZodType<JobOption, string> {
  return z.string().transform((jobId, context) => {
    const job = jobs.find(({ id }) => id === jobId);
    if (!job) context.addIssue("required");
    return job ?? z.NEVER;
  });
}
