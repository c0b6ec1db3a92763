import { HttpError } from "@crewpost/core/api/errors";
import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import { seriesPatternSchema, type ShiftDetail } from "@crewpost/core/schedule/schemas";
import { resolveShiftInterval } from "@crewpost/core/schedule/shiftTimes";
import { getWeekStart } from "@crewpost/core/time/dates";
import { getLocalDate, getLocalTime } from "@crewpost/core/time/zones";
import { dateSchema, idSchema } from "@crewpost/core/values/fields";
import { useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";
import { useApiWrite } from "../../../shared/api/useApiWrite";
import { useFinishEditing } from "../../../shared/forms/useFinishEditing";
import { type FormSubmission, useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useMembership } from "../../../shared/session/useMembership";
import { showSuccessToast } from "../../../shared/ui/toasts";
import { generateId } from "../../../shared/utils/generateId";
import { describeOverlap } from "../i18n/describeShift";

const shiftFormSchema = seriesPatternSchema
  .extend({ id: idSchema, date: dateSchema, isWeekly: z.boolean(), weekdays: z.array(z.number()) })
  .refine(({ isWeekly, weekdays }) => !isWeekly || weekdays.length > 0, {
    path: ["weekdays"],
    error: "weekday_required"
  });
type ShiftFormValues = z.output<typeof shiftFormSchema>;

type ShiftFormState = UseFormReturn<z.input<typeof shiftFormSchema>, unknown, ShiftFormValues> &
  FormSubmission;

/** What is known of a new shift when its form opens. */
export interface ShiftDraft extends Pick<ShiftDetail, "jobId" | "jobName" | "timezone" | "employeeId"> {
  date: string;
}

function getLocalTimes(
  source: ShiftDetail | ShiftDraft
): Pick<ShiftFormValues, "date" | "startTime" | "endTime"> {
  if ("date" in source) return { date: source.date, startTime: "", endTime: "" };
  const { start, end, timezone } = source;
  return {
    date: getLocalDate(start, timezone),
    startTime: getLocalTime(start, timezone),
    endTime: getLocalTime(end, timezone)
  };
}

/** With `isWeekly`, a new shift becomes a series, and a change applies to this and the following shifts. */
export function useShiftForm(source: ShiftDetail | ShiftDraft): ShiftFormState {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const sendWrite = useApiWrite();
  const finishEditing = useFinishEditing();
  const { workweekStartDay } = useMembership().organisation;
  const [overlapText, setOverlapText] = useState<string | null>(null);
  const { jobId, timezone } = source;
  const shift = "id" in source ? source : undefined;
  const initialTimes = getLocalTimes(source);

  async function createShifts({ id, date, isWeekly, ...pattern }: ShiftFormValues): Promise<void> {
    const interval = resolveShiftInterval(date, pattern, timezone);
    if (isWeekly)
      await sendWrite(scheduleRoutes.createShiftSeries, { body: { id, jobId, startDate: date, ...pattern } });
    else
      await sendWrite(scheduleRoutes.createShift, {
        body: { id, jobId, employeeId: pattern.employeeId, ...interval }
      });
    showSuccessToast(t("common.saved"));
    navigation.popTo("JobSchedule", { jobId, weekStart: getWeekStart(date, workweekStartDay) });
  }

  async function updateShifts({ id, start, end }: ShiftDetail, values: ShiftFormValues): Promise<void> {
    // A wall-clock time is ambiguous when clocks go back, so untouched times keep their instants.
    const isMoved = (["date", "startTime", "endTime"] as const).some(
      (key) => values[key] !== initialTimes[key]
    );
    const interval = isMoved ? resolveShiftInterval(values.date, values, timezone) : { start, end };
    if (values.isWeekly)
      await sendWrite(scheduleRoutes.updateFollowingShifts, { params: { id }, body: values });
    else
      await sendWrite(scheduleRoutes.updateShift, {
        params: { id },
        body: { employeeId: values.employeeId, ...interval }
      });
    finishEditing();
  }

  const form = useSchemaForm({
    schema: shiftFormSchema,
    defaultValues: {
      ...initialTimes,
      id: shift?.id ?? generateId(),
      employeeId: source.employeeId ?? "",
      isWeekly: false,
      weekdays: shift?.series?.weekdays ?? [],
      endDate: shift?.series?.endDate ?? ""
    },
    async onSubmit(values) {
      setOverlapText(null);
      try {
        await (shift ? updateShifts(shift, values) : createShifts(values));
      } catch (error) {
        if (error instanceof HttpError) setOverlapText(describeOverlap(error, t));
        throw error;
      }
    }
  });
  return {
    ...form,
    errorText: form.formState.errors.employeeId && overlapText ? overlapText : form.errorText
  };
}
