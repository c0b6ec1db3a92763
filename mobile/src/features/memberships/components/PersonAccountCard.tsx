import { membershipRoutes } from "@crewpost/core/memberships/routes";
import type { Membership } from "@crewpost/core/memberships/schemas";
import type { ReactNode } from "react";
import { useAction, useApiWrite } from "../../../shared/api/useApiWrite";
import { formatPhone } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import { confirmAction } from "../../../shared/ui/confirmAction";
import LabelledValue from "../../../shared/ui/LabelledValue";
import { showSuccessToast } from "../../../shared/ui/toasts";
import MembershipBadge from "./MembershipBadge";

interface PersonAccountCardProps {
  membership: Membership;
}

/** The user's own details, and the actions that take effect without saving the form. */
export default function PersonAccountCard({ membership }: PersonAccountCardProps): ReactNode {
  const t = useTranslate();
  const sendWrite = useApiWrite();
  const { id, name, email, active, invitedAt, openedAt, userPhone, userAddress } = membership;

  const invite = useAction(async () => {
    await sendWrite(membershipRoutes.sendInvitation, { params: { id } });
    showSuccessToast(t("memberships.invitationSent", { email }));
  });
  const toggleActive = useAction(async () => {
    const isConfirmed =
      !active ||
      (await confirmAction({
        title: t("memberships.account.deactivateTitle", { name }),
        message: t("memberships.account.deactivateMessage"),
        confirmLabel: t("memberships.account.deactivate")
      }));
    if (isConfirmed)
      await sendWrite(membershipRoutes.setMembershipActive, { params: { id }, body: { active: !active } });
  });

  return (
    <Card title={t("memberships.account.title")} accessory={<MembershipBadge membership={membership} />}>
      <LabelledValue label={t("memberships.email")} value={email} />
      {!!userPhone && (
        <LabelledValue label={t("memberships.account.ownPhone")} value={formatPhone(userPhone)} />
      )}
      {!!userAddress && <LabelledValue label={t("memberships.account.ownAddress")} value={userAddress} />}
      {active && !openedAt && (
        <Button
          variant="soft"
          icon="send"
          label={t(invitedAt ? "memberships.account.resendInvitation" : "memberships.account.sendInvitation")}
          isLoading={invite.isRunning}
          onPress={invite.run}
        />
      )}
      <Button
        variant={active ? "dangerSoft" : "soft"}
        label={t(active ? "memberships.account.deactivate" : "memberships.account.reactivate")}
        isLoading={toggleActive.isRunning}
        onPress={toggleActive.run}
      />
    </Card>
  );
}
