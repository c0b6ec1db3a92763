import { invoiceRoutes } from "@crewpost/core/invoices/routes";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import PdfScreen from "../../../shared/files/PdfScreen";
import { formatMoney, joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryScreen from "../../../shared/layout/QueryScreen";
import { useScreenParams } from "../../../shared/registry/navigation";
import { useHasAccess } from "../../../shared/session/useMembership";
import ManageInvoiceButton from "../components/ManageInvoiceButton";

export default function InvoiceScreen(): ReactNode {
  const t = useTranslate();
  const input = { params: { id: useScreenParams<"Invoice">().invoiceId } };
  const query = useApiQuery(invoiceRoutes.getInvoice, input);
  const canManage = useHasAccess(invoiceRoutes.setInvoiceStatus.access);
  return (
    <QueryScreen title={t("invoices.title")} query={query}>
      {(invoice) => {
        const title = t("invoices.numbered", { number: invoice.number });
        return (
          <PdfScreen
            title={title}
            subtitle={joinDetails(formatMoney(invoice.amount), t(`invoices.statuses.${invoice.status}`))}
            actions={canManage && <ManageInvoiceButton invoice={invoice} />}
            fileName={`${title}.pdf`}
            route={invoiceRoutes.getInvoicePdf}
            input={input}
          />
        );
      }}
    </QueryScreen>
  );
}
