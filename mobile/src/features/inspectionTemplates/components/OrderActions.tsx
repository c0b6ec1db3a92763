import type { ReactNode } from "react";
import { View } from "react-native";
import { useTranslate } from "../../../shared/i18n/translation";
import IconButton from "../../../shared/ui/IconButton";

interface OrderActionsProps {
  index: number;
  count: number;
  onMove(fromIndex: number, toIndex: number): void;
  onDuplicate(index: number): void;
  onRemove(index: number): void;
}

/** The actions on one entry of a list that may not become empty. */
export default function OrderActions({
  index,
  count,
  onMove,
  onDuplicate,
  onRemove
}: OrderActionsProps): ReactNode {
  const t = useTranslate();
  return (
    <View className="flex-row justify-end gap-2">
      <IconButton
        icon="arrow-upward"
        label={t("inspectionTemplates.moveUp")}
        isDisabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <IconButton
        icon="arrow-downward"
        label={t("inspectionTemplates.moveDown")}
        isDisabled={index === count - 1}
        onPress={() => onMove(index, index + 1)}
      />
      <IconButton
        icon="content-copy"
        label={t("inspectionTemplates.duplicate")}
        onPress={() => onDuplicate(index)}
      />
      <IconButton
        icon="delete-outline"
        tone="danger"
        label={t("common.remove")}
        isDisabled={count === 1}
        onPress={() => onRemove(index)}
      />
    </View>
  );
}
