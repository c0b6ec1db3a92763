import type { PropsWithChildren, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { cardShadow, type Tone } from "../theme/theme";
import { cardClass } from "./Card";
import Icon, { type IconName } from "./Icon";
import IconTile from "./IconTile";
import Text from "./Text";

interface ListRowProps extends PropsWithChildren {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron. It must not be pressable if the row is. */
  accessory?: ReactNode;
  onPress?(): void;
  /** Omits the row's own card, for use inside one. */
  isPlain?: boolean;
}

/** `children` appear below the subtitle, which suits badges that would crowd a narrow screen. */
export default function ListRow({
  title,
  subtitle,
  icon,
  tone,
  accessory,
  onPress,
  isPlain,
  children
}: ListRowProps): ReactNode {
  const className = `min-h-target flex-row items-center gap-3 ${isPlain ? "" : `${cardClass} px-4 py-3`}`;
  const style = isPlain ? undefined : cardShadow;
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{title}</Text>
        {!!subtitle && <Text variant="caption">{subtitle}</Text>}
        {!!children && <View className="flex-row flex-wrap gap-1.5 pt-1">{children}</View>}
      </View>
      {accessory ||
        (onPress && (
          <View className="-ml-2 -mr-1">
            <Icon name="chevron-right" />
          </View>
        ))}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${className} active:opacity-70`}
      style={style}
    >
      {content}
    </Pressable>
  ) : (
    <View className={className} style={style}>
      {content}
    </View>
  );
}
