import { complianceRoutes } from "@crewpost/core/compliance/routes";
import {
  type Credential,
  credentialInputSchema,
  type EmployeeCompliance
} from "@crewpost/core/compliance/schemas";
import type { ReactNode } from "react";
import { useAction, useApiWrite } from "../../../shared/api/useApiWrite";
import DateTimeField from "../../../shared/forms/DateTimeField";
import FormField from "../../../shared/forms/FormField";
import FormScreen from "../../../shared/forms/FormScreen";
import TextField from "../../../shared/forms/TextField";
import { useFinishEditing } from "../../../shared/forms/useFinishEditing";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { useTranslate } from "../../../shared/i18n/translation";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import { confirmAction } from "../../../shared/ui/confirmAction";
import { generateId } from "../../../shared/utils/generateId";

interface CredentialFormProps {
  employee: EmployeeCompliance;
  /** Undefined adds a credential. */
  credential: Credential | undefined;
}

export default function CredentialForm({ employee, credential }: CredentialFormProps): ReactNode {
  const t = useTranslate();
  const sendWrite = useApiWrite();
  const finishEditing = useFinishEditing();
  const form = useSchemaForm({
    schema: credentialInputSchema,
    defaultValues: credential ?? { id: generateId(), employeeId: employee.id, name: "", expiresOn: "" },
    async onSubmit(body) {
      if (credential) await sendWrite(complianceRoutes.updateCredential, { params: { id: body.id }, body });
      else await sendWrite(complianceRoutes.createCredential, { body });
      finishEditing();
    }
  });
  const removal = useAction(async ({ id, name }: Credential) => {
    const isConfirmed = await confirmAction({
      title: t("compliance.removeTitle"),
      message: t("compliance.removeMessage", { credential: name, name: employee.name }),
      confirmLabel: t("common.remove")
    });
    if (!isConfirmed) return;
    await sendWrite(complianceRoutes.deleteCredential, { params: { id } });
    finishEditing(t("compliance.removed"));
  });

  return (
    <FormScreen
      form={form}
      title={t(credential ? "compliance.edit" : "compliance.add")}
      subtitle={employee.name}
    >
      <Card>
        <FormField
          form={form}
          name="name"
          component={TextField}
          label={t("compliance.name")}
          placeholder={t("compliance.namePlaceholder")}
        />
        <FormField
          form={form}
          name="expiresOn"
          component={DateTimeField}
          mode="date"
          label={t("compliance.expiresOn")}
          hint={t("compliance.expiresOnHint")}
        />
      </Card>
      {credential && (
        <Button
          variant="dangerSoft"
          label={t("compliance.remove")}
          isLoading={removal.isRunning}
          onPress={() => removal.run(credential)}
        />
      )}
    </FormScreen>
  );
}
