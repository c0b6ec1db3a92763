import { hoursRoutes } from "@crewpost/core/hours/routes";
import type { ReactNode } from "react";
import { useApiWrite } from "../../../shared/api/useApiWrite";
import { useTranslate } from "../../../shared/i18n/translation";
import LabelledValue from "../../../shared/ui/LabelledValue";
import OpenEditorButton from "./OpenEditorButton";
import type { ReasonAction } from "./ReasonForm";
import ReviewActions from "./ReviewActions";
import type { RowReviewProps } from "./rowReviewProps";

export default function NoPunchActions({ day, row }: RowReviewProps): ReactNode {
  const t = useTranslate();
  const sendWrite = useApiWrite();
  const { id: shiftId, lastReview } = row;
  const reviewAction: ReasonAction = {
    label: t("hours.review.notWorked"),
    hint: t("hours.review.notWorkedHint"),
    submit: ({ reason }) => sendWrite(hoursRoutes.reviewShift, { body: { shiftId, reason } })
  };
  return (
    <>
      {lastReview && <LabelledValue label={lastReview.actorName} value={lastReview.reason ?? ""} />}
      <ReviewActions employeeId={day.employeeId} actions={lastReview ? [] : [reviewAction]}>
        <OpenEditorButton day={day} row={row} label={t("hours.review.addWorkedTime")} />
      </ReviewActions>
    </>
  );
}
