import { type CustomerAccount, customerAccountSchema, customerRoutes } from "@crewpost/core/customers/routes";
import type { ReactNode } from "react";
import { useApiWrite } from "../../../shared/api/useApiWrite";
import FormField from "../../../shared/forms/FormField";
import FormScreen from "../../../shared/forms/FormScreen";
import TextField from "../../../shared/forms/TextField";
import { useFinishEditing } from "../../../shared/forms/useFinishEditing";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { useTranslate } from "../../../shared/i18n/translation";
import Card from "../../../shared/ui/Card";
import { generateId } from "../../../shared/utils/generateId";

interface CustomerFormProps {
  /** Undefined creates an account. */
  account: CustomerAccount | undefined;
}

export default function CustomerForm({ account }: CustomerFormProps): ReactNode {
  const t = useTranslate();
  const sendWrite = useApiWrite();
  const finishEditing = useFinishEditing();
  const form = useSchemaForm({
    schema: customerAccountSchema,
    // The id is fixed when the form opens, so saving again after a lost response creates nothing twice.
    defaultValues: account ?? { id: generateId(), name: "" },
    async onSubmit(body) {
      if (account)
        await sendWrite(customerRoutes.updateCustomerAccount, { params: { id: account.id }, body });
      else await sendWrite(customerRoutes.createCustomerAccount, { body });
      finishEditing();
    }
  });
  return (
    <FormScreen form={form} title={t(account ? "customers.edit" : "customers.add")}>
      <Card>
        <FormField
          form={form}
          name="name"
          component={TextField}
          kind="name"
          label={t("customers.name")}
          onSubmitEditing={form.submit}
        />
      </Card>
    </FormScreen>
  );
}
