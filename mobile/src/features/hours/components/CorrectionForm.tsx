import type { ClockJob } from "@crewpost/core/clock/schemas";
import type { TimeCorrection, TimesheetRow } from "@crewpost/core/hours/schemas";
import { type ReactNode, useState } from "react";
import FormField from "../../../shared/forms/FormField";
import FormScreen from "../../../shared/forms/FormScreen";
import SelectField from "../../../shared/forms/SelectField";
import TextField from "../../../shared/forms/TextField";
import { useFinishEditing } from "../../../shared/forms/useFinishEditing";
import { useTranslate } from "../../../shared/i18n/translation";
import { useEnqueueWrite } from "../../../shared/offline/useQueue";
import { useServices } from "../../../shared/services";
import { useMembership } from "../../../shared/session/useMembership";
import Card from "../../../shared/ui/Card";
import { correctionWrite } from "../api/correctionWrite";
import { useEntryForm } from "../api/useEntryForm";
import EntryTimeFields from "./EntryTimeFields";

interface CorrectionFormProps {
  row: TimesheetRow | undefined;
  jobs: readonly ClockJob[];
}

export default function CorrectionForm({ row: currentRow, jobs }: CorrectionFormProps): ReactNode {
  const t = useTranslate();
  const { id: employeeId, name: employeeName } = useMembership();
  const { clock } = useServices();
  const enqueueWrite = useEnqueueWrite();
  const finishEditing = useFinishEditing();
  // Fixed when the form opens, so that the request holds only what was changed here.
  const [row] = useState(currentRow);
  const entry = row?.kind === "entry" ? row : undefined;
  const entryForm = useEntryForm({
    row,
    jobs,
    employeeId,
    isOutRequired: entry?.end !== null,
    async onSubmit({ id, date, inAt, outAt, reason }, job) {
      const request = {
        id,
        jobId: job.id,
        entryId: entry?.id ?? null,
        inAt: inAt === entry?.start ? null : inAt,
        outAt: outAt === entry?.end ? null : outAt,
        reason
      };
      const correction: TimeCorrection = {
        ...request,
        employeeId,
        employeeName,
        jobName: job.name,
        timezone: job.timezone,
        date: entry?.date ?? date,
        status: "pending",
        answeredByName: null,
        answer: null
      };
      const body = { ...request, deviceTime: clock.getTime().at };
      await enqueueWrite(correctionWrite, { body }, { metadata: { correction } });
      finishEditing(t("hours.correction.saved"));
    }
  });
  const { form, jobOptions } = entryForm;
  return (
    <FormScreen
      form={form}
      title={t(entry ? "hours.correction.title" : "hours.own.addMissed")}
      subtitle={entry?.jobName ?? undefined}
      submitLabel={t("hours.correction.submit")}
    >
      <Card>
        {!entry && (
          <FormField
            form={form}
            name="jobId"
            component={SelectField<string>}
            label={t("hours.form.job")}
            options={jobOptions}
          />
        )}
        <EntryTimeFields entryForm={entryForm} />
        <FormField
          form={form}
          name="reason"
          component={TextField}
          kind="multiline"
          label={t("hours.correction.reason")}
          hint={t("hours.correction.reasonHint")}
        />
      </Card>
    </FormScreen>
  );
}
