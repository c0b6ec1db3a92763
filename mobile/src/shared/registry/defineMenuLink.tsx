import type { AccessRule } from "@crewpost/core/api/access";
import { CommonActions } from "@react-navigation/native";
import type { ReactNode } from "react";
import { type TextKey, useTranslate } from "../i18n/translation";
import type { IconName } from "../ui/Icon";
import ListRow from "../ui/ListRow";
import { type ScreenName, useAppNavigation } from "./navigation";
import type { Section, SlotName } from "./sections";

interface MenuLinkOptions {
  order: number;
  access: AccessRule;
  screen: ScreenName;
  icon: IconName;
  titleKey: TextKey;
  subtitleKey?: TextKey;
}

/** A section that is one row leading to a screen. */
export function defineMenuLink(
  slot: SlotName,
  { order, access, screen, icon, titleKey, subtitleKey }: MenuLinkOptions
): Section {
  function MenuLink(): ReactNode {
    const t = useTranslate();
    const navigation = useAppNavigation();
    return (
      <ListRow
        icon={icon}
        title={t(titleKey)}
        subtitle={subtitleKey && t(subtitleKey)}
        onPress={() => navigation.dispatch(CommonActions.navigate(screen))}
      />
    );
  }
  return { slot, order, access, component: MenuLink };
}
