import { HttpError } from "@crewpost/core/api/errors";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import pg from "pg";
import type { ConstraintError } from "../feature";

type ConstraintErrors = Record<string, ConstraintError>;

const maxReportedIssueCount = 20;

/** SQLSTATE classes: connection, transaction rollback, insufficient resources, operator intervention. */
const transientSqlStatePattern = /^(08|40|53|57)/;
const connectionFailurePattern =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)\b|Connection terminated|timeout exceeded when trying to connect|is not queryable/;

function createUnavailableError(): HttpError {
  return new HttpError(503, "unavailable", "the database is unavailable; retry the request");
}

function convertDatabaseError(error: pg.DatabaseError, constraintErrors: ConstraintErrors): HttpError | null {
  const { code: sqlState = "", constraint = "" } = error;
  if (transientSqlStatePattern.test(sqlState)) return createUnavailableError();
  if (sqlState === "23505" || sqlState === "23P01" || constraint in constraintErrors) {
    const { code, field } = constraintErrors[constraint] ?? { code: "id_conflict" };
    return new HttpError(
      409,
      code,
      `the write conflicts with an existing record (${constraint})`,
      field ? { [field]: code } : undefined
    );
  }
  // Foreign keys include org_id, so this also covers a reference to another organisation's record.
  if (sqlState === "23503")
    return new HttpError(404, "not_found", `a referenced record does not exist (${constraint})`);
  if (sqlState.startsWith("22"))
    return new HttpError(400, "invalid_input", `a value is out of range or malformed (SQLSTATE ${sqlState})`);
  return null;
}

function convertValidationError({ validation = [], validationContext }: FastifyError): HttpError {
  const issues = validation
    .slice(0, maxReportedIssueCount)
    .map(({ instancePath, keyword, message = keyword }) => ({
      field: instancePath.slice(1).replaceAll("/", "."),
      // The message of a custom issue is itself an error code.
      code: /^[a-z_]+$/.test(message) ? message : keyword,
      message
    }));
  const summary = issues.map(({ field, message }) => `${field || validationContext}: ${message}`).join("; ");
  return new HttpError(
    400,
    "invalid_input",
    summary,
    Object.fromEntries(issues.map(({ field, code }) => [field, code]))
  );
}

function convertError(
  error: FastifyError,
  request: FastifyRequest,
  constraintErrors: ConstraintErrors
): HttpError | null {
  if (error instanceof HttpError) return error;
  if (error instanceof pg.DatabaseError) return convertDatabaseError(error, constraintErrors);
  if (error.validation) return convertValidationError(error);
  if (error.statusCode === 413) {
    return new HttpError(
      413,
      "body_too_large",
      `request body exceeds the limit of ${request.routeOptions.bodyLimit} bytes`
    );
  }
  if (error.statusCode && error.statusCode < 500)
    return new HttpError(error.statusCode, "invalid_input", error.message);
  return connectionFailurePattern.test(`${error.code} ${error.message}`) ? createUnavailableError() : null;
}

export function createErrorHandler(
  constraintErrors: ConstraintErrors
): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => FastifyReply {
  return (error, request, reply) => {
    const { status, code, message, fields, details } =
      convertError(error, request, constraintErrors) ??
      new HttpError(500, "internal_error", `request ${request.id} failed`);
    if (status >= 500) request.log.error({ err: error }, "request failed");
    return reply.status(status).type("application/json").send({ code, message, fields, details });
  };
}
