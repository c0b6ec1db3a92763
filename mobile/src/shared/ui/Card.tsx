import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { cardShadow } from "../theme/theme";
import Text from "./Text";

export const cardClass = "rounded-card border border-hairline bg-card";

export interface CardProps extends PropsWithChildren {
  title?: string;
  subtitle?: string;
  /** Shown at the right of the title. */
  accessory?: ReactNode;
  /** The tinted card that holds a screen's main subject. */
  isLead?: boolean;
}

export default function Card({ title, subtitle, accessory, isLead, children }: CardProps): ReactNode {
  return (
    <View
      className={`gap-3 p-4 ${isLead ? "rounded-card border border-accent/20 bg-accent-tint" : cardClass}`}
      style={cardShadow}
    >
      {title !== undefined && (
        <View className="flex-row items-center gap-3">
          <View className="flex-1 gap-0.5">
            <Text role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
            {!!subtitle && <Text variant="caption">{subtitle}</Text>}
          </View>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}
