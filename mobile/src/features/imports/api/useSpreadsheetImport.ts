import { HttpError } from "@crewpost/core/api/errors";
import { importRoutesByKind } from "@crewpost/core/imports/routes";
import { type ImportKind, type ImportResult, maxImportBytes } from "@crewpost/core/imports/schemas";
import { useState } from "react";
import { hasStatus } from "../../../shared/api/errors";
import { useAction, useApiWrite } from "../../../shared/api/useApiWrite";
import { pickDocuments, type PickedDocument } from "../../../shared/files/pickDocuments";
import { useServices } from "../../../shared/services";

/** Android and Windows give a CSV file any of the first four types. */
const mimeTypes = [
  "text/csv",
  "text/comma-separated-values",
  "text/plain",
  "application/vnd.ms-excel",
  "text/tab-separated-values",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
];

type ImportState =
  | { step: "choosing" }
  | { step: "unreadable"; fileName: string; errorCode: string }
  | { step: "previewing"; fileName: string; content: Uint8Array; result: ImportResult }
  | { step: "imported"; fileName: string; result: ImportResult };

export interface SpreadsheetImport {
  state: ImportState;
  isPreviewing: boolean;
  isImporting: boolean;
  chooseFile(): void;
  /** Sends the bytes that were previewed, even if the file has changed since. */
  confirmImport(): void;
  discardFile(): void;
}

export function useSpreadsheetImport(kind: ImportKind): SpreadsheetImport {
  const { apiClient } = useServices();
  const sendWrite = useApiWrite();
  const [state, setState] = useState<ImportState>({ step: "choosing" });
  const route = importRoutesByKind[kind];

  const preview = useAction(async ({ name: fileName, readContent }: PickedDocument) => {
    try {
      const content = await readContent(maxImportBytes);
      const result = await apiClient.request(route, { query: { dryRun: true }, body: content });
      setState({ step: "previewing", fileName, content, result });
    } catch (error) {
      if (!(error instanceof HttpError) || !hasStatus(error, 400, 413)) throw error;
      setState({
        step: "unreadable",
        fileName,
        errorCode: error.status === 413 ? "import_file_too_large" : error.code
      });
    }
  });

  const picker = useAction(async () => {
    const [document] = await pickDocuments({ mimeTypes });
    if (document) preview.run(document);
  });

  const commit = useAction(async () => {
    if (state.step !== "previewing") return;
    const { fileName, content } = state;
    try {
      setState({ step: "imported", fileName, result: await sendWrite(route, { query: {}, body: content }) });
    } catch (error) {
      // Stored records have changed since the preview, and a new one shows the errors.
      if (hasStatus(error, 400))
        preview.run({ name: fileName, readContent: async () => new Uint8Array(content) });
      throw error;
    }
  });

  return {
    state,
    isPreviewing: preview.isRunning,
    isImporting: commit.isRunning,
    chooseFile: picker.run,
    confirmImport: commit.run,
    discardFile: () => setState({ step: "choosing" })
  };
}
