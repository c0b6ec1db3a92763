import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryView from "../../../shared/layout/QueryView";
import Screen from "../../../shared/layout/Screen";
import { useAppNavigation, useScreenParams } from "../../../shared/registry/navigation";
import Button from "../../../shared/ui/Button";
import EmptyState from "../../../shared/ui/EmptyState";
import { useAssignments, usePendingAssignments } from "../api/useAssignments";
import SubmittedSurvey from "../components/runner/SubmittedSurvey";
import SurveyRunner from "../components/runner/SurveyRunner";

export default function SurveyRunnerScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { surveyId } = useScreenParams<"SurveyRunner">();
  const query = useAssignments();
  const response = query.data?.items.find(({ id }) => id === surveyId)?.response;
  const pendingAssignment = usePendingAssignments().find(({ id }) => id === surveyId);
  if (response) return <SubmittedSurvey response={response} />;
  if (pendingAssignment) return <SurveyRunner key={surveyId} assignment={pendingAssignment} />;
  return (
    <Screen title={t("surveys.survey")}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="lock-outline"
            title={t("surveys.runner.notOpen")}
            message={t("surveys.runner.notOpenHint")}
          >
            <Button
              variant="soft"
              label={t("surveys.runner.showAll")}
              onPress={() => navigation.popTo("SurveyList")}
            />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
