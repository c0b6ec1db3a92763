import type { TicketContent } from "@crewpost/core/tickets/schemas";
import type { PropsWithChildren, ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import PhotoField from "../../../shared/files/PhotoField";
import FormField from "../../../shared/forms/FormField";
import TextField from "../../../shared/forms/TextField";
import { useTranslate } from "../../../shared/i18n/translation";
import Card from "../../../shared/ui/Card";
import TaskFields from "./TaskFields";

interface DetailFieldsProps extends PropsWithChildren {
  draftId: string;
}

/** The title, notes, photos and tasks of the enclosing form. `children` appear above the title. */
export default function DetailFields({ draftId, children }: DetailFieldsProps): ReactNode {
  const t = useTranslate();
  const form = useFormContext<TicketContent>();
  return (
    <>
      <Card>
        {children}
        <FormField
          form={form}
          name="title"
          component={TextField}
          label={t("tickets.title")}
          placeholder={t("tickets.titlePlaceholder")}
        />
        <FormField
          form={form}
          name="notes"
          component={TextField}
          kind="multiline"
          isOptional
          label={t("tickets.notes")}
          hint={t("tickets.notesHint")}
        />
        <FormField
          form={form}
          name="photos"
          component={PhotoField}
          isOptional
          label={t("tickets.photos")}
          recoveryKey={draftId}
        />
      </Card>
      <TaskFields />
    </>
  );
}
