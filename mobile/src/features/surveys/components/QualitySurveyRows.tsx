import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import ListRow from "../../../shared/ui/ListRow";
import { usePendingAssignments } from "../api/useAssignments";
import AssignmentRow from "./AssignmentRow";

export default function QualitySurveyRows(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const assignments = usePendingAssignments();
  return (
    <>
      {assignments.map((assignment) => (
        <AssignmentRow key={assignment.id} assignment={assignment} />
      ))}
      <ListRow
        isPlain
        icon="poll"
        title={t("surveys.title")}
        subtitle={t("surveys.linkHint")}
        onPress={() => navigation.navigate("SurveyList")}
      />
    </>
  );
}
