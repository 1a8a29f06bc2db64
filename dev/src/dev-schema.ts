import { queryDatabase } from "./database.ts";
import { NEIGHBOUR_EMAIL } from "./workbench/pairing-outcome-switch.ts";

// In the server's own database, so that the simulated strips' logins and the rows that match them are dropped together.
const SCHEMA_SQL = `
  CREATE SCHEMA IF NOT EXISTS workbench;
  CREATE TABLE IF NOT EXISTS workbench.simulated_strips (serial text COLLATE "C" PRIMARY KEY, snapshot jsonb NOT NULL);
  CREATE TABLE IF NOT EXISTS workbench.unfinished_seeds (user_id uuid PRIMARY KEY);`;

/** Creates the dev tables, and removes the accounts that an interrupted run left behind. Runs after the migrations. */
export async function prepareDevSchema(databaseUrl: string): Promise<void> {
  await queryDatabase(databaseUrl, SCHEMA_SQL);
  const sql = "DELETE FROM users WHERE id IN (SELECT user_id FROM workbench.unfinished_seeds) OR email = $1";
  await queryDatabase(databaseUrl, sql, [NEIGHBOUR_EMAIL]);
}
