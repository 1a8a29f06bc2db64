export const alertsSql = `
  ALTER TABLE sessions ADD COLUMN push_app_id text;

  CREATE TABLE alert_rules (
    id text COLLATE "C" PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    strip_id uuid REFERENCES strips ON DELETE CASCADE,
    type text NOT NULL,
    threshold_w double precision,
    enabled boolean NOT NULL,
    last_fired_at timestamptz
  );
  CREATE INDEX ON alert_rules (user_id, type);
  CREATE INDEX ON alert_rules (strip_id);

  CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    sequence bigserial NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    strip_id uuid REFERENCES strips ON DELETE SET NULL,
    rule_type text NOT NULL,
    severity text NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    created_at timestamptz NOT NULL,
    read boolean NOT NULL,
    push_due_at timestamptz
  );
  CREATE INDEX ON notifications (user_id, sequence);
  CREATE INDEX ON notifications (strip_id, sequence);
  CREATE INDEX ON notifications (created_at);
  CREATE INDEX notifications_unread ON notifications (user_id) WHERE NOT read;
  CREATE INDEX notifications_unpushed ON notifications (user_id, rule_type) WHERE push_due_at IS NOT NULL;

  -- Each strip's latest outage that has been checked against the rules. last_seen_at identifies the outage.
  CREATE TABLE handled_outages (
    strip_id uuid PRIMARY KEY REFERENCES strips ON DELETE CASCADE,
    last_seen_at timestamptz NOT NULL
  );

  -- An unbroken series of readings above threshold_w.
  CREATE TABLE consumption_streaks (
    strip_id uuid PRIMARY KEY REFERENCES strips ON DELETE CASCADE,
    threshold_w double precision NOT NULL,
    started_at timestamptz NOT NULL,
    last_reading_at timestamptz NOT NULL
  );
`;
