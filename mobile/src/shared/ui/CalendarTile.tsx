import type { ReactNode } from "react";
import { View } from "react-native";
import Text from "./Text";

interface CalendarTileProps {
  date: string;
  /** Shown above the day of the month, such as the month or the weekday. */
  label: string;
  isHighlighted: boolean;
}

export default function CalendarTile({ date, label, isHighlighted }: CalendarTileProps): ReactNode {
  return (
    <View className={`min-w-[52px] items-center rounded-tile p-1 ${isHighlighted ? "bg-accent" : "bg-page"}`}>
      <Text variant="badge" color={isHighlighted ? "card" : "muted"}>
        {label}
      </Text>
      <Text variant="heading" color={isHighlighted ? "card" : "main"}>
        {Number(date.slice(-2))}
      </Text>
    </View>
  );
}
