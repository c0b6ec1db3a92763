import { Directory, File, Paths } from "expo-file-system";
import { generateId } from "../utils/generateId";

const temporaryDirectoryName = "temporary";

/** The pickers leave a copy of whatever was picked in these. */
const pickerDirectoryNames = ["DocumentPicker", "ImagePicker"];

/** Each file gets a directory of its own, because the share sheet shows `fileName`. */
export function writeTemporaryFile(fileName: string, content: Uint8Array): File {
  const safeName = fileName.replace(/[^\p{L}\p{N} ._-]/gu, "_").slice(-80);
  const file = new File(Paths.cache, temporaryDirectoryName, generateId(), safeName);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

export async function deleteTemporaryFiles(): Promise<void> {
  for (const name of [temporaryDirectoryName, ...pickerDirectoryNames]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
