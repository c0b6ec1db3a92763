import type { Membership } from "@crewpost/core/memberships/schemas";
import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import Badge from "../../../shared/ui/Badge";

interface MembershipBadgeProps {
  membership: Membership;
}

/** Marks a person who is not yet, or no longer, using the app. */
export default function MembershipBadge({
  membership: { active, openedAt, invitedAt }
}: MembershipBadgeProps): ReactNode {
  const t = useTranslate();
  if (!active) return <Badge label={t("memberships.status.deactivated")} />;
  return (
    !openedAt && (
      <Badge
        tone="warning"
        label={t(invitedAt ? "memberships.status.invited" : "memberships.status.notInvited")}
      />
    )
  );
}
