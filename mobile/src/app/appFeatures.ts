import { accountsFeature } from "../features/accounts/feature";
import { adminFeature } from "../features/admin/feature";
import { attendanceFeature } from "../features/attendance/feature";
import { clockFeature } from "../features/clock/feature";
import { complianceFeature } from "../features/compliance/feature";
import { customersFeature } from "../features/customers/feature";
import { deficienciesFeature } from "../features/deficiencies/feature";
import { deletionFeature } from "../features/deletion/feature";
import { filesFeature } from "../features/files/feature";
import { hoursFeature } from "../features/hours/feature";
import { importsFeature } from "../features/imports/feature";
import { inspectionsFeature } from "../features/inspections/feature";
import { inspectionTemplatesFeature } from "../features/inspectionTemplates/feature";
import { instructionsFeature } from "../features/instructions/feature";
import { invoicesFeature } from "../features/invoices/feature";
import { jobsFeature } from "../features/jobs/feature";
import { membershipsFeature } from "../features/memberships/feature";
import { messagesFeature } from "../features/messages/feature";
import { organisationsFeature } from "../features/organisations/feature";
import { payFeature } from "../features/pay/feature";
import { payrollFeature } from "../features/payroll/feature";
import { peopleFeature } from "../features/people/feature";
import { qualityFeature } from "../features/quality/feature";
import { releasesFeature } from "../features/releases/feature";
import { replacementsFeature } from "../features/replacements/feature";
import { requestsFeature } from "../features/requests/feature";
import { scheduleFeature } from "../features/schedule/feature";
import { scheduledWorkFeature } from "../features/scheduledWork/feature";
import { signOffFeature } from "../features/signOff/feature";
import { siteFeature } from "../features/site/feature";
import { surveysFeature } from "../features/surveys/feature";
import { syncFeature } from "../features/sync/feature";
import { ticketsFeature } from "../features/tickets/feature";
import { todayFeature } from "../features/today/feature";
import type { AppFeature } from "../shared/registry/appFeature";

export const appFeatures: readonly AppFeature[] = [
  accountsFeature,
  adminFeature,
  attendanceFeature,
  clockFeature,
  complianceFeature,
  customersFeature,
  deficienciesFeature,
  deletionFeature,
  filesFeature,
  hoursFeature,
  importsFeature,
  inspectionTemplatesFeature,
  inspectionsFeature,
  instructionsFeature,
  invoicesFeature,
  jobsFeature,
  membershipsFeature,
  messagesFeature,
  organisationsFeature,
  payFeature,
  payrollFeature,
  peopleFeature,
  qualityFeature,
  releasesFeature,
  replacementsFeature,
  requestsFeature,
  scheduleFeature,
  scheduledWorkFeature,
  signOffFeature,
  siteFeature,
  surveysFeature,
  syncFeature,
  ticketsFeature,
  todayFeature
];
