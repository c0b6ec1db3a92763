import { payRoutes } from "@crewpost/core/pay/routes";
import type { ServerFeature } from "../../shared/feature";
import { openFile } from "../../shared/files/fileStorage";
import { bindRoute } from "../../shared/http/bindRoute";
import { getBalance, listBalances, storeBalances } from "./balances";
import {
  addPdfUrl,
  createDocument,
  deleteDocument,
  getOwnDocument,
  listOwnDocuments,
  listUploads
} from "./payDocuments";

export const payFeature: ServerFeature = {
  routes: [
    bindRoute(payRoutes.listPayDocuments, listOwnDocuments),

    bindRoute(payRoutes.getPayDocument, async (context) =>
      addPdfUrl(await getOwnDocument(context, context.params.id))
    ),

    bindRoute(payRoutes.getPayDocumentPdf, async (context) => {
      const { fileId, kind, period } = await getOwnDocument(context, context.params.id);
      return openFile(context.db, fileId, `${kind}-${period}.pdf`);
    }),

    bindRoute(payRoutes.createPayDocument, createDocument),

    bindRoute(payRoutes.deletePayDocument, async (context) => {
      await deleteDocument(context, context.params.id);
      return {};
    }),

    bindRoute(payRoutes.listPayUploads, listUploads),

    bindRoute(payRoutes.listBalances, (context) => listBalances(context, context.query)),

    bindRoute(payRoutes.getBalance, (context) => getBalance(context, context.params.employeeId)),

    bindRoute(payRoutes.setBalance, async (context) => {
      const employee = await getBalance(context, context.params.employeeId);
      const balance = { ...context.body, employeeId: employee.id };
      await storeBalances(context, [balance]);
      return { ...employee, balance };
    })
  ]
};
