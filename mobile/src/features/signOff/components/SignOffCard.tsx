import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import PreviewCard from "../../../shared/ui/PreviewCard";
import ListRow from "../../../shared/ui/ListRow";
import { useInspectionsAwaitingSignOff } from "../../inspections/api/useInspectionsAwaitingSignOff";
import { useTicketsAwaitingSignature } from "../../tickets/api/useTicketsAwaitingSignature";

export default function SignOffCard(): ReactNode {
  const t = useTranslate();
  const rows = [
    ...useTicketsAwaitingSignature().map((row) => ({ ...row, icon: "assignment" as const })),
    ...useInspectionsAwaitingSignOff().map((row) => ({ ...row, icon: "fact-check" as const }))
  ];
  return (
    <PreviewCard isLead title={t("signOff.title")} subtitle={t("signOff.subtitle")}>
      {rows.map(({ id, open, ...rowProps }) => (
        <ListRow key={id} {...rowProps} isPlain onPress={open} />
      ))}
    </PreviewCard>
  );
}
