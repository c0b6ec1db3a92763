import { allowStaff } from "@crewpost/core/api/access";
import { inspectionRoutes } from "@crewpost/core/inspections/routes";
import type { AppFeature } from "../../shared/registry/appFeature";
import { defineSection } from "../../shared/registry/sections";
import { createLazyComponent } from "../../shared/ui/createLazyComponent";
import JobInspectionsCard from "./components/JobInspectionsCard";
import QualityCard from "./components/QualityCard";
import { en } from "./i18n/en";
import { es } from "./i18n/es";
import InspectionsTabScreen from "./screens/InspectionsTabScreen";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    quality: typeof en;
  }
}

declare module "../../shared/registry/navigation" {
  interface ScreenParams {
    DueInspectionList: undefined;
    JobRanking: undefined;
    JobResults: { jobId: string };
  }
}

const { access } = inspectionRoutes.getJobResults;
const staffAccess = allowStaff("inspections.perform");

export const qualityFeature: AppFeature = {
  translations: { quality: { en, es } },
  tabs: [{ key: "Inspections", access, component: InspectionsTabScreen }],
  screens: [
    {
      name: "DueInspectionList",
      path: "quality/due",
      access: staffAccess,
      component: createLazyComponent(() => import("./screens/DueInspectionListScreen"))
    },
    {
      name: "JobRanking",
      path: "quality/results",
      access,
      component: createLazyComponent(() => import("./screens/JobRankingScreen"))
    },
    {
      name: "JobResults",
      path: "quality/results/:jobId",
      access,
      component: createLazyComponent(() => import("./screens/JobResultsScreen"))
    }
  ],
  sections: [
    defineSection("jobs", { order: 10, access: staffAccess, component: QualityCard }),
    defineSection("jobDetail", { order: 40, access, component: JobInspectionsCard })
  ]
};
