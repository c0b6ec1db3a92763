import { deficiencyRoutes } from "@crewpost/core/deficiencies/routes";
import type { Inspection } from "@crewpost/core/inspections/schemas";
import { isFailed } from "@crewpost/core/inspections/scoring";
import type { ReactNode } from "react";
import { useCompleteList } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import Card from "../../../shared/ui/Card";
import DeficiencyRow from "../../deficiencies/components/DeficiencyRow";
import ScoredItemRow from "./scores/ScoredItemRow";

interface InspectionDeficienciesCardProps {
  inspection: Inspection;
}

/** Shows the failed items until the server's deficiencies are known. */
export default function InspectionDeficienciesCard({
  inspection
}: InspectionDeficienciesCardProps): ReactNode {
  const t = useTranslate();
  const deficiencies = useCompleteList(deficiencyRoutes.listDeficiencies, {
    query: { inspectionId: inspection.id }
  }).data?.items;
  return (
    <Card title={t("deficiencies.count", { count: inspection.deficiencyCount })}>
      {deficiencies
        ? deficiencies.map((deficiency) => (
            <DeficiencyRow key={deficiency.id} deficiency={deficiency} showsJob={false} isPlain />
          ))
        : inspection.scores
            .filter(isFailed)
            .map((item) => <ScoredItemRow key={item.itemId} item={item} showsArea />)}
    </Card>
  );
}
