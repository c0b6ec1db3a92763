import { hoursRoutes } from "@crewpost/core/hours/routes";
import type { TimekeepingSummary } from "@crewpost/core/hours/schemas";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useAction, useApiWrite } from "../../../shared/api/useApiWrite";
import { useTranslate } from "../../../shared/i18n/translation";
import { useIsWideLayout } from "../../../shared/theme/theme";
import Button from "../../../shared/ui/Button";
import { showSuccessToast } from "../../../shared/ui/toasts";
import ApprovalProgress from "./ApprovalProgress";

interface WeekApprovalFooterProps {
  weekStart: string;
  jobId: string | undefined;
  summary: TimekeepingSummary;
}

export default function WeekApprovalFooter({
  weekStart,
  jobId,
  summary
}: WeekApprovalFooterProps): ReactNode {
  const t = useTranslate();
  const isWide = useIsWideLayout();
  const sendWrite = useApiWrite();
  const approval = useAction(async () => {
    const { approvedCount } = await sendWrite(hoursRoutes.approveWeek, { body: { weekStart, jobId } });
    showSuccessToast(t("hours.timekeeping.approved", { count: approvedCount }));
  });
  return (
    <View className={isWide ? "flex-row gap-6" : "gap-2"}>
      {(isWide || summary.approvableCount === 0) && <ApprovalProgress summary={summary} />}
      {summary.approvableCount > 0 && (
        <Button
          label={t("hours.timekeeping.approveWeek", { count: summary.approvableCount })}
          isLoading={approval.isRunning}
          onPress={approval.run}
        />
      )}
    </View>
  );
}
