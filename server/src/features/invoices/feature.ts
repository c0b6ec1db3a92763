import { invoiceRoutes, invoiceTopic } from "@crewpost/core/invoices/routes";
import type { Invoice } from "@crewpost/core/invoices/schemas";
import { recordAuditEvents } from "../../shared/audit/recordAuditEvents";
import { getJobInScope } from "../../shared/authorization/scope";
import type { ServerFeature } from "../../shared/feature";
import { attachFiles } from "../../shared/files/fileOwners";
import { deleteFiles, openFile } from "../../shared/files/fileStorage";
import { bindRoute, type MemberContext } from "../../shared/http/bindRoute";
import { notifyMembers } from "../../shared/push/notifyMembers";
import { listJobCustomerIds } from "../../shared/push/recipients";
import { getInvoice, listInvoices, sumAmountsDue } from "./invoiceQueries";

async function announceChange(context: MemberContext, action: string, invoice: Invoice): Promise<Invoice> {
  const { id, jobId, number, amount, status } = invoice;
  await recordAuditEvents(context, [{ action, subjectId: id, details: { jobId, number, amount, status } }]);
  context.publishChange(invoiceTopic, { jobId });
  return invoice;
}

async function notifyCustomers(
  context: MemberContext,
  { id, jobId, jobName, number }: Invoice
): Promise<void> {
  await notifyMembers(context, {
    orgId: context.member.orgId,
    membershipIds: await listJobCustomerIds(context.db, jobId, "invoices.view"),
    screen: "Invoice",
    params: { invoiceId: id },
    text: {
      en: { title: "New invoice", body: `Invoice ${number} for ${jobName} is ready.` },
      es: { title: "Nueva factura", body: `La factura ${number} de ${jobName} está lista.` }
    }
  });
}

export const invoicesFeature: ServerFeature = {
  routes: [
    bindRoute(invoiceRoutes.listInvoices, listInvoices),

    bindRoute(invoiceRoutes.getAmountsDue, sumAmountsDue),

    bindRoute(invoiceRoutes.getInvoice, (context) => getInvoice(context, context.params.id)),

    bindRoute(invoiceRoutes.getInvoicePdf, async (context) => {
      const { fileId, number } = await getInvoice(context, context.params.id);
      return openFile(context.db, fileId, `invoice-${number}.pdf`);
    }),

    bindRoute(invoiceRoutes.createInvoice, async (context) => {
      const { db, member, body } = context;
      const { orgId, customerAccountId } = await getJobInScope(db, member, body.jobId);
      await attachFiles(context, { type: "invoice", id: body.id }, [body.fileId], "application/pdf");
      await db
        .insertInto("invoices")
        .values({ ...body, orgId, customerAccountId })
        .execute();
      const invoice = await getInvoice(context, body.id);
      if (invoice.status !== "paid") await notifyCustomers(context, invoice);
      return announceChange(context, "invoice.created", invoice);
    }),

    bindRoute(invoiceRoutes.setInvoiceStatus, async (context) => {
      const { db, params, body } = context;
      const invoice = await getInvoice(context, params.id);
      await db.updateTable("invoices").set(body).where("id", "=", invoice.id).execute();
      return announceChange(context, "invoice.updated", { ...invoice, ...body });
    }),

    bindRoute(invoiceRoutes.deleteInvoice, async (context) => {
      const invoice = await getInvoice(context, context.params.id);
      await context.db.deleteFrom("invoices").where("id", "=", invoice.id).execute();
      await deleteFiles(context.db, [invoice.fileId]);
      await announceChange(context, "invoice.deleted", invoice);
      return {};
    })
  ],
  constraintErrors: { invoices_number_key: { code: "invoice_number_taken", field: "number" } }
};
