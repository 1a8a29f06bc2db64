import { randomBytes } from "node:crypto";
import { createDatabase, getDatabaseUrl, queryDatabase, replaceDatabaseName } from "@qabas/dev/database.ts";

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database on the server that `DATABASE_URL` names, or else on the local server. */
export async function createTestDatabase(): Promise<TestDatabase> {
  // The database in DATABASE_URL may not exist until `npm run dev` has created it.
  const maintenanceUrl = replaceDatabaseName(getDatabaseUrl("postgres"), "postgres");
  const name = `qabas_test_${randomBytes(8).toString("hex")}`;
  await createDatabase(maintenanceUrl, name);
  return {
    url: replaceDatabaseName(maintenanceUrl, name),
    async drop() {
      await queryDatabase(maintenanceUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
    },
  };
}
