import { maxSectionCount, type SiteInstructions } from "@crewpost/core/instructions/schemas";
import type { ReactNode } from "react";
import { useFieldArray } from "react-hook-form";
import { useAction } from "../../../shared/api/useApiWrite";
import FormField from "../../../shared/forms/FormField";
import SubmitButton from "../../../shared/forms/SubmitButton";
import TextField from "../../../shared/forms/TextField";
import { useTranslate } from "../../../shared/i18n/translation";
import Screen from "../../../shared/layout/Screen";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import { confirmAction } from "../../../shared/ui/confirmAction";
import Notice from "../../../shared/ui/Notice";
import { createEmptySection, useInstructionsForm } from "../api/useInstructionsForm";
import SectionEditor from "./SectionEditor";

interface InstructionsEditorProps {
  instructions: SiteInstructions;
}

export default function InstructionsEditor({ instructions }: InstructionsEditorProps): ReactNode {
  const t = useTranslate();
  const { form, hasDraft, isOutdated, discardDraft } = useInstructionsForm(instructions);
  const { fields, append, move, remove } = useFieldArray({
    control: form.control,
    name: "sections",
    keyName: "key"
  });
  const discard = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("common.discardChanges.title"),
      message: t("instructions.editor.discardMessage"),
      confirmLabel: t("common.discardChanges.confirm")
    });
    if (isConfirmed) await discardDraft();
  });
  const noticeText = isOutdated
    ? t("instructions.editor.outdated", { name: instructions.latest?.publishedByName })
    : t("instructions.editor.draft");

  return (
    <Screen
      title={t("instructions.editor.title")}
      subtitle={instructions.jobName}
      footer={
        <>
          {(hasDraft || isOutdated) && (
            <Notice tone={isOutdated ? "warning" : "accent"} text={noticeText}>
              <Button
                variant="plain"
                size="small"
                label={t("common.discardChanges.confirm")}
                onPress={discard.run}
              />
            </Notice>
          )}
          <SubmitButton form={form} label={t("instructions.editor.publish")} />
        </>
      }
    >
      {fields.map(({ key, id }, index) => (
        <SectionEditor
          key={key}
          form={form}
          sectionId={id}
          index={index}
          isLast={index === fields.length - 1}
          onMove={(newIndex) => move(index, newIndex)}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < maxSectionCount && (
        <Button
          variant="soft"
          icon="add"
          label={t("instructions.editor.addSection")}
          onPress={() => append(createEmptySection())}
        />
      )}
      {instructions.latest && (
        <Card>
          <FormField
            form={form}
            name="changeNote"
            component={TextField}
            isOptional
            label={t("instructions.editor.changeNote")}
            hint={t("instructions.editor.changeNoteHint")}
          />
        </Card>
      )}
    </Screen>
  );
}
