import type { ReactNode } from "react";
import { View } from "react-native";
import { formatMoney } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Text from "../../../shared/ui/Text";

interface TotalRowProps {
  total: string;
}

export default function TotalRow({ total }: TotalRowProps): ReactNode {
  const t = useTranslate();
  return (
    <View className="flex-row items-center justify-between gap-3 border-t border-hairline pt-3">
      <Text variant="heading">{t("tickets.total")}</Text>
      <Text variant="figure" className="shrink">
        {formatMoney(total)}
      </Text>
    </View>
  );
}
