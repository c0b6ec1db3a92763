import type { SurveySummary } from "@crewpost/core/surveys/schemas";
import type { ReactNode } from "react";
import { formatDate } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Badge from "../../../shared/ui/Badge";
import { useIsSurveyOpen } from "../api/useIsSurveyOpen";

interface SurveyStatusProps {
  survey: SurveySummary;
}

export default function SurveyStatus({ survey }: SurveyStatusProps): ReactNode {
  const t = useTranslate();
  if (!useIsSurveyOpen(survey)) return <Badge icon="lock-outline" label={t("surveys.status.closed")} />;
  return (
    <Badge
      tone="accent"
      label={
        survey.closesOn
          ? t("surveys.status.openUntil", { date: formatDate(survey.closesOn, "short") })
          : t("surveys.status.open")
      }
    />
  );
}
