import { z } from "zod";
import { allowAdmins } from "../api/access";
import { binaryBodySchema, defineRoute, fileResponseSchema } from "../api/route";
import { customerAccountTopic } from "../customers/routes";
import { jobTopic } from "../jobs/routes";
import { membershipTopic } from "../memberships/routes";
import { payAdminAccess, payTopic } from "../pay/routes";
import { ownShiftTopic, shiftTopic } from "../schedule/routes";
import { queryFlagSchema } from "../values/fields";
import { importKinds, importResultSchema, maxImportBytes } from "./schemas";

/** A dry run answers 200 with its errors. Any other import with errors answers 400 and changes nothing. */
const spreadsheetUpload = {
  method: "POST",
  query: z.object({ dryRun: queryFlagSchema.default(false) }),
  body: binaryBodySchema,
  maxBodyBytes: maxImportBytes,
  response: importResultSchema
} as const;

const personCountSchema = z.object({ personCount: z.int() });

export const importRoutesByKind = {
  jobs: defineRoute({
    ...spreadsheetUpload,
    path: "/imports/jobs",
    summary: "Creates or updates jobs by job number from a CSV or .xlsx file",
    access: allowAdmins(),
    topics: [jobTopic, customerAccountTopic]
  }),
  people: defineRoute({
    ...spreadsheetUpload,
    path: "/imports/people",
    summary: "Creates or updates people by e-mail address from a CSV or .xlsx file, without inviting them",
    access: allowAdmins(),
    topics: [membershipTopic, customerAccountTopic]
  }),
  schedules: defineRoute({
    ...spreadsheetUpload,
    path: "/imports/schedules",
    summary: "Creates the weekly shifts of a CSV or .xlsx file that do not exist yet",
    access: allowAdmins("schedule.manage"),
    topics: [shiftTopic, ownShiftTopic]
  }),
  balances: defineRoute({
    ...spreadsheetUpload,
    path: "/imports/balances",
    summary: "Sets PTO and sick balances by employee number from a CSV or .xlsx file",
    access: payAdminAccess,
    topics: [payTopic]
  })
};

export const importRoutes = {
  ...importRoutesByKind,
  getTemplate: defineRoute({
    method: "GET",
    path: "/imports/template",
    summary: "Downloads a CSV file with the header of an import",
    access: allowAdmins(),
    query: z.object({ kind: z.enum(importKinds) }),
    response: fileResponseSchema
  }),
  countPendingInvitations: defineRoute({
    method: "GET",
    path: "/pending-invitations",
    summary: "Counts the active people who have never been invited or signed in",
    access: allowAdmins(),
    response: personCountSchema,
    topics: [membershipTopic]
  }),
  sendPendingInvitations: defineRoute({
    method: "POST",
    path: "/pending-invitations/send",
    summary: "Mails an invitation to each active person who has never been invited or signed in",
    access: allowAdmins(),
    status: 202,
    response: personCountSchema,
    topics: [membershipTopic]
  })
};
