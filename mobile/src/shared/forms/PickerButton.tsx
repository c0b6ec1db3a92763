import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { useTranslate } from "../i18n/translation";
import Icon, { type IconName } from "../ui/Icon";
import Text from "../ui/Text";
import { getControlClass } from "./FieldFrame";

interface PickerButtonProps {
  label: string;
  valueText: string | null | undefined;
  placeholder?: string;
  icon: IconName;
  hasError: boolean;
  onPress(): void;
}

/** A control that looks like a field and opens a picker. */
export default function PickerButton({
  label,
  valueText,
  placeholder,
  icon,
  hasError,
  onPress
}: PickerButtonProps): ReactNode {
  const t = useTranslate();
  const text = valueText || (placeholder ?? t("common.choose"));
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      className={`${getControlClass(hasError)} flex-row items-center gap-2 py-2 active:opacity-70`}
    >
      <Text color={valueText ? "main" : "muted"} numberOfLines={2} className="flex-1">
        {text}
      </Text>
      <Icon name={icon} />
    </Pressable>
  );
}
