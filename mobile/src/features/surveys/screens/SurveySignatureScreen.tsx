import { getSurveyResponseSignedContent, isSignatureMissing } from "@crewpost/core/surveys/surveyRules";
import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import { useEnqueueWrite } from "../../../shared/offline/useQueue";
import { useAppNavigation, useScreenParams } from "../../../shared/registry/navigation";
import { useMembership } from "../../../shared/session/useMembership";
import SignatureScreen from "../../../shared/signatures/SignatureScreen";
import { responseSignatureWrite } from "../api/responseWrites";
import { useAssignments } from "../api/useAssignments";
import SurveyRunnerScreen from "./SurveyRunnerScreen";

export default function SurveySignatureScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const enqueueWrite = useEnqueueWrite();
  const { id, name } = useMembership();
  const { surveyId } = useScreenParams<"SurveySignature">();
  const response = useAssignments().data?.items.find((assignment) => assignment.id === surveyId)?.response;
  if (!response || !isSignatureMissing(response)) return <SurveyRunnerScreen />;
  return (
    <SignatureScreen
      title={t("surveys.response.sign")}
      subtitle={response.title}
      statement={t("surveys.response.statement")}
      signedContent={getSurveyResponseSignedContent(response)}
      onSign={async (body) => {
        await enqueueWrite(
          responseSignatureWrite,
          { params: { id: response.id }, body },
          { metadata: { title: response.title, signer: { id, name } } }
        );
        navigation.goBack();
      }}
    />
  );
}
