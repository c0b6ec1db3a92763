import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { type Tone, tones } from "../theme/theme";
import Icon, { type IconName } from "./Icon";
import Text, { maxFixedTextScale, maxTextScale } from "./Text";

const defaultIcons: Record<Tone, IconName> = {
  neutral: "info-outline",
  accent: "info-outline",
  success: "check-circle",
  warning: "warning-amber",
  danger: "error-outline"
};

interface NoticeProps extends PropsWithChildren {
  text: string;
  tone?: Tone;
  icon?: IconName;
  /** For a notice that stays on screen: two lines of text are no higher than one. */
  isCompact?: boolean;
}

/** A tinted message. `children` is an action at its right, usually a small plain button. */
export default function Notice({
  text,
  tone = "accent",
  icon = defaultIcons[tone],
  isCompact,
  children
}: NoticeProps): ReactNode {
  const { foreground, backgroundClass } = tones[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      className={`min-h-target flex-row items-center gap-2 rounded-control pl-3 ${children ? "" : "pr-3"} ${backgroundClass}`}
    >
      <Icon name={icon} color={foreground} size={20} />
      <Text
        variant={isCompact ? "badge" : "label"}
        color={foreground}
        maxFontSizeMultiplier={children ? maxFixedTextScale : maxTextScale}
        className={`flex-1 ${isCompact ? "py-1.5" : "py-2.5"}`}
      >
        {text}
      </Text>
      {children}
    </View>
  );
}
