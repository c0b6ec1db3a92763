import type { ShiftDetail } from "@crewpost/core/schedule/schemas";
import { isOvernight } from "@crewpost/core/schedule/shiftTimes";
import { getWeekday } from "@crewpost/core/time/dates";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { useNow } from "../../../shared/device/useNow";
import CheckboxField from "../../../shared/forms/CheckboxField";
import DateTimeField from "../../../shared/forms/DateTimeField";
import FormField from "../../../shared/forms/FormField";
import FormScreen from "../../../shared/forms/FormScreen";
import SelectField from "../../../shared/forms/SelectField";
import { useTranslate } from "../../../shared/i18n/translation";
import Card from "../../../shared/ui/Card";
import Notice from "../../../shared/ui/Notice";
import { useStaffOptions } from "../../memberships/api/useStaffOptions";
import { type ShiftDraft, useShiftForm } from "../api/useShiftForm";
import ChangeScopePicker from "./ChangeScopePicker";
import WeekdayField from "./WeekdayField";

interface ShiftFormProps {
  source: ShiftDetail | ShiftDraft;
}

export default function ShiftForm({ source }: ShiftFormProps): ReactNode {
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

  return (
    <FormScreen
      form={form}
      title={t(shift ? "schedule.editShift" : "schedule.addShift")}
      subtitle={source.jobName}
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
              hint={
                startTime && endTime && isOvernight({ startTime, endTime })
                  ? t("schedule.form.nextDay")
                  : undefined
              }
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
