import { randomUUID } from "node:crypto";
import { invoiceRoutes } from "@crewpost/core/invoices/routes";
import { uploadInvoice, uploadPdf } from "@crewpost/dev/api/uploadOfficeDocuments";
import { defineAccessCase } from "./accessCase";

const defineInvoiceCase = (route, role, body?) =>
  defineAccessCase(route, async (fixture) => ({
    actor: fixture[role],
    params: { id: (await uploadInvoice(fixture.admin, fixture.job.id)).id },
    body
  }));

export default [
  defineInvoiceCase(invoiceRoutes.getInvoice, "customer"),
  defineInvoiceCase(invoiceRoutes.getInvoicePdf, "customer"),
  defineInvoiceCase(invoiceRoutes.setInvoiceStatus, "admin", { status: "paid" }),
  defineInvoiceCase(invoiceRoutes.deleteInvoice, "admin"),
  defineAccessCase(invoiceRoutes.listInvoices, ({ supervisor, job }) => ({
    actor: supervisor,
    query: { jobId: job.id }
  })),
  defineAccessCase(invoiceRoutes.createInvoice, async ({ admin, job }) => ({
    actor: admin,
    body: {
      id: randomUUID(),
      jobId: job.id,
      number: "1042",
      date: "2027-01-04",
      amount: "980",
      fileId: await uploadPdf(admin, "Invoice")
    }
  }))
];
