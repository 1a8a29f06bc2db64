import type { ApiResponse } from "@qabas/dev/api-client.ts";

/** "409 expired" or "400 invalid name": the status, code and field of an error. `null` for a success. */
export function getRefusal({ status, body }: Pick<ApiResponse, "status" | "body">) {
  return status < 300 ? null : [status, body.error.code, body.error.field].filter(Boolean).join(" ");
}
