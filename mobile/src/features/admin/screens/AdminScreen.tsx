import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import Screen from "../../../shared/layout/Screen";
import SlotGrid from "../../../shared/registry/SlotGrid";
import { useMembership } from "../../../shared/session/useMembership";
import PendingInvitationsCard from "../../imports/components/PendingInvitationsCard";
import SetupChecklist from "../components/SetupChecklist";

export default function AdminScreen(): ReactNode {
  const t = useTranslate();
  return (
    <Screen isWide title={t("common.tabs.Admin")} subtitle={useMembership().organisation.name}>
      <SetupChecklist />
      <PendingInvitationsCard />
      <SlotGrid name="admin" />
    </Screen>
  );
}
