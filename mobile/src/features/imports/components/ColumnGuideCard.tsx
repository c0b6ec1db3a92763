import { type Column, importColumns, isColumnRequired } from "@crewpost/core/imports/columns";
import { importRoutes } from "@crewpost/core/imports/routes";
import type { ImportKind } from "@crewpost/core/imports/schemas";
import { convertToSnakeCase } from "@crewpost/core/values/text";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useAction } from "../../../shared/api/useApiWrite";
import { useShareDownload } from "../../../shared/files/useShareDownload";
import { useTranslate } from "../../../shared/i18n/translation";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import Text from "../../../shared/ui/Text";

const nameColumnClass = "min-w-[128px] flex-1";

interface ColumnGuideCardProps {
  kind: ImportKind;
}

export default function ColumnGuideCard({ kind }: ColumnGuideCardProps): ReactNode {
  const t = useTranslate();
  const shareDownload = useShareDownload();
  const download = useAction(() =>
    shareDownload(importRoutes.getTemplate, { query: { kind } }, `${t(`imports.kinds.${kind}.name`)}.csv`)
  );
  return (
    <Card title={t("imports.guideTitle")}>
      <Text color="muted">{t(`imports.kinds.${kind}.hint`)}</Text>
      <Button
        variant="soft"
        icon="file-download"
        label={t("imports.downloadTemplate")}
        isLoading={download.isRunning}
        onPress={download.run}
      />
      <View>
        <View className="flex-row gap-3 pb-2">
          <Text variant="badge" color="muted" className={nameColumnClass}>
            {t("imports.column")}
          </Text>
          <Text variant="badge" color="muted" className="flex-1">
            {t("imports.example")}
          </Text>
        </View>
        {Object.entries<Column>(importColumns[kind]).map(([key, column]) => (
          <View key={key} className="flex-row items-center gap-3 border-t border-hairline py-2">
            <View className={nameColumnClass}>
              <Text variant="label" selectable>
                {convertToSnakeCase(key)}
              </Text>
              {!isColumnRequired(column) && <Text variant="caption">{t("imports.optional")}</Text>}
            </View>
            <Text variant="caption" className="flex-1">
              {column.example}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption">{t("imports.limits")}</Text>
    </Card>
  );
}
