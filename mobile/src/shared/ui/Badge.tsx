import type { ReactNode } from "react";
import { View } from "react-native";
import { type Tone, tones } from "../theme/theme";
import Icon, { type IconName } from "./Icon";
import Text from "./Text";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export default function Badge({ label, tone = "neutral", icon }: BadgeProps): ReactNode {
  const { foreground, backgroundClass } = tones[tone];
  return (
    <View className={`max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1 ${backgroundClass}`}>
      {icon && <Icon name={icon} color={foreground} size={14} />}
      <Text variant="badge" color={foreground} className="shrink">
        {label}
      </Text>
    </View>
  );
}
