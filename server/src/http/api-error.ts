import type { ErrorCode, ErrorDetails } from "@qabas/contract";

/** An error that the caller is told about. Its code decides the HTTP status. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

/** Another account's object gets the same answer as a missing one. */
export function requireFound<Value>(value: Value | null | undefined, resourceName: string): Value {
  if (value === null || value === undefined) throw new ApiError("not_found", `${resourceName} not found`);
  return value;
}
