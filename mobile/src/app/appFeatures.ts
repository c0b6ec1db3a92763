import { accountsFeature } from "../features/accounts/feature";
import { adminFeature } from "../features/admin/feature";
import { clockFeature } from "../features/clock/feature";
import { customersFeature } from "../features/customers/feature";
import { jobsFeature } from "../features/jobs/feature";
import { membershipsFeature } from "../features/memberships/feature";
import { organisationsFeature } from "../features/organisations/feature";
import { syncFeature } from "../features/sync/feature";
import { todayFeature } from "../features/today/feature";
import type { AppFeature } from "../shared/registry/appFeature";

export const appFeatures: readonly AppFeature[] = [
  accountsFeature,
  adminFeature,
  clockFeature,
  customersFeature,
  jobsFeature,
  membershipsFeature,
  organisationsFeature,
  syncFeature,
  todayFeature
];
