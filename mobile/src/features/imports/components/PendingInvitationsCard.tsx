import { importRoutes } from "@crewpost/core/imports/routes";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useAction, useApiWrite } from "../../../shared/api/useApiWrite";
import { useTranslate } from "../../../shared/i18n/translation";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import { confirmAction } from "../../../shared/ui/confirmAction";
import { showSuccessToast } from "../../../shared/ui/toasts";

export default function PendingInvitationsCard(): ReactNode {
  const t = useTranslate();
  const sendWrite = useApiWrite();
  const count = useApiQuery(importRoutes.countPendingInvitations, {}).data?.personCount;
  const sendInvitations = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("imports.invitations.question", { count }),
      message: t("imports.invitations.message"),
      confirmLabel: t("imports.invitations.confirm"),
      isDestructive: false
    });
    if (!isConfirmed) return;
    const { personCount } = await sendWrite(importRoutes.sendPendingInvitations, {});
    showSuccessToast(t("imports.invitations.sent", { count: personCount }));
  });
  if (!count) return null;
  return (
    <Card isLead title={t("imports.invitations.title", { count })} subtitle={t("imports.invitations.hint")}>
      <Button
        icon="send"
        label={t("imports.invitations.send")}
        isLoading={sendInvitations.isRunning}
        onPress={sendInvitations.run}
      />
    </Card>
  );
}
