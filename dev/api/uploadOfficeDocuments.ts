import { randomUUID } from "node:crypto";
import type { RouteInput } from "@crewpost/core/api/route";
import { invoiceRoutes } from "@crewpost/core/invoices/routes";
import type { Invoice } from "@crewpost/core/invoices/schemas";
import { payRoutes } from "@crewpost/core/pay/routes";
import type { PayDocument } from "@crewpost/core/pay/schemas";
import { drawPdf } from "../files/drawPdf";
import { uploadFile } from "../files/uploadFiles";
import type { ApiCaller } from "./createApiCaller";

export async function uploadPdf(actor: ApiCaller, title: string): Promise<string> {
  return uploadFile(actor, await drawPdf({ title, rows: [["Reference", randomUUID()]] }));
}

/** Defaults to a one-line pay stub for the period that ends on 2027-01-10. */
export async function uploadPayDocument(
  admin: ApiCaller,
  employeeId: string,
  fields: Partial<RouteInput<typeof payRoutes.createPayDocument>["body"]> = {}
): Promise<PayDocument> {
  const fileId = fields.fileId ?? (await uploadPdf(admin, "Pay stub"));
  return admin.call(payRoutes.createPayDocument, {
    body: {
      id: randomUUID(),
      employeeId,
      kind: "paystub",
      period: "2027-01-10",
      fileName: "stub.pdf",
      ...fields,
      fileId
    }
  });
}

/** Defaults to an open invoice of 1,250.00 with a random number. */
export async function uploadInvoice(
  admin: ApiCaller,
  jobId: string,
  fields: Partial<RouteInput<typeof invoiceRoutes.createInvoice>["body"]> = {}
): Promise<Invoice> {
  const id = randomUUID();
  const fileId = fields.fileId ?? (await uploadPdf(admin, "Invoice"));
  return admin.call(invoiceRoutes.createInvoice, {
    body: { id, jobId, number: id.slice(0, 8), date: "2027-01-04", amount: "1250", ...fields, fileId }
  });
}
