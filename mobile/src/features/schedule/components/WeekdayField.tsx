import type { ReactNode } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import FieldFrame, { type FieldProps } from "../../../shared/forms/FieldFrame";
import { formatWeekday } from "../../../shared/i18n/format";
import { useMembership } from "../../../shared/session/useMembership";
import Text from "../../../shared/ui/Text";
import { toggleValue } from "../../../shared/utils/toggleValue";

/** Leaves room in a card for seven targets of 44 points. */
const minSingleRowWindowWidth = 386;

/** The seven weekdays as toggles, in the order of the organisation's workweek. 0 is Sunday. */
export default function WeekdayField({ value, onChange, ...fieldText }: FieldProps<number[]>): ReactNode {
  const { workweekStartDay } = useMembership().organisation;
  const { width, fontScale } = useWindowDimensions();
  const fitsOneRow = width >= minSingleRowWindowWidth * Math.max(fontScale, 1);
  const weekdays = value ?? [];
  return (
    <FieldFrame {...fieldText}>
      <View className={`flex-row flex-wrap ${fitsOneRow ? "gap-0.5" : "gap-1.5"}`}>
        {Array.from({ length: 7 }, (_value, index) => {
          const weekday = (workweekStartDay + index) % 7;
          const isChecked = weekdays.includes(weekday);
          return (
            <Pressable
              key={weekday}
              role="checkbox"
              aria-checked={isChecked}
              aria-label={formatWeekday(weekday, "long")}
              onPress={() => onChange(toggleValue(weekdays, weekday))}
              className={`min-h-target items-center justify-center rounded-tile border active:opacity-70 ${fitsOneRow ? "flex-1" : "w-[23%]"} ${isChecked ? "border-accent bg-accent" : "border-border bg-card"}`}
            >
              <Text variant="label" color={isChecked ? "card" : "muted"}>
                {formatWeekday(weekday, "short")}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </FieldFrame>
  );
}
