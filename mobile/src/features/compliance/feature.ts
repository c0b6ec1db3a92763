import { complianceRoutes } from "@crewpost/core/compliance/routes";
import type { AppFeature } from "../../shared/registry/appFeature";
import { defineMenuLink } from "../../shared/registry/defineMenuLink";
import { defineSection } from "../../shared/registry/sections";
import { createLazyComponent } from "../../shared/ui/createLazyComponent";
import PersonCredentialsCard from "./components/PersonCredentialsCard";
import { en } from "./i18n/en";
import { es } from "./i18n/es";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    compliance: typeof en;
  }
}

declare module "../../shared/registry/navigation" {
  interface ScreenParams {
    Compliance: undefined;
    CredentialEditor: { employeeId: string; credentialId?: string };
  }
}

const readerAccess = complianceRoutes.listCompliance.access;
const editorAccess = complianceRoutes.createCredential.access;

export const complianceFeature: AppFeature = {
  translations: { compliance: { en, es } },
  screens: [
    {
      name: "Compliance",
      path: "compliance",
      access: readerAccess,
      component: createLazyComponent(() => import("./screens/ComplianceScreen"))
    },
    {
      name: "CredentialEditor",
      path: "compliance/:employeeId/credential/:credentialId?",
      access: editorAccess,
      component: createLazyComponent(() => import("./screens/CredentialEditorScreen"))
    }
  ],
  sections: [
    defineMenuLink("people", {
      order: 50,
      access: readerAccess,
      screen: "Compliance",
      icon: "verified-user",
      titleKey: "compliance.title",
      subtitleKey: "compliance.subtitle"
    }),
    defineSection("personEditor", { order: 10, access: editorAccess, component: PersonCredentialsCard })
  ]
};
