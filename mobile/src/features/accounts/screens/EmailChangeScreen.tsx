import { accountRoutes } from "@crewpost/core/accounts/routes";
import { emailChangeSchema } from "@crewpost/core/accounts/schemas";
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

export default function EmailChangeScreen(): ReactNode {
  const t = useTranslate();
  const sendWrite = useApiWrite();
  const finishEditing = useFinishEditing();
  const form = useSchemaForm({
    schema: emailChangeSchema,
    defaultValues: { email: "", currentPassword: "" },
    async onSubmit(body) {
      await sendWrite(accountRoutes.requestEmailChange, { body });
      finishEditing(t("accounts.emailChange.sent", { email: body.email }));
    }
  });
  return (
    <FormScreen
      form={form}
      title={t("accounts.emailChange.title")}
      submitLabel={t("accounts.emailChange.submit")}
    >
      <Card>
        <FormField
          form={form}
          name="email"
          component={TextField}
          kind="email"
          label={t("accounts.emailChange.label")}
          hint={t("accounts.emailChange.hint")}
        />
        <FormField form={form} name="currentPassword" component={CurrentPasswordField} />
      </Card>
    </FormScreen>
  );
}
