import { getRowOutcome, type ImportKind, type ImportRow } from "@crewpost/core/imports/schemas";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useTranslate } from "../../../shared/i18n/translation";
import Badge from "../../../shared/ui/Badge";
import Card from "../../../shared/ui/Card";
import IncrementalList from "../../../shared/ui/IncrementalList";
import ListRow from "../../../shared/ui/ListRow";
import Text from "../../../shared/ui/Text";
import { describeImportRow } from "../i18n/describeImportRow";

interface ImportRowsCardProps {
  kind: ImportKind;
  rows: readonly ImportRow[];
}

/** Changes to existing records come first, because they are what an admin must check. */
export default function ImportRowsCard({ kind, rows }: ImportRowsCardProps): ReactNode {
  const t = useTranslate();
  const listedRows = [
    ...rows.filter((row) => getRowOutcome(row) === "changed" || row.isInactive),
    ...rows.filter((row) => getRowOutcome(row) === "created")
  ];
  if (listedRows.length === 0) return null;
  return (
    <Card title={t("imports.rowsTitle")}>
      <IncrementalList
        items={listedRows}
        renderItem={({ rowNumber, importAction, parsedValues, changedColumns, isInactive }) => (
          <View key={rowNumber} className="border-t border-hairline pt-3">
            <ListRow
              isPlain
              {...describeImportRow(kind, parsedValues)}
              accessory={
                <Text variant="caption" className="self-start">
                  {t("imports.row", { rowNumber })}
                </Text>
              }
            >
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
            </ListRow>
          </View>
        )}
      />
    </Card>
  );
}
