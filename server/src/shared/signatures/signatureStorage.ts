import { HttpError } from "@crewpost/core/api/errors";
import type { Signature, SignatureInput } from "@crewpost/core/signatures/schemas";
import { buildSignature, hashSignedContent } from "@crewpost/core/signatures/signing";
import { clampToNow } from "@crewpost/core/time/clampToNow";
import { type RawBuilder, sql } from "kysely";
import sharp from "sharp";
import type { Db } from "../database/database";
import { attachFiles, type FileOwner } from "../files/fileOwners";
import { readImages } from "../files/fileStorage";
import type { MemberContext } from "../http/bindRoute";

/** The least difference between stroke and background, out of 255, in some colour channel. */
const minStrokeContrast = 32;

async function assertNotBlank(db: Db, fileId: string): Promise<void> {
  const thumbnails = await readImages(db, [fileId], "thumbnail");
  const { channels } = await sharp(thumbnails.get(fileId)).stats();
  if (channels.every(({ min, max }) => max - min < minStrokeContrast))
    throw new HttpError(400, "blank_signature", `signature image ${fileId} has a uniform colour`);
}

/** `signedContent` is the server's own copy of what `input.contentHash` covers. */
export async function storeSignature(
  context: MemberContext,
  owner: FileOwner,
  input: SignatureInput,
  signedContent: unknown
): Promise<Signature> {
  const { db, member, now } = context;
  const contentHash = hashSignedContent(signedContent);
  if (input.contentHash !== contentHash) {
    throw new HttpError(
      409,
      "signed_content_changed",
      `contentHash ${input.contentHash} does not match the content of ${owner.type} ${owner.id}`
    );
  }
  await attachFiles(context, owner, [input.fileId]);
  await assertNotBlank(db, input.fileId);

  const deviceTime = clampToNow(input.deviceTime, now);
  const { signerId, ...columns } = buildSignature({ ...input, deviceTime }, member);
  await db
    .insertInto("signatures")
    .values({ ...columns, orgId: member.orgId, submittedBy: member.id, contentHash, receivedAt: now })
    .execute();
  return { ...columns, signerId };
}

/** A select expression: the signature whose id is in `idColumn`, such as "tickets.signatureId". */
export function selectSignature(idColumn: string): RawBuilder<Signature | null> {
  return sql`(
    select json_build_object(
      'id', signature.id,
      'fileId', signature.file_id,
      'signerId', case when signature.collected_by_name is null then signature.submitted_by end,
      'signerName', signature.signer_name,
      'collectedByName', signature.collected_by_name,
      'signedAt', format_instant(signature.signed_at))
    from signatures signature where signature.id = ${sql.ref(idColumn)})`;
}
