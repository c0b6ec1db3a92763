import type { PunchOperation } from "@crewpost/core/hours/inputSchemas";
import { hoursRoutes } from "@crewpost/core/hours/routes";
import type { ReactNode } from "react";
import { useAction, useApiWrite } from "../../../shared/api/useApiWrite";
import { useTranslate } from "../../../shared/i18n/translation";
import Button from "../../../shared/ui/Button";
import { useChangePunches } from "../api/useChangePunches";
import OpenEditorButton from "./OpenEditorButton";
import type { ReasonAction } from "./ReasonForm";
import ReviewActions from "./ReviewActions";
import type { RowReviewProps } from "./rowReviewProps";

export default function EntryActions({ day, row }: RowReviewProps): ReactNode {
  const t = useTranslate();
  const sendWrite = useApiWrite();
  const changePunches = useChangePunches(day.employeeId);
  const { id: entryId, start, paidUntil, exceptions, status, isLocked } = row;
  const params = { entryId };
  const approval = useAction(() =>
    sendWrite(hoursRoutes.approveEntry, { params, body: { start, paidUntil, exceptions } })
  );
  const punches = day.punches.filter((punch) => punch.entryId === entryId);
  const timeCorrections = punches.flatMap(({ id, correctedAt }): PunchOperation[] =>
    correctedAt ? [{ action: "edit", punchId: id, at: correctedAt }] : []
  );

  const reopenAction: ReasonAction = {
    label: t("hours.review.reopen"),
    hint: t("hours.review.reopenHint"),
    submit: ({ reason }) => sendWrite(hoursRoutes.reopenEntry, { params, body: { reason } })
  };
  const voidAction: ReasonAction = {
    label: t("hours.review.void"),
    hint: t("hours.review.voidHint"),
    isDestructive: true,
    submit: (reason) =>
      changePunches(
        punches.map(({ id }) => ({ action: "void", punchId: id })),
        reason
      )
  };
  const correctAction: ReasonAction = {
    label: t("hours.review.useCorrectedTime"),
    defaultReason: t("clock.flags.clock_skew"),
    submit: (reason) => changePunches(timeCorrections, reason)
  };
  const editActions = timeCorrections.length > 0 ? [voidAction, correctAction] : [voidAction];

  return (
    <ReviewActions employeeId={day.employeeId} actions={isLocked ? [reopenAction] : editActions}>
      {paidUntil !== null && status !== "approved" && !exceptions.includes("correction") && (
        <Button
          size="small"
          icon="check"
          className="grow"
          label={t("hours.review.approve")}
          isLoading={approval.isRunning}
          onPress={approval.run}
        />
      )}
      {!isLocked && (
        <OpenEditorButton day={day} row={row} label={t(row.end ? "common.edit" : "hours.review.addOut")} />
      )}
    </ReviewActions>
  );
}
