import type { SurveySummary } from "@crewpost/core/surveys/schemas";
import { getLocalDate } from "@crewpost/core/time/zones";
import type { ReactNode } from "react";
import { formatDate, joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useMembership } from "../../../shared/session/useMembership";
import Badge from "../../../shared/ui/Badge";
import ListRow from "../../../shared/ui/ListRow";
import SurveyStatus from "./SurveyStatus";

interface SurveyRowProps {
  survey: SurveySummary;
}

/** Opens the results. An employee has only their own response, so it opens that, or the runner. */
export default function SurveyRow({ survey }: SurveyRowProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { role, organisation } = useMembership();
  const { id: surveyId, title, audience, createdAt, responseCount, ownResponseId } = survey;

  function openSurvey(): void {
    if (role !== "employee") navigation.navigate("SurveyResults", { surveyId });
    else if (ownResponseId) navigation.navigate("SurveyResponse", { surveyResponseId: ownResponseId });
    else navigation.navigate("SurveyRunner", { surveyId });
  }

  return (
    <ListRow
      icon="poll"
      title={title}
      subtitle={joinDetails(
        t(`surveys.audiences.${audience}`),
        formatDate(getLocalDate(createdAt, organisation.timezone), "year")
      )}
      onPress={openSurvey}
    >
      <SurveyStatus survey={survey} />
      {role !== "employee" && <Badge label={t("surveys.responseCount", { count: responseCount })} />}
      {ownResponseId !== null && <Badge tone="success" icon="check" label={t("surveys.response.answered")} />}
    </ListRow>
  );
}
