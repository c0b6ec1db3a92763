import { surveyRoutes } from "@crewpost/core/surveys/routes";
import type { ResponseFilter } from "@crewpost/core/surveys/schemas";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryScreen from "../../../shared/layout/QueryScreen";
import QueryView from "../../../shared/layout/QueryView";
import Screen from "../../../shared/layout/Screen";
import { useAppNavigation, useScreenParams } from "../../../shared/registry/navigation";
import { useHasAccess, useMembership } from "../../../shared/session/useMembership";
import { useIsWideLayout } from "../../../shared/theme/theme";
import Badge from "../../../shared/ui/Badge";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import EmptyState from "../../../shared/ui/EmptyState";
import WrapRow from "../../../shared/ui/WrapRow";
import { usePendingAssignments } from "../api/useAssignments";
import QuestionResultCard from "../components/results/QuestionResultCard";
import ResponseRate from "../components/results/ResponseRate";
import ResultActions from "../components/results/ResultActions";
import ResultFilters from "../components/results/ResultFilters";
import SurveyAdminActions from "../components/results/SurveyAdminActions";
import SurveyStatus from "../components/SurveyStatus";

export default function SurveyResultsScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { role } = useMembership();
  const isWide = useIsWideLayout();
  const canEdit = useHasAccess(surveyRoutes.updateSurvey.access);
  const params = { id: useScreenParams<"SurveyResults">().surveyId };
  const [filter, setFilter] = useState<ResponseFilter>({ audience: "both" });
  const surveyQuery = useApiQuery(surveyRoutes.getSurvey, { params });
  const resultsQuery = useApiQuery(
    surveyRoutes.getSurveyResults,
    { params, query: filter },
    { keepsPreviousData: true }
  );
  const results = resultsQuery.data;
  const canAnswer = usePendingAssignments().some(({ id, response }) => id === params.id && !response);

  return (
    <QueryScreen title={t("surveys.results.title")} query={surveyQuery}>
      {(survey) => (
        <Screen
          isWide
          title={survey.title}
          subtitle={t(`surveys.results.scopes.${role}`)}
          footer={!!results?.responseCount && <ResultActions survey={survey} filter={filter} />}
        >
          <View className={`gap-3.5 ${isWide ? "flex-row items-start" : ""}`}>
            <View className={isWide ? "flex-[2]" : ""}>
              <Card>
                <WrapRow>
                  <SurveyStatus survey={survey} />
                  <Badge label={t(`surveys.audiences.${survey.audience}`)} />
                </WrapRow>
                {canAnswer && (
                  <Button
                    icon="rate-review"
                    label={t("surveys.runner.open")}
                    onPress={() => navigation.navigate("SurveyRunner", { surveyId: survey.id })}
                  />
                )}
                {results && <ResponseRate results={results} />}
                <ResultFilters survey={survey} filter={filter} onChange={setFilter} />
                {canEdit && <SurveyAdminActions survey={survey} />}
              </Card>
            </View>
            <View className={`gap-3.5 ${isWide ? "flex-[3]" : ""}`}>
              <QueryView query={resultsQuery}>
                {({ responseCount, questions }) =>
                  responseCount === 0 ? (
                    <EmptyState
                      icon="poll"
                      title={t("surveys.results.empty")}
                      message={t("surveys.results.emptyHint")}
                    />
                  ) : (
                    questions.map((result) => (
                      <QuestionResultCard
                        key={result.question.id}
                        result={result}
                        surveyId={survey.id}
                        filter={filter}
                      />
                    ))
                  )
                }
              </QueryView>
            </View>
          </View>
        </Screen>
      )}
    </QueryScreen>
  );
}
