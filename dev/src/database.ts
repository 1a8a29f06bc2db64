import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import pg from "pg";

// Debian's and Homebrew's. A stock Debian server asks for a password over TCP, but not over its socket.
const SOCKET_DIRECTORIES = ["/var/run/postgresql", "/tmp"];
const UNDEFINED_DATABASE = "3D000";

/** `DATABASE_URL`, or else the database `localName` on the local server, as the current user. */
export function getDatabaseUrl(localName: string): string {
  const configuredUrl = process.env.DATABASE_URL?.trim();
  if (configuredUrl) return configuredUrl;
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/.s.PGSQL.5432`));
  const query = socketDirectory ? `?host=${socketDirectory}` : "";
  return `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/${localName}${query}`;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;
}

/** Runs one statement on a connection of its own. */
export async function queryDatabase<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  sql: string,
  parameters?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** `maintenanceUrl` names any existing database on the same server. */
export async function createDatabase(maintenanceUrl: string, name: string): Promise<void> {
  // A server initialised without a locale defaults to SQL_ASCII, and only template0 may change the encoding.
  await queryDatabase(
    maintenanceUrl,
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await queryDatabase(databaseUrl, "SELECT 1");
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== UNDEFINED_DATABASE) throw error;
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await createDatabase(replaceDatabaseName(databaseUrl, "postgres"), name);
  }
}
