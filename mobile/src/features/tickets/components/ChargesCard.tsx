import type { WorkTicket } from "@crewpost/core/tickets/schemas";
import { calculateLineTotal } from "@crewpost/core/tickets/totals";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useTranslate } from "../../../shared/i18n/translation";
import Badge from "../../../shared/ui/Badge";
import Card from "../../../shared/ui/Card";
import Text from "../../../shared/ui/Text";
import { formatLineAmounts, formatUnroundedMoney } from "../i18n/formatTicket";
import TotalRow from "./TotalRow";

interface ChargesCardProps {
  ticket: WorkTicket;
}

export default function ChargesCard({ ticket: { billable, lines, total } }: ChargesCardProps): ReactNode {
  const t = useTranslate();
  if (!billable && lines.length === 0) return null;
  return (
    <Card
      title={t("tickets.charges")}
      accessory={
        <Badge
          tone={billable ? "accent" : "neutral"}
          label={t(billable ? "tickets.billable" : "tickets.notBillable")}
        />
      }
    >
      {lines.map((line) => (
        <View key={line.id} className="flex-row gap-3">
          <View className="flex-1">
            <Text variant="strong">{line.desc}</Text>
            <Text variant="caption">{formatLineAmounts(line)}</Text>
          </View>
          <Text variant="strong">{formatUnroundedMoney(calculateLineTotal(line))}</Text>
        </View>
      ))}
      <TotalRow total={total} />
    </Card>
  );
}
