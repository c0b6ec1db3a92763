import { allowAdmins } from "@crewpost/core/api/access";
import type { AppFeature } from "../../shared/registry/appFeature";
import { defineSection } from "../../shared/registry/sections";
import TodaySetupCards from "./components/TodaySetupCards";
import { en } from "./i18n/en";
import { es } from "./i18n/es";
import AdminScreen from "./screens/AdminScreen";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    admin: typeof en;
  }
}

export const adminFeature: AppFeature = {
  translations: { admin: { en, es } },
  tabs: [{ key: "Admin", access: allowAdmins(), component: AdminScreen }],
  sections: [defineSection("todayAlerts", { order: 20, access: allowAdmins(), component: TodaySetupCards })]
};
