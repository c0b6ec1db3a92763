import type { ReactNode } from "react";
import { View } from "react-native";
import PhotoField from "../../../shared/files/PhotoField";
import FormField from "../../../shared/forms/FormField";
import TextField from "../../../shared/forms/TextField";
import { useTranslate } from "../../../shared/i18n/translation";
import Card from "../../../shared/ui/Card";
import { confirmAction } from "../../../shared/ui/confirmAction";
import IconButton from "../../../shared/ui/IconButton";
import type { InstructionsForm } from "../api/useInstructionsForm";
import AttachmentField from "./AttachmentField";

interface SectionEditorProps {
  form: InstructionsForm;
  sectionId: string;
  index: number;
  isLast: boolean;
  onMove(newIndex: number): void;
  onRemove(): void;
}

export default function SectionEditor({
  form,
  sectionId,
  index,
  isLast,
  onMove,
  onRemove
}: SectionEditorProps): ReactNode {
  const t = useTranslate();

  async function removeSection(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("instructions.editor.removeQuestion"),
      message: t("instructions.editor.removeMessage"),
      confirmLabel: t("common.remove")
    });
    if (isConfirmed) onRemove();
  }

  return (
    <Card
      title={t("instructions.editor.section", { position: index + 1 })}
      accessory={
        <View className="flex-row gap-1.5">
          <IconButton
            icon="arrow-upward"
            tone="neutral"
            label={t("instructions.editor.moveUp")}
            isDisabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            icon="arrow-downward"
            tone="neutral"
            label={t("instructions.editor.moveDown")}
            isDisabled={isLast}
            onPress={() => onMove(index + 1)}
          />
          <IconButton
            icon="delete-outline"
            tone="danger"
            label={t("instructions.editor.removeSection")}
            onPress={removeSection}
          />
        </View>
      }
    >
      <FormField
        form={form}
        name={`sections.${index}.title`}
        component={TextField}
        label={t("instructions.editor.sectionTitle")}
        placeholder={t("instructions.editor.titleExample")}
      />
      <FormField
        form={form}
        name={`sections.${index}.body`}
        component={TextField}
        kind="multiline"
        isTall
        label={t("instructions.editor.sectionBody")}
      />
      <FormField
        form={form}
        name={`sections.${index}.photoIds`}
        component={PhotoField}
        isOptional
        label={t("instructions.editor.photos")}
        recoveryKey={`instructions.${sectionId}`}
      />
      <FormField
        form={form}
        name={`sections.${index}.attachments`}
        component={AttachmentField}
        isOptional
        label={t("instructions.editor.pdfs")}
        hint={t("instructions.editor.pdfHint")}
      />
    </Card>
  );
}
