import { surveyRoutes } from "@crewpost/core/surveys/routes";
import type { ResponseFilter, Survey } from "@crewpost/core/surveys/schemas";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useAction } from "../../../../shared/api/useApiWrite";
import { useShareDownload } from "../../../../shared/files/useShareDownload";
import { useTranslate } from "../../../../shared/i18n/translation";
import { useAppNavigation } from "../../../../shared/registry/navigation";
import Button from "../../../../shared/ui/Button";

interface ResultActionsProps {
  survey: Survey;
  filter: ResponseFilter;
}

export default function ResultActions({ survey: { id, title }, filter }: ResultActionsProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const shareDownload = useShareDownload();
  const csvExport = useAction(() =>
    shareDownload(surveyRoutes.exportSurveyResponses, { params: { id }, query: filter }, `${title}.csv`)
  );
  return (
    <View className="flex-row gap-2">
      <Button
        variant="soft"
        className="flex-1"
        label={t("surveys.results.responses")}
        onPress={() => navigation.navigate("SurveyResponseList", { surveyId: id, ...filter })}
      />
      <Button
        className="flex-1"
        label={t("surveys.results.export")}
        isLoading={csvExport.isRunning}
        onPress={csvExport.run}
      />
    </View>
  );
}
