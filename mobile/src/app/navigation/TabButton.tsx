import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { useTranslate } from "../../shared/i18n/translation";
import type { TabKey } from "../../shared/registry/navigation";
import Icon from "../../shared/ui/Icon";
import Text from "../../shared/ui/Text";
import { tabTable } from "./tabTable";

interface TabButtonProps {
  tabKey: TabKey;
  isSelected: boolean;
  isInSidebar?: boolean;
  onPress(): void;
}

export default function TabButton({ tabKey, isSelected, isInSidebar, onPress }: TabButtonProps): ReactNode {
  const t = useTranslate();
  const color = isSelected ? "accent-strong" : "muted";
  const layoutClass = isInSidebar ? "flex-row gap-3 px-4" : "flex-1 justify-center gap-0.5";
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      className={`min-h-control items-center rounded-control active:opacity-70 ${layoutClass} ${isSelected ? "bg-accent-soft" : "bg-transparent"}`}
    >
      <Icon name={tabTable[tabKey].icon} color={color} />
      <Text
        variant={isInSidebar ? "button" : "tab"}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {t(`common.tabs.${tabKey}`)}
      </Text>
    </Pressable>
  );
}
