import { HttpError } from "@crewpost/core/api/errors";
import type { StoredFile } from "@crewpost/core/files/schemas";
import { isAnyOf } from "../database/expressions";
import type { MemberContext } from "../http/bindRoute";

/** The record that a file belongs to. `type` is a key of a feature's `fileReadRules`. */
export interface FileOwner {
  type: string;
  id: string;
}

/**
 * Gives the caller's ownerless uploads to `owner`, and accepts files that it already owns.
 * A file never changes owner, so attaching cannot make another record's file readable.
 */
export async function attachFiles(
  { db, member }: MemberContext,
  owner: FileOwner,
  fileIds: readonly string[],
  contentType: StoredFile["contentType"] = "image/jpeg"
): Promise<void> {
  if (fileIds.length === 0) return;
  const ownerColumns = { ownerType: owner.type, ownerId: owner.id };
  const attachedFiles = await db
    .updateTable("files")
    .set(ownerColumns)
    .where(isAnyOf("id", fileIds))
    .where("orgId", "=", member.orgId)
    .where("contentType", "=", contentType)
    .where((eb) => eb.or([eb.and(ownerColumns), eb("ownerId", "is", null).and("uploadedBy", "=", member.id)]))
    .returning("id")
    .execute();
  const attachedIds = new Set(attachedFiles.map(({ id }) => id));
  const missingId = fileIds.find((id) => !attachedIds.has(id));
  if (!missingId) return;
  throw new HttpError(
    409,
    "file_missing",
    `file ${missingId} is neither an ownerless ${contentType} upload of the caller nor owned by ${owner.type} ${owner.id}`
  );
}
