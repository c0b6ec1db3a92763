import { z } from "zod";
import { createOptionalSchema, idSchema, instantSchema, nameSchema } from "../values/fields";

export const signatureInputSchema = z.object({
  id: idSchema,
  fileId: idSchema,
  /** The result of `hashSignedContent` for what the signer saw. */
  contentHash: z.hash("sha256").toLowerCase(),
  deviceTime: instantSchema,
  /** Names someone who signed on the caller's phone. Null when the caller signed. */
  signerName: createOptionalSchema(nameSchema)
});
export type SignatureInput = z.output<typeof signatureInputSchema>;

export const signatureSchema = z.object({
  id: idSchema,
  fileId: idSchema,
  /** The signer's membership; null when they signed on the phone of `collectedByName`. */
  signerId: idSchema.nullable(),
  signerName: z.string(),
  collectedByName: z.string().nullable(),
  signedAt: instantSchema
});
export type Signature = z.output<typeof signatureSchema>;
