import pg from "pg";
import { onTestFinished } from "vitest";
import type { TestServer } from "./test-server.ts";

const SELECT_BLOCKED_STATEMENTS = `
  SELECT pid FROM pg_stat_activity
  WHERE datname = current_database() AND wait_event_type = 'Lock' AND strpos(query, $1) > 0`;

/** Blocks writes to the table, but not reads, until the returned function is called. */
export async function lockTable(server: TestServer, tableName: string) {
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`BEGIN; LOCK TABLE ${tableName} IN SHARE MODE`);
  return () => client.end();
}

export async function countBlockedStatements(server: TestServer, sqlFragment: string) {
  return (await server.query(SELECT_BLOCKED_STATEMENTS, [sqlFragment])).length;
}
