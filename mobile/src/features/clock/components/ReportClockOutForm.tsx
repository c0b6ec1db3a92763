import { createReportedTimeSchema } from "@crewpost/core/clock/reportedTime";
import type { ClockJob, Punch } from "@crewpost/core/clock/schemas";
import { getLocalDate, getLocalTime } from "@crewpost/core/time/zones";
import type { ReactNode } from "react";
import { useNow } from "../../../shared/device/useNow";
import DateTimeField from "../../../shared/forms/DateTimeField";
import FormField from "../../../shared/forms/FormField";
import FormScreen from "../../../shared/forms/FormScreen";
import { useFinishEditing } from "../../../shared/forms/useFinishEditing";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { formatInstant } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Card from "../../../shared/ui/Card";
import Notice from "../../../shared/ui/Notice";
import { useRecordPunch } from "../api/useRecordPunch";

interface ReportClockOutFormProps {
  inPunch: Punch;
  job: ClockJob;
  shiftEnd: string | undefined;
}

export default function ReportClockOutForm({ inPunch, job, shiftEnd }: ReportClockOutFormProps): ReactNode {
  const t = useTranslate();
  const now = useNow();
  const recordPunch = useRecordPunch();
  const finishEditing = useFinishEditing();
  const suggestedAt = shiftEnd && shiftEnd < now ? shiftEnd : null;
  const form = useSchemaForm({
    schema: createReportedTimeSchema(inPunch.at, now, job.timezone),
    defaultValues: {
      date: getLocalDate(suggestedAt ?? inPunch.at, job.timezone),
      time: suggestedAt ? getLocalTime(suggestedAt, job.timezone) : ""
    },
    async onSubmit({ at }) {
      await recordPunch({ job, lastPunch: inPunch, outReason: "end_of_shift", reportedAt: at });
      finishEditing();
    }
  });
  return (
    <FormScreen form={form} title={t("clock.forgotten.question")} submitLabel={t("clock.forgotten.submit")}>
      <Notice
        text={t("clock.forgotten.message", { job: job.name, time: formatInstant(inPunch.at, job.timezone) })}
      />
      <Card>
        <FormField
          form={form}
          name="date"
          component={DateTimeField}
          mode="date"
          label={t("clock.forgotten.date")}
        />
        <FormField
          form={form}
          name="time"
          component={DateTimeField}
          mode="time"
          label={t("clock.forgotten.time")}
          hint={t("clock.forgotten.hint")}
        />
      </Card>
    </FormScreen>
  );
}
