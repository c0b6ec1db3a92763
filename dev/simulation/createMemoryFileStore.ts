import type { DownloadedFile } from "@crewpost/mobile/src/shared/api/createApiClient";
import type { FileStore } from "@crewpost/mobile/src/shared/files/fileStore";

export function createMemoryFileStore(): FileStore {
  const files = new Map<string, DownloadedFile & { savedAtMs: number }>();
  return {
    writeFile: async (key, file) => void files.set(key, { ...file, savedAtMs: Date.now() }),
    readFile: async (key) => files.get(key),
    getUri: async (key) => (files.has(key) ? `memory:${key}` : undefined),
    listKeys: async (savedBeforeMs = Infinity) =>
      [...files].flatMap(([key, { savedAtMs }]) => (savedAtMs < savedBeforeMs ? [key] : [])),
    deleteFiles: async (keys) => keys.forEach((key) => files.delete(key))
  };
}
