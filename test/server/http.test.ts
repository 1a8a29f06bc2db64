import { expect, test } from "vitest";
import { postCommand } from "../support/commands.ts";
import { createApiClient, registerAccount } from "../support/index.ts";
import { pairManualStrip } from "../support/manual-strip.ts";
import { startSuiteServer } from "../support/suite.ts";
import { getRefusal } from "../support/refusal.ts";

const SECURITY_HEADERS = {
  "cache-control": "no-store",
  "content-security-policy": "default-src 'none'; frame-ancestors 'none'",
  "strict-transport-security": "max-age=31536000; includeSubDomains",
  "x-content-type-options": "nosniff",
};

const server = await startSuiteServer();

async function postText(body: string, contentType = "application/json") {
  const { token } = await registerAccount(server);
  const headers = { Authorization: `Bearer ${token}`, "Content-Type": contentType };
  const response = await fetch(`${server.url}/api/locations`, { method: "POST", headers, body });
  return { status: response.status, body: await response.json() };
}

test.each(["{", "[]", "null", ""])("the body %j is invalid", async (body) => {
  expect(getRefusal(await postText(body))).toMatch(/^400 invalid/);
});

test("a body that is not JSON is invalid", async () => {
  expect(getRefusal(await postText("name=x", "application/x-www-form-urlencoded"))).toBe("400 invalid");
});

test("a body over 256 KB is too large", async () => {
  expect(getRefusal(await postText(JSON.stringify({ name: "x".repeat(256 * 1024) })))).toBe("413 too_large");
});

test("an unknown route answers in the error format", async () => {
  const account = await registerAccount(server);
  expect(getRefusal(await account.get("/api/unknown"))).toBe("404 not_found");
});

test("responses carry security headers and are not cached", async () => {
  const { headers } = await createApiClient(server).get("/api/capabilities");
  expect({ ...headers }).toMatchObject(SECURITY_HEADERS);
  expect(headers["x-powered-by"]).toBeUndefined();
});

test("an accepted command carries the security headers", async () => {
  const account = await registerAccount(server);
  const { status, headers } = await postCommand(account, await pairManualStrip(account), 0, true);
  expect({ status, ...headers }).toMatchObject({ status: 202, ...SECURITY_HEADERS });
});

test.each(["/api/commands", "/api/locations"])("a refusal from %s carries each security header once", async (path) => {
  const { status, headers } = await createApiClient(server).post(path, {});
  expect({ status, ...headers }).toMatchObject({ status: 401, ...SECURITY_HEADERS });
});

test("a browser on another origin may read the response to a command", async () => {
  const { headers } = await createApiClient(server).post("/api/commands", {}, { Origin: "http://localhost:8081" });
  expect(headers["access-control-allow-origin"]).toBe("*");
});

test("a browser on another origin may send the deadline header", async () => {
  const { status, headers } = await createApiClient(server).request("OPTIONS", "/api/commands", undefined, {
    Origin: "http://localhost:8081",
    "Access-Control-Request-Method": "POST",
    "Access-Control-Request-Headers": "authorization,command-deadline",
  });
  expect([status, headers["access-control-allow-headers"]]).toEqual([204, "authorization,command-deadline"]);
});
