import { type InstructionAttachment, maxAttachmentsPerSection } from "@crewpost/core/instructions/schemas";
import type { ReactNode } from "react";
import { useAction } from "../../../shared/api/useApiWrite";
import { pickDocuments } from "../../../shared/files/pickDocuments";
import { useUploadPdf } from "../../../shared/files/useUploadPdf";
import FieldFrame, { type FieldProps } from "../../../shared/forms/FieldFrame";
import { useTranslate } from "../../../shared/i18n/translation";
import Button from "../../../shared/ui/Button";
import IconButton from "../../../shared/ui/IconButton";
import ListRow from "../../../shared/ui/ListRow";
import { generateId } from "../../../shared/utils/generateId";
import { useLatestRef } from "../../../shared/utils/useLatestRef";

const maxNameLength = 200;

/** Uploads each PDF as it is picked, so that a damaged one is reported at once. */
export default function AttachmentField({
  value,
  onChange,
  ...frameProps
}: FieldProps<InstructionAttachment[]>): ReactNode {
  const t = useTranslate();
  const uploadPdf = useUploadPdf();
  const attachments = value ?? [];
  // The section can move or change during an upload.
  const appendRef = useLatestRef((attachment: InstructionAttachment) =>
    onChange([...attachments, attachment])
  );
  const addPdfs = useAction(async () => {
    const pdfs = await pickDocuments({ mimeTypes: ["application/pdf"], allowsMultiple: true });
    for (const pdf of pdfs) {
      const fileId = generateId();
      await uploadPdf(fileId, pdf);
      appendRef.current?.({ fileId, name: pdf.name.replace(/(\S)\.pdf$/i, "$1").slice(0, maxNameLength) });
    }
  });
  return (
    <FieldFrame {...frameProps}>
      {attachments.map(({ fileId, name }) => (
        <ListRow
          key={fileId}
          isPlain
          icon="picture-as-pdf"
          title={name}
          accessory={
            <IconButton
              icon="close"
              tone="neutral"
              label={t("instructions.editor.removePdf", { name })}
              onPress={() => onChange(attachments.filter((attachment) => attachment.fileId !== fileId))}
            />
          }
        />
      ))}
      {attachments.length < maxAttachmentsPerSection && (
        <Button
          variant="soft"
          size="small"
          icon="attach-file"
          label={t("instructions.editor.addPdf")}
          isLoading={addPdfs.isRunning}
          onPress={addPdfs.run}
        />
      )}
    </FieldFrame>
  );
}
