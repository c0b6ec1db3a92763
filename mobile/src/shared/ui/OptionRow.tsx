import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import Icon from "./Icon";
import Text from "./Text";

const icons = {
  checkbox: { checked: "check-box", unchecked: "check-box-outline-blank" },
  radio: { checked: "radio-button-checked", unchecked: "radio-button-unchecked" }
} as const;

interface OptionRowProps {
  role: keyof typeof icons;
  label: string;
  description?: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export default function OptionRow({
  role,
  label,
  description,
  isChecked,
  isDisabled,
  onPress
}: OptionRowProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="min-h-target flex-row items-center gap-3 py-2 active:opacity-70"
    >
      <Icon
        name={icons[role][isChecked ? "checked" : "unchecked"]}
        color={isChecked ? "accent" : "muted"}
        size={24}
      />
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {!!description && <Text variant="caption">{description}</Text>}
      </View>
    </Pressable>
  );
}
