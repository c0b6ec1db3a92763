import { deletionRoutes } from "@crewpost/core/deletion/routes";
import type { AppFeature } from "../../shared/registry/appFeature";
import { defineMenuLink } from "../../shared/registry/defineMenuLink";
import { defineSection } from "../../shared/registry/sections";
import { createLazyComponent } from "../../shared/ui/createLazyComponent";
import PendingDeletionsRow from "./components/PendingDeletionsRow";
import { en } from "./i18n/en";
import { es } from "./i18n/es";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    deletion: typeof en;
  }
}

declare module "../../shared/registry/navigation" {
  interface ScreenParams {
    DataDeletion: undefined;
    DeletionRequestList: undefined;
  }
}

const memberAccess = deletionRoutes.requestDeletion.access;
const adminAccess = deletionRoutes.completeDeletionRequest.access;

export const deletionFeature: AppFeature = {
  translations: { deletion: { en, es } },
  screens: [
    {
      name: "DataDeletion",
      path: "account/deletion",
      access: memberAccess,
      component: createLazyComponent(() => import("./screens/DataDeletionScreen"))
    },
    {
      name: "DeletionRequestList",
      path: "admin/deletion-requests",
      access: adminAccess,
      component: createLazyComponent(() => import("./screens/DeletionRequestListScreen"))
    }
  ],
  sections: [
    defineMenuLink("privacy", {
      order: 10,
      access: memberAccess,
      screen: "DataDeletion",
      icon: "privacy-tip",
      titleKey: "deletion.request"
    }),
    defineMenuLink("admin", {
      order: 80,
      access: adminAccess,
      screen: "DeletionRequestList",
      icon: "person-remove",
      titleKey: "deletion.admin.title",
      subtitleKey: "deletion.admin.subtitle"
    }),
    defineSection("today", { order: 40, access: adminAccess, component: PendingDeletionsRow })
  ]
};
