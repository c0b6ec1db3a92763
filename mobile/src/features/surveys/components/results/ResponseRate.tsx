import { calculateSharePct } from "@crewpost/core/surveys/results";
import type { SurveyResults } from "@crewpost/core/surveys/schemas";
import type { ReactNode } from "react";
import { useTranslate } from "../../../../shared/i18n/translation";
import Figure from "../../../../shared/ui/Figure";
import ProgressBar from "../../../../shared/ui/ProgressBar";
import WrapRow from "../../../../shared/ui/WrapRow";

interface ResponseRateProps {
  results: SurveyResults;
}

export default function ResponseRate({
  results: { responseCount, recipientCount }
}: ResponseRateProps): ReactNode {
  const t = useTranslate();
  const ratePct = calculateSharePct(responseCount, recipientCount);
  return (
    <>
      <WrapRow>
        <Figure
          tone="accent"
          label={t("surveys.results.responseRate")}
          value={recipientCount > 0 ? `${ratePct}%` : "—"}
        />
        <Figure
          label={t("surveys.results.responses")}
          value={t("surveys.results.countOfTotal", { responseCount, recipientCount })}
        />
      </WrapRow>
      <ProgressBar label={t("surveys.results.responseRate")} fraction={ratePct / 100} />
    </>
  );
}
