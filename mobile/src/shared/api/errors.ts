import { HttpError } from "@crewpost/core/api/errors";
import { translateErrorCode, translateText } from "../i18n/translation";

/** The API gave no usable answer: no connection, a timeout, a 5xx, or a response from a proxy or Wi-Fi login page. */
export class NetworkError extends Error {}

/** The phone could not store a write. */
export class StorageError extends Error {}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof HttpError && statuses.includes(error.status);
}

/** The user's words for `error`. */
export function describeError(error: unknown): string {
  if (error instanceof HttpError) return translateErrorCode(error.code, "common.errors.unknown");
  if (error instanceof StorageError) return translateText("common.errors.storage_full");
  return translateText(error instanceof NetworkError ? "common.errors.network" : "common.errors.unknown");
}
