import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import type { Tone } from "../theme/theme";
import type { IconName } from "./Icon";
import IconTile from "./IconTile";
import Text from "./Text";

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message?: string;
  tone?: Tone;
}

export default function EmptyState({ icon, title, message, tone, children }: EmptyStateProps): ReactNode {
  return (
    <View className="w-full max-w-form items-center gap-2 self-center px-4 py-8">
      <IconTile icon={icon} tone={tone} />
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {!!message && (
        <Text color="muted" className="text-center">
          {message}
        </Text>
      )}
      {!!children && <View className="gap-2 pt-2">{children}</View>}
    </View>
  );
}
