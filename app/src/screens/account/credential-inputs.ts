import { ACCOUNT_LIMITS } from "@qabas/contract";
import Mail from "lucide-react-native/icons/mail";
import { hasErrorCode } from "../../api/api-error";
import { describeError } from "../../text/error-text";
import { t } from "../../text/i18n";
import type { InputProps } from "../../ui/Input";

/** Password managers pair a password with the field marked as the username. */
export const EMAIL_INPUT = {
  label: t("account.email"),
  icon: Mail,
  inputMode: "email",
  autoComplete: "email",
  textContentType: "username",
  autoCapitalize: "none",
  autoCorrect: false,
  isLeftToRight: true,
} as const satisfies Partial<InputProps>;

/** For a field whose enter key moves to the next one without closing the keyboard. */
export const NEXT_KEY = { enterKeyHint: "next", submitBehavior: "submit" } as const satisfies Partial<InputProps>;

export function getNewPasswordInput(): Pick<InputProps, "autoComplete" | "enterKeyHint"> & { hint: string } {
  return {
    autoComplete: "new-password",
    enterKeyHint: "done",
    hint: t("account.passwordHint", { length: ACCOUNT_LIMITS.passwordMinimumLength }),
  };
}

/** Puts the refusal of a typed password beside `field`. Other failures keep their standard message. */
export function describePasswordFailure<Field extends string>(
  error: unknown,
  field: Field,
): { message: string; field?: Field } | undefined {
  if (hasErrorCode(error, "too_many_requests")) return { message: t("account.tooManyWrongPasswords") };
  return hasErrorCode(error, "wrong_password") ? { message: describeError(error), field } : undefined;
}
