import { roles } from "@crewpost/core/api/access";
import type { RouteResponse } from "@crewpost/core/api/route";
import { messageRoutes } from "@crewpost/core/messages/routes";
import { messageInputSchema, type MessageTarget } from "@crewpost/core/messages/schemas";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useApiWrite } from "../../../shared/api/useApiWrite";
import FormField from "../../../shared/forms/FormField";
import FormScreen from "../../../shared/forms/FormScreen";
import MultiSelectField from "../../../shared/forms/MultiSelectField";
import TextField from "../../../shared/forms/TextField";
import { useFinishEditing } from "../../../shared/forms/useFinishEditing";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Card from "../../../shared/ui/Card";
import { generateId } from "../../../shared/utils/generateId";
import { useJobOptions } from "../../jobs/api/useJobOptions";
import RecipientCountNotice from "./RecipientCountNotice";

const emptyTarget: MessageTarget = { jobIds: [], roles: [], membershipIds: [] };

interface MessageFormProps {
  contacts: RouteResponse<typeof messageRoutes.listMessageContacts>["items"];
}

export default function MessageForm({ contacts }: MessageFormProps): ReactNode {
  const t = useTranslate();
  const sendWrite = useApiWrite();
  const finishEditing = useFinishEditing();
  const { options: jobOptions } = useJobOptions();
  const form = useSchemaForm({
    schema: messageInputSchema,
    defaultValues: { id: generateId(), body: "", target: emptyTarget },
    async onSubmit(body) {
      const { recipientCount } = await sendWrite(messageRoutes.sendMessage, { body });
      finishEditing(t("messages.compose.sent", { count: recipientCount }));
    }
  });
  const target = { ...emptyTarget, ...useWatch({ control: form.control, name: "target" }) };

  return (
    <FormScreen form={form} title={t("messages.compose.title")} submitLabel={t("messages.compose.send")}>
      <Card title={t("messages.compose.to")}>
        <FormField
          form={form}
          name="target.jobIds"
          component={MultiSelectField}
          label={t("messages.compose.jobs")}
          options={jobOptions}
          placeholder={target.roles.length > 0 ? t("messages.compose.allJobs") : undefined}
        />
        <FormField
          form={form}
          name="target.roles"
          component={MultiSelectField}
          label={t("messages.compose.roles")}
          hint={t("messages.compose.rolesHint")}
          options={roles.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
          placeholder={target.jobIds.length > 0 ? t("messages.compose.crewRoles") : undefined}
        />
        <FormField
          form={form}
          name="target.membershipIds"
          component={MultiSelectField}
          label={t("messages.compose.people")}
          hint={t("messages.compose.peopleHint")}
          options={contacts.map(({ id, name, role, employeeNumber, customerName }) => ({
            value: id,
            label: name,
            description: joinDetails(
              t(`common.roles.${role}`),
              customerName,
              employeeNumber && `#${employeeNumber}`
            )
          }))}
        />
        <RecipientCountNotice target={target} />
      </Card>
      <Card>
        <FormField
          form={form}
          name="body"
          component={TextField}
          kind="multiline"
          label={t("messages.message")}
        />
      </Card>
    </FormScreen>
  );
}
