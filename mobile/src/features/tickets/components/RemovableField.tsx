import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import TextField from "../../../shared/forms/TextField";
import IconButton from "../../../shared/ui/IconButton";

interface RemovableFieldProps extends ComponentProps<typeof TextField> {
  removeLabel: string;
  onRemove(): void;
}

export default function RemovableField({
  removeLabel,
  onRemove,
  ...fieldProps
}: RemovableFieldProps): ReactNode {
  return (
    <View className="flex-row gap-2">
      <View className="flex-1">
        <TextField {...fieldProps} />
      </View>
      <View className="pt-7">
        <IconButton icon="close" tone="neutral" label={removeLabel} onPress={onRemove} />
      </View>
    </View>
  );
}
