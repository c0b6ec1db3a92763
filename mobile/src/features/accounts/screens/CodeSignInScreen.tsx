import { accountRoutes } from "@crewpost/core/accounts/routes";
import { emailInputSchema } from "@crewpost/core/accounts/schemas";
import { type ReactNode, useState } from "react";
import { useApiWrite } from "../../../shared/api/useApiWrite";
import FormField from "../../../shared/forms/FormField";
import SubmitButton from "../../../shared/forms/SubmitButton";
import TextField from "../../../shared/forms/TextField";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { getLanguage, useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation, useScreenParams } from "../../../shared/registry/navigation";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import { signInDraft } from "../api/signInDraft";
import CodeForm from "../components/CodeForm";
import WelcomeLayout from "../components/WelcomeLayout";

export default function CodeSignInScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const isPasswordReset = useScreenParams<"CodeSignIn">().intent === "reset-password";
  const sendWrite = useApiWrite();
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);
  const form = useSchemaForm({
    schema: emailInputSchema,
    defaultValues: signInDraft.getState(),
    async onSubmit({ email }) {
      await sendWrite(accountRoutes.requestMagicLink, { body: { email, language: getLanguage() } });
      setRecipientEmail(email);
    }
  });

  return (
    <WelcomeLayout>
      <Card title={t(isPasswordReset ? "accounts.code.resetTitle" : "accounts.code.title")}>
        {recipientEmail ? (
          <>
            <CodeForm email={recipientEmail} promptsForPassword={isPasswordReset} />
            <Button
              variant="soft"
              label={t("accounts.code.resend")}
              onPress={() => setRecipientEmail(null)}
            />
          </>
        ) : (
          <>
            <FormField
              form={form}
              name="email"
              component={TextField}
              kind="email"
              label={t("accounts.email")}
              hint={t("accounts.code.intro")}
              onSubmitEditing={form.submit}
            />
            <SubmitButton form={form} label={t("accounts.code.send")} />
          </>
        )}
        <Button
          variant="plain"
          size="small"
          label={t("accounts.code.usePassword")}
          onPress={navigation.goBack}
        />
      </Card>
    </WelcomeLayout>
  );
}
