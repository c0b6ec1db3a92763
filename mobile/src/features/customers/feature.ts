import { customerRoutes } from "@crewpost/core/customers/routes";
import type { AppFeature } from "../../shared/registry/appFeature";
import { defineMenuLink } from "../../shared/registry/defineMenuLink";
import { createLazyComponent } from "../../shared/ui/createLazyComponent";
import { en } from "./i18n/en";
import { es } from "./i18n/es";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    customers: typeof en;
  }
}

declare module "../../shared/registry/navigation" {
  interface ScreenParams {
    CustomerList: undefined;
    CustomerEditor: { customerAccountId?: string } | undefined;
  }
}

const { access } = customerRoutes.createCustomerAccount;

export const customersFeature: AppFeature = {
  translations: { customers: { en, es } },
  screens: [
    {
      name: "CustomerList",
      path: "admin/customers",
      access,
      component: createLazyComponent(() => import("./screens/CustomerListScreen"))
    },
    {
      name: "CustomerEditor",
      path: "admin/customers/edit/:customerAccountId?",
      access,
      component: createLazyComponent(() => import("./screens/CustomerEditorScreen"))
    }
  ],
  sections: [
    defineMenuLink("admin", {
      order: 30,
      access,
      screen: "CustomerList",
      icon: "storefront",
      titleKey: "customers.title",
      subtitleKey: "customers.subtitle"
    })
  ]
};
