import { declineReasonSchema, type WorkRequest } from "@crewpost/core/requests/schemas";
import type { ReactNode } from "react";
import { z } from "zod";
import FormField from "../../../shared/forms/FormField";
import FormScreen from "../../../shared/forms/FormScreen";
import TextField from "../../../shared/forms/TextField";
import { useFinishEditing } from "../../../shared/forms/useFinishEditing";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { useTranslate } from "../../../shared/i18n/translation";
import Card from "../../../shared/ui/Card";
import Text from "../../../shared/ui/Text";
import { useChangeRequestStatus } from "../api/useChangeRequestStatus";

const declineSchema = z.object({ reason: declineReasonSchema });

interface DeclineFormProps {
  request: WorkRequest;
}

export default function DeclineForm({ request }: DeclineFormProps): ReactNode {
  const t = useTranslate();
  const changeRequestStatus = useChangeRequestStatus();
  const finishEditing = useFinishEditing();
  const form = useSchemaForm({
    schema: declineSchema,
    defaultValues: { reason: "" },
    async onSubmit({ reason }) {
      await changeRequestStatus(request, "declined", reason);
      finishEditing();
    }
  });
  const title = t("requests.decline.title");
  return (
    <FormScreen form={form} title={title} subtitle={request.jobName} submitLabel={title}>
      <Card>
        <Text color="muted">{request.description}</Text>
        <FormField
          form={form}
          name="reason"
          component={TextField}
          kind="multiline"
          autoFocus
          label={t("requests.decline.reason")}
          hint={t("requests.decline.reasonHint")}
        />
      </Card>
    </FormScreen>
  );
}
