export const accountsSql = `
  CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    display_name text NOT NULL,
    password_hash text,
    created_at timestamptz NOT NULL
  );

  CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    token_hash text NOT NULL UNIQUE,
    last_used_at timestamptz NOT NULL,
    push_token text UNIQUE,
    push_platform text CHECK (push_platform IN ('ios', 'android'))
  );
  CREATE INDEX ON sessions (user_id);
`;
