import type { ImportKind, ImportRow } from "@crewpost/core/imports/schemas";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useTranslate } from "../../../shared/i18n/translation";
import { useIsWideLayout } from "../../../shared/theme/theme";
import Badge from "../../../shared/ui/Badge";
import Text from "../../../shared/ui/Text";
import { describeImportRow } from "../i18n/describeImportRow";

interface ImportRowItemProps {
  kind: ImportKind;
  row: ImportRow;
}

/** One previewed row: its values are columns in a wide window, and lines on a phone. */
export default function ImportRowItem({ kind, row }: ImportRowItemProps): ReactNode {
  const t = useTranslate();
  const isWide = useIsWideLayout();
  const { rowNumber, importAction, parsedValues, changedColumns, isInactive } = row;
  const [title, ...details] = describeImportRow(kind, parsedValues);
  const cellClass = isWide ? "flex-1" : "";
  return (
    <View className={`border-t border-hairline pt-3 ${isWide ? "flex-row items-center gap-4" : "gap-0.5"}`}>
      <Text variant="strong" className={cellClass}>
        {title}
      </Text>
      {(isWide ? details : details.filter(Boolean)).map((detail, index) => (
        <Text key={index} variant="caption" className={cellClass}>
          {detail}
        </Text>
      ))}
      <View className={`flex-row flex-wrap items-center gap-2 ${isWide ? "w-36" : "pt-1"}`}>
        <Text variant="caption">{t("imports.row", { rowNumber })}</Text>
        {importAction === "create" && <Badge tone="success" icon="add" label={t("imports.newRow")} />}
        {changedColumns.length > 0 && (
          <Badge
            tone="warning"
            icon="edit"
            label={t("imports.changedColumns", { list: changedColumns.join(", ") })}
          />
        )}
        {isInactive && (
          <Badge label={t(kind === "jobs" ? "imports.staysArchived" : "imports.staysDeactivated")} />
        )}
      </View>
    </View>
  );
}
