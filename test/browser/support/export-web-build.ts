// Exports the dev entry point's web build to dev/dist.
import { execSync } from "node:child_process";
import { EXPO_ENVIRONMENT, EXPO_PROJECT_DIRECTORY } from "@qabas/dev/expo-project.ts";

const env = { ...process.env, ...EXPO_ENVIRONMENT };
execSync("npm run build", { cwd: EXPO_PROJECT_DIRECTORY, env, stdio: "inherit" });
