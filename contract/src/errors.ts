/** The HTTP status of every error code. The app has one Arabic message per code. */
export const ERROR_STATUSES = {
  invalid: 400,
  wrong_code: 400,
  unauthorized: 401,
  wrong_credentials: 401,
  platform_token_rejected: 401,
  wrong_password: 403,
  not_found: 404,
  email_taken: 409,
  expired: 409,
  id_taken: 409,
  limit_reached: 409,
  not_configured: 409,
  not_supported: 409,
  outlet_protected: 409,
  schedule_clash: 409,
  serial_claimed: 409,
  strip_not_found: 409,
  strip_offline: 409,
  tls_required: 409,
  too_large: 413,
  too_many_pending: 429,
  too_many_requests: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export interface ErrorDetails {
  /** The dotted path of the input field at fault. */
  field?: string;
  /** The stored object that the request conflicts with. */
  conflictId?: string;
}

export interface ErrorBody {
  error: { code: ErrorCode; message: string } & ErrorDetails;
}
