import { deficiencyRoutes } from "@crewpost/core/deficiencies/routes";
import type { ServerFeature } from "../../shared/feature";
import { bindRoute } from "../../shared/http/bindRoute";
import { assignDeficiencies, releaseDeficiencies } from "./assignments";
import { changeStatus } from "./changeStatus";
import {
  canReadDeficiency,
  getDeficiency,
  listAssignedDeficiencies,
  listDeficiencies
} from "./deficiencyQueries";

export const deficienciesFeature: ServerFeature = {
  routes: [
    bindRoute(deficiencyRoutes.listDeficiencies, (context) => listDeficiencies(context, context.query)),

    bindRoute(deficiencyRoutes.listAssignedDeficiencies, (context) =>
      listAssignedDeficiencies(context, context.query)
    ),

    bindRoute(deficiencyRoutes.getDeficiency, (context) => getDeficiency(context, context.params.id)),

    bindRoute(deficiencyRoutes.changeStatus, (context) =>
      changeStatus(context, context.params.id, context.body)
    ),

    bindRoute(deficiencyRoutes.assignDeficiencies, async (context) => {
      await assignDeficiencies(context, context.body);
      return {};
    })
  ],
  fileReadRules: { deficiency: canReadDeficiency },
  listeners: { staffRemoved: (context, { membershipId }) => releaseDeficiencies(context, membershipId) }
};
