import { z } from "zod";
import { allowAdmins, allowCustomers, allowMembers } from "../api/access";
import { createPageSchema, pageQuerySchema } from "../api/list";
import { defineRoute, emptyResponseSchema, fileResponseSchema, type Topic } from "../api/route";
import { createTextSchema, idSchema } from "../values/fields";
import { invoiceInputSchema, invoiceSchema, invoiceStatusSchema } from "./schemas";

const invoiceReaderAccess = allowMembers("invoices.view");
const invoiceAdminAccess = allowAdmins("invoices.view");

export const invoiceTopic: Topic = { name: "invoices", access: invoiceReaderAccess };

export const invoiceRoutes = {
  listInvoices: defineRoute({
    method: "GET",
    path: "/invoices",
    summary: "Lists the invoices in the caller's scope, latest first",
    access: invoiceReaderAccess,
    query: pageQuerySchema.extend({
      jobId: idSchema.optional(),
      status: invoiceStatusSchema.optional(),
      search: createTextSchema(200, 0).optional()
    }),
    response: createPageSchema(invoiceSchema),
    topics: [invoiceTopic]
  }),
  getAmountsDue: defineRoute({
    method: "GET",
    path: "/invoice-totals",
    summary: "Sums a customer's unpaid invoices, and those of them that are overdue",
    access: allowCustomers("invoices.view"),
    response: z.object({ unpaidAmount: z.string(), overdueAmount: z.string() }),
    topics: [invoiceTopic]
  }),
  getInvoice: defineRoute({
    method: "GET",
    path: "/invoices/:id",
    summary: "Returns one invoice",
    access: invoiceReaderAccess,
    response: invoiceSchema,
    topics: [invoiceTopic]
  }),
  getInvoicePdf: defineRoute({
    method: "GET",
    path: "/invoices/:id/pdf",
    summary: "Downloads an invoice",
    access: invoiceReaderAccess,
    response: fileResponseSchema
  }),
  createInvoice: defineRoute({
    method: "POST",
    path: "/invoices",
    summary: "Adds an invoice for a job's customer, and notifies its contacts",
    access: invoiceAdminAccess,
    body: invoiceInputSchema,
    status: 201,
    idempotent: true,
    response: invoiceSchema,
    topics: [invoiceTopic]
  }),
  setInvoiceStatus: defineRoute({
    method: "PUT",
    path: "/invoices/:id/status",
    summary: "Marks an invoice open, overdue or paid",
    access: invoiceAdminAccess,
    body: z.object({ status: invoiceStatusSchema }),
    response: invoiceSchema,
    topics: [invoiceTopic]
  }),
  deleteInvoice: defineRoute({
    method: "DELETE",
    path: "/invoices/:id",
    summary: "Removes an invoice and its file",
    access: invoiceAdminAccess,
    response: emptyResponseSchema,
    topics: [invoiceTopic]
  })
};
