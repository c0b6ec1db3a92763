import type { ReactNode } from "react";
import { View } from "react-native";
import Text from "./Text";

interface LabelledValueProps {
  label: string;
  value: string;
}

export default function LabelledValue({ label, value }: LabelledValueProps): ReactNode {
  return (
    <View className="gap-0.5">
      <Text variant="caption">{label}</Text>
      <Text variant="strong" selectable>
        {value}
      </Text>
    </View>
  );
}
