import { jobRoutes } from "@crewpost/core/jobs/routes";
import { scheduledWorkRoutes } from "@crewpost/core/scheduledWork/routes";
import type { AppFeature } from "../../shared/registry/appFeature";
import { defineSection } from "../../shared/registry/sections";
import { createLazyComponent } from "../../shared/ui/createLazyComponent";
import ScheduledWorkCard from "./components/ScheduledWorkCard";
import { en } from "./i18n/en";
import { es } from "./i18n/es";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    scheduledWork: typeof en;
  }
}

declare module "../../shared/registry/navigation" {
  interface ScreenParams {
    ScheduledWorkEditor: { jobId: string; scheduledWorkId?: string };
  }
}

export const scheduledWorkFeature: AppFeature = {
  translations: { scheduledWork: { en, es } },
  screens: [
    {
      name: "ScheduledWorkEditor",
      path: "admin/jobs/:jobId/scheduled-work/:scheduledWorkId?",
      access: scheduledWorkRoutes.createScheduledWork.access,
      component: createLazyComponent(() => import("./screens/ScheduledWorkEditorScreen"))
    }
  ],
  sections: [
    defineSection("jobDetail", { order: 25, access: jobRoutes.getJob.access, component: ScheduledWorkCard })
  ]
};
