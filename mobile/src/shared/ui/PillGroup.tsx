import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import Icon from "./Icon";
import Text from "./Text";

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface PillGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: NoInfer<Value>): void;
}

/** A choice of one among a few, as used for filters. */
export default function PillGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange
}: PillGroupProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-target max-w-full flex-row items-center gap-1 rounded-full border px-3.5 active:opacity-70 ${isSelected ? "border-accent bg-accent-soft" : "border-border bg-card"}`}
          >
            {isSelected && <Icon name="check" color="accent-strong" size={16} />}
            <Text variant="label" color={isSelected ? "accent-strong" : "muted"} className="shrink">
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
