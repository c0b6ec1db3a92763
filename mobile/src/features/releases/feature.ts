import { allowMembers } from "@crewpost/core/api/access";
import type { AppFeature } from "../../shared/registry/appFeature";
import { defineSection } from "../../shared/registry/sections";
import NewReleaseBanner from "./components/NewReleaseBanner";

const en = { ready: "A new version of Crewpost is ready.", update: "Update" };
const es: typeof en = { ready: "Hay una nueva versión de Crewpost.", update: "Actualizar" };

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    releases: typeof en;
  }
}

export const releasesFeature: AppFeature = {
  translations: { releases: { en, es } },
  sections: [defineSection("banner", { order: 10, access: allowMembers(), component: NewReleaseBanner })]
};
