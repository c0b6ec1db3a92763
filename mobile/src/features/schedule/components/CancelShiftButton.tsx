import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import type { ChangeScope, ShiftDetail } from "@crewpost/core/schedule/schemas";
import type { ReactNode } from "react";
import { useAction, useApiWrite } from "../../../shared/api/useApiWrite";
import { useFinishEditing } from "../../../shared/forms/useFinishEditing";
import { useTranslate } from "../../../shared/i18n/translation";
import Button from "../../../shared/ui/Button";
import { confirmAction } from "../../../shared/ui/confirmAction";
import { formatShiftTime } from "../i18n/describeShift";

interface CancelShiftButtonProps {
  shift: ShiftDetail;
  scope: ChangeScope;
}

export default function CancelShiftButton({ shift, scope }: CancelShiftButtonProps): ReactNode {
  const t = useTranslate();
  const sendWrite = useApiWrite();
  const finishEditing = useFinishEditing();
  const label = t(`schedule.cancel.${scope}.action`);
  const cancellation = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t(`schedule.cancel.${scope}.title`),
      message: t(`schedule.cancel.${scope}.message`, { time: formatShiftTime(shift) }),
      confirmLabel: label,
      cancelLabel: t("schedule.cancel.keep")
    });
    if (!isConfirmed) return;
    await sendWrite(scheduleRoutes.cancelShift, { params: { id: shift.id }, body: { scope } });
    finishEditing(t("schedule.statuses.cancelled"));
  });
  return (
    <Button
      variant="dangerSoft"
      label={label}
      isLoading={cancellation.isRunning}
      onPress={cancellation.run}
    />
  );
}
