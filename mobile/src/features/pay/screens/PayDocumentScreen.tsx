import { payRoutes } from "@crewpost/core/pay/routes";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import PdfScreen from "../../../shared/files/PdfScreen";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryScreen from "../../../shared/layout/QueryScreen";
import { useScreenParams } from "../../../shared/registry/navigation";
import { formatPayPeriod } from "../i18n/formatPayPeriod";

export default function PayDocumentScreen(): ReactNode {
  const t = useTranslate();
  const input = { params: { id: useScreenParams<"PayDocument">().payDocumentId } };
  const query = useApiQuery(payRoutes.getPayDocument, input);
  return (
    <QueryScreen title={t("pay.title")} query={query}>
      {(document) => {
        const title = t(`pay.kinds.${document.kind}.name`);
        return (
          <PdfScreen
            title={title}
            subtitle={formatPayPeriod(document)}
            fileName={`${title} ${document.period}.pdf`}
            route={payRoutes.getPayDocumentPdf}
            input={input}
          />
        );
      }}
    </QueryScreen>
  );
}
