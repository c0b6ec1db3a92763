import { type PinSuggestion, pinSuggestionWindowDays } from "@crewpost/core/jobs/schemas";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { formatDistance } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Icon from "../../../shared/ui/Icon";
import Text from "../../../shared/ui/Text";

interface PinSuggestionNoticeProps extends PropsWithChildren {
  suggestion: PinSuggestion;
}

/** `children` is the action that resolves it. */
export default function PinSuggestionNotice({
  suggestion: { punchCount, employeeCount, distanceMeters },
  children
}: PinSuggestionNoticeProps): ReactNode {
  const t = useTranslate();
  return (
    <View className="gap-2 rounded-control bg-warning-soft p-3.5">
      <View className="flex-row items-center gap-2">
        <Icon name="wrong-location" color="warning" />
        <Text variant="strong" color="warning" className="flex-1">
          {t("jobs.pinSuggestion.title")}
        </Text>
      </View>
      <Text variant="caption" color="main">
        {t("jobs.pinSuggestion.message", {
          days: pinSuggestionWindowDays,
          punchCount,
          employeeCount,
          distance: formatDistance(distanceMeters)
        })}
      </Text>
      {children}
    </View>
  );
}
