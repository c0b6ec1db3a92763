import { proposeReliefTime, resolveReliefStart } from "@crewpost/core/replacements/reliefStart";
import { replacementRoutes } from "@crewpost/core/replacements/routes";
import { reliefShiftInputSchema } from "@crewpost/core/replacements/schemas";
import type { ShiftDetail } from "@crewpost/core/schedule/schemas";
import { localTimeSchema } from "@crewpost/core/values/fields";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useApiWrite } from "../../../shared/api/useApiWrite";
import DateTimeField from "../../../shared/forms/DateTimeField";
import FormField from "../../../shared/forms/FormField";
import SubmitButton from "../../../shared/forms/SubmitButton";
import { useFinishEditing } from "../../../shared/forms/useFinishEditing";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { useTranslate } from "../../../shared/i18n/translation";
import { generateId } from "../../../shared/utils/generateId";
import CandidateList from "./CandidateList";

const reliefFormSchema = reliefShiftInputSchema.extend({ start: localTimeSchema });

interface ReliefFormProps {
  shift: ShiftDetail;
  now: string;
}

export default function ReliefForm({ shift, now }: ReliefFormProps): ReactNode {
  const t = useTranslate();
  const sendWrite = useApiWrite();
  const finishEditing = useFinishEditing();
  const form = useSchemaForm({
    schema: reliefFormSchema,
    defaultValues: { id: generateId(), employeeId: "", start: proposeReliefTime(shift, now, shift.timezone) },
    async onSubmit(values) {
      const body = { ...values, start: resolveReliefStart(shift, values.start, now, shift.timezone) };
      await sendWrite(replacementRoutes.createReliefShift, { params: { id: shift.id }, body });
      finishEditing(t("replacements.relief.saved"));
    }
  });
  const { field, fieldState } = useController({ control: form.control, name: "employeeId" });
  return (
    <CandidateList
      shift={shift}
      instructions={t("replacements.relief.instructions")}
      selectionRole="radio"
      selectedIds={[field.value]}
      onSelect={field.onChange}
      footer={
        field.value !== "" && (
          <>
            <FormField
              form={form}
              name="start"
              component={DateTimeField}
              mode="time"
              label={t("replacements.relief.start")}
            />
            <SubmitButton
              form={{ ...form, errorText: fieldState.error?.message ?? form.errorText }}
              label={t("replacements.relief.save")}
            />
          </>
        )
      }
    />
  );
}
