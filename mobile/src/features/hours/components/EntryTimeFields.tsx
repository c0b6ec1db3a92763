import { getElapsedMs, secondMs } from "@crewpost/core/time/durations";
import { getLocalDate } from "@crewpost/core/time/zones";
import type { ReactNode } from "react";
import DateTimeField from "../../../shared/forms/DateTimeField";
import FormField from "../../../shared/forms/FormField";
import { formatDate, formatHours } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Notice from "../../../shared/ui/Notice";
import type { EntryForm } from "../api/useEntryForm";

interface EntryTimeFieldsProps {
  entryForm: EntryForm;
}

export default function EntryTimeFields({
  entryForm: { form, isOutRequired, timeZone, times }
}: EntryTimeFieldsProps): ReactNode {
  const t = useTranslate();
  return (
    <>
      <FormField form={form} name="date" component={DateTimeField} mode="date" label={t("hours.form.date")} />
      <FormField
        form={form}
        name="inTime"
        component={DateTimeField}
        mode="time"
        label={t("clock.punches.in")}
      />
      {!!form.formState.defaultValues?.outDate && (
        <FormField
          form={form}
          name="outDate"
          component={DateTimeField}
          mode="date"
          label={t("hours.form.outDate")}
        />
      )}
      <FormField
        form={form}
        name="outTime"
        component={DateTimeField}
        mode="time"
        label={t("clock.punches.end_of_shift")}
        isOptional={!isOutRequired}
      />
      {!!times?.outAt && times.outAt > times.inAt && (
        <Notice
          icon="timelapse"
          text={t("hours.form.preview", {
            duration: formatHours(getElapsedMs(times.inAt, times.outAt) / secondMs),
            date: formatDate(getLocalDate(times.outAt, timeZone))
          })}
        />
      )}
    </>
  );
}
