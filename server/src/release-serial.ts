import { serialSchema } from "@qabas/contract";
import { runCommandLine } from "./command-line.ts";
import { createDatabasePools, isDatabaseOutage } from "./db/database.ts";
import { StartupError } from "./settings.ts";
import { defineStripModels } from "./strips/models.ts";

// A running server drops the strip's connection at its next message, when it finds the row gone.
await runCommandLine(async (settings) => {
  const serial = serialSchema.safeParse(process.argv[2]).data;
  if (!serial) throw new StartupError("usage: npm run release-serial -- SERIAL");
  const pools = createDatabasePools(settings.databaseUrl);
  try {
    const rowCount = await defineStripModels(pools.database).Strip.destroy({ where: { serial } });
    if (rowCount === 0) throw new StartupError(`no account holds ${serial}`);
    console.log(`Released ${serial}, and deleted its outlets, schedules, timers and history.`);
  } catch (error) {
    throw isDatabaseOutage(error) ? new StartupError("cannot connect to PostgreSQL at DATABASE_URL") : error;
  } finally {
    await pools.close();
  }
});
