import { accountRoutes } from "./accounts/routes";
import type { Route } from "./api/route";
import { adminRoutes } from "./admin/routes";
import { attendanceRoutes } from "./attendance/routes";
import { clockRoutes } from "./clock/routes";
import { complianceRoutes } from "./compliance/routes";
import { customerRoutes } from "./customers/routes";
import { deficiencyRoutes } from "./deficiencies/routes";
import { deletionRoutes } from "./deletion/routes";
import { fileRoutes } from "./files/routes";
import { healthRoutes } from "./health/routes";
import { hoursRoutes } from "./hours/routes";
import { importRoutes } from "./imports/routes";
import { inspectionRoutes } from "./inspections/routes";
import { inspectionTemplateRoutes } from "./inspectionTemplates/routes";
import { instructionRoutes } from "./instructions/routes";
import { invoiceRoutes } from "./invoices/routes";
import { jobRoutes } from "./jobs/routes";
import { membershipRoutes } from "./memberships/routes";
import { messageRoutes } from "./messages/routes";
import { openApiRoutes } from "./openApi/routes";
import { organisationRoutes } from "./organisations/routes";
import { payRoutes } from "./pay/routes";
import { payrollRoutes } from "./payroll/routes";
import { replacementRoutes } from "./replacements/routes";
import { requestRoutes } from "./requests/routes";
import { scheduleRoutes } from "./schedule/routes";
import { scheduledWorkRoutes } from "./scheduledWork/routes";
import { surveyRoutes } from "./surveys/routes";
import { ticketRoutes } from "./tickets/routes";

const routeGroups: Record<string, Route>[] = [
  accountRoutes,
  adminRoutes,
  attendanceRoutes,
  clockRoutes,
  complianceRoutes,
  customerRoutes,
  deficiencyRoutes,
  deletionRoutes,
  fileRoutes,
  healthRoutes,
  hoursRoutes,
  importRoutes,
  inspectionRoutes,
  inspectionTemplateRoutes,
  instructionRoutes,
  invoiceRoutes,
  jobRoutes,
  membershipRoutes,
  messageRoutes,
  openApiRoutes,
  organisationRoutes,
  payRoutes,
  payrollRoutes,
  replacementRoutes,
  requestRoutes,
  scheduleRoutes,
  scheduledWorkRoutes,
  surveyRoutes,
  ticketRoutes
];

/** Every route of the API. The server refuses to start unless it implements exactly these. */
export const allRoutes: readonly Route[] = routeGroups.flatMap((group) => Object.values(group));
