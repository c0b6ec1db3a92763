import { accountRoutes } from "@crewpost/core/accounts/routes";
import { passwordChangeSchema } from "@crewpost/core/accounts/schemas";
import type { ReactNode } from "react";
import { useApiWrite } from "../../../shared/api/useApiWrite";
import FormField from "../../../shared/forms/FormField";
import FormScreen from "../../../shared/forms/FormScreen";
import TextField from "../../../shared/forms/TextField";
import { useFinishEditing } from "../../../shared/forms/useFinishEditing";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { useTranslate } from "../../../shared/i18n/translation";
import Card from "../../../shared/ui/Card";
import CurrentPasswordField from "../components/CurrentPasswordField";

export default function PasswordChangeScreen(): ReactNode {
  const t = useTranslate();
  const sendWrite = useApiWrite();
  const finishEditing = useFinishEditing();
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: "", newPassword: "" },
    async onSubmit(body) {
      await sendWrite(accountRoutes.changePassword, { body });
      finishEditing(t("accounts.passwordChange.saved"));
    }
  });
  return (
    <FormScreen
      form={form}
      title={t("accounts.passwordChange.title")}
      submitLabel={t("accounts.passwordChange.submit")}
    >
      <Card>
        <FormField form={form} name="currentPassword" component={CurrentPasswordField} />
        <FormField
          form={form}
          name="newPassword"
          component={TextField}
          kind="newPassword"
          label={t("accounts.passwordChange.new")}
          hint={t("accounts.passwordChange.newHint")}
        />
      </Card>
    </FormScreen>
  );
}
