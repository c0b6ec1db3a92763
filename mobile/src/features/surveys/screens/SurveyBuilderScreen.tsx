import { surveyRoutes } from "@crewpost/core/surveys/routes";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryScreen from "../../../shared/layout/QueryScreen";
import { useScreenParams } from "../../../shared/registry/navigation";
import SurveyBuilder from "../components/builder/SurveyBuilder";

export default function SurveyBuilderScreen(): ReactNode {
  const t = useTranslate();
  const { surveyId, copyOf } = useScreenParams<"SurveyBuilder">();
  const id = surveyId ?? copyOf;
  const query = useApiQuery(surveyRoutes.getSurvey, id ? { params: { id } } : null, {
    requiresFreshData: true
  });
  if (!id) return <SurveyBuilder />;
  return (
    <QueryScreen title={t("surveys.survey")} query={query}>
      {(survey) =>
        surveyId ? <SurveyBuilder editedSurvey={survey} /> : <SurveyBuilder copiedSurvey={survey} />
      }
    </QueryScreen>
  );
}
