import { canPerformAction } from "@crewpost/core/tickets/permissions";
import type { TicketAction, WorkTicket } from "@crewpost/core/tickets/schemas";
import { countTasks, isActionApplicable } from "@crewpost/core/tickets/ticketChanges";
import type { ReactNode } from "react";
import { useAction } from "../../../shared/api/useApiWrite";
import { useTranslate } from "../../../shared/i18n/translation";
import { useMembership } from "../../../shared/session/useMembership";
import Button from "../../../shared/ui/Button";
import { confirmAction } from "../../../shared/ui/confirmAction";
import { useEditTicket } from "../api/useEditTicket";

const variantsByAction = { start: "soft", complete: "filled", reopen: "soft", cancel: "dangerSoft" } as const;

interface TicketActionButtonProps {
  ticket: WorkTicket;
  action: TicketAction;
}

/** Renders nothing unless the ticket's status and the member's grants allow `action`. */
export default function TicketActionButton({ ticket, action }: TicketActionButtonProps): ReactNode {
  const t = useTranslate();
  const membership = useMembership();
  const editTicket = useEditTicket(ticket);
  const label = t(`tickets.actions.${action}`);

  async function requestConfirmation(): Promise<boolean> {
    if (action === "cancel") {
      return confirmAction({
        title: t("tickets.confirmCancel.title"),
        message: t("tickets.confirmCancel.message"),
        confirmLabel: label,
        cancelLabel: t("tickets.confirmCancel.keep")
      });
    }
    const { done, total } = countTasks(ticket.tasks);
    if (action !== "complete" || done === total) return true;
    return confirmAction({
      title: t("tickets.confirmComplete.title"),
      message: t("tickets.confirmComplete.message", { count: total - done }),
      confirmLabel: label,
      cancelLabel: t("tickets.confirmComplete.keepOpen"),
      isDestructive: false
    });
  }

  const { run } = useAction(async () => (await requestConfirmation()) && editTicket({ action }));
  if (!isActionApplicable(action, ticket.status) || !canPerformAction(membership, ticket, action))
    return null;
  return <Button className="shrink grow" variant={variantsByAction[action]} label={label} onPress={run} />;
}
