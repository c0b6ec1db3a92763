import { createNotFoundError, HttpError } from "@crewpost/core/api/errors";
import type { StoredFile } from "@crewpost/core/files/schemas";
import { hashSha256 } from "../../shared/authorization/secrets";
import { encodeImage } from "../../shared/files/encodeImage";
import { assertCompletePdf, hasImageHeader, hasPdfHeader } from "../../shared/files/fileFormats";
import type { MemberContext } from "../../shared/http/bindRoute";
import { createIdConflictError } from "../../shared/http/idempotency";
import { assertWithinUploadQuota, consumeUploadRateLimit } from "./uploadLimits";

async function encodeUpload(
  upload: Uint8Array
): Promise<Pick<StoredFile, "contentType"> & { content: Buffer; thumbnail?: Buffer }> {
  if (hasImageHeader(upload)) return { contentType: "image/jpeg", ...(await encodeImage(upload)) };
  if (!hasPdfHeader(upload))
    throw new HttpError(400, "unsupported_file", "the body is not a JPEG, PNG or PDF");
  assertCompletePdf(upload);
  const content = Buffer.from(upload.buffer, upload.byteOffset, upload.byteLength);
  return { contentType: "application/pdf", content };
}

/** Holds no database connection while an image is decoded. */
export async function storeUpload(
  context: MemberContext,
  id: string,
  upload: Uint8Array
): Promise<StoredFile> {
  const { db, member, now } = context;
  const { database } = context.dependencies;
  await consumeUploadRateLimit(database, member);
  const uploadHash = hashSha256(upload);
  const encodedFile = await encodeUpload(upload);
  const insertedFile = await database.runTransaction(async (transaction) => {
    const file = await transaction
      .insertInto("files")
      .values({ id, orgId: member.orgId, uploadedBy: member.id, uploadedAt: now, uploadHash, ...encodedFile })
      .onConflict((conflict) => conflict.doNothing())
      .returning(["id", "contentType", "byteCount"])
      .executeTakeFirst();
    if (file) await assertWithinUploadQuota(transaction, member);
    return file;
  });
  if (insertedFile) return insertedFile;

  // A replay restarts the retention period of an ownerless file.
  const existingFile = await db
    .updateTable("files")
    .set({ uploadedAt: now })
    .where("id", "=", id)
    .where("uploadedBy", "=", member.id)
    .returning(["id", "contentType", "byteCount", "uploadHash"])
    .executeTakeFirstOrThrow(() => createNotFoundError("file", id));
  if (!existingFile.uploadHash.equals(uploadHash)) throw createIdConflictError(id);
  context.setStatus(200);
  return existingFile;
}
