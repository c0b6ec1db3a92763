import { customerRoutes } from "@crewpost/core/customers/routes";
import type { ReactNode } from "react";
import { useCompleteList } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryScreen from "../../../shared/layout/QueryScreen";
import { useScreenParams } from "../../../shared/registry/navigation";
import CustomerForm from "../components/CustomerForm";

export default function CustomerEditorScreen(): ReactNode {
  const t = useTranslate();
  const { customerAccountId: id } = useScreenParams<"CustomerEditor">();
  const query = useCompleteList(customerRoutes.listCustomerAccounts, { query: {} });
  return (
    <QueryScreen title={t("customers.title")} query={query}>
      {({ items }) => <CustomerForm account={items.find((account) => account.id === id)} />}
    </QueryScreen>
  );
}
