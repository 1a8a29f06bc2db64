import type { Sequelize } from "sequelize";
import { Umzug } from "umzug";
import { accountsSql } from "./migrations/001-accounts.ts";
import { stripsSql } from "./migrations/002-strips.ts";
import { commandsSql } from "./migrations/003-commands.ts";
import { schedulesSql } from "./migrations/004-schedules.ts";
import { energySql } from "./migrations/005-energy.ts";
import { alertsSql } from "./migrations/006-alerts.ts";
import { queryRows } from "./query.ts";

// Append only: a released migration is never edited.
const MIGRATIONS = {
  "001-accounts": accountsSql,
  "002-strips": stripsSql,
  "003-commands": commandsSql,
  "004-schedules": schedulesSql,
  "005-energy": energySql,
  "006-alerts": alertsSql,
};

/** Applies pending migrations and their records in one transaction, which concurrent processes wait for. */
export async function migrateDatabase(database: Sequelize): Promise<void> {
  await database.transaction(async (transaction) => {
    const execute = (sql: string, bind?: string[]): Promise<unknown> => database.query(sql, { bind, transaction });
    await execute("SELECT pg_advisory_xact_lock(hashtext('qabas:migrations'))");
    await execute("CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)");
    const umzug = new Umzug({
      migrations: Object.entries(MIGRATIONS).map(([name, sql]) => ({ name, up: () => execute(sql) })),
      // SequelizeStorage writes outside the transaction, so a crash could leave a migration applied but unrecorded.
      storage: {
        logMigration: async ({ name }) => void (await execute("INSERT INTO migrations VALUES ($1)", [name])),
        unlogMigration: async ({ name }) => void (await execute("DELETE FROM migrations WHERE name = $1", [name])),
        executed: async () => {
          const rows = await queryRows<{ name: string }>(database, "SELECT name FROM migrations", [], transaction);
          return rows.map((row) => row.name);
        },
      },
      logger: undefined,
    });
    await umzug.up();
  });
}
