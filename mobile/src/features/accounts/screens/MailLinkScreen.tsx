import { accountRoutes } from "@crewpost/core/accounts/routes";
import { linkTokenSchema } from "@crewpost/core/accounts/schemas";
import type { ReactNode } from "react";
import { useApiWrite } from "../../../shared/api/useApiWrite";
import SubmitButton from "../../../shared/forms/SubmitButton";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { useTranslate } from "../../../shared/i18n/translation";
import { useServices } from "../../../shared/services";
import { useSession } from "../../../shared/session/useSession";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import { showSuccessToast } from "../../../shared/ui/toasts";
import WelcomeLayout from "../components/WelcomeLayout";

/** A mailed link is spent only by a tap here, so a mail scanner that opens it changes nothing. */
export default function MailLinkScreen(): ReactNode {
  const t = useTranslate();
  const { session } = useServices();
  const { purpose = "sign-in", token } = useSession().mailLink ?? {};
  const sendWrite = useApiWrite();
  const closeLink = (): void => session.store.setState({ mailLink: null });
  const form = useSchemaForm({
    schema: linkTokenSchema,
    defaultValues: { token },
    async onSubmit(body) {
      if (purpose === "email-change") {
        await sendWrite(accountRoutes.confirmEmailChange, { body });
        showSuccessToast(t("accounts.link.emailConfirmed"));
        return closeLink();
      }
      const authToken = await sendWrite(accountRoutes.verifyMagicLink, { body });
      await session.startSession(authToken, {
        promptsForPassword: purpose === "invitation" && !authToken.hasPassword
      });
    }
  });

  return (
    <WelcomeLayout>
      <Card title={t(`accounts.link.${purpose}.title`)} subtitle={t(`accounts.link.${purpose}.message`)}>
        <SubmitButton form={form} label={t(`accounts.link.${purpose}.action`)} />
        <Button variant="plain" size="small" label={t("accounts.link.leave")} onPress={closeLink} />
      </Card>
    </WelcomeLayout>
  );
}
