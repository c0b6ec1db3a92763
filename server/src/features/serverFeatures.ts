import type { ServerFeature } from "../shared/feature";
import { accountsFeature } from "./accounts/feature";
import { adminFeature } from "./admin/feature";
import { attendanceFeature } from "./attendance/feature";
import { clockFeature } from "./clock/feature";
import { complianceFeature } from "./compliance/feature";
import { customersFeature } from "./customers/feature";
import { deficienciesFeature } from "./deficiencies/feature";
import { deletionFeature } from "./deletion/feature";
import { createFilesFeature } from "./files/feature";
import { healthFeature } from "./health/feature";
import { hoursFeature } from "./hours/feature";
import { importsFeature } from "./imports/feature";
import { inspectionsFeature } from "./inspections/feature";
import { inspectionTemplatesFeature } from "./inspectionTemplates/feature";
import { instructionsFeature } from "./instructions/feature";
import { invoicesFeature } from "./invoices/feature";
import { jobsFeature } from "./jobs/feature";
import { membershipsFeature } from "./memberships/feature";
import { messagesFeature } from "./messages/feature";
import { openApiFeature } from "./openApi/feature";
import { organisationsFeature } from "./organisations/feature";
import { payFeature } from "./pay/feature";
import { payrollFeature } from "./payroll/feature";
import { replacementsFeature } from "./replacements/feature";
import { requestsFeature } from "./requests/feature";
import { scheduleFeature } from "./schedule/feature";
import { scheduledWorkFeature } from "./scheduledWork/feature";
import { surveysFeature } from "./surveys/feature";
import { ticketsFeature } from "./tickets/feature";

const recordFeatures: readonly ServerFeature[] = [
  accountsFeature,
  adminFeature,
  attendanceFeature,
  clockFeature,
  complianceFeature,
  customersFeature,
  deficienciesFeature,
  deletionFeature,
  healthFeature,
  hoursFeature,
  importsFeature,
  inspectionTemplatesFeature,
  inspectionsFeature,
  instructionsFeature,
  invoicesFeature,
  jobsFeature,
  membershipsFeature,
  messagesFeature,
  openApiFeature,
  organisationsFeature,
  payFeature,
  payrollFeature,
  replacementsFeature,
  requestsFeature,
  scheduleFeature,
  scheduledWorkFeature,
  surveysFeature,
  ticketsFeature
];

export const serverFeatures: readonly ServerFeature[] = [
  ...recordFeatures,
  createFilesFeature(recordFeatures)
];
