import { randomUUID } from "node:crypto";
import { createNotFoundError } from "@crewpost/core/api/errors";
import type { FileResponse } from "@crewpost/core/api/route";
import { type Insertable, sql } from "kysely";
import { hashSha256 } from "../authorization/secrets";
import type { Db } from "../database/database";
import { isAnyOf } from "../database/expressions";
import type { Files } from "../database/schema.generated";
import type { MemberContext } from "../http/bindRoute";
import { assertCompletePdf } from "./fileFormats";
import type { FileOwner } from "./fileOwners";

const downloadChunkBytes = 512 * 1024;

export function buildUploadColumns(
  { member, now }: MemberContext,
  upload: Uint8Array
): Pick<Insertable<Files>, "orgId" | "uploadedBy" | "uploadedAt" | "uploadHash"> {
  return { orgId: member.orgId, uploadedBy: member.id, uploadedAt: now, uploadHash: hashSha256(upload) };
}

/** Stores a PDF that arrived as the body of its record's own route. Returns the file's id. */
export async function storePdf(
  context: MemberContext,
  owner: FileOwner,
  content: Uint8Array
): Promise<string> {
  assertCompletePdf(content);
  const id = randomUUID();
  await context.db
    .insertInto("files")
    .values({
      ...buildUploadColumns(context, content),
      id,
      ownerType: owner.type,
      ownerId: owner.id,
      contentType: "application/pdf",
      content: sql`${content}`
    })
    .execute();
  return id;
}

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
