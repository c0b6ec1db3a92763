import { canEditDetails, ticketPricingAccess } from "@crewpost/core/tickets/permissions";
import { ticketContentSchema, type WorkTicket } from "@crewpost/core/tickets/schemas";
import { diffTicketContent } from "@crewpost/core/tickets/ticketChanges";
import type { ReactNode } from "react";
import { FormProvider } from "react-hook-form";
import CheckboxField from "../../../shared/forms/CheckboxField";
import FormField from "../../../shared/forms/FormField";
import FormScreen from "../../../shared/forms/FormScreen";
import { useDraftForm } from "../../../shared/forms/useDraftForm";
import { useFinishEditing } from "../../../shared/forms/useFinishEditing";
import { useTranslate } from "../../../shared/i18n/translation";
import { useHasAccess, useMembership } from "../../../shared/session/useMembership";
import { useEditTicket } from "../api/useEditTicket";
import { formatTicketName } from "../i18n/formatTicket";
import ChargeFields from "./ChargeFields";
import DetailFields from "./DetailFields";

interface TicketEditFormProps {
  ticket: WorkTicket;
}

export default function TicketEditForm({ ticket }: TicketEditFormProps): ReactNode {
  const t = useTranslate();
  const membership = useMembership();
  const canPrice = useHasAccess(ticketPricingAccess);
  const editTicket = useEditTicket(ticket);
  const finishEditing = useFinishEditing();
  const draftId = `ticketEdit.${ticket.id}`;
  const form = useDraftForm({
    draftId,
    schema: ticketContentSchema,
    defaultValues: ticket,
    // Comparing with the initial values leaves alone what another phone has changed since.
    async onSubmit(content, initialValues) {
      await editTicket(diffTicketContent(ticketContentSchema.parse(initialValues), content));
      finishEditing();
    }
  });
  return (
    <FormScreen form={form} title={t("tickets.edit")} subtitle={formatTicketName(ticket, t)}>
      <FormProvider {...form}>
        {canEditDetails(membership, ticket) && <DetailFields draftId={draftId} />}
        {canPrice && (
          <ChargeFields>
            <FormField
              form={form}
              name="billable"
              component={CheckboxField}
              label={t("tickets.billable")}
              hint={t("tickets.billableHint")}
            />
          </ChargeFields>
        )}
      </FormProvider>
    </FormScreen>
  );
}
