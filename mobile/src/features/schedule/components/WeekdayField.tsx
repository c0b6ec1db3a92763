import type { ReactNode } from "react";
import { Pressable } from "react-native";
import FieldFrame, { type FieldProps } from "../../../shared/forms/FieldFrame";
import { formatWeekday } from "../../../shared/i18n/format";
import { useMembership } from "../../../shared/session/useMembership";
import Text from "../../../shared/ui/Text";
import WrapRow from "../../../shared/ui/WrapRow";
import { toggleValue } from "../../../shared/utils/toggleValue";

/** The seven weekdays as toggles, in the order of the organisation's workweek. 0 is Sunday. */
export default function WeekdayField({ value, onChange, ...fieldText }: FieldProps<number[]>): ReactNode {
  const { workweekStartDay } = useMembership().organisation;
  const weekdays = value ?? [];
  return (
    <FieldFrame {...fieldText}>
      <WrapRow>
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
              className={`min-h-target min-w-[56px] items-center justify-center rounded-full border px-2 active:opacity-70 ${isChecked ? "border-accent bg-accent" : "border-border bg-card"}`}
            >
              <Text variant="label" color={isChecked ? "card" : "muted"}>
                {formatWeekday(weekday, "short")}
              </Text>
            </Pressable>
          );
        })}
      </WrapRow>
    </FieldFrame>
  );
}
