import {
  getFocusedRouteNameFromRoute,
  type NavigationState,
  StackActions,
  useNavigation
} from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useMembership } from "../../shared/session/useMembership";
import { cardShadow, useIsWideLayout } from "../../shared/theme/theme";
import Logo from "../../shared/ui/Logo";
import Text from "../../shared/ui/Text";
import TabButton from "./TabButton";
import { useVisibleTabs } from "./tabTable";

interface SidebarLayoutProps extends PropsWithChildren {
  /** The stack's state, whose first route holds the tabs. */
  state: NavigationState;
}

/** In a wide window, keeps the tabs at the left of every screen. */
export default function SidebarLayout({ state, children }: SidebarLayoutProps): ReactNode {
  const navigation = useNavigation();
  const { organisation } = useMembership();
  const tabs = useVisibleTabs();
  const insets = useSafeAreaInsets();
  // A screen that was opened by its URL lies above the first tab without belonging to it.
  const defaultKey = state.index === 0 ? tabs[0]?.key : undefined;
  const selectedKey = (state.routes[0] && getFocusedRouteNameFromRoute(state.routes[0])) ?? defaultKey;
  return (
    <View className="flex-1 flex-row bg-page">
      {useIsWideLayout() && (
        <View
          className="mb-4 ml-4 w-60 gap-5 rounded-header bg-card p-3"
          style={[cardShadow, { marginTop: insets.top + 8 }]}
        >
          <View className="flex-row items-center gap-3 p-1">
            <Logo size={44} />
            <View className="flex-1">
              <Text variant="heading">Crewpost</Text>
              <Text variant="caption" numberOfLines={2}>
                {organisation.name}
              </Text>
            </View>
          </View>
          <View role="tablist" className="gap-1">
            {tabs.map(({ key }) => (
              <TabButton
                key={key}
                tabKey={key}
                isInSidebar
                isSelected={key === selectedKey}
                onPress={() => navigation.dispatch(StackActions.popTo("Tabs", { screen: key }))}
              />
            ))}
          </View>
        </View>
      )}
      <View className="flex-1">{children}</View>
    </View>
  );
}
