// Exports the production web, iOS and Android bundles. Fails if one holds a module from dev/ or test/, or if the web
// script is too large.
import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gzipSync } from "node:zlib";

const PLATFORMS = ["web", "ios", "android"];
const FORBIDDEN_SOURCE = /(^|\/)(dev|test|bench)\/|\.test\.tsx?$/;
const MAXIMUM_GZIPPED_WEB_SCRIPT_BYTES = 900_000;

function listProjectSources(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName): string[] => JSON.parse(readFileSync(join(bundleDirectory, fileName), "utf8")).sources)
    .filter((source) => !/node_modules\/(?!@qabas)/.test(source));
}

function checkWebScriptSize(bundleDirectory: string): void {
  const gzippedBytes = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".js"))
    .reduce((total, fileName) => total + gzipSync(readFileSync(join(bundleDirectory, fileName))).length, 0);
  if (gzippedBytes > MAXIMUM_GZIPPED_WEB_SCRIPT_BYTES) {
    throw new Error(
      `The web script is ${gzippedBytes} bytes gzipped, over the limit of ${MAXIMUM_GZIPPED_WEB_SCRIPT_BYTES}`,
    );
  }
  console.log(`web: ${gzippedBytes} bytes gzipped, in all chunks`);
}

const outputDirectory = mkdtempSync(join(tmpdir(), "qabas-bundles-"));
try {
  // Hermes's compiler is not shipped for every processor, and bytecode adds nothing to this check.
  execFileSync("npx", ["expo", "export", "--source-maps", "--no-bytecode", "--output-dir", outputDirectory], {
    cwd: new URL("../../app", import.meta.url),
    env: { ...process.env, EXPO_PUBLIC_API_URL: "https://qabas.example" },
    stdio: "inherit",
  });
  for (const platform of PLATFORMS) {
    const sources = listProjectSources(join(outputDirectory, "_expo/static/js", platform));
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
    if (!sources.some((source) => source.endsWith("/App.tsx"))) throw new Error(`The ${platform} map lacks App.tsx`);
    if (forbiddenSources.length > 0) throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(", ")}`);
    console.log(`${platform}: ${sources.length} project modules, none from dev/ or test/`);
  }
  checkWebScriptSize(join(outputDirectory, "_expo/static/js/web"));
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
