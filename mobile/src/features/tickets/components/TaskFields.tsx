import { maxItemCounts, type TicketContent } from "@crewpost/core/tickets/schemas";
import type { ReactNode } from "react";
import { useFieldArray, useFormContext } from "react-hook-form";
import FormField from "../../../shared/forms/FormField";
import { useTranslate } from "../../../shared/i18n/translation";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import { generateId } from "../../../shared/utils/generateId";
import RemovableField from "./RemovableField";

export default function TaskFields(): ReactNode {
  const t = useTranslate();
  const form = useFormContext<TicketContent>();
  const tasks = useFieldArray({ control: form.control, name: "tasks" });
  return (
    <Card title={t("tickets.tasks")}>
      {tasks.fields.map(({ id }, index) => (
        <FormField
          key={id}
          form={form}
          name={`tasks.${index}.text`}
          component={RemovableField}
          label={t("tickets.task", { number: index + 1 })}
          removeLabel={t("tickets.removeTask", { number: index + 1 })}
          onRemove={() => tasks.remove(index)}
        />
      ))}
      <Button
        variant="soft"
        size="small"
        icon="add"
        label={t("tickets.addTask")}
        isDisabled={tasks.fields.length >= maxItemCounts.tasks}
        onPress={() => tasks.append({ id: generateId(), text: "", done: false })}
      />
    </Card>
  );
}
