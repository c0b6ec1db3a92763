import { deficiencyRoutes } from "@crewpost/core/deficiencies/routes";
import { assignmentSchema } from "@crewpost/core/deficiencies/schemas";
import type { ReactNode } from "react";
import { useApiWrite } from "../../../shared/api/useApiWrite";
import DateTimeField from "../../../shared/forms/DateTimeField";
import FormField from "../../../shared/forms/FormField";
import FormScreen from "../../../shared/forms/FormScreen";
import SelectField from "../../../shared/forms/SelectField";
import { useFinishEditing } from "../../../shared/forms/useFinishEditing";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { useTranslate } from "../../../shared/i18n/translation";
import { useScreenParams } from "../../../shared/registry/navigation";
import Card from "../../../shared/ui/Card";
import { useStaffOptions } from "../../memberships/api/useStaffOptions";

export default function DeficiencyAssignmentScreen(): ReactNode {
  const t = useTranslate();
  const deficiencyIds = useScreenParams<"DeficiencyAssignment">().deficiencyIds?.split(",") ?? [];
  const sendWrite = useApiWrite();
  const finishEditing = useFinishEditing();
  const staffOptions = useStaffOptions();
  const form = useSchemaForm({
    schema: assignmentSchema,
    defaultValues: { deficiencyIds, assigneeId: "", dueDate: "" },
    async onSubmit(body) {
      await sendWrite(deficiencyRoutes.assignDeficiencies, { body });
      finishEditing();
    }
  });
  return (
    <FormScreen
      form={form}
      title={t("deficiencies.assignment.title")}
      subtitle={t("deficiencies.count", { count: deficiencyIds.length })}
    >
      <Card>
        <FormField
          form={form}
          name="assigneeId"
          component={SelectField}
          options={staffOptions}
          label={t("deficiencies.assignment.assignee")}
          hint={t("deficiencies.assignment.assigneeHint")}
        />
        <FormField
          form={form}
          name="dueDate"
          component={DateTimeField}
          mode="date"
          isOptional
          label={t("deficiencies.assignment.dueDate")}
        />
      </Card>
    </FormScreen>
  );
}
