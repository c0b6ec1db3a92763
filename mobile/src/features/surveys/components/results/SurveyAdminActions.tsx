import { surveyRoutes } from "@crewpost/core/surveys/routes";
import type { Survey } from "@crewpost/core/surveys/schemas";
import type { ReactNode } from "react";
import { useAction, useApiWrite } from "../../../../shared/api/useApiWrite";
import { useTranslate } from "../../../../shared/i18n/translation";
import { useAppNavigation } from "../../../../shared/registry/navigation";
import Button from "../../../../shared/ui/Button";
import { confirmAction } from "../../../../shared/ui/confirmAction";
import WrapRow from "../../../../shared/ui/WrapRow";
import { useIsSurveyOpen } from "../../api/useIsSurveyOpen";

const buttonProps = { variant: "soft", size: "small", className: "grow" } as const;

interface SurveyAdminActionsProps {
  survey: Survey;
}

export default function SurveyAdminActions({ survey }: SurveyAdminActionsProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const sendWrite = useApiWrite();
  const isOpen = useIsSurveyOpen(survey);
  const closing = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("surveys.results.closeTitle"),
      message: t("surveys.results.closeMessage"),
      confirmLabel: t("surveys.results.close")
    });
    if (isConfirmed) await sendWrite(surveyRoutes.closeSurvey, { params: { id: survey.id } });
  });
  return (
    <WrapRow>
      {survey.closedAt === null && (
        <Button
          {...buttonProps}
          icon="edit"
          label={t("common.edit")}
          onPress={() => navigation.navigate("SurveyBuilder", { surveyId: survey.id })}
        />
      )}
      <Button
        {...buttonProps}
        icon="content-copy"
        label={t("surveys.results.duplicate")}
        // Replaces the results, so that sending the copy returns to the list that shows it.
        onPress={() => navigation.replace("SurveyBuilder", { copyOf: survey.id })}
      />
      {isOpen && (
        <Button
          {...buttonProps}
          icon="lock-outline"
          label={t("surveys.results.close")}
          isLoading={closing.isRunning}
          onPress={closing.run}
        />
      )}
    </WrapRow>
  );
}
