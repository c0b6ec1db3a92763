import { type ReactNode, useState } from "react";
import DateTimeField from "../../../shared/forms/DateTimeField";
import FormField from "../../../shared/forms/FormField";
import { useTranslate } from "../../../shared/i18n/translation";
import Button from "../../../shared/ui/Button";
import type { EntryForm } from "../api/useEntryForm";

interface BreakFieldsProps {
  form: EntryForm["form"];
}

export default function BreakFields({ form }: BreakFieldsProps): ReactNode {
  const t = useTranslate();
  const [isExpanded, setIsExpanded] = useState(false);
  const fieldProps = { form, component: DateTimeField, mode: "time", isOptional: true } as const;
  return isExpanded ? (
    <>
      <FormField {...fieldProps} name="breakStartTime" label={t("hours.form.breakStart")} />
      <FormField
        {...fieldProps}
        name="breakEndTime"
        label={t("hours.form.breakEnd")}
        hint={t("hours.form.breakHint")}
      />
    </>
  ) : (
    <Button
      variant="soft"
      size="small"
      icon="coffee"
      className="self-start"
      label={t("hours.form.addBreak")}
      onPress={() => setIsExpanded(true)}
    />
  );
}
