import { accountRoutes } from "@crewpost/core/accounts/routes";
import { passwordSignInSchema } from "@crewpost/core/accounts/schemas";
import type { ReactNode } from "react";
import { useApiWrite } from "../../../shared/api/useApiWrite";
import FormField from "../../../shared/forms/FormField";
import SubmitButton from "../../../shared/forms/SubmitButton";
import TextField from "../../../shared/forms/TextField";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { useTranslate } from "../../../shared/i18n/translation";
import { type ScreenParams, useAppNavigation } from "../../../shared/registry/navigation";
import { useServices } from "../../../shared/services";
import { useSession } from "../../../shared/session/useSession";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import Notice from "../../../shared/ui/Notice";
import { signInDraft } from "../api/signInDraft";
import WelcomeLayout from "../components/WelcomeLayout";

export default function SignInScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { session } = useServices();
  const { signOutReason } = useSession();
  const sendWrite = useApiWrite();
  const form = useSchemaForm({
    schema: passwordSignInSchema,
    defaultValues: { email: "", password: "" },
    onSubmit: async (body) =>
      session.startSession(await sendWrite(accountRoutes.signInWithPassword, { body }))
  });

  function openCodeSignIn(params: ScreenParams["CodeSignIn"]): void {
    signInDraft.setState({ email: form.getValues("email") });
    navigation.navigate("CodeSignIn", params);
  }

  return (
    <WelcomeLayout>
      {signOutReason && <Notice tone="warning" text={t(`accounts.errors.${signOutReason}`)} />}
      <Card title={t("accounts.signIn.title")}>
        <FormField
          form={form}
          name="email"
          component={TextField}
          kind="email"
          label={t("accounts.email")}
          onSubmitEditing={() => form.setFocus("password")}
        />
        <FormField
          form={form}
          name="password"
          component={TextField}
          kind="currentPassword"
          label={t("accounts.password")}
          onSubmitEditing={form.submit}
        />
        <SubmitButton form={form} label={t("accounts.signIn.title")} />
        <Button
          variant="soft"
          icon="mail-outline"
          label={t("accounts.signIn.useCode")}
          onPress={() => openCodeSignIn(undefined)}
        />
        <Button
          variant="plain"
          size="small"
          label={t("accounts.signIn.forgotPassword")}
          onPress={() => openCodeSignIn({ intent: "reset-password" })}
        />
      </Card>
    </WelcomeLayout>
  );
}
