import { payRoutes } from "@crewpost/core/pay/routes";
import type { ReactNode } from "react";
import { usePagedList } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import ListScreen from "../../../shared/layout/ListScreen";
import { useAppNavigation, useScreenParams } from "../../../shared/registry/navigation";
import EmptyState from "../../../shared/ui/EmptyState";
import ListRow from "../../../shared/ui/ListRow";
import { payDocumentIcons } from "../components/payDocumentIcons";
import { formatPayPeriod } from "../i18n/formatPayPeriod";

export default function PayDocumentListScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const kind = useScreenParams<"PayDocumentList">().kind === "w2" ? "w2" : "paystub";
  const query = usePagedList(payRoutes.listPayDocuments, { query: { kind } });
  return (
    <ListScreen
      title={t(`pay.kinds.${kind}.listTitle`)}
      subtitle={t("pay.privacy")}
      query={query}
      items={query.data?.items}
      renderItem={(document) => (
        <ListRow
          icon={payDocumentIcons[kind]}
          title={formatPayPeriod(document)}
          subtitle={t(`pay.kinds.${kind}.period`)}
          onPress={() => navigation.navigate("PayDocument", { payDocumentId: document.id })}
        />
      )}
      emptyState={
        <EmptyState
          icon={payDocumentIcons[kind]}
          title={t(`pay.kinds.${kind}.empty`)}
          message={t("pay.emptyHint")}
        />
      }
    />
  );
}
