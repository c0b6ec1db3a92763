import { randomUUID } from "node:crypto";
import { fileRoutes } from "@crewpost/core/files/routes";
import type { SignatureInput } from "@crewpost/core/signatures/schemas";
import { hashSignedContent } from "@crewpost/core/signatures/signing";
import type { ApiCaller } from "../api/createApiCaller";
import { drawPhoto, type PhotoScene } from "./drawPhoto";
import { drawSignature } from "./drawSignature";

/** Returns the id of the new, ownerless file. */
export async function uploadFile(actor: ApiCaller, content: Uint8Array): Promise<string> {
  const { id } = await actor.call(fileRoutes.uploadFile, { params: { id: randomUUID() }, body: content });
  return id;
}

export async function uploadPhoto(actor: ApiCaller, scene?: PhotoScene): Promise<string> {
  return uploadFile(actor, await drawPhoto(scene));
}

/** Returns the body for a sign route. `signerName` names someone who signs on the actor's phone. */
export async function uploadSignature(
  actor: ApiCaller & { name?: string },
  signedContent: unknown,
  deviceTime: string,
  signerName: string | null = null
): Promise<SignatureInput> {
  const fileId = await uploadFile(actor, await drawSignature(signerName ?? actor.name ?? "Test Signer"));
  return { id: randomUUID(), fileId, contentHash: hashSignedContent(signedContent), deviceTime, signerName };
}
