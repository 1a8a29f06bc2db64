export const schedulesSql = `
  CREATE TABLE schedules (
    id uuid PRIMARY KEY,
    strip_id uuid NOT NULL REFERENCES strips ON DELETE CASCADE,
    outlet_indexes integer[] NOT NULL,
    action text NOT NULL,
    time text COLLATE "C" NOT NULL,
    days integer[] NOT NULL CHECK (cardinality(days) > 0),
    enabled boolean NOT NULL,
    next_run_at timestamptz CHECK ((next_run_at IS NOT NULL) = enabled),
    last_run_at timestamptz,
    last_firing_result text
  );
  CREATE INDEX ON schedules (strip_id);
  CREATE INDEX ON schedules (next_run_at);

  -- The latest timer of each outlet.
  CREATE TABLE timers (
    id uuid PRIMARY KEY,
    strip_id uuid NOT NULL REFERENCES strips ON DELETE CASCADE,
    outlet_index integer NOT NULL,
    action text NOT NULL,
    run_at timestamptz NOT NULL,
    status text NOT NULL,
    result text,
    UNIQUE (strip_id, outlet_index)
  );
  CREATE INDEX ON timers (run_at) WHERE status = 'active';

  -- A row lives from when a schedule or timer is claimed until the alerts job has reported its result.
  -- The id and name are those of its run.
  CREATE TABLE schedule_firings (
    id text COLLATE "C" PRIMARY KEY,
    user_id uuid NOT NULL,
    strip_id uuid NOT NULL REFERENCES strips ON DELETE CASCADE,
    kind text NOT NULL,
    subject_id uuid NOT NULL,
    name text COLLATE "C" NOT NULL DEFAULT '',
    action text NOT NULL,
    outlet_indexes integer[] NOT NULL,
    due_at timestamptz NOT NULL,
    result text
  );
  CREATE INDEX ON schedule_firings (strip_id);
`;
