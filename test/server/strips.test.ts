import { describe, expect, test } from "vitest";
import { readStrip, switchOutlet } from "../support/commands.ts";
import { pairStrip, registerAccount, requireSuccess } from "../support/index.ts";
import { startSuiteServer } from "../support/suite.ts";
import { connectManualStrip, findManualStrip, pairManualStrip, postClaim } from "../support/manual-strip.ts";
import { getRefusal } from "../support/refusal.ts";

const server = await startSuiteServer();

async function setUp() {
  const account = await registerAccount(server);
  const strip = await pairStrip(account, { relays: [true] });
  return { account, strip, path: `/api/strips/${strip.id}` };
}

describe("editing", () => {
  test("an outlet edit changes only the fields that it names", async () => {
    const { account, path } = await setUp();
    await account.patch(`${path}/outlets/0`, { icon: "router", protected: true });
    const { body } = await account.patch(`${path}/outlets/0`, { name: "الراوتر" });
    expect(body).toMatchObject({ name: "الراوتر", icon: "router", protected: true, favourite: false, state: "on" });
  });

  test.each(["$1 ' \" \\ ; -- <b>", "🔌".repeat(30)])("the outlet name %s is stored as typed", async (name) => {
    const { account, path } = await setUp();
    expect((await account.patch(`${path}/outlets/0`, { name })).body.name).toBe(name);
  });

  test("an empty outlet name is invalid", async () => {
    const { account, path } = await setUp();
    expect(getRefusal(await account.patch(`${path}/outlets/0`, { name: " " }))).toBe("400 invalid name");
  });

  test("an outlet that the strip does not have is not found", async () => {
    const { account, path } = await setUp();
    expect(getRefusal(await account.patch(`${path}/outlets/4`, { name: "x" }))).toBe("404 not_found");
  });

  test("a strip's name, location and time zone can change", async () => {
    const { account, path } = await setUp();
    const location = await requireSuccess(account.post("/api/locations", { name: "المحل" }));
    const patch = { name: "الواجهة", locationId: location.id, timeZone: "Asia/Kolkata" };
    expect((await account.patch(path, patch)).body).toMatchObject({ ...patch, utcOffsetMinutes: 330 });
  });

  test("an empty edit changes nothing", async () => {
    const { account, strip, path } = await setUp();
    expect((await account.patch(path, {})).body.name).toBe(strip.name);
    expect((await account.patch(`${path}/outlets/0`, {})).body.name).toBe("منفذ 1");
  });
});

describe("the 120 second rule", () => {
  test("a disconnected strip stays online until then", async () => {
    const { account, strip } = await setUp();
    strip.device.cutPower();
    await server.clock.advance(100_000);
    expect((await readStrip(account, strip)).online).toBe(true);
  });

  test("a silent strip is offline after it, with unknown outlets and no watts", async () => {
    const { account, strip } = await setUp();
    strip.device.setFaults({ stopReports: true });
    await server.clock.advance(121_000);
    const { online, watts, outlets } = await readStrip(account, strip);
    expect([online, watts, outlets[0]?.state, outlets[0]?.watts]).toEqual([false, null, "unknown", null]);
  });

  test("a report brings it back", async () => {
    const { account, strip } = await setUp();
    await server.clock.advance(121_000);
    strip.device.sendReport();
    await expect.poll(() => readStrip(account, strip)).toMatchObject({ online: true, watts: strip.watts });
  });
});

describe("deleting", () => {
  test("leaves no row of the strip in any table", async () => {
    const { account, strip, path } = await setUp();
    await switchOutlet(account, strip, 1, true);
    strip.device.pressButton(2);
    const schedule = { outletIndexes: [0], action: "on", time: "07:00", days: [0], enabled: true };
    await requireSuccess(account.post(`${path}/schedules`, schedule));
    await requireSuccess(account.put(`${path}/outlets/0/timer`, { action: "off", minutes: 60 }));
    const entries = [{ stripId: strip.id, outletIndex: 0, state: "off" }];
    await requireSuccess(account.post("/api/modes", { name: "النوم", entries }));
    await server.advanceWithReports(60_000, [strip]);

    expect((await account.delete(path)).status).toBe(204);
    await server.clock.advance(60_000);
    const tables = await server.query(
      "SELECT table_name FROM information_schema.columns WHERE column_name = 'strip_id'",
    );
    expect(tables.length).toBeGreaterThan(8);
    for (const { table_name } of tables) {
      expect(await server.query(`SELECT * FROM ${table_name} WHERE strip_id = $1`, [strip.id]), table_name).toEqual([]);
    }
  });

  test("ends the strip's login", async () => {
    const account = await registerAccount(server);
    const strip = await pairManualStrip(account);
    await account.delete(`/api/strips/${strip.id}`);
    await expect(connectManualStrip(strip.serial, strip.gateway)).rejects.toThrow(/refused/);
  });
});

test("an account holds at most 500 strips", async () => {
  const { account, strip } = await setUp();
  await server.query(
    `INSERT INTO strips SELECT (jsonb_populate_record(strips, jsonb_build_object(
       'id', md5(n::text), 'serial', 'COPY-' || n, 'username', 'copy_' || n))).*
     FROM strips, generate_series(2, 500) AS n WHERE id = $1`,
    [strip.id],
  );
  const { pairing } = await findManualStrip(account);
  expect(getRefusal(await postClaim(account, pairing))).toBe("409 limit_reached");
});
