import { findAnswerValue } from "@crewpost/core/surveys/answers";
import { surveyRoutes } from "@crewpost/core/surveys/routes";
import type { ReactNode } from "react";
import { useApiQuery, usePagedList } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import ListScreen from "../../../shared/layout/ListScreen";
import { useAppNavigation, useScreenParams } from "../../../shared/registry/navigation";
import Card from "../../../shared/ui/Card";
import EmptyState from "../../../shared/ui/EmptyState";
import Text from "../../../shared/ui/Text";
import RespondentRow from "../components/RespondentRow";

/** With `questionId`, it lists every answer to that question. */
export default function SurveyResponseListScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { surveyId, ...filter } = useScreenParams<"SurveyResponseList">();
  const params = { id: surveyId };
  const survey = useApiQuery(surveyRoutes.getSurvey, { params }).data;
  const query = usePagedList(surveyRoutes.listSurveyResponses, { params, query: filter });
  const question = survey?.questions.find(({ id }) => id === filter.questionId);
  return (
    <ListScreen
      title={t("surveys.results.responses")}
      subtitle={survey?.title}
      query={query}
      items={query.data?.items}
      renderItem={(response) => (
        <RespondentRow
          response={response}
          onPress={() => navigation.navigate("SurveyResponse", { surveyResponseId: response.id })}
        >
          {!!filter.questionId && (
            <Text className="w-full">{findAnswerValue(response.answers, filter.questionId)}</Text>
          )}
        </RespondentRow>
      )}
      emptyState={
        <EmptyState icon="poll" title={t("surveys.results.empty")} message={t("surveys.results.emptyHint")} />
      }
    >
      {question && <Card isLead title={question.text} />}
    </ListScreen>
  );
}
