import { inspectionTemplateRoutes } from "@crewpost/core/inspectionTemplates/routes";
import {
  inspectionFrequencies,
  type InspectionSchedule,
  inspectionScheduleInputSchema
} from "@crewpost/core/inspectionTemplates/schemas";
import type { ReactNode } from "react";
import { useAction, useApiWrite } from "../../../shared/api/useApiWrite";
import DateTimeField from "../../../shared/forms/DateTimeField";
import FormField from "../../../shared/forms/FormField";
import FormScreen from "../../../shared/forms/FormScreen";
import MultiSelectField from "../../../shared/forms/MultiSelectField";
import PillField from "../../../shared/forms/PillField";
import SelectField from "../../../shared/forms/SelectField";
import { useFinishEditing } from "../../../shared/forms/useFinishEditing";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { useTranslate } from "../../../shared/i18n/translation";
import { useToday } from "../../../shared/session/useCurrentWeekStart";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import { confirmAction } from "../../../shared/ui/confirmAction";
import { useJobOptions } from "../../jobs/api/useJobOptions";
import { useTemplates } from "../api/useTemplates";

interface InspectionScheduleFormProps {
  /** Undefined starts a blank form. */
  schedule: InspectionSchedule | undefined;
}

export default function InspectionScheduleForm({ schedule }: InspectionScheduleFormProps): ReactNode {
  const t = useTranslate();
  const sendWrite = useApiWrite();
  const finishEditing = useFinishEditing();
  const today = useToday();
  const jobOptions = useJobOptions().options;
  const templateOptions =
    useTemplates().data?.items.map(({ id, name }) => ({ value: id, label: name })) ?? [];
  const form = useSchemaForm({
    schema: inspectionScheduleInputSchema,
    defaultValues: schedule
      ? { ...schedule, jobIds: [schedule.jobId] }
      : { jobIds: [], templateId: "", frequency: "monthly", dueDate: today },
    async onSubmit(body) {
      await sendWrite(inspectionTemplateRoutes.setSchedules, { body });
      finishEditing();
    }
  });
  const deleteSchedule = useAction(async ({ jobId, jobName }: InspectionSchedule) => {
    const isConfirmed = await confirmAction({
      title: t("inspectionTemplates.schedule.removeQuestion"),
      message: t("inspectionTemplates.schedule.removeMessage", { job: jobName }),
      confirmLabel: t("common.remove")
    });
    if (!isConfirmed) return;
    await sendWrite(inspectionTemplateRoutes.deleteSchedule, { params: { jobId } });
    finishEditing();
  });
  return (
    <FormScreen form={form} title={t("inspectionTemplates.schedule.add")} subtitle={schedule?.jobName}>
      <Card>
        <FormField
          form={form}
          name="jobIds"
          component={MultiSelectField}
          options={jobOptions}
          label={t("common.tabs.Jobs")}
          hint={t("inspectionTemplates.schedule.jobsHint")}
        />
        <FormField
          form={form}
          name="templateId"
          component={SelectField}
          options={templateOptions}
          label={t("inspectionTemplates.template")}
        />
        <FormField
          form={form}
          name="frequency"
          component={PillField}
          options={inspectionFrequencies.map((value) => ({
            value,
            label: t(`inspectionTemplates.frequencies.${value}`)
          }))}
          label={t("inspectionTemplates.schedule.frequency")}
        />
        <FormField
          form={form}
          name="dueDate"
          component={DateTimeField}
          mode="date"
          label={t("inspectionTemplates.schedule.dueDate")}
          hint={t("inspectionTemplates.schedule.dueDateHint")}
        />
      </Card>
      {schedule && (
        <Button
          variant="dangerSoft"
          label={t("inspectionTemplates.schedule.remove")}
          isLoading={deleteSchedule.isRunning}
          onPress={() => deleteSchedule.run(schedule)}
        />
      )}
    </FormScreen>
  );
}
