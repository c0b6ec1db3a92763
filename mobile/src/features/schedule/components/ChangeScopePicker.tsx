import { type ChangeScope, changeScopeSchema } from "@crewpost/core/schedule/schemas";
import type { ReactNode } from "react";
import PillField from "../../../shared/forms/PillField";
import { useTranslate } from "../../../shared/i18n/translation";
import Card from "../../../shared/ui/Card";

interface ChangeScopePickerProps {
  scope: ChangeScope;
  onChange(scope: ChangeScope): void;
}

export default function ChangeScopePicker({ scope, onChange }: ChangeScopePickerProps): ReactNode {
  const t = useTranslate();
  return (
    <Card>
      <PillField
        label={t("schedule.form.scope")}
        hint={scope === "following" ? t("schedule.form.followingHint") : undefined}
        options={changeScopeSchema.options.map((value) => ({
          value,
          label: t(`schedule.form.scopes.${value}`)
        }))}
        value={scope}
        onChange={onChange}
      />
    </Card>
  );
}
