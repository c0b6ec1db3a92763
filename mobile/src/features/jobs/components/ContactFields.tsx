import { maxContactsPerJob } from "@crewpost/core/jobs/schemas";
import type { ReactNode } from "react";
import { useFieldArray } from "react-hook-form";
import { View } from "react-native";
import CheckboxField from "../../../shared/forms/CheckboxField";
import FormField from "../../../shared/forms/FormField";
import TextField from "../../../shared/forms/TextField";
import { useTranslate } from "../../../shared/i18n/translation";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import IconButton from "../../../shared/ui/IconButton";
import Text from "../../../shared/ui/Text";
import type { JobFormState } from "../api/useJobForm";

const blankContact = { name: "", title: "", phone: "", extension: "", email: "", staffOnly: false };

interface ContactFieldsProps {
  form: JobFormState;
}

export default function ContactFields({ form }: ContactFieldsProps): ReactNode {
  const t = useTranslate();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "contacts" });
  return (
    <Card title={t("jobs.contacts.title")} subtitle={t("jobs.contacts.hint")}>
      {fields.map(({ id }, index) => (
        <View key={id} className="gap-3 border-t border-hairline pt-3">
          <View className="flex-row items-center justify-between">
            <Text variant="strong" color="accent-strong">
              {t("jobs.contacts.heading", { number: index + 1 })}
            </Text>
            <IconButton
              icon="delete-outline"
              tone="neutral"
              label={t("jobs.contacts.remove", { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </View>
          <FormField
            form={form}
            name={`contacts.${index}.name`}
            component={TextField}
            kind="name"
            label={t("jobs.contacts.name")}
          />
          <FormField
            form={form}
            name={`contacts.${index}.title`}
            component={TextField}
            isOptional
            label={t("jobs.contacts.role")}
            placeholder={t("jobs.contacts.rolePlaceholder")}
          />
          <View className="flex-row gap-2">
            <View className="flex-1">
              <FormField
                form={form}
                name={`contacts.${index}.phone`}
                component={TextField}
                kind="phone"
                label={t("jobs.contacts.phone")}
              />
            </View>
            <View className="w-20">
              <FormField
                form={form}
                name={`contacts.${index}.extension`}
                component={TextField}
                kind="integer"
                label={t("jobs.contacts.extension")}
              />
            </View>
          </View>
          <FormField
            form={form}
            name={`contacts.${index}.email`}
            component={TextField}
            kind="email"
            label={t("jobs.contacts.email")}
          />
          <FormField
            form={form}
            name={`contacts.${index}.staffOnly`}
            component={CheckboxField}
            label={t("jobs.contacts.staffOnly")}
          />
        </View>
      ))}
      {fields.length < maxContactsPerJob && (
        <Button
          size="small"
          variant="soft"
          icon="add"
          label={t("jobs.contacts.add")}
          onPress={() => append(blankContact)}
        />
      )}
    </Card>
  );
}
