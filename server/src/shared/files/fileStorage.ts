import { createNotFoundError } from "@crewpost/core/api/errors";
import type { FileResponse } from "@crewpost/core/api/route";
import { sql } from "kysely";
import type { Db } from "../database/database";
import { isAnyOf } from "../database/expressions";

const downloadChunkBytes = 512 * 1024;

/** A download holds one chunk in memory, and no connection while the client reads. */
async function* readChunks(db: Db, fileId: string, byteCount: number): AsyncIterable<Buffer> {
  for (let offset = 0; offset < byteCount; offset += downloadChunkBytes) {
    const { chunk } = await db
      .selectFrom("files")
      .select(sql<Buffer>`substr(content, ${offset + 1}, ${downloadChunkBytes})`.as("chunk"))
      .where("id", "=", fileId)
      .executeTakeFirstOrThrow(() => createNotFoundError("file", fileId));
    yield chunk;
  }
}

/** The caller has already authorized the read. */
export async function openFile(db: Db, fileId: string, fileName: string): Promise<FileResponse> {
  const { contentType, byteCount } = await db
    .selectFrom("files")
    .select(["contentType", "byteCount"])
    .where("id", "=", fileId)
    .executeTakeFirstOrThrow(() => createNotFoundError("file", fileId));
  return { fileName, contentType, content: readChunks(db, fileId, byteCount) };
}

/** Maps the ids of images to their JPEG bytes. The caller has already authorized the read. */
export async function readImages(
  db: Db,
  fileIds: readonly string[],
  size: "content" | "thumbnail"
): Promise<Map<string, Buffer>> {
  const images = await db
    .selectFrom("files")
    .select(["id", sql.ref<Buffer>(size).as("jpeg")])
    .where(isAnyOf("id", fileIds))
    .where("contentType", "=", "image/jpeg")
    .execute();
  return new Map(images.map(({ id, jpeg }) => [id, jpeg]));
}

export async function deleteFiles(db: Db, fileIds: readonly string[]): Promise<void> {
  await db.deleteFrom("files").where(isAnyOf("id", fileIds)).execute();
}
