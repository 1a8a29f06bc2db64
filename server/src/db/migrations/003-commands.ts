export const commandsSql = `
  CREATE TABLE commands (
    user_id uuid NOT NULL,
    id text COLLATE "C" NOT NULL,
    sequence bigserial NOT NULL,
    strip_id uuid NOT NULL,
    outlet_index integer,
    action text NOT NULL,
    source text NOT NULL,
    source_name text,
    status text NOT NULL,
    created_at timestamptz NOT NULL,
    deadline timestamptz NOT NULL,
    acked_at timestamptz,
    PRIMARY KEY (user_id, id)
  );
  CREATE INDEX ON commands (strip_id, created_at);
  CREATE INDEX commands_pending ON commands (strip_id) WHERE status = 'pending';

  CREATE TABLE strip_events (
    sequence bigint NOT NULL DEFAULT nextval('commands_sequence_seq'),
    strip_id uuid NOT NULL,
    occurred_at timestamptz NOT NULL,
    kind text NOT NULL,
    outlet_index integer,
    state text,
    PRIMARY KEY (strip_id, occurred_at, sequence)
  );

  CREATE TABLE runs (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id text COLLATE "C" NOT NULL,
    kind text NOT NULL,
    subject_id uuid NOT NULL,
    retried_run_id text,
    name text NOT NULL,
    created_at timestamptz NOT NULL,
    deadline timestamptz NOT NULL,
    retryable_until timestamptz NOT NULL,
    entries json NOT NULL,
    PRIMARY KEY (user_id, id)
  );
  CREATE INDEX ON runs (created_at);
  CREATE INDEX ON runs (user_id, created_at) WHERE kind IN ('mode', 'stripAllOff', 'locationAllOff');

  CREATE TABLE modes (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    created_at timestamptz NOT NULL
  );
  CREATE INDEX ON modes (user_id);

  CREATE TABLE mode_entries (
    mode_id uuid NOT NULL REFERENCES modes ON DELETE CASCADE,
    position integer NOT NULL,
    strip_id uuid NOT NULL REFERENCES strips ON DELETE CASCADE,
    outlet_index integer NOT NULL,
    state text NOT NULL,
    PRIMARY KEY (mode_id, position)
  );
  CREATE INDEX ON mode_entries (strip_id);

  -- socket.io's PostgreSQL adapter passes messages too large for NOTIFY through this table.
  CREATE UNLOGGED TABLE socket_io_attachments (
    id bigserial PRIMARY KEY,
    created_at timestamptz DEFAULT now(),
    payload bytea
  );
`;
