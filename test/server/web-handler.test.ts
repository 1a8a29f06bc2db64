import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { brotliCompressSync, gzipSync } from "node:zlib";
import { afterAll, expect, test } from "vitest";
import { startSuiteServer } from "../support/suite.ts";

const PAGE = "<title>قبس</title>";
const SCRIPT = 'document.title = "قبس";';

const webDirectory = mkdtempSync(path.join(tmpdir(), "qabas-web-"));
mkdirSync(path.join(webDirectory, "_expo"));
writeFileSync(path.join(webDirectory, "index.html"), PAGE);
writeFileSync(path.join(webDirectory, "_expo/index.js"), SCRIPT);
writeFileSync(path.join(webDirectory, "_expo/index.js.br"), brotliCompressSync(SCRIPT));
writeFileSync(path.join(webDirectory, "_expo/index.js.gz"), gzipSync(SCRIPT));
afterAll(() => rmSync(webDirectory, { recursive: true }));

const server = await startSuiteServer({ webDirectory });

test.each([
  ["gzip, deflate, br", "br"],
  ["gzip, deflate", "gzip"],
  ["identity", null],
])("a client that accepts %s gets a script with the encoding %s", async (acceptedEncodings, expectedEncoding) => {
  const response = await fetch(`${server.url}/_expo/index.js`, { headers: { "Accept-Encoding": acceptedEncodings } });
  expect(response.headers.get("Content-Encoding")).toBe(expectedEncoding);
  expect(response.headers.get("Content-Type")).toMatch(/^text\/javascript; charset=utf-8$/i);
  expect(await response.text()).toBe(SCRIPT);
});

test("a script is cached as immutable", async () => {
  const response = await fetch(`${server.url}/_expo/index.js`);
  expect(response.headers.get("Cache-Control")).toBe("public, max-age=31536000, immutable");
});

test("the page is revalidated at every load", async () => {
  const response = await fetch(server.url);
  expect(response.headers.get("Cache-Control")).toBe("public, max-age=0");
  expect(await response.text()).toBe(PAGE);
});
