import { execSync } from "node:child_process";
import path from "node:path";

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, "../../..");

/** Exports the web build that the tests load, unless `QABAS_WEB_DIRECTORY` names an existing one. */
export default function prepareWebBuild(): void {
  if (process.env.QABAS_WEB_DIRECTORY) return;
  execSync("npm run test:export", { cwd: PROJECT_DIRECTORY, stdio: "inherit" });
  // The workers inherit this.
  process.env.QABAS_WEB_DIRECTORY = path.join(PROJECT_DIRECTORY, "dev/dist");
}
