import { accountRoutes } from "@crewpost/core/accounts/routes";
import { passwordChangeSchema } from "@crewpost/core/accounts/schemas";
import type { ReactNode } from "react";
import { useApiWrite } from "../../../shared/api/useApiWrite";
import FormField from "../../../shared/forms/FormField";
import SubmitButton from "../../../shared/forms/SubmitButton";
import TextField from "../../../shared/forms/TextField";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { useTranslate } from "../../../shared/i18n/translation";
import { useServices } from "../../../shared/services";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import WelcomeLayout from "../components/WelcomeLayout";

/** Offered after an invitation or a password reset, while the mail sign-in still counts as proof. */
export default function PasswordPromptScreen(): ReactNode {
  const t = useTranslate();
  const { session } = useServices();
  const sendWrite = useApiWrite();
  const closePrompt = (): void => session.store.setState({ isPasswordPromptPending: false });
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    defaultValues: { newPassword: "" },
    onSubmit: (body) => sendWrite(accountRoutes.changePassword, { body }).then(closePrompt)
  });
  return (
    <WelcomeLayout>
      <Card title={t("accounts.passwordChange.chooseTitle")}>
        <FormField
          form={form}
          name="newPassword"
          component={TextField}
          kind="newPassword"
          label={t("accounts.passwordChange.new")}
          hint={t("accounts.passwordChange.newHint")}
          onSubmitEditing={form.submit}
        />
        <SubmitButton form={form} label={t("accounts.passwordChange.submit")} />
        <Button
          variant="plain"
          size="small"
          label={t("accounts.passwordChange.skip")}
          onPress={closePrompt}
        />
      </Card>
    </WelcomeLayout>
  );
}
