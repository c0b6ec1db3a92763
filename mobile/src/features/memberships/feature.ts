import { membershipRoutes } from "@crewpost/core/memberships/routes";
import type { AppFeature } from "../../shared/registry/appFeature";
import { defineMenuLink } from "../../shared/registry/defineMenuLink";
import { createLazyComponent } from "../../shared/ui/createLazyComponent";
import { en } from "./i18n/en";
import { es } from "./i18n/es";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    memberships: typeof en;
  }
}

declare module "../../shared/registry/navigation" {
  interface ScreenParams {
    PersonList: undefined;
    PersonEditor: { membershipId?: string } | undefined;
  }
}

const { access } = membershipRoutes.createMembership;

export const membershipsFeature: AppFeature = {
  translations: { memberships: { en, es } },
  screens: [
    {
      name: "PersonList",
      path: "admin/people",
      access,
      component: createLazyComponent(() => import("./screens/PersonListScreen"))
    },
    {
      name: "PersonEditor",
      path: "admin/people/edit/:membershipId?",
      access,
      component: createLazyComponent(() => import("./screens/PersonEditorScreen"))
    }
  ],
  sections: [
    defineMenuLink("admin", {
      order: 10,
      access,
      screen: "PersonList",
      icon: "badge",
      titleKey: "memberships.title",
      subtitleKey: "memberships.subtitle"
    })
  ]
};
