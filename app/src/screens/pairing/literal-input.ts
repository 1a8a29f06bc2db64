/** The keyboard must not alter what is typed, and a password manager must not offer the account's login. */
export const LITERAL_INPUT = {
  autoCapitalize: "none",
  autoComplete: "off",
  autoCorrect: false,
  spellCheck: false,
} as const;
