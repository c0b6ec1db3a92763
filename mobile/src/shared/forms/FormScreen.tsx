import { useNavigation, usePreventRemove } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslate } from "../i18n/translation";
import Screen from "../layout/Screen";
import type { ScreenFrameProps } from "../layout/ScreenFrame";
import { confirmAction } from "../ui/confirmAction";
import SubmitButton from "./SubmitButton";
import type { FormSubmission } from "./useSchemaForm";

interface FormScreenProps extends Omit<ScreenFrameProps, "footer"> {
  form: FormSubmission;
  submitLabel?: string;
}

/** A screen with a submit button under the thumb. It asks before unsaved changes are discarded. */
export default function FormScreen({ form, submitLabel, ...screenProps }: FormScreenProps): ReactNode {
  const t = useTranslate();
  const navigation = useNavigation();

  usePreventRemove(form.isDirty, async ({ data: { action } }) => {
    const mayLeave =
      form.getIsSaving() ||
      (await confirmAction({
        title: t("common.discardChanges.title"),
        message: t("common.discardChanges.message"),
        confirmLabel: t("common.discardChanges.confirm"),
        cancelLabel: t("common.discardChanges.cancel")
      }));
    if (mayLeave) navigation.dispatch(action);
  });

  return (
    <Screen {...screenProps} footer={<SubmitButton form={form} label={submitLabel ?? t("common.save")} />} />
  );
}
