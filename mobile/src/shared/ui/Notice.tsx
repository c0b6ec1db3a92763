import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { type Tone, tones } from "../theme/theme";
import Icon, { type IconName } from "./Icon";
import Text from "./Text";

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
}

/** A tinted message. `children` is an action at its right, usually a small plain button. */
export default function Notice({
  text,
  tone = "accent",
  icon = defaultIcons[tone],
  children
}: NoticeProps): ReactNode {
  const { foreground, backgroundClass } = tones[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      className={`min-h-target flex-row items-center gap-2 rounded-control pl-3 ${children ? "" : "pr-3"} ${backgroundClass}`}
    >
      <Icon name={icon} color={foreground} size={20} />
      <Text variant="label" color={foreground} className="flex-1 py-2.5">
        {text}
      </Text>
      {children}
    </View>
  );
}
