import { payrollRoutes } from "@crewpost/core/payroll/routes";
import type { AppFeature } from "../../shared/registry/appFeature";
import { defineMenuLink } from "../../shared/registry/defineMenuLink";
import { createLazyComponent } from "../../shared/ui/createLazyComponent";
import { en } from "./i18n/en";
import { es } from "./i18n/es";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    payroll: typeof en;
  }
}

declare module "../../shared/registry/navigation" {
  interface ScreenParams {
    PayrollExport: { weekStart?: string } | undefined;
  }
}

const { access } = payrollRoutes.exportDetail;

export const payrollFeature: AppFeature = {
  translations: { payroll: { en, es } },
  screens: [
    {
      name: "PayrollExport",
      path: "payroll",
      access,
      component: createLazyComponent(() => import("./screens/PayrollExportScreen"))
    }
  ],
  sections: [
    defineMenuLink("people", {
      order: 35,
      access,
      screen: "PayrollExport",
      icon: "file-download",
      titleKey: "payroll.title",
      subtitleKey: "payroll.subtitle"
    })
  ]
};
