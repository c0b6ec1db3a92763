import { hoursRoutes } from "@crewpost/core/hours/routes";
import type { TimeCorrection } from "@crewpost/core/hours/schemas";
import type { ReactNode } from "react";
import { useApiWrite } from "../../../shared/api/useApiWrite";
import { useTranslate } from "../../../shared/i18n/translation";
import ReviewActions from "./ReviewActions";

interface CorrectionActionsProps {
  correction: TimeCorrection;
}

export default function CorrectionActions({
  correction: { id, employeeId }
}: CorrectionActionsProps): ReactNode {
  const t = useTranslate();
  const sendWrite = useApiWrite();
  const sendAnswer = (status: "accepted" | "declined", reason: string): Promise<unknown> =>
    sendWrite(hoursRoutes.answerCorrection, { params: { correctionId: id }, body: { status, reason } });
  return (
    <ReviewActions
      employeeId={employeeId}
      actions={[
        {
          label: t("hours.correction.accept"),
          hint: t("hours.correction.acceptHint"),
          defaultReason: t("hours.correction.acceptReason"),
          submit: ({ reason }) => sendAnswer("accepted", reason)
        },
        {
          label: t("hours.correction.decline"),
          isDestructive: true,
          submit: ({ reason }) => sendAnswer("declined", reason)
        }
      ]}
    />
  );
}
