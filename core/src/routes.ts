import { accountRoutes } from "./accounts/routes";
import type { Route } from "./api/route";
import { clockRoutes } from "./clock/routes";
import { customerRoutes } from "./customers/routes";
import { healthRoutes } from "./health/routes";
import { jobRoutes } from "./jobs/routes";
import { membershipRoutes } from "./memberships/routes";
import { organisationRoutes } from "./organisations/routes";
import { scheduleRoutes } from "./schedule/routes";

const routeGroups: Record<string, Route>[] = [
  accountRoutes,
  clockRoutes,
  customerRoutes,
  healthRoutes,
  jobRoutes,
  membershipRoutes,
  organisationRoutes,
  scheduleRoutes
];

/** Every route of the API. The server refuses to start unless it implements exactly these. */
export const allRoutes: readonly Route[] = routeGroups.flatMap((group) => Object.values(group));
