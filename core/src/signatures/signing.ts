import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import type { z } from "zod";
import { serializeCanonically } from "../values/text";
import type { Signature, signatureInputSchema } from "./schemas";

/** `content` holds a record's user-entered fields and file ids. Key order and null members do not affect the hash. */
export function hashSignedContent(content: unknown): string {
  return bytesToHex(sha256(utf8ToBytes(serializeCanonically(content))));
}

/** The signature that results when `member` submits `input`. */
export function buildSignature(
  { id, fileId, signerName, deviceTime }: z.input<typeof signatureInputSchema>,
  member: { id: string; name: string }
): Signature {
  const signer = signerName
    ? { signerId: null, signerName, collectedByName: member.name }
    : { signerId: member.id, signerName: member.name, collectedByName: null };
  return { id, fileId, signedAt: deviceTime, ...signer };
}
