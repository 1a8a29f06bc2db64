export const stripsSql = `
  CREATE TABLE locations (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    sort_order integer NOT NULL
  );
  CREATE INDEX ON locations (user_id);

  CREATE TABLE strips (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    serial text COLLATE "C" NOT NULL UNIQUE,
    name text NOT NULL,
    location_id uuid REFERENCES locations ON DELETE SET NULL,
    time_zone text NOT NULL,
    outlet_count integer NOT NULL CHECK (outlet_count BETWEEN 1 AND 8),
    supports_metering boolean NOT NULL,
    meters_outlets boolean NOT NULL,
    firmware text NOT NULL,
    protocol text NOT NULL,
    username text COLLATE "C" NOT NULL UNIQUE,
    secret_hash text NOT NULL,
    topic text NOT NULL,
    encrypted boolean NOT NULL,
    created_at timestamptz NOT NULL
  );
  CREATE INDEX ON strips (user_id);
  CREATE INDEX ON strips (location_id);

  -- Commands, events and samples can run to millions of rows a strip. A cascade would hold the strip's locks, and
  -- with them the shared command batches, for seconds. So they have no foreign key, and a job deletes them.
  CREATE TABLE deleted_strips (id uuid PRIMARY KEY);
  CREATE FUNCTION record_deleted_strip() RETURNS trigger LANGUAGE plpgsql
    AS 'BEGIN INSERT INTO deleted_strips VALUES (OLD.id); RETURN NULL; END';
  CREATE TRIGGER record_deleted_strip AFTER DELETE ON strips FOR EACH ROW EXECUTE FUNCTION record_deleted_strip();

  CREATE TABLE outlets (
    id uuid PRIMARY KEY,
    strip_id uuid NOT NULL REFERENCES strips ON DELETE CASCADE,
    index integer NOT NULL,
    name text NOT NULL,
    icon text NOT NULL,
    favourite boolean NOT NULL,
    protected boolean NOT NULL,
    UNIQUE (strip_id, index)
  );

  -- Rewritten by every report and ack. Free page space and no secondary index keep those updates in place.
  CREATE TABLE strip_states (
    strip_id uuid PRIMARY KEY REFERENCES strips ON DELETE CASCADE,
    epoch integer NOT NULL DEFAULT 0,
    revision bigint NOT NULL DEFAULT 0,
    online boolean NOT NULL,
    was_online boolean NOT NULL DEFAULT true,
    last_seen_at timestamptz NOT NULL,
    watts double precision,
    outlets json NOT NULL
  ) WITH (fillfactor = 40);

  CREATE TABLE pairings (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    serial text COLLATE "C",
    protocol text NOT NULL,
    username text COLLATE "C" NOT NULL UNIQUE,
    secret_hash text NOT NULL,
    topic text NOT NULL,
    encrypted boolean NOT NULL,
    expires_at timestamptz NOT NULL,
    info json,
    report json NOT NULL,
    last_seen_at timestamptz,
    strip_id uuid REFERENCES strips ON DELETE CASCADE
  );
  CREATE INDEX ON pairings (user_id);
  -- Partial, or the planner would find a login by scanning every unclaimed pairing through it.
  CREATE INDEX ON pairings (strip_id) WHERE strip_id IS NOT NULL;
`;
