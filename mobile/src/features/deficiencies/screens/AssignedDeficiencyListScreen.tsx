import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAssignedDeficiencies } from "../api/useAssignedDeficiencies";
import DeficiencyListLayout from "../components/DeficiencyListLayout";

export default function AssignedDeficiencyListScreen(): ReactNode {
  const t = useTranslate();
  return (
    <DeficiencyListLayout
      title={t("deficiencies.assigned.title")}
      emptyTitle={t("deficiencies.assigned.empty")}
      query={useAssignedDeficiencies()}
    />
  );
}
