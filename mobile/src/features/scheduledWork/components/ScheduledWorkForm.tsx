import type { Job } from "@crewpost/core/jobs/schemas";
import { scheduledWorkRoutes } from "@crewpost/core/scheduledWork/routes";
import {
  type ScheduledWork,
  scheduledWorkInputSchema,
  workFrequencies
} from "@crewpost/core/scheduledWork/schemas";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useAction, useApiWrite } from "../../../shared/api/useApiWrite";
import DateTimeField from "../../../shared/forms/DateTimeField";
import FormField from "../../../shared/forms/FormField";
import FormScreen from "../../../shared/forms/FormScreen";
import SelectField from "../../../shared/forms/SelectField";
import TextField from "../../../shared/forms/TextField";
import { useFinishEditing } from "../../../shared/forms/useFinishEditing";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { useTranslate } from "../../../shared/i18n/translation";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import { confirmAction } from "../../../shared/ui/confirmAction";
import { generateId } from "../../../shared/utils/generateId";

const blankWork = { title: "", notes: "", frequency: "once", startDate: "", endDate: "" } as const;

interface ScheduledWorkFormProps {
  job: Job;
  /** Undefined adds work. */
  work: ScheduledWork | undefined;
}

export default function ScheduledWorkForm({ job, work }: ScheduledWorkFormProps): ReactNode {
  const t = useTranslate();
  const sendWrite = useApiWrite();
  const finishEditing = useFinishEditing();
  const form = useSchemaForm({
    schema: scheduledWorkInputSchema,
    defaultValues: { ...(work ?? { ...blankWork, id: generateId() }), jobId: job.id },
    async onSubmit(body) {
      if (work) await sendWrite(scheduledWorkRoutes.updateScheduledWork, { params: { id: work.id }, body });
      else await sendWrite(scheduledWorkRoutes.createScheduledWork, { body });
      finishEditing();
    }
  });
  const isRecurring = useWatch({ control: form.control, name: "frequency" }) !== "once";
  const removeWork = useAction(async ({ id, title }: ScheduledWork) => {
    const isConfirmed = await confirmAction({
      title: t("scheduledWork.editor.removeTitle"),
      message: t("scheduledWork.editor.removeMessage", { title }),
      confirmLabel: t("common.remove")
    });
    if (!isConfirmed) return;
    form.reset();
    await sendWrite(scheduledWorkRoutes.deleteScheduledWork, { params: { id } });
    finishEditing(t("scheduledWork.editor.removed"));
  });

  return (
    <FormScreen
      form={form}
      title={t(work ? "scheduledWork.editor.edit" : "scheduledWork.editor.add")}
      subtitle={job.name}
    >
      <Card>
        <FormField
          form={form}
          name="title"
          component={TextField}
          label={t("scheduledWork.editor.work")}
          placeholder={t("scheduledWork.editor.workPlaceholder")}
        />
        <FormField
          form={form}
          name="frequency"
          component={SelectField}
          label={t("scheduledWork.editor.frequency")}
          options={workFrequencies.map((value) => ({
            value,
            label: t(`scheduledWork.frequencies.${value}`)
          }))}
        />
        <FormField
          form={form}
          name="startDate"
          component={DateTimeField}
          mode="date"
          label={t(isRecurring ? "scheduledWork.editor.startDate" : "scheduledWork.editor.date")}
        />
        {isRecurring && (
          <FormField
            form={form}
            name="endDate"
            component={DateTimeField}
            mode="date"
            isOptional
            label={t("scheduledWork.editor.endDate")}
          />
        )}
        <FormField
          form={form}
          name="notes"
          component={TextField}
          kind="multiline"
          isOptional
          label={t("scheduledWork.editor.notes")}
          hint={t("scheduledWork.editor.notesHint")}
        />
      </Card>
      {work && (
        <Button
          variant="dangerSoft"
          icon="delete-outline"
          label={t("common.remove")}
          isLoading={removeWork.isRunning}
          onPress={() => removeWork.run(work)}
        />
      )}
    </FormScreen>
  );
}
