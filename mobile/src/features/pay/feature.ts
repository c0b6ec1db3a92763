import { payAdminAccess, payRoutes } from "@crewpost/core/pay/routes";
import type { PayDocumentKind } from "@crewpost/core/pay/schemas";
import type { AppFeature } from "../../shared/registry/appFeature";
import { defineMenuLink } from "../../shared/registry/defineMenuLink";
import { defineSection } from "../../shared/registry/sections";
import { createLazyComponent } from "../../shared/ui/createLazyComponent";
import OwnPayCard from "./components/OwnPayCard";
import { en } from "./i18n/en";
import { es } from "./i18n/es";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    pay: typeof en;
  }
}

declare module "../../shared/registry/navigation" {
  interface ScreenParams {
    PayDocumentList: { kind?: PayDocumentKind } | undefined;
    PayDocument: { payDocumentId: string };
    PayUploadList: undefined;
    PayUpload: undefined;
    BalanceList: undefined;
    BalanceEditor: { employeeId: string };
  }
}

const { access } = payRoutes.listPayDocuments;

export const payFeature: AppFeature = {
  translations: { pay: { en, es } },
  screens: [
    {
      name: "PayDocumentList",
      path: "pay",
      access,
      component: createLazyComponent(() => import("./screens/PayDocumentListScreen"))
    },
    {
      name: "PayDocument",
      path: "pay/:payDocumentId",
      access,
      component: createLazyComponent(() => import("./screens/PayDocumentScreen"))
    },
    {
      name: "PayUploadList",
      path: "admin/pay",
      access: payAdminAccess,
      component: createLazyComponent(() => import("./screens/PayUploadListScreen"))
    },
    {
      name: "PayUpload",
      path: "admin/pay/upload",
      access: payAdminAccess,
      component: createLazyComponent(() => import("./screens/PayUploadScreen"))
    },
    {
      name: "BalanceList",
      path: "admin/balances",
      access: payAdminAccess,
      component: createLazyComponent(() => import("./screens/BalanceListScreen"))
    },
    {
      name: "BalanceEditor",
      path: "admin/balances/:employeeId",
      access: payAdminAccess,
      component: createLazyComponent(() => import("./screens/BalanceEditorScreen"))
    }
  ],
  sections: [
    defineSection("me", { order: 10, access, component: OwnPayCard }),
    defineMenuLink("admin", {
      order: 60,
      access: payAdminAccess,
      screen: "PayUploadList",
      icon: "payments",
      titleKey: "pay.title",
      subtitleKey: "pay.subtitle"
    }),
    defineMenuLink("admin", {
      order: 61,
      access: payAdminAccess,
      screen: "BalanceList",
      icon: "beach-access",
      titleKey: "pay.balances.title",
      subtitleKey: "pay.balances.subtitle"
    })
  ]
};
