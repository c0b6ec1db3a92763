import { HttpError } from "@crewpost/core/api/errors";
import { getRouteId } from "@crewpost/core/api/route";
import { fileRoutes } from "@crewpost/core/files/routes";
import type { QueuedWrite, WriteDefinition } from "../offline/queuedWrite";
import type { FileStore } from "./fileStore";

export function isUpload(write: QueuedWrite): boolean {
  return write.routeId === getRouteId(fileRoutes.uploadFile);
}

/** A lost file is reported as a refusal, so that the user can send the record without it. */
export async function readUnsentFile(unsentFiles: FileStore, fileId: string): Promise<Uint8Array> {
  const file = await unsentFiles.readFile(fileId);
  if (!file) throw new HttpError(410, "file_missing", `file ${fileId} is no longer on this device`);
  return file.content;
}

/** An upload's write has the file's id and no body: each attempt reads the bytes from `unsentFiles`. */
export function createUploadWrite(unsentFiles: FileStore): WriteDefinition {
  return {
    route: fileRoutes.uploadFile,
    lane: "files",
    // One key for all uploads: without a connection only the first is retried, not each of a hundred.
    getOrderKey: () => "files",
    continuesAfterRefusal: true,
    // A placeholder conflicts with its photo if the server stored that before the phone lost it.
    settledErrorCodes: ["id_conflict"],
    buildBody: ({ id }) => readUnsentFile(unsentFiles, id),
    describeWrite: (_write, t) => ({ title: t("files.photo"), lines: [] })
  };
}
