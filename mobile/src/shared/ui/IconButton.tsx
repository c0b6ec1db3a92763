import type { ReactNode } from "react";
import { Pressable } from "react-native";
import type { Tone } from "../theme/theme";
import type { IconName } from "./Icon";
import IconTile from "./IconTile";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
  isDisabled?: boolean;
}

export default function IconButton({ icon, label, onPress, tone, isDisabled }: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`rounded-tile active:opacity-70 ${isDisabled ? "opacity-40" : ""}`}
    >
      <IconTile icon={icon} tone={tone} />
    </Pressable>
  );
}
