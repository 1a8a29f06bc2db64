import { getErrorCode } from "../api/api-error";
import { t } from "./i18n";

/** The Arabic message for a failed request. Anything but an `ApiError` reads as an unexpected error. */
export function describeError(error: unknown): string {
  return t(`errors.${getErrorCode(error)}`);
}
