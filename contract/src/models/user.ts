import * as z from "zod";
import { createNameSchema, idSchema, normalizeTypedInput, timestampSchema } from "../typed-input.ts";

export const ACCOUNT_LIMITS = {
  displayNameLength: 40,
  emailLength: 254,
  passwordMinimumLength: 8,
  passwordMaximumLength: 256,
  resetCodeLength: 8,
  resetCodeLifetimeMinutes: 15,
} as const;

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  createdAt: timestampSchema,
  /** The push token of the calling session. */
  pushToken: z.string().nullable(),
  hasPassword: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const emailSchema = z
  .string()
  .overwrite((email) => normalizeTypedInput(email).toLowerCase())
  .min(1, { message: "required", abort: true })
  .max(ACCOUNT_LIMITS.emailLength, { message: "invalid_email", abort: true })
  .regex(z.regexes.email, "invalid_email");

export const displayNameSchema = createNameSchema(ACCOUNT_LIMITS.displayNameLength);

/** Passwords are taken as typed: never trimmed or normalized. */
export const currentPasswordSchema = z.string().min(1, { message: "required", abort: true });

const newPasswordSchema = currentPasswordSchema
  .refine((password) => [...password].length >= ACCOUNT_LIMITS.passwordMinimumLength, {
    message: "too_short",
    params: { count: ACCOUNT_LIMITS.passwordMinimumLength },
  })
  .refine((password) => [...password].length <= ACCOUNT_LIMITS.passwordMaximumLength, {
    message: "too_long",
    params: { count: ACCOUNT_LIMITS.passwordMaximumLength },
  });

const resetCodeSchema = z
  .string()
  .overwrite((code) => normalizeTypedInput(code).replace(/[\s-]/g, ""))
  .min(1, { message: "required", abort: true })
  .refine((code) => /^\d+$/.test(code) && code.length === ACCOUNT_LIMITS.resetCodeLength, {
    message: "invalid_code",
    params: { length: ACCOUNT_LIMITS.resetCodeLength },
  });

export const registerInputSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  /** A blank name counts as absent. */
  displayName: z
    .string()
    .transform((name) => (normalizeTypedInput(name) ? name : undefined))
    .pipe(displayNameSchema.optional())
    .optional(),
});
export type RegisterInput = z.infer<typeof registerInputSchema>;

export const signInInputSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export type SignInInput = z.infer<typeof signInInputSchema>;

export const accountUpdateSchema = z.object({ displayName: displayNameSchema });
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;

/** `currentPassword` is required of an account that has a password. */
export const passwordChangeSchema = z.object({
  currentPassword: z.string().optional(),
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

/** `password` is required of an account that has one. */
export const accountDeletionSchema = z.object({ password: z.string().optional() });
export type AccountDeletion = z.infer<typeof accountDeletionSchema>;

export const resetCodeRequestSchema = z.object({ email: emailSchema });
export type ResetCodeRequest = z.infer<typeof resetCodeRequestSchema>;

export const passwordResetSchema = z.object({ email: emailSchema, code: resetCodeSchema, password: newPasswordSchema });
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const platformProviderSchema = z.enum(["apple", "google"]);
export type PlatformProvider = z.infer<typeof platformProviderSchema>;

export const platformSignInSchema = z.object({
  provider: platformProviderSchema,
  /** An OpenID Connect ID token whose `nonce` claim was issued by this server. */
  idToken: z.string().min(1),
  /** Apple gives the name to the app rather than in the token. A name that cannot be stored is ignored. */
  displayName: z.string().optional(),
});
export type PlatformSignIn = z.infer<typeof platformSignInSchema>;
