import { messageRoutes } from "@crewpost/core/messages/routes";
import type { MessageTarget } from "@crewpost/core/messages/schemas";
import type { ReactNode } from "react";
import { describeError } from "../../../shared/api/errors";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Notice from "../../../shared/ui/Notice";

interface RecipientCountNoticeProps {
  target: MessageTarget;
}

export default function RecipientCountNotice({ target }: RecipientCountNoticeProps): ReactNode {
  const t = useTranslate();
  const hasTarget = Object.values(target).some((values) => values.length > 0);
  const { data, error } = useApiQuery(
    messageRoutes.countMessageRecipients,
    hasTarget ? { body: { target } } : null
  );
  if (error) return <Notice tone="warning" text={describeError(error)} />;
  if (!data)
    return (
      <Notice
        tone="neutral"
        icon="groups"
        text={t(hasTarget ? "common.loading" : "messages.compose.chooseRecipients")}
      />
    );
  const { recipientCount, customerCount } = data;
  return (
    <Notice
      icon="groups"
      tone={recipientCount > 0 ? "accent" : "warning"}
      text={joinDetails(
        t("messages.compose.recipientCount", { count: recipientCount }),
        customerCount > 0 && t("messages.compose.customerCount", { count: customerCount })
      )}
    />
  );
}
