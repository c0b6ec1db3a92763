import { shareAsync } from "expo-sharing";
import type { DownloadedFile } from "../api/createApiClient";
import { writeTemporaryFile } from "./temporaryFiles";

/** Opens the share sheet. The file stays until sign-out, because the receiving app may read it after the sheet closes. */
export async function shareFile({ content, contentType }: DownloadedFile, fileName: string): Promise<void> {
  const [mimeType] = contentType.split(";");
  await shareAsync(writeTemporaryFile(fileName, content).uri, { mimeType });
}
