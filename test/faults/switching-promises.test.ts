import { describe, expect, test } from "vitest";
import { postCommand, readOutletStates, sendCommand, switchOutlet, waitForOutcome } from "../support/commands.ts";
import { connectPhone, pairStrip, registerAccount, waitUntil, type PairedStrip } from "../support/index.ts";
import { startSuiteServer } from "../support/suite.ts";

const server = await startSuiteServer();

function waitForDelivery({ device }: PairedStrip, count = 1) {
  return waitUntil(`the strip has received ${count} commands`, () => device.commandLog.length >= count);
}

describe.each(["qabas", "tasmota", "shelly"] as const)("a %s strip", (protocol) => {
  async function setUp(relays: boolean[] = []) {
    const account = await registerAccount(server);
    const strip = await pairStrip(account, { protocol, relays, reconnectIntervalMs: 50 });
    return { account, strip, device: strip.device, phone: await connectPhone(account) };
  }

  describe("one outcome", () => {
    test("an acknowledged command is stored as acked before the phone is told", async () => {
      const { account, strip, phone } = await setUp();
      const command = await sendCommand(account, strip, 1, true);
      await phone.waitForEvent("ack");
      expect((await account.get(`/api/commands/${command.id}`)).body.status).toBe("acked");
      expect(await readOutletStates(account, strip)).toEqual(["off", "on", "off", "off"]);
    });

    test("repeated replies end a command once", async () => {
      const { account, strip, device, phone } = await setUp();
      device.interceptMessages(() => [0, 0, 0]);
      const first = await sendCommand(account, strip, 0, true);
      const second = await sendCommand(account, strip, 1, true);
      await phone.waitForEvent("ack", (ack) => ack.cmdId === second.id);
      expect(phone.getPayloads("ack").map((ack) => ack.cmdId)).toEqual([first.id, second.id]);
    });

    test("an unanswered command times out and moves nothing", async () => {
      const { account, strip, device, phone } = await setUp();
      device.setFaults({ dropAcks: true });
      const command = await sendCommand(account, strip, 0, true);
      await server.clock.advance(10_000);
      expect((await phone.waitForEvent("timeout")).payload).toEqual({ cmdId: command.id });
      expect(await waitForOutcome(account, command)).toBe("timeout");
      expect(await readOutletStates(account, strip)).toEqual(["off", "off", "off", "off"]);
    });

    test("a command for all outlets is confirmed with every relay off", async () => {
      const { account, strip, device } = await setUp([true, true, false, true]);
      expect(await switchOutlet(account, strip, null, false)).toBe("acked");
      expect(device.relays).toEqual([false, false, false, false]);
      expect(await readOutletStates(account, strip)).toEqual(["off", "off", "off", "off"]);
    });
  });

  describe("no false state", () => {
    test("a refusal fails the command and keeps the old state", async () => {
      const { account, strip, device, phone } = await setUp();
      device.setFaults({ refuseCommands: true });
      expect(await switchOutlet(account, strip, 0, true)).toBe("failed");
      const { payload, details } = await phone.waitForEvent("ack");
      expect([payload.ok, details.outlets[0]?.state]).toEqual([false, "off"]);
    });

    test("when every ack is lost, the report shows the relay and the status is timeout", async () => {
      const { account, strip, device } = await setUp();
      device.setFaults({ loseAcks: true });
      const command = await sendCommand(account, strip, 0, true);
      await waitForDelivery(strip);
      await server.clock.advance(10_000);
      await expect.poll(() => (device.sendReport(), readOutletStates(account, strip))).toContain("on");
      expect(await waitForOutcome(account, command)).toBe("timeout");
    });

    test("a button press reaches the phone", async () => {
      const { device, phone } = await setUp();
      device.pressButton(2);
      const { details } = await phone.waitForEvent("report", (report) => report.outlets[2]?.on === true);
      expect(details.revision).toBeGreaterThan(phone.snapshot.strips[0]!.revision);
    });
  });

  describe("no ghost switching", () => {
    test("a command that timed out is not sent after a restart, when the strip returns 5 minutes later", async () => {
      const { account, strip, device } = await setUp();
      device.setFaults({ loseWifi: true });
      const command = await sendCommand(account, strip, 0, true);
      await server.stop();
      await server.clock.advance(5 * 60_000);
      await server.start();
      device.setFaults({ loseWifi: false });
      await expect.poll(() => readOutletStates(account, strip)).not.toContain("unknown");

      // A later command's round trip shows that nothing else was on its way.
      await switchOutlet(account, strip, 3, true);
      expect(device.commandLog.filter((entry) => entry.outlet !== 3)).toEqual([]);
      expect(await waitForOutcome(account, command)).toBe("timeout");
    });

    test("a connection that stayed silent is reset at the deadline", async () => {
      const { account, strip, device } = await setUp();
      device.interceptMessages(({ direction }) => (direction === "toGateway" ? [] : [0]));
      await sendCommand(account, strip, 0, true);
      await waitForDelivery(strip);
      await server.clock.advance(10_000);
      await expect.poll(() => device.link.connectionCount).toBe(2);
    });
  });

  describe("the last word wins", () => {
    test("All off goes out at once, and an unanswered on is never sent again", async () => {
      const { account, strip, device } = await setUp();
      device.setFaults({ dropAcks: true });
      const turnOn = await sendCommand(account, strip, 0, true);
      await waitForDelivery(strip);
      const allOff = await sendCommand(account, strip, null, false);
      await waitUntil("All off has arrived", () => device.commandLog.some((entry) => !entry.on));
      device.setFaults({ dropAcks: false });
      await server.clock.advance(2000);
      expect(await waitForOutcome(account, allOff)).toBe("acked");

      await server.clock.advance(8000);
      expect(await waitForOutcome(account, turnOn)).toBe("timeout");
      const firstOffIndex = device.commandLog.findIndex((entry) => !entry.on);
      expect(device.commandLog.slice(firstOffIndex).filter((entry) => entry.on)).toEqual([]);
    });

    test("quick opposite commands on a slow link end in the last one's state", async () => {
      const { account, strip, device } = await setUp();
      device.setFaults({ lagMs: 150 });
      for (const on of [true, false, true, false]) await sendCommand(account, strip, 0, on);
      expect(await switchOutlet(account, strip, 0, true)).toBe("acked");
      await switchOutlet(account, strip, 1, true);
      expect(device.relays).toEqual([true, true, false, false]);
      expect(await readOutletStates(account, strip)).toEqual(["on", "on", "off", "off"]);
    });
  });

  describe("it keeps trying", () => {
    test("a lost command is sent again after a second", async () => {
      const { account, strip, device } = await setUp();
      device.setFaults({ dropAcks: true });
      const command = await sendCommand(account, strip, 0, true);
      await waitForDelivery(strip);
      device.setFaults({ dropAcks: false });
      await server.clock.advance(1000);
      expect(await waitForOutcome(account, command)).toBe("acked");
    });

    test("a command accepted while the strip is disconnected is delivered after a server restart", async () => {
      const { account, strip, device } = await setUp();
      device.setFaults({ loseWifi: true });
      const command = await sendCommand(account, strip, 0, true);
      await server.restart();
      device.setFaults({ loseWifi: false });
      expect(await waitForOutcome(account, command)).toBe("acked");
      expect(device.relays[0]).toBe(true);
    });
  });

  describe("yours only", () => {
    test("another account cannot switch it", async () => {
      const { strip } = await setUp();
      expect((await postCommand(await registerAccount(server), strip, 0, true)).status).toBe(404);
    });

    test("deleting it ends its connection", async () => {
      const { account, strip, device } = await setUp();
      await account.delete(`/api/strips/${strip.id}`);
      await expect.poll(() => device.isConnected).toBe(false);
    });
  });
});
