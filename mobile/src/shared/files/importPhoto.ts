import { HttpError } from "@crewpost/core/api/errors";
import { compressPhoto } from "./compressPhoto";
import type { FileStores } from "./fileStore";
import { saveUnsentFile } from "./saveUnsentFile";

const jpegQuality = 0.8;

/** Compresses a picked picture into the unsent files, and returns its id. */
export async function importPhoto(fileStores: FileStores, uri: string): Promise<string> {
  const content = await compressPhoto(uri, jpegQuality).catch((cause: unknown) => {
    throw new HttpError(400, "invalid_image", `the picked image cannot be decoded: ${cause}`);
  });
  return saveUnsentFile(fileStores, { content, contentType: "image/jpeg" });
}
