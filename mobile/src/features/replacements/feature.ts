import { replacementRoutes } from "@crewpost/core/replacements/routes";
import type { AppFeature } from "../../shared/registry/appFeature";
import { defineSection } from "../../shared/registry/sections";
import { createLazyComponent } from "../../shared/ui/createLazyComponent";
import FindReplacementButton from "./components/FindReplacementButton";
import ReceivedOffers from "./components/ReceivedOffers";
import { en } from "./i18n/en";
import { es } from "./i18n/es";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    replacements: typeof en;
  }
}

declare module "../../shared/registry/navigation" {
  interface ScreenParams {
    FindReplacement: { shiftId: string };
  }
}

const { access } = replacementRoutes.listCandidates;

export const replacementsFeature: AppFeature = {
  translations: { replacements: { en, es } },
  screens: [
    {
      name: "FindReplacement",
      path: "shifts/:shiftId/replacement",
      access,
      component: createLazyComponent(() => import("./screens/FindReplacementScreen"))
    }
  ],
  sections: [
    defineSection("shiftActions", { order: 10, access, component: FindReplacementButton }),
    defineSection("today", {
      order: 10,
      access: replacementRoutes.listReceivedOffers.access,
      component: ReceivedOffers
    })
  ]
};
