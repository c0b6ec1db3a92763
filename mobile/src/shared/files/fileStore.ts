import type { DownloadedFile } from "../api/createApiClient";

/** JPEG, PNG and PDF files on this device. A key holds no dot or slash. */
export interface FileStore {
  writeFile(key: string, file: DownloadedFile): Promise<void>;
  readFile(key: string): Promise<DownloadedFile | undefined>;
  /** A URI for `Image`. It is valid until the file is deleted or the app restarts, so never store it. */
  getUri(key: string): Promise<string | undefined>;
  /** `savedBeforeMs` selects the files written before that epoch time. */
  listKeys(savedBeforeMs?: number): Promise<string[]>;
  deleteFiles(keys: readonly string[]): Promise<void>;
}

export interface FileStores {
  /** Files made on this phone whose record the server has not acknowledged. They survive sign-out. */
  unsent: FileStore;
  /** Downloads that must be readable without a connection. */
  pinned: FileStore;
  /** Images that were viewed or sent lately. The system may delete them at any time. */
  recent: FileStore;
}

export function getPinnedKey(orgId: string, fileId: string): string {
  return `${orgId}_${fileId}`;
}

export async function clearFileStore(store: FileStore, savedBeforeMs?: number): Promise<void> {
  await store.deleteFiles(await store.listKeys(savedBeforeMs));
}
