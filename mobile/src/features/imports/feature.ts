import { importRoutes } from "@crewpost/core/imports/routes";
import type { ImportKind } from "@crewpost/core/imports/schemas";
import type { AppFeature } from "../../shared/registry/appFeature";
import { defineMenuLink } from "../../shared/registry/defineMenuLink";
import { createLazyComponent } from "../../shared/ui/createLazyComponent";
import { en } from "./i18n/en";
import { es } from "./i18n/es";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    imports: typeof en;
  }
}

declare module "../../shared/registry/navigation" {
  interface ScreenParams {
    Import: { kind?: ImportKind } | undefined;
  }
}

const { access } = importRoutes.people;

export const importsFeature: AppFeature = {
  translations: { imports: { en, es } },
  screens: [
    {
      name: "Import",
      path: "admin/import",
      access,
      component: createLazyComponent(() => import("./screens/ImportScreen"))
    }
  ],
  sections: [
    defineMenuLink("admin", {
      order: 40,
      access,
      screen: "Import",
      icon: "upload-file",
      titleKey: "imports.title",
      subtitleKey: "imports.menuHint"
    })
  ]
};
