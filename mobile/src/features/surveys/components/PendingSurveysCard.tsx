import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import Card from "../../../shared/ui/Card";
import { usePendingAssignments } from "../api/useAssignments";
import AssignmentRow from "./AssignmentRow";

export default function PendingSurveysCard(): ReactNode {
  const t = useTranslate();
  const assignments = usePendingAssignments();
  if (assignments.length === 0) return null;
  return (
    <Card title={t("surveys.pendingTitle")}>
      {assignments.map((assignment) => (
        <AssignmentRow key={assignment.id} assignment={assignment} />
      ))}
    </Card>
  );
}
