import { getWeekday } from "@crewpost/core/time/dates";
import type { ReactNode } from "react";
import { View } from "react-native";
import { formatWeekday } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { useToday } from "../../../shared/session/useCurrentWeekStart";
import Text from "../../../shared/ui/Text";

interface DateTileProps {
  date: string;
}

/** A weekday above its day of the month. Today's is filled. */
export default function DateTile({ date }: DateTileProps): ReactNode {
  const t = useTranslate();
  const isToday = date === useToday();
  return (
    <View className={`min-w-[52px] items-center rounded-tile px-1 py-1 ${isToday ? "bg-accent" : "bg-page"}`}>
      <Text variant="badge" color={isToday ? "card" : "muted"}>
        {isToday ? t("common.tabs.Today") : formatWeekday(getWeekday(date), "short")}
      </Text>
      <Text variant="heading" color={isToday ? "card" : "main"}>
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}
