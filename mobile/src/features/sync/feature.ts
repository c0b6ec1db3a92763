import { allowMembers } from "@crewpost/core/api/access";
import type { AppFeature } from "../../shared/registry/appFeature";
import type { ScreenDefinition } from "../../shared/registry/navigation";
import { defineSection } from "../../shared/registry/sections";
import ConnectionBanner from "./components/ConnectionBanner";
import DraftFailureBanner from "./components/DraftFailureBanner";
import UnsentLink from "./components/UnsentLink";
import { en } from "./i18n/en";
import { es } from "./i18n/es";
import UnsentScreen from "./screens/UnsentScreen";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    sync: typeof en;
  }
}

declare module "../../shared/registry/navigation" {
  interface ScreenParams {
    Unsent: undefined;
  }
}

export const unsentScreen: ScreenDefinition = {
  name: "Unsent",
  path: "unsent",
  access: allowMembers(),
  component: UnsentScreen
};

export const syncFeature: AppFeature = {
  translations: { sync: { en, es } },
  screens: [unsentScreen],
  sections: [
    defineSection("banner", { order: 0, access: allowMembers(), component: ConnectionBanner }),
    defineSection("banner", { order: 1, access: allowMembers(), component: DraftFailureBanner }),
    defineSection("me", { order: 0, access: allowMembers(), component: UnsentLink })
  ]
};
