import type { SurveyResponseSummary } from "@crewpost/core/surveys/schemas";
import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import Badge from "../../../shared/ui/Badge";

interface SignatureStatusProps {
  response: SurveyResponseSummary;
}

export default function SignatureStatus({ response }: SignatureStatusProps): ReactNode {
  const t = useTranslate();
  if (response.signature) return <Badge tone="success" icon="draw" label={t("surveys.response.signed")} />;
  return response.requiresSignature && <Badge tone="warning" label={t("surveys.response.notSigned")} />;
}
