import { expect, test } from "vitest";
import { encodeConnect, openSocket, openSubscribedSocket } from "./raw-socket.ts";
import { connectClient, connectSubscribedClient, startTestGateway } from "./test-gateway.ts";

test.each([
  ["a wrong password", { password: "wrong" }],
  ["an unknown username", { username: "nobody" }],
  ["no login", { username: undefined, password: undefined }],
])("%s gets CONNACK 4", async (_description, options) => {
  const gateway = await startTestGateway();
  await expect(connectClient(gateway.addStrip(), options)).rejects.toMatchObject({ code: 4 });
  expect(gateway.handlers.acceptConnection).not.toHaveBeenCalled();
});

test("an unavailable database gets CONNACK 3", async () => {
  const gateway = await startTestGateway();
  gateway.handlers.authenticate.mockRejectedValueOnce(new Error("connection refused"));
  await expect(connectClient(gateway.addStrip())).rejects.toMatchObject({ code: 3 });
});

test("MQTT 5 gets CONNACK 1", async () => {
  const gateway = await startTestGateway();
  await expect(connectClient(gateway.addStrip(), { protocolVersion: 5 })).rejects.toMatchObject({ code: 1 });
});

test("a new connection with the same login resets the old one first", async () => {
  const strip = (await startTestGateway()).addStrip();
  const oldPeer = await openSubscribedSocket(strip);
  await connectSubscribedClient(strip, { clientId: "another_id" });
  expect(await oldPeer.closeReason).toBe("ECONNRESET");
  expect(strip.listEventNames()).toEqual(["ready", "close", "ready"]);
});

test("of many simultaneous connections with one login, one stays open", async () => {
  const strip = (await startTestGateway()).addStrip();
  const peers = Array.from({ length: 10 }, () => openSocket(strip.port));
  for (const { socket } of peers) socket.write(encodeConnect(strip));
  await expect.poll(() => peers.filter(({ socket }) => !socket.destroyed)).toHaveLength(1);
  expect(strip.listEventNames()).toEqual(Array(9).fill("close"));
});

test("a wrong password does not disturb the login's connection", async () => {
  const strip = (await startTestGateway()).addStrip();
  await connectSubscribedClient(strip, { clientId: "shared" });
  await expect(connectClient(strip, { clientId: "shared", password: "wrong" })).rejects.toThrow();
  expect(strip.listEventNames()).toEqual(["ready"]);
});

test("strips that send the same client id each get their own commands", async () => {
  const gateway = await startTestGateway();
  const [firstStrip, secondStrip] = [gateway.addStrip(), gateway.addStrip()];
  const firstPeer = await connectSubscribedClient(firstStrip, { clientId: "shared" });
  const secondPeer = await connectSubscribedClient(secondStrip, { clientId: "shared" });
  firstStrip.sendCommand("first");
  secondStrip.sendCommand("second");
  await expect.poll(firstPeer.listCommandIds).toEqual(["first"]);
  await expect.poll(secondPeer.listCommandIds).toEqual(["second"]);
});

test("a request for a stored session restores no subscription and no command", async () => {
  const strip = (await startTestGateway()).addStrip();
  const options = { clientId: "persistent", clean: false };
  await (await connectSubscribedClient(strip, options)).client.endAsync();
  strip.sendCommand("while_away");
  const { client, messages, flushMessages } = await connectClient(strip, options);
  strip.sendCommand("before_subscribe");
  await flushMessages();
  expect(client).toMatchObject({ connackPacket: { sessionPresent: false } });
  expect(messages).toEqual([]);
});

test("a socket that closes while its login is being checked is never accepted", async () => {
  const gateway = await startTestGateway();
  const [leavingStrip, otherStrip] = [gateway.addStrip(), gateway.addStrip()];
  const { socket } = openSocket(leavingStrip.port);
  const { authenticate, acceptConnection } = gateway.handlers;
  authenticate.mockImplementationOnce(async (username, password) => {
    socket.resetAndDestroy();
    await connectClient(otherStrip);
    return authenticate(username, password);
  });
  socket.write(encodeConnect(leavingStrip));
  await expect.poll(() => authenticate.mock.settledResults[0]?.type).toBe("fulfilled");
  expect(acceptConnection.mock.calls.map(([login]) => login.username)).toEqual([otherStrip.username]);
});
