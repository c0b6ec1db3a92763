import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import PreviewCard from "../../../shared/ui/PreviewCard";
import { useAssignedDeficiencies } from "../api/useAssignedDeficiencies";
import DeficiencyRow from "./DeficiencyRow";

export default function AssignedDeficienciesCard(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const deficiencies = useAssignedDeficiencies().data?.items ?? [];
  return (
    <PreviewCard
      title={t("deficiencies.assigned.title")}
      showAllLabel={t("deficiencies.assigned.showAll")}
      onShowAll={() => navigation.navigate("AssignedDeficiencyList")}
    >
      {deficiencies.map((deficiency) => (
        <DeficiencyRow key={deficiency.id} deficiency={deficiency} showsJob isPlain />
      ))}
    </PreviewCard>
  );
}
