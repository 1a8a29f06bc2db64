// Exports the web app, and compresses its files once, so that the server need not do so for each request.
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { brotliCompressSync, gzipSync } from "node:zlib";

const COMPRESSIBLE_FILE = /\.(js|ttf|wasm)$/;

const { values } = parseArgs({ options: { "output-dir": { type: "string", default: "dist" } } });
const outputDirectory = values["output-dir"];

execFileSync("expo", ["export", "--platform", "web", "--clear", "--output-dir", outputDirectory], { stdio: "inherit" });

for (const relativePath of readdirSync(outputDirectory, { recursive: true })) {
  if (!COMPRESSIBLE_FILE.test(relativePath)) continue;
  const filePath = path.join(outputDirectory, relativePath);
  const content = readFileSync(filePath);
  writeFileSync(`${filePath}.br`, brotliCompressSync(content));
  writeFileSync(`${filePath}.gz`, gzipSync(content));
}
