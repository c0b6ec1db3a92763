import { surveyRoutes } from "@crewpost/core/surveys/routes";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryView from "../../../shared/layout/QueryView";
import Screen from "../../../shared/layout/Screen";
import { useScreenParams } from "../../../shared/registry/navigation";
import ResponseDetails from "../components/ResponseDetails";

export default function SurveyResponseScreen(): ReactNode {
  const t = useTranslate();
  const { surveyResponseId } = useScreenParams<"SurveyResponse">();
  const query = useApiQuery(surveyRoutes.getSurveyResponse, { params: { id: surveyResponseId } });
  return (
    <Screen title={query.data?.title ?? t("surveys.survey")}>
      <QueryView query={query}>{(response) => <ResponseDetails response={response} />}</QueryView>
    </Screen>
  );
}
