import { payRoutes } from "@crewpost/core/pay/routes";
import { payDocumentKinds } from "@crewpost/core/pay/schemas";
import type { ReactNode } from "react";
import { NetworkError, ServerError } from "../../../shared/api/errors";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { formatDate } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useMembership } from "../../../shared/session/useMembership";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import Figure from "../../../shared/ui/Figure";
import ListRow from "../../../shared/ui/ListRow";
import Notice from "../../../shared/ui/Notice";
import WrapRow from "../../../shared/ui/WrapRow";
import { payDocumentIcons } from "./payDocumentIcons";

export default function OwnPayCard(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { data, error, refetch } = useApiQuery(payRoutes.getBalance, {
    params: { employeeId: useMembership().id }
  });
  const balance = data?.balance;
  return (
    <Card
      title={t("pay.ownTitle")}
      subtitle={balance ? t("pay.balances.asOf", { date: formatDate(balance.asOf, "year") }) : undefined}
    >
      {error instanceof NetworkError && <Notice tone="neutral" icon="cloud-off" text={t("pay.offline")} />}
      {error instanceof ServerError && (
        <Notice tone="warning" text={t("pay.balances.loadFailed")}>
          <Button variant="plain" size="small" label={t("common.retry")} onPress={refetch} />
        </Notice>
      )}
      {balance && (
        <WrapRow>
          <Figure
            label={t("pay.balances.pto")}
            value={t("common.units.hours", { hours: balance.ptoHours })}
          />
          <Figure
            label={t("pay.balances.sick")}
            value={t("common.units.hours", { hours: balance.sickHours })}
          />
        </WrapRow>
      )}
      {balance === null && <Notice tone="neutral" text={t("pay.balances.notPosted")} />}
      {payDocumentKinds.map((kind) => (
        <ListRow
          key={kind}
          isPlain
          icon={payDocumentIcons[kind]}
          title={t(`pay.kinds.${kind}.listTitle`)}
          onPress={() => navigation.navigate("PayDocumentList", { kind })}
        />
      ))}
    </Card>
  );
}
