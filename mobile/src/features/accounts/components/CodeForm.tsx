import { accountRoutes } from "@crewpost/core/accounts/routes";
import { codeSignInSchema } from "@crewpost/core/accounts/schemas";
import type { ReactNode } from "react";
import { useApiWrite } from "../../../shared/api/useApiWrite";
import FormField from "../../../shared/forms/FormField";
import SubmitButton from "../../../shared/forms/SubmitButton";
import TextField from "../../../shared/forms/TextField";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { useTranslate } from "../../../shared/i18n/translation";
import { useServices } from "../../../shared/services";
import Notice from "../../../shared/ui/Notice";

interface CodeFormProps {
  email: string;
  promptsForPassword: boolean;
}

export default function CodeForm({ email, promptsForPassword }: CodeFormProps): ReactNode {
  const t = useTranslate();
  const { session } = useServices();
  const sendWrite = useApiWrite();
  const form = useSchemaForm({
    schema: codeSignInSchema,
    defaultValues: { email, code: "" },
    onSubmit: async (body) =>
      session.startSession(await sendWrite(accountRoutes.verifyMagicLink, { body }), { promptsForPassword })
  });
  return (
    <>
      <Notice icon="mail-outline" text={t("accounts.code.sent", { email })} />
      <FormField
        form={form}
        name="code"
        component={TextField}
        kind="oneTimeCode"
        autoFocus
        label={t("accounts.code.label")}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t("accounts.signIn.title")} />
    </>
  );
}
