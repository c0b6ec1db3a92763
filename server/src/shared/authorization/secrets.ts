import { hash, randomBytes } from "node:crypto";

export function generateToken(): string {
  return randomBytes(32).toString("base64url");
}

export function hashSha256(content: string | Uint8Array): Buffer {
  return hash("sha256", content, "buffer");
}
