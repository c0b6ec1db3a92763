import type { ImportResult } from "@crewpost/core/imports/schemas";
import type { ReactNode } from "react";
import { View } from "react-native";
import { joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Badge from "../../../shared/ui/Badge";
import Card from "../../../shared/ui/Card";
import IconTile from "../../../shared/ui/IconTile";
import IncrementalList from "../../../shared/ui/IncrementalList";
import Text from "../../../shared/ui/Text";

interface ImportErrorsCardProps {
  result: ImportResult;
}

export default function ImportErrorsCard({
  result: { errors, errorCount }
}: ImportErrorsCardProps): ReactNode {
  const t = useTranslate();
  return (
    <Card
      title={t("imports.errorCount", { count: errorCount })}
      subtitle={t("imports.errorHint")}
      accessory={<IconTile icon="error-outline" tone="danger" />}
    >
      <IncrementalList
        items={errors}
        renderItem={({ rowNumber, column, code, value, detail }) => (
          <View key={`${rowNumber} ${column} ${code}`} className="gap-1 border-t border-hairline pt-3">
            <View className="flex-row flex-wrap items-center gap-2">
              <Text variant="strong">{joinDetails(t("imports.row", { rowNumber }), column)}</Text>
              {!!value && <Badge tone="danger" label={value} />}
            </View>
            <Text color="muted">{t(`imports.rowErrors.${code}`, { detail })}</Text>
          </View>
        )}
      />
      {errorCount > errors.length && (
        <Text variant="caption">{t("imports.errorsOmitted", { limit: errors.length })}</Text>
      )}
    </Card>
  );
}
