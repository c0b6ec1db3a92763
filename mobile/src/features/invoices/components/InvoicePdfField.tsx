import { type ReactNode, useState } from "react";
import { describeError } from "../../../shared/api/errors";
import { useAction } from "../../../shared/api/useApiWrite";
import { pickDocuments } from "../../../shared/files/pickDocuments";
import { useUploadPdf } from "../../../shared/files/useUploadPdf";
import FieldFrame, { type FieldProps } from "../../../shared/forms/FieldFrame";
import { useTranslate } from "../../../shared/i18n/translation";
import Button from "../../../shared/ui/Button";
import { generateId } from "../../../shared/utils/generateId";

/** Uploads the PDF as it is picked, so that a wrong file is reported at once. The value is the file's id. */
export default function InvoicePdfField({ onChange, error, ...frameProps }: FieldProps<string>): ReactNode {
  const t = useTranslate();
  const [outcome, setOutcome] = useState<{ fileName?: string; errorText?: string }>({});
  const uploadPdf = useUploadPdf();
  const picker = useAction(async () => {
    const [document] = await pickDocuments({ mimeTypes: ["application/pdf"] });
    if (!document) return;
    const fileId = generateId();
    // The form must not be saved with the file that is being replaced.
    onChange("");
    try {
      await uploadPdf(fileId, document);
      setOutcome({ fileName: document.name });
      onChange(fileId);
    } catch (uploadError) {
      setOutcome({ errorText: describeError(uploadError) });
    }
  });
  return (
    <FieldFrame {...frameProps} error={outcome.errorText ?? error}>
      <Button
        variant="soft"
        icon={outcome.fileName ? "picture-as-pdf" : "attach-file"}
        label={outcome.fileName ?? t("invoices.choosePdf")}
        isLoading={picker.isRunning}
        onPress={picker.run}
      />
    </FieldFrame>
  );
}
