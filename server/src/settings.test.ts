import { expect, test } from "vitest";
import { parseSettings } from "./settings.ts";

const DATABASE_URL = "postgres://localhost/qabas";
const BEHIND_PROXY = { DATABASE_URL, HOST: "0.0.0.0", TRUST_PROXY: "1", GATEWAY_URL: "mqtts://qabas.example:8883" };

test("by default the server and the plain gateway listen on loopback", () => {
  expect(parseSettings({ DATABASE_URL, PORT: "" })).toMatchObject({ host: "127.0.0.1", port: 4000, mqttPort: 18830 });
});

test("off loopback the plain gateway is closed unless its port is set", () => {
  expect(parseSettings(BEHIND_PROXY).mqttPort).toBeNull();
});

test.each(["postgres:///qabas?host=/var/run/postgresql", "postgresql://qabas:p%40ss@[::1]:5433/qabas"])(
  "the database address %s is accepted",
  (url) => expect(parseSettings({ DATABASE_URL: url }).databaseUrl).toBe(url),
);

test.each([
  ["true", 1],
  ["2", 2],
  ["loopback, 10.0.0.0/8", "loopback, 10.0.0.0/8"],
])("TRUST_PROXY=%s trusts %s", (TRUST_PROXY, expected) => {
  expect(parseSettings({ ...BEHIND_PROXY, TRUST_PROXY }).trustProxy).toBe(expected);
});

test.each([
  [{ DATABASE_URL: undefined }, /^DATABASE_URL: expected a URL/],
  [{ PORT: "http" }, /^PORT:/],
  [{ HOST: "0.0.0.0" }, /not loopback: set TLS_CERT_FILE/],
  [{ HOST: "0.0.0.0", TRUST_PROXY: "false" }, /not loopback: set TLS_CERT_FILE/],
  [{ TRUST_PROXY: "1" }, /GATEWAY_URL is required/],
  [{ ...BEHIND_PROXY, GATEWAY_PLAIN_URL: "mqtt://qabas.example:1883" }, /requires MQTT_PORT/],
  [{ ...BEHIND_PROXY, GATEWAY_PLAIN_URL: "mqtt://qabas.example:1883", MQTT_PORT: "1883" }, /requires TLS_CERT_FILE/],
  [{ TLS_CERT_FILE: "missing.pem" }, /^TLS_CERT_FILE: cannot read/],
  [{ SMTP_URL: "smtp://localhost" }, /requires MAIL_FROM/],
])("%j is refused with its cause", (environment, expectedMessage) => {
  expect(() => parseSettings({ DATABASE_URL, ...environment })).toThrow(expectedMessage);
});
