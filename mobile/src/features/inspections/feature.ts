import { inspectionRoutes } from "@crewpost/core/inspections/routes";
import type { AppFeature } from "../../shared/registry/appFeature";
import { createLazyComponent } from "../../shared/ui/createLazyComponent";
import { inspectionReducers, inspectionWrite } from "./api/inspectionWrites";
import { signatureReducers, signatureWrites } from "./api/signatureWrites";
import InspectionPrefetch from "./components/InspectionPrefetch";
import { en } from "./i18n/en";
import { es } from "./i18n/es";
import InspectionDetailScreen from "./screens/InspectionDetailScreen";
import InspectionRunnerScreen from "./screens/InspectionRunnerScreen";
import InspectionSignatureScreen from "./screens/InspectionSignatureScreen";
import StartInspectionScreen from "./screens/StartInspectionScreen";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    inspections: typeof en;
  }
}

declare module "../../shared/registry/navigation" {
  interface ScreenParams {
    StartInspection: { jobId?: string } | undefined;
    InspectionRunner: { jobId: string; templateId: string };
    InspectionDetail: { inspectionId: string };
    InspectionSignature: { inspectionId: string };
    InspectionReport: { inspectionId: string };
  }
}

const { access } = inspectionRoutes.createInspection;

export const inspectionsFeature: AppFeature = {
  translations: { inspections: { en, es } },
  screens: [
    { name: "StartInspection", path: "inspections/start", access, component: StartInspectionScreen },
    {
      name: "InspectionRunner",
      path: "jobs/:jobId/inspect/:templateId",
      access,
      component: InspectionRunnerScreen
    },
    {
      name: "InspectionDetail",
      path: "inspections/:inspectionId",
      access,
      component: InspectionDetailScreen
    },
    {
      name: "InspectionSignature",
      path: "inspections/:inspectionId/sign",
      access,
      component: InspectionSignatureScreen
    },
    {
      name: "InspectionReport",
      path: "inspections/:inspectionId/report",
      access,
      component: createLazyComponent(() => import("./screens/InspectionReportScreen"))
    }
  ],
  queuedWrites: [inspectionWrite, ...Object.values(signatureWrites)],
  queueReducers: [...inspectionReducers, ...signatureReducers],
  backgroundTasks: [{ access, component: InspectionPrefetch }]
};
