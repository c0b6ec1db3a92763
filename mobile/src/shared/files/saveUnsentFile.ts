import type { DownloadedFile } from "../api/createApiClient";
import { StorageError } from "../api/errors";
import { generateId } from "../utils/generateId";
import type { FileStores } from "./fileStore";

/** Returns the id under which a draft or a write's body refers to the file. */
export async function saveUnsentFile({ unsent }: FileStores, file: DownloadedFile): Promise<string> {
  const id = generateId();
  try {
    await unsent.writeFile(id, file);
  } catch (cause) {
    throw new StorageError(`file ${id} of ${file.content.length} bytes could not be stored`, { cause });
  }
  return id;
}
