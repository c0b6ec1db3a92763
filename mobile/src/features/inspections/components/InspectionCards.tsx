import { signatureKinds } from "@crewpost/core/inspections/inspectionRules";
import type { Inspection } from "@crewpost/core/inspections/schemas";
import { calculateAreaScores, calculateAreaTotals } from "@crewpost/core/inspections/scoring";
import { groupByArea } from "@crewpost/core/inspectionTemplates/templateRules";
import type { ReactNode } from "react";
import { formatInstant } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import SignatureView from "../../../shared/signatures/SignatureView";
import Card from "../../../shared/ui/Card";
import Text from "../../../shared/ui/Text";
import WrapRow from "../../../shared/ui/WrapRow";
import PresenceBadge from "../../clock/components/PresenceBadge";
import InspectionBadges from "./InspectionBadges";
import InspectionDeficienciesCard from "./InspectionDeficienciesCard";
import AreaScoresCard from "./scores/AreaScoresCard";
import ScoredItemRow from "./scores/ScoredItemRow";
import ScoreRing from "./scores/ScoreRing";

interface InspectionCardsProps {
  inspection: Inspection;
}

/** Everything that a submitted inspection records. */
export default function InspectionCards({ inspection }: InspectionCardsProps): ReactNode {
  const t = useTranslate();
  const { scores, notes, location, timezone } = inspection;
  return (
    <>
      <Card>
        <ScoreRing pct={inspection.overallPct}>
          <Text variant="heading">{inspection.templateName}</Text>
          <Text color="muted">{inspection.performerName}</Text>
          <Text variant="caption">{formatInstant(inspection.submittedAt, timezone)}</Text>
        </ScoreRing>
        <WrapRow>
          <InspectionBadges inspection={inspection} />
          {location && <PresenceBadge result={location} />}
        </WrapRow>
        {!!notes && <Text selectable>{notes}</Text>}
      </Card>
      {inspection.deficiencyCount > 0 && <InspectionDeficienciesCard inspection={inspection} />}
      <AreaScoresCard
        title={t("inspections.areaScores")}
        areas={calculateAreaScores(calculateAreaTotals(scores))}
      />
      {signatureKinds.map(
        (kind) =>
          inspection[kind] && (
            <Card key={kind} title={t(`inspections.signatures.${kind}.title`)}>
              <SignatureView signature={inspection[kind]} timeZone={timezone} />
            </Card>
          )
      )}
      {groupByArea(scores).map(({ area, items }) => (
        <Card key={area} title={area}>
          {items.map((item) => (
            <ScoredItemRow key={item.itemId} item={item} />
          ))}
        </Card>
      ))}
    </>
  );
}
