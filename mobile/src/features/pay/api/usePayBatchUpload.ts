import { HttpError } from "@crewpost/core/api/errors";
import { payRoutes } from "@crewpost/core/pay/routes";
import type { PayPeriod } from "@crewpost/core/pay/schemas";
import { useState } from "react";
import { describeError, isApiUnreachable } from "../../../shared/api/errors";
import { refetchAfterWrite } from "../../../shared/api/queryKeys";
import type { PickedDocument } from "../../../shared/files/pickDocuments";
import { useUploadPdf } from "../../../shared/files/useUploadPdf";
import { useServices } from "../../../shared/services";

export interface PayFile extends PickedDocument {
  /** The id of both the file and its document. It is fixed at picking, so that sending again creates nothing twice. */
  id: string;
  employeeId: string | null;
  errorText?: string;
}

interface PayBatchUpload {
  /** From 0 to 1 during an upload, and otherwise null. */
  progress: number | null;
  /** Resolves with the files that were not stored: those refused, and all from a lost connection on. */
  uploadBatch(period: PayPeriod, files: readonly PayFile[]): Promise<PayFile[]>;
}

export function usePayBatchUpload(): PayBatchUpload {
  const { apiClient, queryClient } = useServices();
  const uploadPdf = useUploadPdf();
  const [progress, setProgress] = useState<number | null>(null);

  async function storeDocument(period: PayPeriod, file: PayFile): Promise<void> {
    const { id, employeeId, name: fileName } = file;
    await uploadPdf(id, file);
    const body = { ...period, id, fileId: id, fileName, employeeId: employeeId ?? "" };
    await apiClient.request(payRoutes.createPayDocument, { body });
  }

  return {
    progress,
    async uploadBatch(period, files) {
      const pendingFiles = [...files];
      const failedFiles: PayFile[] = [];
      for (let file = pendingFiles.shift(); file; file = pendingFiles.shift()) {
        setProgress(files.indexOf(file) / files.length);
        try {
          await storeDocument(period, file);
        } catch (error) {
          if (error instanceof HttpError && error.code === "pay_document_exists") continue;
          failedFiles.push({ ...file, errorText: describeError(error) });
          if (isApiUnreachable(error)) break;
        }
      }
      setProgress(null);
      void refetchAfterWrite(queryClient, payRoutes.createPayDocument);
      return [...failedFiles, ...pendingFiles];
    }
  };
}
