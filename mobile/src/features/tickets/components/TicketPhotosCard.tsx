import type { WorkTicket } from "@crewpost/core/tickets/schemas";
import { diffTicketContent } from "@crewpost/core/tickets/ticketChanges";
import type { ReactNode } from "react";
import PhotoField from "../../../shared/files/PhotoField";
import PhotoStrip from "../../../shared/files/PhotoStrip";
import { useTranslate } from "../../../shared/i18n/translation";
import Card from "../../../shared/ui/Card";
import { confirmAction } from "../../../shared/ui/confirmAction";
import { showErrorToast } from "../../../shared/ui/toasts";
import { useEditTicket } from "../api/useEditTicket";

interface TicketPhotosCardProps {
  ticket: WorkTicket;
  isEditable: boolean;
}

export default function TicketPhotosCard({ ticket, isEditable }: TicketPhotosCardProps): ReactNode {
  const t = useTranslate();
  const editTicket = useEditTicket(ticket);

  async function savePhotos(photos: string[]): Promise<void> {
    const changes = diffTicketContent(ticket, { ...ticket, photos });
    const isConfirmed =
      !changes.removedPhotos ||
      (await confirmAction({
        title: t("tickets.confirmPhotoRemoval.title"),
        message: t("tickets.confirmPhotoRemoval.message"),
        confirmLabel: t("common.remove")
      }));
    if (isConfirmed) await editTicket(changes);
  }

  if (isEditable) {
    return (
      <Card>
        <PhotoField
          label={t("tickets.photos")}
          recoveryKey={`ticket.${ticket.id}`}
          value={ticket.photos}
          onChange={(photos) => savePhotos(photos).catch(showErrorToast)}
        />
      </Card>
    );
  }
  return (
    ticket.photos.length > 0 && (
      <Card title={t("tickets.photos")}>
        <PhotoStrip photoIds={ticket.photos} />
      </Card>
    )
  );
}
