import { fileRoutes } from "@crewpost/core/files/routes";
import { type InstructionAttachment, maxAttachmentsPerSection } from "@crewpost/core/instructions/schemas";
import type { ReactNode } from "react";
import { useAction, useApiWrite } from "../../../shared/api/useApiWrite";
import { pickDocuments } from "../../../shared/files/pickDocuments";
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
  const sendWrite = useApiWrite();
  const attachments = value ?? [];
  // The section can move or change during an upload.
  const appendRef = useLatestRef((attachment: InstructionAttachment) =>
    onChange([...attachments, attachment])
  );
  const addPdfs = useAction(async () => {
    for (const { name, readContent } of await pickDocuments({
      mimeTypes: ["application/pdf"],
      allowsMultiple: true
    })) {
      const fileId = generateId();
      await sendWrite(fileRoutes.uploadFile, { params: { id: fileId }, body: await readContent() });
      appendRef.current?.({ fileId, name: name.replace(/(\S)\.pdf$/i, "$1").slice(0, maxNameLength) });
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
