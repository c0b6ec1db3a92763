import { canEditDetails, ticketWorkAccess } from "@crewpost/core/tickets/permissions";
import { ticketRoutes } from "@crewpost/core/tickets/routes";
import type { WorkTicket } from "@crewpost/core/tickets/schemas";
import { isTicketReadOnly } from "@crewpost/core/tickets/ticketChanges";
import type { ReactNode } from "react";
import { formatInstant } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Screen from "../../../shared/layout/Screen";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useHasAccess, useMembership } from "../../../shared/session/useMembership";
import SignatureView from "../../../shared/signatures/SignatureView";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import IconButton from "../../../shared/ui/IconButton";
import Notice from "../../../shared/ui/Notice";
import Text from "../../../shared/ui/Text";
import WrapRow from "../../../shared/ui/WrapRow";
import RefusedWriteList from "../../sync/components/RefusedWriteList";
import { formatTicketName } from "../i18n/formatTicket";
import ChargesCard from "./ChargesCard";
import TaskChecklist from "./TaskChecklist";
import TicketActionButton from "./TicketActionButton";
import TicketBadges from "./TicketBadges";
import TicketPhotosCard from "./TicketPhotosCard";

interface TicketDetailsProps {
  ticket: WorkTicket;
}

export default function TicketDetails({ ticket }: TicketDetailsProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const membership = useMembership();
  const canWork = useHasAccess(ticketWorkAccess);
  const canEdit = useHasAccess(ticketRoutes.editTicket.access) && !isTicketReadOnly(ticket);
  const canSign = useHasAccess(ticketRoutes.signTicket.access) && ticket.status === "completed";
  const areDetailsEditable = canEdit && canEditDetails(membership, ticket);
  const { id: ticketId, timezone, signature, completedAt } = ticket;

  const footer = canSign ? (
    <Button
      icon="draw"
      label={t(canWork ? "tickets.signature.collect" : "tickets.signature.sign")}
      onPress={() => navigation.navigate("TicketSignature", { ticketId })}
    />
  ) : (
    canEdit &&
    canWork && (
      <WrapRow>
        <TicketActionButton ticket={ticket} action="start" />
        <TicketActionButton ticket={ticket} action="complete" />
      </WrapRow>
    )
  );

  return (
    <Screen
      title={formatTicketName(ticket, t)}
      subtitle={ticket.jobName}
      footer={footer}
      actions={
        canEdit && (
          <IconButton
            icon="edit"
            label={t("tickets.edit")}
            onPress={() => navigation.navigate("TicketEditor", { ticketId })}
          />
        )
      }
    >
      <RefusedWriteList recordId={ticketId} />
      <Card>
        <WrapRow>
          <TicketBadges ticket={ticket} />
        </WrapRow>
        <Text variant="subheading" selectable>
          {ticket.title}
        </Text>
        {ticket.notes !== "" && <Text selectable>{ticket.notes}</Text>}
        <Text variant="caption">
          {t("tickets.startedBy", {
            name: ticket.createdByName,
            time: formatInstant(ticket.deviceTime, timezone)
          })}
          {completedAt && `\n${t("tickets.completedAt", { time: formatInstant(completedAt, timezone) })}`}
        </Text>
        {canSign && canWork && <Notice text={t("tickets.signature.awaiting")} />}
      </Card>
      <TaskChecklist ticket={ticket} isEditable={areDetailsEditable} />
      <TicketPhotosCard ticket={ticket} isEditable={areDetailsEditable} />
      <ChargesCard ticket={ticket} />
      {signature && (
        <Card title={t("tickets.signature.title")} subtitle={t("tickets.signature.readOnly")}>
          <SignatureView signature={signature} timeZone={timezone} />
        </Card>
      )}
      <WrapRow>
        <TicketActionButton ticket={ticket} action="reopen" />
        <TicketActionButton ticket={ticket} action="cancel" />
      </WrapRow>
    </Screen>
  );
}
