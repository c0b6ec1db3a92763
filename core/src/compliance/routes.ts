import { allowAdmins, allowStaff } from "../api/access";
import { createPageSchema, pageQuerySchema } from "../api/list";
import { defineRoute, emptyResponseSchema, type Topic } from "../api/route";
import { membershipTopic } from "../memberships/routes";
import { createTextSchema } from "../values/fields";
import {
  credentialFieldsSchema,
  credentialInputSchema,
  credentialSchema,
  employeeComplianceSchema
} from "./schemas";

const readerAccess = [...allowAdmins(), ...allowStaff("compliance.view")];

export const credentialTopic: Topic = { name: "credentials", access: readerAccess };

export const complianceRoutes = {
  listCompliance: defineRoute({
    method: "GET",
    path: "/compliance",
    summary: "Lists the active staff in the caller's scope with their credentials, earliest expiry first",
    access: allowStaff("compliance.view"),
    query: pageQuerySchema.extend({ search: createTextSchema(200, 0).optional() }),
    response: createPageSchema(employeeComplianceSchema),
    topics: [credentialTopic, membershipTopic]
  }),
  getEmployeeCompliance: defineRoute({
    method: "GET",
    path: "/compliance/:employeeId",
    summary: "Returns one employee's credentials",
    access: readerAccess,
    response: employeeComplianceSchema,
    topics: [credentialTopic]
  }),
  createCredential: defineRoute({
    method: "POST",
    path: "/credentials",
    summary: "Adds a certification or licence to an employee",
    access: allowAdmins(),
    body: credentialInputSchema,
    status: 201,
    idempotent: true,
    response: credentialSchema,
    topics: [credentialTopic]
  }),
  updateCredential: defineRoute({
    method: "PUT",
    path: "/credentials/:id",
    summary: "Renames or renews a credential",
    access: allowAdmins(),
    body: credentialFieldsSchema,
    response: credentialSchema,
    topics: [credentialTopic]
  }),
  deleteCredential: defineRoute({
    method: "DELETE",
    path: "/credentials/:id",
    summary: "Removes a credential",
    access: allowAdmins(),
    response: emptyResponseSchema,
    topics: [credentialTopic]
  })
};
