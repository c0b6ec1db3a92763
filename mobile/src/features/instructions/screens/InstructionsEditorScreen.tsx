import { instructionRoutes } from "@crewpost/core/instructions/routes";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryScreen from "../../../shared/layout/QueryScreen";
import { useScreenParams } from "../../../shared/registry/navigation";
import InstructionsEditor from "../components/InstructionsEditor";

export default function InstructionsEditorScreen(): ReactNode {
  const t = useTranslate();
  const { jobId } = useScreenParams<"InstructionsEditor">();
  const query = useApiQuery(
    instructionRoutes.getInstructions,
    { params: { jobId } },
    { requiresFreshData: true }
  );
  return (
    <QueryScreen title={t("instructions.editor.title")} query={query}>
      {(instructions) => <InstructionsEditor key={jobId} instructions={instructions} />}
    </QueryScreen>
  );
}
