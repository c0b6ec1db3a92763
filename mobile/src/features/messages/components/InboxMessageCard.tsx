import type { InboxMessage } from "@crewpost/core/messages/schemas";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { formatInstant } from "../../../shared/i18n/format";
import { useEnqueueWrite } from "../../../shared/offline/useQueue";
import { useServices } from "../../../shared/services";
import { useMembership } from "../../../shared/session/useMembership";
import Card from "../../../shared/ui/Card";
import Text from "../../../shared/ui/Text";
import { showErrorToast } from "../../../shared/ui/toasts";
import { messageReadWrite } from "../api/messageReadWrite";

interface InboxMessageCardProps {
  message: InboxMessage;
}

/** The whole message. Showing it marks it as read. */
export default function InboxMessageCard({
  message: { id, senderName, body, sentAt, readAt }
}: InboxMessageCardProps): ReactNode {
  const { clock } = useServices();
  const { timezone } = useMembership().organisation;
  const enqueueWrite = useEnqueueWrite();

  const markRead = useEffectEvent(() => {
    if (readAt !== null) return;
    enqueueWrite(
      messageReadWrite,
      { params: { id }, body: { deviceTime: clock.getTime().at } },
      { metadata: { senderName } }
    ).catch(showErrorToast);
  });
  useEffect(() => markRead(), [id]);

  return (
    <Card title={senderName} subtitle={formatInstant(sentAt, timezone)}>
      <Text selectable>{body}</Text>
    </Card>
  );
}
