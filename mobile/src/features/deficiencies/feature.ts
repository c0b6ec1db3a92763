import { deficiencyTransitions } from "@crewpost/core/deficiencies/deficiencyRules";
import { deficiencyRoutes } from "@crewpost/core/deficiencies/routes";
import type { AppFeature } from "../../shared/registry/appFeature";
import { defineSection } from "../../shared/registry/sections";
import { createLazyComponent } from "../../shared/ui/createLazyComponent";
import { statusChangeReducers, statusChangeWrite } from "./api/statusChangeWrite";
import AssignedDeficienciesCard from "./components/AssignedDeficienciesCard";
import DeficiencyPrefetch from "./components/DeficiencyPrefetch";
import { en } from "./i18n/en";
import { es } from "./i18n/es";
import AssignedDeficiencyListScreen from "./screens/AssignedDeficiencyListScreen";
import DeficiencyDetailScreen from "./screens/DeficiencyDetailScreen";
import DeficiencyListScreen from "./screens/DeficiencyListScreen";
import ReopenDeficiencyScreen from "./screens/ReopenDeficiencyScreen";
import ResolveDeficiencyScreen from "./screens/ResolveDeficiencyScreen";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    deficiencies: typeof en;
  }
}

declare module "../../shared/registry/navigation" {
  interface ScreenParams {
    DeficiencyList: { jobId?: string } | undefined;
    AssignedDeficiencyList: undefined;
    /** `deficiencyIds` is comma-separated. */
    DeficiencyAssignment: { deficiencyIds?: string };
    DeficiencyDetail: { deficiencyId: string };
    ResolveDeficiency: { deficiencyId: string };
    ReopenDeficiency: { deficiencyId: string };
  }
}

const assigneeAccess = deficiencyRoutes.listAssignedDeficiencies.access;

export const deficienciesFeature: AppFeature = {
  translations: { deficiencies: { en, es } },
  screens: [
    {
      name: "DeficiencyList",
      path: "deficiencies",
      access: deficiencyRoutes.listDeficiencies.access,
      component: DeficiencyListScreen
    },
    {
      name: "AssignedDeficiencyList",
      path: "deficiencies/assigned",
      access: assigneeAccess,
      component: AssignedDeficiencyListScreen
    },
    {
      name: "DeficiencyAssignment",
      path: "deficiencies/reassign",
      access: deficiencyRoutes.assignDeficiencies.access,
      component: createLazyComponent(() => import("./screens/DeficiencyAssignmentScreen"))
    },
    {
      name: "DeficiencyDetail",
      path: "deficiencies/:deficiencyId",
      access: deficiencyRoutes.getDeficiency.access,
      component: DeficiencyDetailScreen
    },
    {
      name: "ResolveDeficiency",
      path: "deficiencies/:deficiencyId/resolve",
      access: deficiencyTransitions.resolved.access,
      component: ResolveDeficiencyScreen
    },
    {
      name: "ReopenDeficiency",
      path: "deficiencies/:deficiencyId/reopen",
      access: deficiencyTransitions.open.access,
      component: ReopenDeficiencyScreen
    }
  ],
  sections: [
    defineSection("today", { order: 30, access: assigneeAccess, component: AssignedDeficienciesCard })
  ],
  queuedWrites: [statusChangeWrite],
  queueReducers: statusChangeReducers,
  backgroundTasks: [{ access: assigneeAccess, component: DeficiencyPrefetch }]
};
