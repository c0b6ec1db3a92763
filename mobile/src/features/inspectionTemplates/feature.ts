import { inspectionTemplateRoutes } from "@crewpost/core/inspectionTemplates/routes";
import type { StarterKind } from "@crewpost/core/inspectionTemplates/starterTemplates";
import type { AppFeature } from "../../shared/registry/appFeature";
import { defineMenuLink } from "../../shared/registry/defineMenuLink";
import { createLazyComponent } from "../../shared/ui/createLazyComponent";
import { en } from "./i18n/en";
import { es } from "./i18n/es";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    inspectionTemplates: typeof en;
  }
}

declare module "../../shared/registry/navigation" {
  interface ScreenParams {
    TemplateList: undefined;
    /** With `mode: "copy"`, the editor starts from the template and saves a new one. */
    TemplateEditor: { templateId?: string; mode?: "copy"; starter?: StarterKind | "blank" } | undefined;
    InspectionScheduleList: undefined;
    InspectionScheduleEditor: { jobId?: string } | undefined;
  }
}

const { access } = inspectionTemplateRoutes.createTemplate;

export const inspectionTemplatesFeature: AppFeature = {
  translations: { inspectionTemplates: { en, es } },
  screens: [
    {
      name: "TemplateList",
      path: "admin/templates",
      access,
      component: createLazyComponent(() => import("./screens/TemplateListScreen"))
    },
    {
      name: "TemplateEditor",
      path: "admin/templates/edit/:templateId?",
      access,
      component: createLazyComponent(() => import("./screens/TemplateEditorScreen"))
    },
    {
      name: "InspectionScheduleList",
      path: "admin/inspection-schedule",
      access,
      component: createLazyComponent(() => import("./screens/InspectionScheduleListScreen"))
    },
    {
      name: "InspectionScheduleEditor",
      path: "admin/inspection-schedule/edit/:jobId?",
      access,
      component: createLazyComponent(() => import("./screens/InspectionScheduleEditorScreen"))
    }
  ],
  sections: [
    defineMenuLink("admin", {
      order: 50,
      access,
      screen: "TemplateList",
      icon: "fact-check",
      titleKey: "inspectionTemplates.title",
      subtitleKey: "inspectionTemplates.subtitle"
    })
  ]
};
