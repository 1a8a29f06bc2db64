import { ERROR_STATUSES, LIMITS, type ErrorBody } from "@qabas/contract";
import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { ForeignKeyConstraintError } from "sequelize";
import { isDatabaseOutage } from "../db/database.ts";
import { ApiError } from "./api-error.ts";
import { sendJson } from "./api-response.ts";

function toApiError(error: unknown): ApiError | null {
  if (error instanceof ApiError) return error;
  if (error instanceof ForeignKeyConstraintError) return new ApiError("not_found", "a referenced object was deleted");
  if (isDatabaseOutage(error)) return new ApiError("unavailable", "the database is unavailable");

  // Express and its body parser mark the caller's faults with a 4xx status.
  const { status = 500 } = error as { status?: number };
  if (status === 413) return new ApiError("too_large", `the body is larger than ${LIMITS.requestBytes} bytes`);
  return status < 500 ? new ApiError("invalid", "the URL or the JSON body is malformed") : null;
}

/** The one mapping from a thrown value to what the caller is told. An unexpected error is logged, not described. */
export function toErrorBody(error: unknown, logger: Logger): ErrorBody {
  const apiError = toApiError(error);
  if (apiError) return { error: { code: apiError.code, message: apiError.message, ...apiError.details } };
  logger.error({ err: error }, "request failed");
  return { error: { code: "internal", message: "internal server error" } };
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const body = toErrorBody(error, logger);
    logger.debug({ method: request.method, path: request.path, code: body.error.code }, "request refused");
    sendJson(response, ERROR_STATUSES[body.error.code], body);
  };
}
