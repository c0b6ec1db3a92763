import { findAnswerValue } from "@crewpost/core/surveys/answers";
import type { QuestionResult } from "@crewpost/core/surveys/results";
import { surveyRoutes } from "@crewpost/core/surveys/routes";
import type { ResponseFilter } from "@crewpost/core/surveys/schemas";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useApiQuery } from "../../../../shared/api/useApiQuery";
import { joinDetails } from "../../../../shared/i18n/format";
import { useTranslate } from "../../../../shared/i18n/translation";
import QueryView from "../../../../shared/layout/QueryView";
import { useAppNavigation } from "../../../../shared/registry/navigation";
import Button from "../../../../shared/ui/Button";
import Text from "../../../../shared/ui/Text";

const previewCount = 3;

interface TextAnswersProps {
  surveyId: string;
  filter: ResponseFilter;
  result: QuestionResult;
}

/** The latest answers to a text question. */
export default function TextAnswers({
  surveyId,
  filter,
  result: { question, answerCount }
}: TextAnswersProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const answerFilter = { ...filter, questionId: question.id };
  const query = useApiQuery(
    surveyRoutes.listSurveyResponses,
    { params: { id: surveyId }, query: { ...answerFilter, limit: previewCount } },
    { keepsPreviousData: true }
  );
  return (
    <>
      <QueryView query={query}>
        {({ items }) =>
          items.map(({ id, answers, respondentName, jobName }) => (
            <View key={id} className="gap-1 rounded-control bg-page p-3">
              <Text selectable>{findAnswerValue(answers, question.id)}</Text>
              <Text variant="caption">{joinDetails(respondentName, jobName)}</Text>
            </View>
          ))
        }
      </QueryView>
      {answerCount > previewCount && (
        <Button
          variant="soft"
          size="small"
          label={t("surveys.results.readAll", { count: answerCount })}
          onPress={() => navigation.navigate("SurveyResponseList", { surveyId, ...answerFilter })}
        />
      )}
    </>
  );
}
