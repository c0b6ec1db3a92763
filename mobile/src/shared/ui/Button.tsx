import type { ReactNode } from "react";
import { ActivityIndicator, Pressable } from "react-native";
import { type ColorName, colors } from "../theme/theme";
import Icon, { type IconName } from "./Icon";
import Text, { maxFixedTextScale } from "./Text";

const variants = {
  filled: { backgroundClass: "bg-accent", color: "card" },
  soft: { backgroundClass: "bg-accent-soft", color: "accent-strong" },
  plain: { backgroundClass: "bg-transparent", color: "accent-strong" },
  danger: { backgroundClass: "bg-danger", color: "card" },
  dangerSoft: { backgroundClass: "bg-danger-soft", color: "danger" }
} satisfies Record<string, { backgroundClass: string; color: ColorName }>;

const sizes = {
  small: { sizeClass: "min-h-target gap-1.5 rounded-tile px-3", textVariant: "label", iconSize: 18 },
  regular: { sizeClass: "min-h-control gap-2 rounded-control px-4", textVariant: "button", iconSize: 20 },
  large: { sizeClass: "min-h-[64px] gap-3 rounded-card px-4", textVariant: "figure", iconSize: 28 }
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof variants;
  size?: keyof typeof sizes;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** For layout within the parent, such as `flex-1`. */
  className?: string;
}

export default function Button({
  label,
  onPress,
  variant = "filled",
  size = "regular",
  icon,
  isLoading,
  isDisabled,
  className = ""
}: ButtonProps): ReactNode {
  const { backgroundClass, color } = variants[variant];
  const { sizeClass, textVariant, iconSize } = sizes[size];
  return (
    <Pressable
      role="button"
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center py-1.5 active:opacity-70 ${sizeClass} ${backgroundClass} ${isDisabled ? "opacity-50" : ""} ${className}`}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} size={iconSize} />
      )}
      <Text
        variant={textVariant}
        color={color}
        maxFontSizeMultiplier={maxFixedTextScale}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
