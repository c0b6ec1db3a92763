import { accountRoutes } from "@crewpost/core/accounts/routes";
import { contactDetailsSchema, type User } from "@crewpost/core/accounts/schemas";
import type { ReactNode } from "react";
import { useApiWrite } from "../../../shared/api/useApiWrite";
import FormField from "../../../shared/forms/FormField";
import FormScreen from "../../../shared/forms/FormScreen";
import TextField from "../../../shared/forms/TextField";
import { useFinishEditing } from "../../../shared/forms/useFinishEditing";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { formatPhone } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Card from "../../../shared/ui/Card";

interface ContactDetailsFormProps {
  user: User;
}

export default function ContactDetailsForm({ user }: ContactDetailsFormProps): ReactNode {
  const t = useTranslate();
  const sendWrite = useApiWrite();
  const finishEditing = useFinishEditing();
  const form = useSchemaForm({
    schema: contactDetailsSchema,
    defaultValues: { ...user, phone: user.phone && formatPhone(user.phone) },
    async onSubmit(body) {
      await sendWrite(accountRoutes.updateContactDetails, { body });
      finishEditing();
    }
  });
  return (
    <FormScreen form={form} title={t("accounts.contact.title")}>
      <Card>
        <FormField
          form={form}
          name="name"
          component={TextField}
          kind="name"
          label={t("accounts.contact.name")}
        />
        <FormField
          form={form}
          name="phone"
          component={TextField}
          kind="phone"
          isOptional
          label={t("accounts.contact.phone")}
        />
        <FormField
          form={form}
          name="address"
          component={TextField}
          kind="multiline"
          isOptional
          label={t("accounts.contact.address")}
          hint={t("accounts.contact.hint")}
        />
      </Card>
    </FormScreen>
  );
}
