import { createStore, delMany, get, keys as getKeys, set } from "idb-keyval";
import type { DownloadedFile } from "../api/createApiClient";
import type { FileStore } from "./fileStore";

interface FileEntry extends DownloadedFile {
  savedAtMs: number;
}

export function createFileStore(name: string): FileStore {
  const store = createStore(`crewpost.${name}`, "files");
  const objectUrls = new Map<string, string>();
  const readFile = (key: string): Promise<FileEntry | undefined> => get(key, store);

  return {
    readFile,
    writeFile: (key, file) => set(key, { ...file, savedAtMs: Date.now() }, store),
    async getUri(key) {
      const entry = objectUrls.has(key) ? undefined : await readFile(key);
      if (entry && !objectUrls.has(key))
        objectUrls.set(key, URL.createObjectURL(new Blob([entry.content], { type: entry.contentType })));
      return objectUrls.get(key);
    },
    async listKeys(savedBeforeMs) {
      const keys = await getKeys<string>(store);
      if (savedBeforeMs === undefined) return keys;
      const olderKeys = [];
      for (const key of keys) {
        const entry = await readFile(key);
        if (entry && entry.savedAtMs < savedBeforeMs) olderKeys.push(key);
      }
      return olderKeys;
    },
    async deleteFiles(keys) {
      await delMany([...keys], store);
      for (const key of keys) {
        URL.revokeObjectURL(objectUrls.get(key) ?? "");
        objectUrls.delete(key);
      }
    }
  };
}
