import type { SurveyAssignment } from "@crewpost/core/surveys/schemas";
import type { ReactNode } from "react";
import { formatDate, joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { useDraft } from "../../../shared/offline/useDraft";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Badge from "../../../shared/ui/Badge";
import ListRow from "../../../shared/ui/ListRow";
import { responseDraft } from "../api/useResponseForm";

interface AssignmentRowProps {
  /** One that is still to be answered or signed. */
  assignment: SurveyAssignment;
}

export default function AssignmentRow({
  assignment: { id, title, questions, closesOn, response }
}: AssignmentRowProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const draft = useDraft(responseDraft, id, null).value;
  return (
    <ListRow
      isPlain
      icon="rate-review"
      title={title}
      subtitle={joinDetails(
        t("surveys.questionCount", { count: questions.length }),
        !response && closesOn && t("surveys.status.openUntil", { date: formatDate(closesOn, "short") })
      )}
      onPress={() => navigation.navigate("SurveyRunner", { surveyId: id })}
    >
      {response ? (
        <Badge tone="warning" icon="draw" label={t("surveys.response.signatureNeeded")} />
      ) : (
        draft && <Badge icon="edit" label={t("surveys.runner.draft")} />
      )}
    </ListRow>
  );
}
