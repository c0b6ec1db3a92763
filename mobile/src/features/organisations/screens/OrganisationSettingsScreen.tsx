import { organisationRoutes } from "@crewpost/core/organisations/routes";
import { organisationSettingsSchema } from "@crewpost/core/organisations/schemas";
import type { ReactNode } from "react";
import { useApiWrite } from "../../../shared/api/useApiWrite";
import FormField from "../../../shared/forms/FormField";
import FormScreen from "../../../shared/forms/FormScreen";
import SelectField from "../../../shared/forms/SelectField";
import TextField from "../../../shared/forms/TextField";
import TimeZoneField from "../../../shared/forms/TimeZoneField";
import { useFinishEditing } from "../../../shared/forms/useFinishEditing";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { formatWeekday } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { useMembership } from "../../../shared/session/useMembership";
import Card from "../../../shared/ui/Card";

export default function OrganisationSettingsScreen(): ReactNode {
  const t = useTranslate();
  const sendWrite = useApiWrite();
  const finishEditing = useFinishEditing();
  const form = useSchemaForm({
    schema: organisationSettingsSchema,
    defaultValues: useMembership().organisation,
    async onSubmit(body) {
      await sendWrite(organisationRoutes.updateSettings, { body });
      finishEditing();
    }
  });
  const weekdayOptions = [1, 2, 3, 4, 5, 6, 0].map((weekday) => ({
    value: weekday,
    label: formatWeekday(weekday, "long")
  }));
  return (
    <FormScreen form={form} title={t("organisations.title")} subtitle={t("organisations.subtitle")}>
      <Card>
        <FormField
          form={form}
          name="name"
          component={TextField}
          kind="name"
          label={t("organisations.name")}
        />
        <FormField
          form={form}
          name="timezone"
          component={TimeZoneField}
          label={t("organisations.timeZone")}
          hint={t("organisations.timeZoneHint")}
        />
        <FormField
          form={form}
          name="workweekStartDay"
          component={SelectField}
          options={weekdayOptions}
          label={t("organisations.workweekStart")}
          hint={t("organisations.workweekStartHint")}
        />
        <FormField
          form={form}
          name="lateThresholdMinutes"
          component={TextField}
          kind="integer"
          label={t("organisations.lateThreshold")}
          hint={t("organisations.lateThresholdHint")}
        />
      </Card>
    </FormScreen>
  );
}
