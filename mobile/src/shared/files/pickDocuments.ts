import { HttpError } from "@crewpost/core/api/errors";
import { maxFileBytes } from "@crewpost/core/files/schemas";
import { getDocumentAsync } from "expo-document-picker";
import { readPickedFile } from "./readPickedFile";

export interface PickedDocument {
  name: string;
  /** Rejects as the server would, without reading the file, if it is larger than `maxBytes`. */
  readContent(maxBytes?: number): Promise<Uint8Array<ArrayBuffer>>;
}

interface DocumentPickerOptions {
  mimeTypes: string[];
  allowsMultiple?: boolean;
}

/** Resolves with no documents if the user cancels. */
export async function pickDocuments({
  mimeTypes,
  allowsMultiple
}: DocumentPickerOptions): Promise<PickedDocument[]> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, multiple: allowsMultiple, base64: false });
  return (assets ?? []).map(({ name, uri, size = 0 }) => ({
    name,
    async readContent(maxBytes = maxFileBytes) {
      if (size <= maxBytes) return readPickedFile(uri);
      throw new HttpError(
        413,
        "body_too_large",
        `file of ${size} bytes exceeds the limit of ${maxBytes} bytes`
      );
    }
  }));
}
