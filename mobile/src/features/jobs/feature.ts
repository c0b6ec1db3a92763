import { jobRoutes } from "@crewpost/core/jobs/routes";
import { lazy } from "react";
import type { AppFeature } from "../../shared/registry/appFeature";
import { defineMenuLink } from "../../shared/registry/defineMenuLink";
import { en } from "./i18n/en";
import { es } from "./i18n/es";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    jobs: typeof en;
  }
}

declare module "../../shared/registry/navigation" {
  interface ScreenParams {
    AdminJobList: undefined;
    JobEditor: { id?: string } | undefined;
  }
}

const editorAccess = jobRoutes.createJob.access;

export const jobsFeature: AppFeature = {
  translations: { jobs: { en, es } },
  screens: [
    {
      name: "AdminJobList",
      path: "admin/jobs",
      access: editorAccess,
      component: lazy(() => import("./screens/AdminJobListScreen"))
    },
    {
      name: "JobEditor",
      path: "admin/jobs/edit/:id?",
      access: editorAccess,
      component: lazy(() => import("./screens/JobEditorScreen"))
    }
  ],
  sections: [
    defineMenuLink("admin", {
      order: 20,
      access: editorAccess,
      screen: "AdminJobList",
      icon: "apartment",
      titleKey: "common.tabs.Jobs",
      subtitleKey: "jobs.admin.subtitle"
    })
  ]
};
