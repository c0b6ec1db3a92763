import { payRoutes } from "@crewpost/core/pay/routes";
import { balanceFieldsSchema, type EmployeeBalance } from "@crewpost/core/pay/schemas";
import type { ReactNode } from "react";
import { useApiWrite } from "../../../shared/api/useApiWrite";
import DateTimeField from "../../../shared/forms/DateTimeField";
import FormField from "../../../shared/forms/FormField";
import FormScreen from "../../../shared/forms/FormScreen";
import TextField from "../../../shared/forms/TextField";
import { useFinishEditing } from "../../../shared/forms/useFinishEditing";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { useTranslate } from "../../../shared/i18n/translation";
import { useToday } from "../../../shared/session/useCurrentWeekStart";
import Card from "../../../shared/ui/Card";

interface BalanceFormProps {
  employee: EmployeeBalance;
}

export default function BalanceForm({ employee }: BalanceFormProps): ReactNode {
  const t = useTranslate();
  const sendWrite = useApiWrite();
  const finishEditing = useFinishEditing();
  const form = useSchemaForm({
    schema: balanceFieldsSchema,
    defaultValues: { ptoHours: "", sickHours: "", ...employee.balance, asOf: useToday() },
    async onSubmit(body) {
      await sendWrite(payRoutes.setBalance, { params: { employeeId: employee.id }, body });
      finishEditing();
    }
  });
  return (
    <FormScreen form={form} title={employee.name} subtitle={t("pay.balances.subtitle")}>
      <Card>
        {(["ptoHours", "sickHours"] as const).map((name) => (
          <FormField
            key={name}
            form={form}
            name={name}
            component={TextField}
            kind="signedDecimal"
            label={t(`pay.balances.${name}`)}
          />
        ))}
        <FormField
          form={form}
          name="asOf"
          component={DateTimeField}
          mode="date"
          label={t("pay.balances.date")}
        />
      </Card>
    </FormScreen>
  );
}
