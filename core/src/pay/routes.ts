import { z } from "zod";
import { allowAdmins, allowStaff } from "../api/access";
import { createPageSchema, pageQuerySchema } from "../api/list";
import { defineRoute, emptyResponseSchema, fileResponseSchema, type Topic } from "../api/route";
import { membershipTopic } from "../memberships/routes";
import { createTextSchema } from "../values/fields";
import {
  balanceFieldsSchema,
  employeeBalanceSchema,
  payDocumentInputSchema,
  payDocumentKinds,
  payDocumentSchema,
  payUploadSchema
} from "./schemas";

const ownPayAccess = allowStaff("pay.view");
export const payAdminAccess = allowAdmins("pay.view");

/** Reaches admins, and the employees whose records changed. */
export const payTopic: Topic = { name: "pay", access: payAdminAccess };

const kind = z.enum(payDocumentKinds).optional();
const search = createTextSchema(200, 0).optional();

export const payRoutes = {
  listPayDocuments: defineRoute({
    method: "GET",
    path: "/pay-documents",
    summary: "Lists the caller's own pay stubs and W-2s, latest period first",
    access: ownPayAccess,
    query: pageQuerySchema.extend({ kind }),
    response: createPageSchema(payDocumentSchema),
    topics: [payTopic]
  }),
  getPayDocument: defineRoute({
    method: "GET",
    path: "/pay-documents/:id",
    summary: "Returns one of the caller's own pay documents",
    access: ownPayAccess,
    response: payDocumentSchema,
    topics: [payTopic]
  }),
  getPayDocumentPdf: defineRoute({
    method: "GET",
    path: "/pay-documents/:id/pdf",
    summary: "Downloads one of the caller's own pay documents",
    access: ownPayAccess,
    response: fileResponseSchema
  }),
  createPayDocument: defineRoute({
    method: "POST",
    path: "/pay-documents",
    summary: "Gives an uploaded PDF to an employee, who alone can open it from then on",
    access: payAdminAccess,
    body: payDocumentInputSchema,
    status: 201,
    idempotent: true,
    response: payDocumentSchema,
    topics: [payTopic]
  }),
  deletePayDocument: defineRoute({
    method: "DELETE",
    path: "/pay-documents/:id",
    summary: "Removes a pay document and its file",
    access: payAdminAccess,
    response: emptyResponseSchema,
    topics: [payTopic]
  }),
  listPayUploads: defineRoute({
    method: "GET",
    path: "/pay-uploads",
    summary: "Lists everyone's pay documents without their content, latest upload first",
    access: payAdminAccess,
    query: pageQuerySchema.extend({ search }),
    response: createPageSchema(payUploadSchema),
    topics: [payTopic]
  }),
  listBalances: defineRoute({
    method: "GET",
    path: "/benefit-balances",
    summary: "Lists current and former staff by name, with their PTO and sick balances",
    access: payAdminAccess,
    query: pageQuerySchema.extend({ search }),
    response: createPageSchema(employeeBalanceSchema),
    topics: [payTopic, membershipTopic]
  }),
  getBalance: defineRoute({
    method: "GET",
    path: "/benefit-balances/:employeeId",
    summary: "Returns the caller's own balances, or to an admin anyone's",
    access: ownPayAccess,
    response: employeeBalanceSchema,
    topics: [payTopic]
  }),
  setBalance: defineRoute({
    method: "PUT",
    path: "/benefit-balances/:employeeId",
    summary: "Replaces an employee's PTO and sick balances",
    access: payAdminAccess,
    body: balanceFieldsSchema,
    response: employeeBalanceSchema,
    topics: [payTopic]
  })
};
