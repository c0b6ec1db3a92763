import { lineAmountsSchema, maxItemCounts, type TicketContent } from "@crewpost/core/tickets/schemas";
import { calculateTicketTotal } from "@crewpost/core/tickets/totals";
import type { PropsWithChildren, ReactNode } from "react";
import { useFieldArray, useFormContext, useWatch } from "react-hook-form";
import { View } from "react-native";
import FormField from "../../../shared/forms/FormField";
import TextField from "../../../shared/forms/TextField";
import { useTranslate } from "../../../shared/i18n/translation";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import { generateId } from "../../../shared/utils/generateId";
import RemovableField from "./RemovableField";
import TotalRow from "./TotalRow";

/** The lines of the enclosing form, with a running total. `children` appear above them. */
export default function ChargeFields({ children }: PropsWithChildren): ReactNode {
  const t = useTranslate();
  const form = useFormContext<TicketContent>();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "lines" });
  const [billable, lines] = useWatch({ control: form.control, name: ["billable", "lines"] });
  const validAmounts = lines.flatMap((line) => lineAmountsSchema.safeParse(line).data ?? []);
  return (
    <Card title={t("tickets.charges")}>
      {children}
      {fields.map(({ id }, index) => {
        const label = t("tickets.line", { number: index + 1 });
        return (
          <View key={id} role="group" aria-label={label} className="gap-3 border-t border-hairline pt-3">
            <FormField
              form={form}
              name={`lines.${index}.desc`}
              component={RemovableField}
              label={label}
              placeholder={t("tickets.linePlaceholder")}
              removeLabel={t("tickets.removeLine", { number: index + 1 })}
              onRemove={() => remove(index)}
            />
            <View className="flex-row gap-2">
              {(["qty", "rate"] as const).map((name) => (
                <View key={name} className="flex-1">
                  <FormField
                    form={form}
                    name={`lines.${index}.${name}`}
                    component={TextField}
                    kind="decimal"
                    label={t(`tickets.${name}`)}
                  />
                </View>
              ))}
            </View>
          </View>
        );
      })}
      {billable && (
        <Button
          variant="soft"
          size="small"
          icon="add"
          label={t("tickets.addLine")}
          isDisabled={fields.length >= maxItemCounts.lines}
          onPress={() => append({ id: generateId(), desc: "", qty: "1", rate: "" })}
        />
      )}
      {fields.length > 0 && <TotalRow total={calculateTicketTotal(validAmounts)} />}
    </Card>
  );
}
