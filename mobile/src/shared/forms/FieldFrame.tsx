import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { useTranslate } from "../i18n/translation";
import Text from "../ui/Text";

interface FieldText {
  label: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
}

/** The props of every field. `FormField` supplies `value`, `onChange` and `error`. */
export interface FieldProps<Value> extends FieldText {
  value: Value | null | undefined;
  onChange(value: NoInfer<Value>): void;
}

export function getControlClass(hasError: boolean, isFocused = false): string {
  return `min-h-control rounded-control border bg-field px-3.5 ${hasError ? "border-danger" : isFocused ? "border-accent" : "border-border"}`;
}

/** A label above a control, and its hint or error below. */
export default function FieldFrame({
  label,
  hint,
  error,
  isOptional,
  children
}: PropsWithChildren<FieldText>): ReactNode {
  const t = useTranslate();
  return (
    <View className="gap-1.5">
      <Text variant="label">{isOptional ? t("common.optionalLabel", { label }) : label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : (
        !!hint && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}
