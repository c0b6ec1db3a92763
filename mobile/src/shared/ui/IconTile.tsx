import type { ReactNode } from "react";
import { View } from "react-native";
import { type Tone, tones } from "../theme/theme";
import Icon, { type IconName } from "./Icon";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export default function IconTile({ icon, tone = "accent" }: IconTileProps): ReactNode {
  return (
    <View className={`h-11 w-11 items-center justify-center rounded-tile ${tones[tone].backgroundClass}`}>
      <Icon name={icon} color={tones[tone].foreground} />
    </View>
  );
}
