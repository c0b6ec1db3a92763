import type { TimekeepingSummary } from "@crewpost/core/hours/schemas";
import type { ReactNode } from "react";
import { View } from "react-native";
import { formatHours } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import ProgressBar from "../../../shared/ui/ProgressBar";
import Text from "../../../shared/ui/Text";

interface ApprovalProgressProps {
  summary: TimekeepingSummary;
}

export default function ApprovalProgress({
  summary: { paidSeconds, unapprovedSeconds }
}: ApprovalProgressProps): ReactNode {
  const t = useTranslate();
  if (paidSeconds === 0) return null;
  const approvedSeconds = paidSeconds - unapprovedSeconds;
  const label = t("hours.timekeeping.progress", {
    approved: formatHours(approvedSeconds),
    total: formatHours(paidSeconds)
  });
  return (
    <View className="grow justify-center gap-1.5 px-1">
      <Text variant="caption">{label}</Text>
      <ProgressBar label={label} fraction={approvedSeconds / paidSeconds} />
    </View>
  );
}
