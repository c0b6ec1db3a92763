import type { ReactNode } from "react";
import PendingInvitationsCard from "../../imports/components/PendingInvitationsCard";
import SetupChecklist from "./SetupChecklist";

/** Importing people completes their step without inviting them, so the invitations are offered beside the checklist. */
export default function TodaySetupCards(): ReactNode {
  return (
    <SetupChecklist>
      <PendingInvitationsCard />
    </SetupChecklist>
  );
}
