export const accountsSql = `
  CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    display_name text NOT NULL,
    password_hash text,
    created_at timestamptz NOT NULL,
    platform_provider text CHECK (platform_provider IN ('apple', 'google')),
    platform_subject text,
    UNIQUE (platform_provider, platform_subject)
  );

  CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    token_hash text COLLATE "C" NOT NULL UNIQUE,
    last_used_at timestamptz NOT NULL,
    push_token text UNIQUE,
    push_platform text CHECK (push_platform IN ('ios', 'android'))
  );
  CREATE INDEX ON sessions (user_id);

  CREATE TABLE reset_codes (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
  );

  CREATE TABLE sign_in_nonces (
    nonce_hash text PRIMARY KEY,
    expires_at timestamptz NOT NULL
  );
`;
