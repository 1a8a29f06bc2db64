import type { Session, Strip } from "@qabas/contract";
import { createApiClient, requireSuccess } from "../api-client.ts";
import { queryDatabase } from "../database.ts";
import type { StripRegistry } from "../strips/strip-registry.ts";
import { saveStrips } from "../strips/strip-storage.ts";
import { createDemoContent } from "./demo-content.ts";
import { DEMO_DISPLAY_NAME, DEMO_LOGIN } from "./demo-data.ts";
import { seedEnergyHistory } from "./energy-history.ts";

interface SeedTarget {
  url: string;
  databaseUrl: string;
  stripRegistry: StripRegistry;
}

async function createDemoAccount({ url, databaseUrl, stripRegistry }: SeedTarget): Promise<void> {
  const registration = { ...DEMO_LOGIN, displayName: DEMO_DISPLAY_NAME };
  const { token, user } = await requireSuccess(
    createApiClient({ url }).post<Session>("/api/auth/register", registration),
  );
  const api = createApiClient({ url }, token);
  await queryDatabase(databaseUrl, "INSERT INTO workbench.unfinished_seeds VALUES ($1)", [user.id]);
  await createDemoContent(api, stripRegistry);
  await saveStrips(databaseUrl, stripRegistry);
  await queryDatabase(databaseUrl, "DELETE FROM workbench.unfinished_seeds");
  await api.post("/api/auth/logout");
}

/**
 * Creates the demo account if it is missing, and fills the gaps in its energy history. Nothing else in an existing
 * account is touched. `isLoginValid` is false once its password has been changed.
 */
export async function seedDemoAccount(target: SeedTarget): Promise<{ isLoginValid: boolean }> {
  const { url, databaseUrl, stripRegistry } = target;
  const existingUsers = await queryDatabase(databaseUrl, "SELECT 1 FROM users WHERE email = $1", [DEMO_LOGIN.email]);
  if (existingUsers.length === 0) await createDemoAccount(target);

  const login = await createApiClient({ url }).post<Session>("/api/auth/login", DEMO_LOGIN);
  if (login.status !== 200) return { isLoginValid: false };
  const api = createApiClient({ url }, login.body.token);
  for (const strip of await requireSuccess(api.get<Strip[]>("/api/strips"))) {
    const device = stripRegistry.findStrip(strip.serial);
    if (device) await seedEnergyHistory(databaseUrl, strip, device.hardware.loads);
  }
  await api.post("/api/auth/logout");
  return { isLoginValid: true };
}
