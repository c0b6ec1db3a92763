import type { Invoice, InvoiceStatus } from "@crewpost/core/invoices/schemas";
import type { ReactNode } from "react";
import { View } from "react-native";
import { formatDate, formatMoney } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import type { Tone } from "../../../shared/theme/theme";
import Badge from "../../../shared/ui/Badge";
import ListRow from "../../../shared/ui/ListRow";
import Text from "../../../shared/ui/Text";

const tonesByStatus: Record<InvoiceStatus, Tone> = { open: "warning", overdue: "danger", paid: "success" };

interface InvoiceRowProps {
  invoice: Invoice;
}

export default function InvoiceRow({
  invoice: { id, number, jobName, date, amount, status }
}: InvoiceRowProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={t("invoices.numbered", { number })}
      subtitle={`${jobName}\n${formatDate(date, "year")}`}
      accessory={
        <View className="items-end gap-1.5">
          <Text variant="heading">{formatMoney(amount)}</Text>
          <Badge tone={tonesByStatus[status]} label={t(`invoices.statuses.${status}`)} />
        </View>
      }
      onPress={() => navigation.navigate("Invoice", { invoiceId: id })}
    />
  );
}
