import { replacementRoutes } from "@crewpost/core/replacements/routes";
import { replacementOfferInputSchema } from "@crewpost/core/replacements/schemas";
import type { ShiftDetail } from "@crewpost/core/schedule/schemas";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useApiWrite } from "../../../shared/api/useApiWrite";
import SubmitButton from "../../../shared/forms/SubmitButton";
import { useFinishEditing } from "../../../shared/forms/useFinishEditing";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { useTranslate } from "../../../shared/i18n/translation";
import { generateId } from "../../../shared/utils/generateId";
import { toggleValue } from "../../../shared/utils/toggleValue";
import CandidateList from "./CandidateList";

interface OfferFormProps {
  shift: ShiftDetail;
}

export default function OfferForm({ shift }: OfferFormProps): ReactNode {
  const t = useTranslate();
  const sendWrite = useApiWrite();
  const finishEditing = useFinishEditing();
  const form = useSchemaForm({
    schema: replacementOfferInputSchema,
    defaultValues: { id: generateId(), shiftId: shift.id, employeeIds: [] },
    async onSubmit(body) {
      await sendWrite(replacementRoutes.createOffer, { body });
      finishEditing(t("replacements.offer.sent"));
    }
  });
  const { field, fieldState } = useController({ control: form.control, name: "employeeIds" });
  const count = field.value.length;
  return (
    <CandidateList
      shift={shift}
      instructions={t("replacements.offer.instructions")}
      selectionRole="checkbox"
      selectedIds={field.value}
      onSelect={(employeeId) => field.onChange(toggleValue(field.value, employeeId))}
      footer={
        count > 0 && (
          <SubmitButton
            form={{ ...form, errorText: fieldState.error?.message ?? form.errorText }}
            label={t("replacements.offer.send", { count })}
          />
        )
      }
    />
  );
}
