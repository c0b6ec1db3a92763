import { allowStaff } from "@crewpost/core/api/access";
import { budgetAccess, jobRoutes } from "@crewpost/core/jobs/routes";
import { mapTranslations } from "../../shared/map/mapTranslations";
import type { AppFeature } from "../../shared/registry/appFeature";
import { defineMenuLink } from "../../shared/registry/defineMenuLink";
import { defineSection } from "../../shared/registry/sections";
import { createLazyComponent } from "../../shared/ui/createLazyComponent";
import AccessNotesCard from "./components/AccessNotesCard";
import BudgetCard from "./components/BudgetCard";
import ContactsCard from "./components/ContactsCard";
import JobDetailLink from "./components/JobDetailLink";
import JobPrefetch from "./components/JobPrefetch";
import { en } from "./i18n/en";
import { es } from "./i18n/es";
import JobDetailScreen from "./screens/JobDetailScreen";
import JobsScreen from "./screens/JobsScreen";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    jobs: typeof en;
  }
}

declare module "../../shared/registry/navigation" {
  interface ScreenParams {
    JobDetail: { jobId: string };
    AdminJobList: undefined;
    JobEditor: { jobId?: string; section?: "location" } | undefined;
    JobArchive: { jobId: string };
  }
}

const readerAccess = jobRoutes.getJob.access;
const editorAccess = jobRoutes.createJob.access;

export const jobsFeature: AppFeature = {
  translations: { jobs: { en, es }, map: mapTranslations },
  tabs: [{ key: "Jobs", access: readerAccess, slot: "jobs", component: JobsScreen }],
  screens: [
    { name: "JobDetail", path: "jobs/:jobId", access: readerAccess, component: JobDetailScreen },
    {
      name: "AdminJobList",
      path: "admin/jobs",
      access: editorAccess,
      component: createLazyComponent(() => import("./screens/AdminJobListScreen"))
    },
    {
      name: "JobEditor",
      path: "admin/jobs/edit/:jobId?",
      access: editorAccess,
      component: createLazyComponent(() => import("./screens/JobEditorScreen"))
    },
    {
      name: "JobArchive",
      path: "admin/jobs/:jobId/archive",
      access: editorAccess,
      component: createLazyComponent(() => import("./screens/JobArchiveScreen"))
    }
  ],
  sections: [
    defineSection("jobDetail", { order: 5, access: allowStaff(), component: AccessNotesCard }),
    defineSection("jobDetail", { order: 20, access: readerAccess, component: ContactsCard }),
    defineSection("jobDetail", { order: 30, access: budgetAccess, component: BudgetCard }),
    defineSection("currentShift", { order: 20, access: readerAccess, component: JobDetailLink }),
    defineMenuLink("admin", {
      order: 20,
      access: editorAccess,
      screen: "AdminJobList",
      icon: "apartment",
      titleKey: "common.tabs.Jobs",
      subtitleKey: "jobs.admin.subtitle"
    })
  ],
  backgroundTasks: [{ access: readerAccess, component: JobPrefetch }]
};
