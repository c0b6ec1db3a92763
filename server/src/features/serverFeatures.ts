import type { ServerFeature } from "../shared/feature";
import { accountsFeature } from "./accounts/feature";
import { clockFeature } from "./clock/feature";
import { customersFeature } from "./customers/feature";
import { healthFeature } from "./health/feature";
import { jobsFeature } from "./jobs/feature";
import { membershipsFeature } from "./memberships/feature";
import { organisationsFeature } from "./organisations/feature";
import { scheduleFeature } from "./schedule/feature";

export const serverFeatures: readonly ServerFeature[] = [
  accountsFeature,
  clockFeature,
  customersFeature,
  healthFeature,
  jobsFeature,
  membershipsFeature,
  organisationsFeature,
  scheduleFeature
];
