import type { AppFeature } from "../../shared/registry/appFeature";
import { en } from "./i18n/en";
import { es } from "./i18n/es";
import SiteScreen, { siteAccess } from "./screens/SiteScreen";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    site: typeof en;
  }
}

export const siteFeature: AppFeature = {
  translations: { site: { en, es } },
  tabs: [{ key: "Site", access: siteAccess, slot: "site", component: SiteScreen }]
};
