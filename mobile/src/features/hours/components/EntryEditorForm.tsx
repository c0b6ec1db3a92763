import { listAcceptedEntries } from "@crewpost/core/clock/timeEntries";
import { buildEntryOperations, generatePunchIds } from "@crewpost/core/hours/entryOperations";
import { hoursRoutes } from "@crewpost/core/hours/routes";
import type { TimesheetDay, TimesheetRow } from "@crewpost/core/hours/schemas";
import { canManageTimeOf } from "@crewpost/core/hours/timeRecords";
import { type ReactNode, useState } from "react";
import { useApiWrite } from "../../../shared/api/useApiWrite";
import FormField from "../../../shared/forms/FormField";
import FormScreen from "../../../shared/forms/FormScreen";
import PillField from "../../../shared/forms/PillField";
import SelectField from "../../../shared/forms/SelectField";
import TextField from "../../../shared/forms/TextField";
import { useFinishEditing } from "../../../shared/forms/useFinishEditing";
import { useTranslate } from "../../../shared/i18n/translation";
import { useMembership } from "../../../shared/session/useMembership";
import Card from "../../../shared/ui/Card";
import { generateId } from "../../../shared/utils/generateId";
import { useJobOptions } from "../../jobs/api/useJobOptions";
import { useStaffOptions } from "../../memberships/api/useStaffOptions";
import { useEntryForm } from "../api/useEntryForm";
import BreakFields from "./BreakFields";
import EntryTimeFields from "./EntryTimeFields";

const outReasons = ["end_of_shift", "break", "travel"] as const;

interface EntryEditorFormProps {
  /** Absent when the employee is still to be chosen. */
  day?: TimesheetDay;
  row?: TimesheetRow;
}

export default function EntryEditorForm(props: EntryEditorFormProps): ReactNode {
  const t = useTranslate();
  const membership = useMembership();
  const sendWrite = useApiWrite();
  const finishEditing = useFinishEditing();
  const staffOptions = useStaffOptions().filter(({ value }) => canManageTimeOf(membership, value));
  // Fixed when the form opens: a save sends only what was changed here, and repeating it adds nothing twice.
  const [{ day, row, newPunchIds }] = useState(() => ({
    ...props,
    newPunchIds: generatePunchIds(generateId)
  }));
  const entry = listAcceptedEntries(day?.punches ?? []).find(({ inPunch }) => inPunch.id === row?.id);
  const entryForm = useEntryForm({
    row,
    jobs: useJobOptions().options,
    employeeId: day?.employeeId,
    date: day?.date,
    outReason: entry?.outPunch?.outReason ?? undefined,
    isOutRequired: !!entry?.outPunch,
    async onSubmit({ id, employeeId, reason, ...values }) {
      const operations = buildEntryOperations(entry, values, newPunchIds);
      await sendWrite(hoursRoutes.changePunches, { body: { id, employeeId, reason, operations } });
      finishEditing();
    }
  });
  const { form, jobOptions, times } = entryForm;
  return (
    <FormScreen
      form={form}
      title={t(entry ? "hours.form.editTitle" : "hours.form.addTitle")}
      subtitle={day?.employeeName}
    >
      <Card>
        {!day && (
          <FormField
            form={form}
            name="employeeId"
            component={SelectField<string>}
            label={t("hours.form.employee")}
            options={staffOptions}
          />
        )}
        <FormField
          form={form}
          name="jobId"
          component={SelectField<string>}
          label={t("hours.form.job")}
          options={jobOptions}
        />
        <EntryTimeFields entryForm={entryForm} />
        {!!times?.outAt && (
          <FormField
            form={form}
            name="outReason"
            component={PillField<string>}
            label={t("hours.form.outReason")}
            options={outReasons.map((value) => ({ value, label: t(`clock.punches.${value}`) }))}
          />
        )}
        <BreakFields form={form} />
        <FormField
          form={form}
          name="reason"
          component={TextField}
          label={t("hours.form.reason")}
          hint={t("hours.form.reasonHint")}
          onSubmitEditing={form.submit}
        />
      </Card>
    </FormScreen>
  );
}
