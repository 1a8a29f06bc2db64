export const energySql = `
  -- One row per UTC hour and channel. Channel 0 is the whole strip, and channel n + 1 is outlet n.
  CREATE TABLE energy_samples (
    strip_id uuid NOT NULL,
    period_start timestamptz NOT NULL,
    energy_wh double precision NOT NULL,
    peak_w double precision NOT NULL,
    covered_ms integer NOT NULL,
    channel smallint NOT NULL,
    PRIMARY KEY (strip_id, channel, period_start)
  ) WITH (fillfactor = 85);
  CREATE INDEX ON energy_samples (period_start);

  -- The latest reading that a strip's samples include, with its watts indexed by channel.
  CREATE TABLE energy_checkpoints (
    strip_id uuid PRIMARY KEY REFERENCES strips ON DELETE CASCADE,
    read_at timestamptz NOT NULL,
    watts json NOT NULL
  ) WITH (fillfactor = 40);
`;
