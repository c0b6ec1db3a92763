import { HttpError } from "@crewpost/core/api/errors";
import { fileRoutes } from "@crewpost/core/files/routes";
import { hasStatus } from "../api/errors";
import { useServices } from "../services";
import type { PickedDocument } from "./pickDocuments";

/** Returns a function that uploads a picked file where only a PDF will do, and words each refusal accordingly. */
export function useUploadPdf(): (fileId: string, document: PickedDocument) => Promise<void> {
  const { apiClient } = useServices();
  return async (fileId, { name, readContent }) => {
    try {
      const input = { params: { id: fileId }, body: await readContent() };
      if ((await apiClient.request(fileRoutes.uploadFile, input)).contentType === "application/pdf") return;
    } catch (error) {
      if (hasStatus(error, 413)) throw new HttpError(413, "pdf_too_large", (error as HttpError).message);
      if (!hasStatus(error, 400)) throw error;
    }
    throw new HttpError(400, "invalid_pdf", `file "${name}" is not a complete PDF`);
  };
}
