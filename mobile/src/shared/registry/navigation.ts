import type { AccessRule } from "@crewpost/core/api/access";
import { useNavigation, useRoute } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { ComponentType } from "react";

export type TabKey =
  "Today" | "Jobs" | "Tickets" | "People" | "Admin" | "Me" | "Site" | "Requests" | "Inspections" | "Billing";

/** Each feature adds its screens to this interface. Parameters are strings, because they are part of the URL. */
export interface ScreenParams {
  Tabs: { screen: TabKey } | undefined;
}

export type ScreenName = keyof ScreenParams;

export interface ScreenDefinition {
  name: ScreenName;
  /** The URL below `/app/`. Parameters that it does not name go in the query string. */
  path: string;
  access: AccessRule;
  /** `createLazyComponent` makes the web build load a screen that needs a connection on demand. */
  component: ComponentType;
}

export function useAppNavigation(): NativeStackNavigationProp<Pick<ScreenParams, ScreenName>> {
  return useNavigation();
}

/** A screen opened without parameters gets an empty object. */
export function useScreenParams<Name extends ScreenName>(): NonNullable<ScreenParams[Name]> {
  return (useRoute().params ?? {}) as NonNullable<ScreenParams[Name]>;
}
