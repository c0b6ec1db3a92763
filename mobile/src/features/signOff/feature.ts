import { allowCustomers } from "@crewpost/core/api/access";
import type { AppFeature } from "../../shared/registry/appFeature";
import { defineSection } from "../../shared/registry/sections";
import SignOffCard from "./components/SignOffCard";
import { en } from "./i18n/en";
import { es } from "./i18n/es";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    signOff: typeof en;
  }
}

export const signOffFeature: AppFeature = {
  translations: { signOff: { en, es } },
  sections: [
    defineSection("site", {
      order: 0,
      access: allowCustomers("tickets.edit", "inspections.perform"),
      component: SignOffCard
    })
  ]
};
