import { HttpError } from "@crewpost/core/api/errors";
import { translateErrorCode, translateText } from "../i18n/translation";

/** The API gave no answer: no connection, a timeout, or a response from a proxy or Wi-Fi login page. */
export class NetworkError extends Error {}

/** A 5xx response: the connection works, but the server failed. */
export class ServerError extends Error {
  readonly status: number;

  constructor(status: number, message: string) {
    super(message);
    this.status = status;
  }
}

/** The phone could not store a write. */
export class StorageError extends Error {}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof HttpError && statuses.includes(error.status);
}

/** A 500 is the failure of one request. Any other 5xx reports an outage, which affects them all. */
export function isApiUnreachable(error: unknown): boolean {
  return error instanceof NetworkError || (error instanceof ServerError && error.status !== 500);
}

/** The user's words for `error`. */
export function describeError(error: unknown): string {
  if (error instanceof HttpError) return translateErrorCode(error.code, "common.errors.unknown");
  if (error instanceof ServerError) return translateText("common.errors.server");
  if (error instanceof StorageError) return translateText("common.errors.storage_full");
  return translateText(error instanceof NetworkError ? "common.errors.network" : "common.errors.unknown");
}
