import { z } from "zod";

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  /** Maps a field's dotted path to an error code. */
  fields: z.record(z.string(), z.string()).optional(),
  /** Values that the app needs to explain the error, such as the times of a clashing shift. */
  details: z.record(z.string(), z.string()).optional()
});

/** An error response of the API: thrown by handlers on the server, and rebuilt by the client. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
    readonly details?: Record<string, string>
  ) {
    super(message);
    this.name = "HttpError";
  }
}

export function createNotFoundError(entityName: string, id: string): HttpError {
  return new HttpError(
    404,
    "not_found",
    `${entityName} ${id} does not exist or is outside the caller's scope`
  );
}

export function createFieldError(field: string, code: string, message: string): HttpError {
  return new HttpError(400, code, message, { [field]: code });
}
