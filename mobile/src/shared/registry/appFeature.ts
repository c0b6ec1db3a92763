import type { AccessRule } from "@crewpost/core/api/access";
import type { ComponentType } from "react";
import type { Translations } from "../i18n/translation";
import type { WriteDefinition } from "../offline/queuedWrite";
import type { QueueReducer } from "../offline/queueReducers";
import type { ScreenDefinition, TabKey } from "./navigation";
import type { Section, SlotName } from "./sections";

export interface TabDefinition {
  key: TabKey;
  component: ComponentType;
  /** The tab shows for its roles when the member satisfies `access` or can see a section of `slot`. */
  access: AccessRule;
  slot?: SlotName;
}

export interface FeatureRegistry {
  translations: Translations;
  tabs: readonly TabDefinition[];
  screens: readonly ScreenDefinition[];
  sections: readonly Section[];
  queuedWrites: readonly WriteDefinition[];
  queueReducers: readonly QueueReducer[];
  /** Components that render nothing and stay mounted while the member has access, to prefetch data for offline use. */
  backgroundTasks: readonly { access: AccessRule; component: ComponentType }[];
  /** Removes what the feature keeps on the phone that must not outlive the session. */
  signOutHandlers: readonly (() => Promise<unknown>)[];
}

/** What a feature's `feature.ts` contributes to the app. */
export type AppFeature = Partial<FeatureRegistry>;

export function createFeatureRegistry(features: readonly AppFeature[]): FeatureRegistry {
  return {
    translations: Object.assign({}, ...features.map((feature) => feature.translations)),
    tabs: features.flatMap((feature) => feature.tabs ?? []),
    screens: features.flatMap((feature) => feature.screens ?? []),
    sections: features
      .flatMap((feature) => feature.sections ?? [])
      .sort((left, right) => left.order - right.order),
    queuedWrites: features.flatMap((feature) => feature.queuedWrites ?? []),
    queueReducers: features.flatMap((feature) => feature.queueReducers ?? []),
    backgroundTasks: features.flatMap((feature) => feature.backgroundTasks ?? []),
    signOutHandlers: features.flatMap((feature) => feature.signOutHandlers ?? [])
  };
}
