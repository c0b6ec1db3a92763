import { hasAccess } from "@crewpost/core/api/access";
import { type ReactNode, useMemo } from "react";
import { useServices } from "../../shared/services";
import { useMembership } from "../../shared/session/useMembership";
import RealtimeConnection from "../RealtimeConnection";
import ScreenGuard from "./ScreenGuard";
import SidebarLayout from "./SidebarLayout";
import StackNavigator, { type StackScreen } from "./StackNavigator";
import TabNavigator from "./TabNavigator";
import { tabTable } from "./tabTable";

const tabsScreen: StackScreen = {
  name: "Tabs",
  path: { screens: Object.fromEntries(Object.keys(tabTable).map((key) => [key, key.toLowerCase()])) },
  component: TabNavigator
};

/** The tabs, with every feature's screens stacked above them. */
export default function MemberNavigator(): ReactNode {
  const { registry } = useServices();
  const membership = useMembership();
  const screens = useMemo(() => [tabsScreen, ...registry.screens], [registry]);
  return (
    <StackNavigator
      screens={screens}
      layout={({ state, children }) => <SidebarLayout state={state}>{children}</SidebarLayout>}
      screenLayout={({ route, children }) => <ScreenGuard screenName={route.name}>{children}</ScreenGuard>}
    >
      <RealtimeConnection />
      {registry.backgroundTasks.map(
        (task, index) => hasAccess(membership, task.access) && <task.component key={index} />
      )}
    </StackNavigator>
  );
}
