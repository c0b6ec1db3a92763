import type { SurveyResponse } from "@crewpost/core/surveys/schemas";
import { isSignatureMissing } from "@crewpost/core/surveys/surveyRules";
import type { ReactNode } from "react";
import { useTranslate } from "../../../../shared/i18n/translation";
import Screen from "../../../../shared/layout/Screen";
import { useAppNavigation } from "../../../../shared/registry/navigation";
import { useMembership } from "../../../../shared/session/useMembership";
import Button from "../../../../shared/ui/Button";
import Notice from "../../../../shared/ui/Notice";
import ResponseDetails from "../ResponseDetails";

interface SubmittedSurveyProps {
  response: SurveyResponse;
}

/** What the runner shows once the member has answered. */
export default function SubmittedSurvey({ response }: SubmittedSurveyProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { role } = useMembership();
  const { surveyId, title } = response;
  const needsSignature = isSignatureMissing(response);
  return (
    <Screen
      title={title}
      subtitle={t("surveys.survey")}
      footer={
        needsSignature ? (
          <Button
            icon="draw"
            label={t("surveys.response.sign")}
            onPress={() => navigation.navigate("SurveySignature", { surveyId })}
          />
        ) : (
          <Button label={t("common.done")} onPress={navigation.goBack} />
        )
      }
    >
      {needsSignature ? (
        <Notice tone="warning" icon="draw" text={t("surveys.response.signatureNeededHint")} />
      ) : (
        <Notice tone="success" text={t("surveys.response.thanks")} />
      )}
      <ResponseDetails response={response} />
      {role !== "employee" && (
        <Button
          variant="soft"
          icon="poll"
          label={t("surveys.results.see")}
          onPress={() => navigation.navigate("SurveyResults", { surveyId })}
        />
      )}
    </Screen>
  );
}
