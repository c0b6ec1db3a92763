import { invoiceRoutes } from "@crewpost/core/invoices/routes";
import type { AppFeature } from "../../shared/registry/appFeature";
import { defineMenuLink } from "../../shared/registry/defineMenuLink";
import { defineSection } from "../../shared/registry/sections";
import { createLazyComponent } from "../../shared/ui/createLazyComponent";
import JobInvoicesLink from "./components/JobInvoicesLink";
import { en } from "./i18n/en";
import { es } from "./i18n/es";
import InvoiceListScreen from "./screens/InvoiceListScreen";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    invoices: typeof en;
  }
}

declare module "../../shared/registry/navigation" {
  interface ScreenParams {
    InvoiceList: { jobId?: string } | undefined;
    Invoice: { invoiceId: string };
    InvoiceUpload: { jobId?: string } | undefined;
  }
}

const { access } = invoiceRoutes.listInvoices;
const link = { access, screen: "InvoiceList", icon: "receipt-long", titleKey: "invoices.title" } as const;

export const invoicesFeature: AppFeature = {
  translations: { invoices: { en, es } },
  tabs: [{ key: "Billing", access, component: InvoiceListScreen }],
  screens: [
    { name: "InvoiceList", path: "invoices", access, component: InvoiceListScreen },
    {
      name: "Invoice",
      path: "invoices/:invoiceId",
      access,
      component: createLazyComponent(() => import("./screens/InvoiceScreen"))
    },
    {
      name: "InvoiceUpload",
      path: "admin/invoices/upload",
      access: invoiceRoutes.createInvoice.access,
      component: createLazyComponent(() => import("./screens/InvoiceUploadScreen"))
    }
  ],
  sections: [
    defineMenuLink("jobs", { ...link, order: 20 }),
    defineSection("jobDetail", { order: 70, access, component: JobInvoicesLink }),
    defineMenuLink("admin", { ...link, order: 65, subtitleKey: "invoices.adminHint" })
  ]
};
