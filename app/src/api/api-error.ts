import type { ErrorCode, ErrorDetails } from "@qabas/contract";

/** `network` means that no answer arrived, so the server may or may not have acted on the request. */
export type FailureCode = ErrorCode | "network";

export class ApiError extends Error {
  readonly code: FailureCode;
  readonly field: string | undefined;
  readonly conflictId: string | undefined;

  constructor(code: FailureCode, details: ErrorDetails = {}) {
    super(`The request failed with code "${code}"`);
    this.code = code;
    this.field = details.field;
    this.conflictId = details.conflictId;
  }
}

export function getErrorCode(error: unknown): FailureCode {
  return error instanceof ApiError ? error.code : "internal";
}

export function hasErrorCode(error: unknown, code: FailureCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Whether the failure is a fault in transit or in the server, as opposed to a refusal that changed nothing. */
export function isTransientFailure(error: unknown): boolean {
  return ["network", "unavailable", "internal"].includes(getErrorCode(error));
}
