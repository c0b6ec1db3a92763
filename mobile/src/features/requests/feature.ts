import { requestRoutes } from "@crewpost/core/requests/routes";
import type { AppFeature } from "../../shared/registry/appFeature";
import { defineSection } from "../../shared/registry/sections";
import { createLazyComponent } from "../../shared/ui/createLazyComponent";
import { requestCreateWrite, requestReducers, requestStatusWrite } from "./api/requestWrites";
import JobRequestsCard from "./components/JobRequestsCard";
import RequestPrefetch from "./components/RequestPrefetch";
import UnacknowledgedRequestsCard from "./components/UnacknowledgedRequestsCard";
import { en } from "./i18n/en";
import { es } from "./i18n/es";
import NewRequestScreen from "./screens/NewRequestScreen";
import RequestListScreen from "./screens/RequestListScreen";
import RequestScreen from "./screens/RequestScreen";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    requests: typeof en;
  }
}

declare module "../../shared/registry/navigation" {
  interface ScreenParams {
    RequestList: { jobId?: string } | undefined;
    NewRequest: { jobId?: string } | undefined;
    Request: { requestId: string };
    RequestDecline: { requestId: string };
  }
}

const { access } = requestRoutes.listRequests;

export const requestsFeature: AppFeature = {
  translations: { requests: { en, es } },
  tabs: [{ key: "Requests", component: RequestListScreen, access }],
  screens: [
    { name: "RequestList", path: "requests/list", access, component: RequestListScreen },
    { name: "NewRequest", path: "requests/new", access, component: NewRequestScreen },
    { name: "Request", path: "requests/:requestId", access, component: RequestScreen },
    {
      name: "RequestDecline",
      path: "requests/:requestId/decline",
      access: requestRoutes.changeRequestStatus.access,
      component: createLazyComponent(() => import("./screens/RequestDeclineScreen"))
    }
  ],
  sections: [
    defineSection("jobDetail", { order: 55, access, component: JobRequestsCard }),
    // A push cannot wake a closed app, so those who are notified also find new requests on their first screen.
    defineSection("today", {
      order: 25,
      access: [{ roles: ["supervisor", "admin"], grants: ["requests.submit"] }],
      component: UnacknowledgedRequestsCard
    })
  ],
  queuedWrites: [requestCreateWrite, requestStatusWrite],
  queueReducers: requestReducers,
  backgroundTasks: [{ access, component: RequestPrefetch }]
};
