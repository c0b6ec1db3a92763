import { organisationRoutes } from "@crewpost/core/organisations/routes";
import type { AppFeature } from "../../shared/registry/appFeature";
import { defineMenuLink } from "../../shared/registry/defineMenuLink";
import { createLazyComponent } from "../../shared/ui/createLazyComponent";
import { en } from "./i18n/en";
import { es } from "./i18n/es";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    organisations: typeof en;
  }
}

declare module "../../shared/registry/navigation" {
  interface ScreenParams {
    OrganisationSettings: undefined;
  }
}

const { access } = organisationRoutes.updateSettings;

export const organisationsFeature: AppFeature = {
  translations: { organisations: { en, es } },
  screens: [
    {
      name: "OrganisationSettings",
      path: "admin/settings",
      access,
      component: createLazyComponent(() => import("./screens/OrganisationSettingsScreen"))
    }
  ],
  sections: [
    defineMenuLink("admin", {
      order: 90,
      access,
      screen: "OrganisationSettings",
      icon: "settings",
      titleKey: "organisations.title",
      subtitleKey: "organisations.subtitle"
    })
  ]
};
