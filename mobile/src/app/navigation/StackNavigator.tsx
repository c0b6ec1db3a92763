import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import {
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
  type ParamListBase,
  type PathConfigMap
} from "@react-navigation/native";
import { createNativeStackNavigator, type NativeStackNavigatorProps } from "@react-navigation/native-stack";
import { type ComponentType, type ReactNode, useMemo } from "react";
import { colors } from "../../shared/theme/theme";

const Stack = createNativeStackNavigator();

const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.accent }
};
const documentTitle = { formatter: () => "Crewpost" };

export interface StackScreen {
  name: string;
  /** A URL below `/app/`, or the URLs of a nested navigator's screens. */
  path: string | { screens: Record<string, string> };
  component: ComponentType;
}

interface StackNavigatorProps extends Pick<NativeStackNavigatorProps, "layout" | "screenLayout"> {
  /** The first screen is the root: Back from a linked screen returns to it. */
  screens: readonly StackScreen[];
  children?: ReactNode;
}

export default function StackNavigator({
  screens,
  children,
  ...navigatorProps
}: StackNavigatorProps): ReactNode {
  const linking = useMemo<LinkingOptions<ParamListBase>>(
    () => ({
      prefixes: ["crewpost://"],
      config: {
        path: "app",
        initialRouteName: screens[0]?.name,
        screens: Object.fromEntries(
          screens.map(({ name, path }) => [name, path])
        ) as PathConfigMap<ParamListBase>
      }
    }),
    [screens]
  );
  return (
    <NavigationContainer linking={linking} theme={navigationTheme} documentTitle={documentTitle}>
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }} {...navigatorProps}>
          {screens.map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
        {children}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
