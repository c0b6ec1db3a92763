import { invoiceRoutes } from "@crewpost/core/invoices/routes";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { formatMoney } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { useHasAccess } from "../../../shared/session/useMembership";
import Badge from "../../../shared/ui/Badge";
import Card from "../../../shared/ui/Card";
import Text from "../../../shared/ui/Text";

export default function AmountsDueCard(): ReactNode {
  const t = useTranslate();
  const { data } = useApiQuery(
    invoiceRoutes.getAmountsDue,
    useHasAccess(invoiceRoutes.getAmountsDue.access) ? {} : null
  );
  if (!data || Number(data.unpaidAmount) === 0) return null;
  return (
    <Card isLead>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View>
          <Text variant="label" color="accent-strong">
            {t("invoices.unpaid")}
          </Text>
          <Text variant="title">{formatMoney(data.unpaidAmount)}</Text>
        </View>
        {Number(data.overdueAmount) > 0 && (
          <Badge
            tone="danger"
            icon="error-outline"
            label={t("invoices.overdueAmount", { amount: formatMoney(data.overdueAmount) })}
          />
        )}
      </View>
    </Card>
  );
}
