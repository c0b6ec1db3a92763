import { Directory, File, Paths } from "expo-file-system";
import type { FileStore } from "./fileStore";

const extensionsByContentType: Record<string, string> = {
  "image/jpeg": ".jpg",
  "image/png": ".png",
  "application/pdf": ".pdf"
};

/** iOS changes absolute paths when the app is updated, so files are found by their name in the directory. */
export function createFileStore(name: string, location: "document" | "cache"): FileStore {
  const directory = new Directory(Paths[location], name);

  function findFile(key: string): { file: File; contentType: string } | undefined {
    return Object.entries(extensionsByContentType)
      .map(([contentType, extension]) => ({ contentType, file: new File(directory, key + extension) }))
      .find(({ file }) => file.exists);
  }

  return {
    async writeFile(key, { content, contentType }) {
      directory.create({ intermediates: true, idempotent: true });
      // A crash or a full disk must not leave half a file under the key.
      const partialFile = new File(directory, "partial");
      partialFile.create({ overwrite: true });
      partialFile.write(content);
      partialFile.moveSync(new File(directory, key + extensionsByContentType[contentType]), {
        overwrite: true
      });
    },
    async readFile(key) {
      const entry = findFile(key);
      return entry && { contentType: entry.contentType, content: await entry.file.bytes() };
    },
    getUri: async (key) => findFile(key)?.file.uri,
    async listKeys(savedBeforeMs = Infinity) {
      return (directory.exists ? directory.list() : [])
        .filter((entry) => entry instanceof File && (entry.lastModified ?? 0) < savedBeforeMs)
        .map((file) => Paths.parse(file.name).name);
    },
    async deleteFiles(keys) {
      for (const key of keys) findFile(key)?.file.delete();
    }
  };
}
