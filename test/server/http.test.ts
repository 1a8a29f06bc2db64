import { expect, test } from "vitest";
import { createApiClient, registerAccount } from "../support/index.ts";
import { startSuiteServer } from "../support/suite.ts";
import { getRefusal } from "../support/refusal.ts";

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
  expect({ ...headers }).toMatchObject({
    "cache-control": "no-store",
    "content-security-policy": expect.stringContaining("default-src"),
    "strict-transport-security": expect.stringContaining("max-age"),
    "x-content-type-options": "nosniff",
  });
  expect(headers["x-powered-by"]).toBeUndefined();
});

test("a browser on another origin may send the deadline header", async () => {
  const { status, headers } = await createApiClient(server).request("OPTIONS", "/api/commands", undefined, {
    Origin: "http://localhost:8081",
    "Access-Control-Request-Method": "POST",
    "Access-Control-Request-Headers": "authorization,command-deadline",
  });
  expect([status, headers["access-control-allow-headers"]]).toEqual([204, "authorization,command-deadline"]);
});
