import { hasAccess } from "@crewpost/core/api/access";
import { requestRoutes } from "@crewpost/core/requests/routes";
import { includePastJobs } from "../../shared/authorization/pastJobAssignments";
import type { ServerFeature } from "../../shared/feature";
import { bindRoute } from "../../shared/http/bindRoute";
import { getRequest, isRequestInScope, listRequests } from "./requestQueries";
import { changeRequestStatus, submitRequest } from "./requestWrites";

export const requestsFeature: ServerFeature = {
  routes: [
    bindRoute(requestRoutes.listRequests, listRequests),
    bindRoute(requestRoutes.getRequest, (context) => getRequest(context, context.params.id)),
    bindRoute(requestRoutes.createRequest, async (context) => submitRequest(await includePastJobs(context))),
    bindRoute(requestRoutes.changeRequestStatus, changeRequestStatus)
  ],
  fileReadRules: {
    request: async (context, id) =>
      hasAccess(context.member, requestRoutes.getRequest.access) && isRequestInScope(context, id)
  }
};
