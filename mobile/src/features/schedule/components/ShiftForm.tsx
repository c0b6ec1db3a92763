import type { ShiftDetail } from "@crewpost/core/schedule/schemas";
import { isOvernight, resolveShiftInterval } from "@crewpost/core/schedule/shiftTimes";
import { getWeekday } from "@crewpost/core/time/dates";
import { getLocalDate } from "@crewpost/core/time/zones";
import { dateSchema } from "@crewpost/core/values/fields";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { useNow } from "../../../shared/device/useNow";
import CheckboxField from "../../../shared/forms/CheckboxField";
import DateTimeField from "../../../shared/forms/DateTimeField";
import FormField from "../../../shared/forms/FormField";
import FormScreen from "../../../shared/forms/FormScreen";
import SelectField from "../../../shared/forms/SelectField";
import { formatDate, joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Card from "../../../shared/ui/Card";
import Notice from "../../../shared/ui/Notice";
import { useStaffOptions } from "../../memberships/api/useStaffOptions";
import { type ShiftDraft, useShiftForm } from "../api/useShiftForm";
import { formatTotalHours } from "../i18n/describeShift";
import ChangeScopePicker from "./ChangeScopePicker";
import WeekdayField from "./WeekdayField";

interface ShiftFormProps {
  title: string;
  source: ShiftDetail | ShiftDraft;
}

export default function ShiftForm({ title, source }: ShiftFormProps): ReactNode {
  const t = useTranslate();
  const now = useNow();
  const form = useShiftForm(source);
  const [isWeekly, date, startTime, endTime] = useWatch({
    control: form.control,
    name: ["isWeekly", "date", "startTime", "endTime"]
  });
  const shift = "id" in source ? source : undefined;

  const employeeOptions = [{ value: "", label: t("schedule.form.noEmployee") }, ...useStaffOptions()];
  if (shift?.employeeId && !employeeOptions.some(({ value }) => value === shift.employeeId))
    employeeOptions.push({ value: shift.employeeId, label: shift.employeeName ?? "" });

  function setIsWeekly(value: boolean): void {
    form.setValue("isWeekly", value);
    if (!shift && date) form.setValue("weekdays", [getWeekday(date)]);
  }

  /** Shows a mistaken AM or PM before it is saved. */
  function describeDuration(): string | undefined {
    if (!startTime || !endTime || !dateSchema.safeParse(date).success) return undefined;
    const times = { startTime, endTime };
    return joinDetails(
      formatTotalHours([resolveShiftInterval(date, times, source.timezone)]),
      isOvernight(times) && t("schedule.form.nextDay")
    );
  }

  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={joinDetails(shift && formatDate(getLocalDate(shift.start, shift.timezone)), source.jobName)}
    >
      {shift && shift.start <= now && <Notice tone="warning" text={t("schedule.form.startedHint")} />}
      {shift?.series && (
        <ChangeScopePicker
          scope={isWeekly ? "following" : "single"}
          onChange={(scope) => setIsWeekly(scope === "following")}
        />
      )}
      <Card>
        <FormField
          form={form}
          name="employeeId"
          component={SelectField}
          options={employeeOptions}
          label={t("schedule.form.employee")}
        />
        {!(shift && isWeekly) && (
          <FormField
            form={form}
            name="date"
            component={DateTimeField}
            mode="date"
            label={t("schedule.form.date")}
            hint={isWeekly ? t("schedule.form.firstDateHint") : undefined}
          />
        )}
        <View className="flex-row flex-wrap gap-3">
          <View className="grow basis-[145px]">
            <FormField
              form={form}
              name="startTime"
              component={DateTimeField}
              mode="time"
              label={t("schedule.form.start")}
            />
          </View>
          <View className="grow basis-[145px]">
            <FormField
              form={form}
              name="endTime"
              component={DateTimeField}
              mode="time"
              label={t("schedule.form.end")}
              hint={describeDuration()}
            />
          </View>
        </View>
        {!shift && (
          <CheckboxField label={t("schedule.form.repeat")} value={isWeekly} onChange={setIsWeekly} />
        )}
        {isWeekly && (
          <>
            <FormField
              form={form}
              name="weekdays"
              component={WeekdayField}
              label={t("schedule.form.weekdays")}
            />
            <FormField
              form={form}
              name="endDate"
              component={DateTimeField}
              mode="date"
              isOptional
              label={t("schedule.form.endDate")}
              hint={t("schedule.form.endDateHint")}
            />
          </>
        )}
      </Card>
    </FormScreen>
  );
}
