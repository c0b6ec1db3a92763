import { addDays } from "@crewpost/core/time/dates";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { formatDate } from "../i18n/format";
import { useTranslate } from "../i18n/translation";
import { useCurrentWeekStart } from "../session/useCurrentWeekStart";
import { cardShadow } from "../theme/theme";
import { cardClass } from "./Card";
import IconButton from "./IconButton";
import Text from "./Text";

interface WeekPickerProps {
  /** The first date of the selected workweek. */
  weekStart: string;
  onChange(weekStart: string): void;
}

/** Steps through workweeks. Pressing the dates returns to the current one. */
export default function WeekPicker({ weekStart, onChange }: WeekPickerProps): ReactNode {
  const t = useTranslate();
  const currentWeekStart = useCurrentWeekStart();
  const isCurrent = weekStart === currentWeekStart;
  const lastDate = addDays(weekStart, 6);
  const isInCurrentYear = lastDate.slice(0, 4) === currentWeekStart.slice(0, 4);
  return (
    <View className={`flex-row items-center gap-2 p-2 ${cardClass}`} style={cardShadow}>
      <IconButton
        icon="chevron-left"
        label={t("common.weeks.previous")}
        onPress={() => onChange(addDays(weekStart, -7))}
      />
      <Pressable
        role="button"
        disabled={isCurrent}
        onPress={() => onChange(currentWeekStart)}
        className="min-h-target flex-1 justify-center active:opacity-70"
      >
        <Text variant="heading" className="text-center">
          {`${formatDate(weekStart, "short")} – ${formatDate(lastDate, isInCurrentYear ? "short" : "year")}`}
        </Text>
        <Text variant="caption" color={isCurrent ? "muted" : "accent-strong"} className="text-center">
          {t(isCurrent ? "common.weeks.current" : "common.weeks.returnToCurrent")}
        </Text>
      </Pressable>
      <IconButton
        icon="chevron-right"
        label={t("common.weeks.next")}
        onPress={() => onChange(addDays(weekStart, 7))}
      />
    </View>
  );
}
