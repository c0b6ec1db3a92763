import type { OutReason } from "@crewpost/core/clock/schemas";
import {
  createEntryFormSchema,
  type EntryFormInput,
  type EntryFormOutput
} from "@crewpost/core/hours/entryForm";
import type { TimesheetRow } from "@crewpost/core/hours/schemas";
import {
  convertToTypedTimes,
  type ResolvedTimes,
  resolveTypedTimes,
  typedTimesSchema
} from "@crewpost/core/hours/typedTimes";
import { getLocalDate } from "@crewpost/core/time/zones";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { useNow } from "../../../shared/device/useNow";
import { type FormSubmission, useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { useMembership } from "../../../shared/session/useMembership";
import type { Option } from "../../../shared/ui/PillGroup";
import { generateId } from "../../../shared/utils/generateId";

interface EntryJob {
  id: string;
  name: string;
  timezone: string;
}

interface EntryFormOptions {
  /** The entry to change, or the unworked shift whose times a new entry starts from. */
  row: TimesheetRow | undefined;
  jobs: readonly EntryJob[];
  employeeId: string | undefined;
  date?: string;
  outReason?: OutReason;
  isOutRequired: boolean;
  onSubmit(values: EntryFormOutput, job: EntryJob): Promise<void>;
}

export interface EntryForm {
  form: UseFormReturn<EntryFormInput, unknown, EntryFormOutput> & FormSubmission;
  jobOptions: Option<string>[];
  isOutRequired: boolean;
  /** The selected job's zone, and the times as typed so far. */
  timeZone: string;
  times: ResolvedTimes | undefined;
}

export function useEntryForm({
  row,
  jobs,
  employeeId = "",
  date,
  outReason = "end_of_shift",
  isOutRequired,
  onSubmit
}: EntryFormOptions): EntryForm {
  const now = useNow();
  const { organisation } = useMembership();
  const jobsById = new Map(jobs.map((job) => [job.id, job]));
  if (row?.jobId && row.jobName)
    jobsById.set(row.jobId, { id: row.jobId, name: row.jobName, timezone: row.timezone });
  const getTimeZone = (jobId = ""): string => (jobsById.get(jobId) ?? organisation).timezone;
  const original = row?.kind === "entry" ? { ...row, outReason } : undefined;
  const defaultTimes = row
    ? convertToTypedTimes(
        { start: row.start, end: original || (row.end ?? now) < now ? row.end : null },
        row.timezone
      )
    : { date: date ?? getLocalDate(now, organisation.timezone), inTime: "", outTime: "" };

  const form = useSchemaForm({
    schema: createEntryFormSchema({ original, isOutRequired, now, getTimeZone }),
    defaultValues: {
      ...defaultTimes,
      id: generateId(),
      employeeId,
      jobId: row?.jobId ?? (jobs.length === 1 ? jobs[0]?.id : ""),
      outReason,
      breakStartTime: "",
      breakEndTime: "",
      reason: ""
    },
    onSubmit: (values) => onSubmit(values, jobsById.get(values.jobId) as EntryJob)
  });
  const values = useWatch({ control: form.control });
  const timeZone = getTimeZone(values.jobId);
  const typedTimes = typedTimesSchema.safeParse(values).data;
  return {
    form,
    jobOptions: [...jobsById.values()].map(({ id, name }) => ({ value: id, label: name })),
    isOutRequired,
    timeZone,
    times: typedTimes && resolveTypedTimes(typedTimes, timeZone, original)
  };
}
