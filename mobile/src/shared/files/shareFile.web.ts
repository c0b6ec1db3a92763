import type { DownloadedFile } from "../api/createApiClient";

/** The browser reads the URL only after the user has answered its download prompt. */
const objectUrlLifetimeMs = 60_000;

export async function shareFile({ content, contentType }: DownloadedFile, fileName: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: contentType }));
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), objectUrlLifetimeMs);
}
