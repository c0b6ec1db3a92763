import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import LabelledValue from "../../../shared/ui/LabelledValue";
import Text from "../../../shared/ui/Text";
import { useChangePunches } from "../api/useChangePunches";
import { describePunch } from "../i18n/describeTime";
import type { ReasonAction } from "./ReasonForm";
import ReviewActions from "./ReviewActions";
import type { RowReviewProps } from "./rowReviewProps";

export default function ConflictActions({ day, row }: RowReviewProps): ReactNode {
  const t = useTranslate();
  const changePunches = useChangePunches(day.employeeId);
  const replacedPunches = day.conflictUses.find(({ punchId }) => punchId === row.id)?.replacedPunches;
  const buildAction = (action: "use" | "dismiss"): ReasonAction => ({
    label: t(`hours.review.${action}`),
    isDestructive: action === "dismiss",
    submit: (reason) => changePunches([{ action, punchId: row.id }], reason)
  });
  return (
    <>
      {!replacedPunches && <Text variant="caption">{t("hours.review.notUsable")}</Text>}
      {!!replacedPunches?.length && (
        <LabelledValue
          label={t("hours.review.replaces")}
          value={replacedPunches.map((punch) => describePunch(punch, t)).join("\n")}
        />
      )}
      <ReviewActions
        employeeId={day.employeeId}
        actions={replacedPunches ? [buildAction("use"), buildAction("dismiss")] : [buildAction("dismiss")]}
      />
    </>
  );
}
