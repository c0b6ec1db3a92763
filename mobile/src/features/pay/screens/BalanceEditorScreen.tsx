import { payRoutes } from "@crewpost/core/pay/routes";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryScreen from "../../../shared/layout/QueryScreen";
import { useScreenParams } from "../../../shared/registry/navigation";
import BalanceForm from "../components/BalanceForm";

export default function BalanceEditorScreen(): ReactNode {
  const t = useTranslate();
  const { employeeId } = useScreenParams<"BalanceEditor">();
  const query = useApiQuery(payRoutes.getBalance, { params: { employeeId } }, { requiresFreshData: true });
  return (
    <QueryScreen title={t("pay.balances.title")} query={query}>
      {(employee) => <BalanceForm employee={employee} />}
    </QueryScreen>
  );
}
