import { getRowOutcome, type ImportKind, type ImportRow } from "@crewpost/core/imports/schemas";
import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import Card from "../../../shared/ui/Card";
import IncrementalList from "../../../shared/ui/IncrementalList";
import ImportRowItem from "./ImportRowItem";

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
        renderItem={(row) => <ImportRowItem key={row.rowNumber} kind={kind} row={row} />}
      />
    </Card>
  );
}
