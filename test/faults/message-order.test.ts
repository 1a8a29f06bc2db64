import { expect, test } from "vitest";
import { readOutletStates, readStrip, sendCommand, waitForOutcome } from "../support/commands.ts";
import { connectPhone, registerAccount } from "../support/index.ts";
import { startSuiteServer } from "../support/suite.ts";
import { connectManualStrip, pairManualStrip } from "../support/manual-strip.ts";

const server = await startSuiteServer();

async function setUp(relays?: boolean[]) {
  const account = await registerAccount(server);
  const strip = await pairManualStrip(account, relays);
  return { account, strip, device: strip.device };
}

test("an earlier command's late ack does not override a later one's", async () => {
  const { account, strip, device } = await setUp();
  const turnOn = await sendCommand(account, strip, 0, true);
  const turnOff = await sendCommand(account, strip, 0, false);
  await device.sendAck(turnOff.id);
  await device.sendAck(turnOn.id);
  expect(await waitForOutcome(account, turnOn)).toBe("acked");
  expect((await readOutletStates(account, strip))[0]).toBe("off");
});

test("a late ack of All off leaves on the one outlet that was turned on after it", async () => {
  const { account, strip, device } = await setUp([true, false, true, true]);
  const allOff = await sendCommand(account, strip, null, false);
  const turnOn = await sendCommand(account, strip, 1, true);
  await device.sendAck(turnOn.id);
  await device.sendAck(allOff.id);
  await waitForOutcome(account, allOff);
  expect(await readOutletStates(account, strip)).toEqual(["off", "on", "off", "off"]);
});

test("a superseded command is not sent on the next connection, though the later one has ended", async () => {
  const { account, strip, device } = await setUp();
  await sendCommand(account, strip, 0, true);
  const turnOff = await sendCommand(account, strip, 0, false);
  await device.sendAck(turnOff.id);
  const otherOutlet = await sendCommand(account, strip, 1, true);

  const reconnected = await connectManualStrip(strip.serial, strip.gateway);
  await expect.poll(() => reconnected.commands[0]?.cmdId).toBe(otherOutlet.id);
});

test("a report after an acknowledged All off has the last word", async () => {
  const { account, strip, device } = await setUp([true, true, true, true]);
  await device.sendAck((await sendCommand(account, strip, null, false)).id);
  await device.sendReport([true, false, true, true]);
  await expect.poll(() => readOutletStates(account, strip)).toEqual(["on", "off", "on", "on"]);
});

test("an ack after the deadline changes neither the outcome nor the outlet", async () => {
  const { account, strip, device } = await setUp();
  const command = await sendCommand(account, strip, 0, true);
  await server.clock.advance(6000);
  await device.sendReport([false, false, false, false]);
  await server.clock.advance(4000);
  await device.sendAck(command.id);
  await server.clock.advance(0);
  expect(await waitForOutcome(account, command)).toBe("timeout");
  expect((await readOutletStates(account, strip))[0]).toBe("off");
});

test("a strip cannot acknowledge another strip's command", async () => {
  const { account, strip } = await setUp();
  const otherStrip = await pairManualStrip(account);
  const command = await sendCommand(account, strip, 0, true);
  await strip.device.waitForCommand(command.id);
  await otherStrip.device.publish("ack", { cmdId: command.id, ok: true });
  await server.clock.advance(10_000);
  expect(await waitForOutcome(account, command)).toBe("timeout");
});

test("an ack alone shows an outlet off at 0 W", async () => {
  const { account, strip, device } = await setUp([true, true, false, false]);
  const phone = await connectPhone(account);
  await device.sendAck((await sendCommand(account, strip, 0, false)).id);
  const { details } = await phone.waitForEvent("ack");
  expect([details.outlets[0], details.watts]).toEqual([{ state: "off", watts: 0 }, 10]);
});

test("after an outage, outlets stay unknown until the strip states them", async () => {
  const { account, strip, device } = await setUp([true, false, false, false]);
  await server.clock.advance(121_000);
  await device.sendInfo();
  await expect.poll(async () => (await readStrip(account, strip)).online).toBe(true);
  expect(await readOutletStates(account, strip)).toEqual(["unknown", "unknown", "unknown", "unknown"]);
});
