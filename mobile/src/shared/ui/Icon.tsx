import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactNode } from "react";
import { type ColorName, colors } from "../theme/theme";

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the label. */
export default function Icon({ name, color = "muted", size = 22 }: IconProps): ReactNode {
  return <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
