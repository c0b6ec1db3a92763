import { punchChangeInputSchema } from "@crewpost/core/hours/inputSchemas";
import type { ReactNode } from "react";
import FormField from "../../../shared/forms/FormField";
import TextField from "../../../shared/forms/TextField";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { useTranslate } from "../../../shared/i18n/translation";
import Button from "../../../shared/ui/Button";
import Notice from "../../../shared/ui/Notice";
import { showSuccessToast } from "../../../shared/ui/toasts";
import WrapRow from "../../../shared/ui/WrapRow";
import { generateId } from "../../../shared/utils/generateId";
import type { ChangeReason } from "../api/useChangePunches";

const schema = punchChangeInputSchema.pick({ id: true, reason: true });

export interface ReasonAction {
  label: string;
  /** Says what the action does. */
  hint?: string;
  defaultReason?: string;
  isDestructive?: boolean;
  submit(changeReason: ChangeReason): Promise<unknown>;
}

interface ReasonFormProps {
  action: ReasonAction;
  onClose(): void;
}

export default function ReasonForm({ action, onClose }: ReasonFormProps): ReactNode {
  const t = useTranslate();
  const form = useSchemaForm({
    schema,
    defaultValues: { id: generateId(), reason: action.defaultReason ?? "" },
    async onSubmit(changeReason) {
      await action.submit(changeReason);
      showSuccessToast(t("common.saved"));
      onClose();
    }
  });
  return (
    <>
      <FormField
        form={form}
        name="reason"
        component={TextField}
        autoFocus={!action.defaultReason}
        label={t("hours.form.reason")}
        hint={action.hint ?? t("hours.form.reasonHint")}
        onSubmitEditing={form.submit}
      />
      {form.errorText !== null && !form.formState.errors.reason && (
        <Notice tone="danger" text={form.errorText} />
      )}
      <WrapRow>
        <Button
          size="small"
          variant={action.isDestructive ? "danger" : "filled"}
          className="grow"
          label={action.label}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
        <Button size="small" variant="soft" className="grow" label={t("common.cancel")} onPress={onClose} />
      </WrapRow>
    </>
  );
}
