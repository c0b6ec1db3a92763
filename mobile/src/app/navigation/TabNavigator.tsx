import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IsTabContext } from "../../shared/layout/IsTabContext";
import { cardShadow, useIsWideLayout } from "../../shared/theme/theme";
import TabButton from "./TabButton";
import { useVisibleTabs } from "./tabTable";

const Tabs = createBottomTabNavigator();

export default function TabNavigator(): ReactNode {
  const tabs = useVisibleTabs();
  const isWideLayout = useIsWideLayout();
  const insets = useSafeAreaInsets();
  return (
    <IsTabContext value>
      <Tabs.Navigator
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) =>
          !isWideLayout && (
            <View
              role="tablist"
              className="flex-row rounded-t-header bg-card px-1.5 pt-2"
              style={[cardShadow, { paddingBottom: Math.max(8, insets.bottom) }]}
            >
              {tabs.map(({ key }) => (
                <TabButton
                  key={key}
                  tabKey={key}
                  isSelected={state.routes[state.index]?.name === key}
                  onPress={() => navigation.navigate(key)}
                />
              ))}
            </View>
          )
        }
      >
        {tabs.map(({ key, component }) => (
          <Tabs.Screen key={key} name={key} component={component} />
        ))}
      </Tabs.Navigator>
    </IsTabContext>
  );
}
