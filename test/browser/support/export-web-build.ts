import { execSync } from "node:child_process";
import path from "node:path";
import { EXPO_ENVIRONMENT, EXPO_PROJECT_DIRECTORY } from "@qabas/dev/expo-project.ts";

/** Exports the dev entry point's web build, unless `QABAS_WEB_DIRECTORY` names an existing one. */
export default function exportWebBuild(): void {
  if (process.env.QABAS_WEB_DIRECTORY) return;
  const env = { ...process.env, ...EXPO_ENVIRONMENT };
  execSync("npm run build", { cwd: EXPO_PROJECT_DIRECTORY, env, stdio: "inherit" });
  // The workers inherit this.
  process.env.QABAS_WEB_DIRECTORY = path.join(EXPO_PROJECT_DIRECTORY, "dist");
}
