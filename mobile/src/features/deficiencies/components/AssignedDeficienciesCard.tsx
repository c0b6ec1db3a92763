import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import { useAssignedDeficiencies } from "../api/useAssignedDeficiencies";
import DeficiencyRow from "./DeficiencyRow";

const maxRowCount = 3;

export default function AssignedDeficienciesCard(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const deficiencies = useAssignedDeficiencies().data?.items ?? [];
  if (deficiencies.length === 0) return null;
  return (
    <Card title={t("deficiencies.assigned.title")}>
      {deficiencies.slice(0, maxRowCount).map((deficiency) => (
        <DeficiencyRow key={deficiency.id} deficiency={deficiency} showsJob isPlain />
      ))}
      {deficiencies.length > maxRowCount && (
        <Button
          variant="soft"
          size="small"
          label={t("deficiencies.assigned.showAll")}
          onPress={() => navigation.navigate("AssignedDeficiencyList")}
        />
      )}
    </Card>
  );
}
