import { type ReactNode, useState } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import ListRow from "../../../shared/ui/ListRow";
import { useInspectionsAwaitingSignOff } from "../../inspections/api/useInspectionsAwaitingSignOff";
import { useTicketsAwaitingSignature } from "../../tickets/api/useTicketsAwaitingSignature";

const collapsedRowCount = 4;

export default function SignOffCard(): ReactNode {
  const t = useTranslate();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = [
    ...useTicketsAwaitingSignature().map((row) => ({ ...row, icon: "assignment" as const })),
    ...useInspectionsAwaitingSignOff().map((row) => ({ ...row, icon: "fact-check" as const }))
  ];
  if (rows.length === 0) return null;
  const visibleRows = isExpanded ? rows : rows.slice(0, collapsedRowCount);
  return (
    <Card isLead title={t("signOff.title")} subtitle={t("signOff.subtitle")}>
      {visibleRows.map(({ id, open, ...rowProps }) => (
        <ListRow key={id} {...rowProps} isPlain onPress={open} />
      ))}
      {visibleRows.length < rows.length && (
        <Button
          variant="plain"
          size="small"
          label={t("signOff.showMore", { count: rows.length - visibleRows.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
