import { surveyRoutes } from "@crewpost/core/surveys/routes";
import type { ReactNode } from "react";
import { usePagedList } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import ListScreen from "../../../shared/layout/ListScreen";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useHasAccess } from "../../../shared/session/useMembership";
import Button from "../../../shared/ui/Button";
import EmptyState from "../../../shared/ui/EmptyState";
import SurveyRow from "../components/SurveyRow";

export default function SurveyListScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canCreate = useHasAccess(surveyRoutes.createSurvey.access);
  const query = usePagedList(surveyRoutes.listSurveys, { query: {} });
  return (
    <ListScreen
      title={t("surveys.title")}
      query={query}
      items={query.data?.items}
      renderItem={(survey) => <SurveyRow survey={survey} />}
      emptyState={
        <EmptyState
          icon="poll"
          title={t("surveys.list.empty")}
          message={t(canCreate ? "surveys.list.adminEmptyHint" : "surveys.list.emptyHint")}
        />
      }
      footer={
        canCreate && (
          <Button
            icon="add"
            label={t("surveys.builder.create")}
            onPress={() => navigation.navigate("SurveyBuilder")}
          />
        )
      }
    />
  );
}
