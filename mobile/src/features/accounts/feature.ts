import { allowCustomers, allowMembers, allowStaff } from "@crewpost/core/api/access";
import type { AppFeature } from "../../shared/registry/appFeature";
import { defineSection } from "../../shared/registry/sections";
import { createLazyComponent } from "../../shared/ui/createLazyComponent";
import AccountButton from "./components/AccountButton";
import LanguageSync from "./components/LanguageSync";
import { en } from "./i18n/en";
import { es } from "./i18n/es";
import MeScreen from "./screens/MeScreen";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    accounts: typeof en;
  }
}

declare module "../../shared/registry/navigation" {
  interface ScreenParams {
    CodeSignIn: { intent?: "reset-password" } | undefined;
    Account: undefined;
    ContactDetails: undefined;
    EmailChange: undefined;
    PasswordChange: undefined;
  }
}

export const accountsFeature: AppFeature = {
  translations: { accounts: { en, es } },
  tabs: [{ key: "Me", access: allowStaff(), component: MeScreen }],
  screens: [
    { name: "Account", path: "account", access: allowMembers(), component: MeScreen },
    {
      name: "ContactDetails",
      path: "account/contact",
      access: allowMembers(),
      component: createLazyComponent(() => import("./screens/ContactDetailsScreen"))
    },
    {
      name: "EmailChange",
      path: "account/email",
      access: allowMembers(),
      component: createLazyComponent(() => import("./screens/EmailChangeScreen"))
    },
    {
      name: "PasswordChange",
      path: "account/password",
      access: allowMembers(),
      component: createLazyComponent(() => import("./screens/PasswordChangeScreen"))
    }
  ],
  sections: [defineSection("tabHeader", { order: 90, access: allowCustomers(), component: AccountButton })],
  backgroundTasks: [{ access: allowMembers(), component: LanguageSync }]
};
