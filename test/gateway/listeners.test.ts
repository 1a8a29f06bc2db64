import { connect } from "node:tls";
import { describe, expect, test } from "vitest";
import { createCertificate } from "../support/certificate.ts";
import { findFreePort } from "../support/free-port.ts";
import { encodeConnect, observeSocket, openSocket, openSubscribedSocket } from "./raw-socket.ts";
import { connectClient, connectSubscribedClient, HOST, startTestGateway } from "./test-gateway.ts";

const tls = await createCertificate();

describe("TLS", () => {
  test.each([
    ["the defaults", {}],
    ["Tasmota's only cipher suite", { maxVersion: "TLSv1.2", ciphers: "ECDHE-RSA-AES128-GCM-SHA256" }],
  ])("carries commands and reports with %s", async (_description, tlsOptions) => {
    const gateway = await startTestGateway({ tls, mqttPort: null });
    const strip = gateway.addStrip("qabas", { encrypted: true });
    const options = { protocol: "mqtts", port: gateway.mqttsPort!, ca: tls.cert, ...tlsOptions } as const;
    const { client, listCommandIds } = await connectSubscribedClient(strip, options);
    strip.sendCommand("encrypted");
    await client.publishAsync(`${strip.topic}/report`, strip.formatReport(1), { qos: 1 });
    expect(listCommandIds()).toEqual(["encrypted"]);
    expect(strip.listEventNames()).toEqual(["ready", "report"]);
  });

  test("a login issued for TLS gets CONNACK 5 on the plain listener", async () => {
    const strip = (await startTestGateway({ tls })).addStrip("qabas", { encrypted: true });
    await expect(connectClient(strip)).rejects.toMatchObject({ code: 5 });
  });

  test.each([
    ["a plain login beside a TLS listener", { tls }, false],
    ["a TLS login behind a proxy that terminates TLS", { tls: null }, true],
  ])("the plain listener accepts %s", async (_description, settings, encrypted) => {
    const strip = (await startTestGateway(settings)).addStrip("qabas", { encrypted });
    await connectSubscribedClient(strip);
    expect(strip.listEventNames()).toEqual(["ready"]);
  });

  test("plain MQTT on the TLS listener is closed without a login check", async () => {
    const gateway = await startTestGateway({ tls });
    const { socket } = openSocket(gateway.mqttsPort!);
    socket.removeAllListeners("data").resume().write(encodeConnect(gateway.addStrip()));
    await expect.poll(() => socket.destroyed).toBe(true);
    expect(gateway.handlers.authenticate).not.toHaveBeenCalled();
  });
});

describe.each(["TCP", "TLS"])("over %s", (transport) => {
  async function connectStrip(keepalive = 0) {
    const gateway = await startTestGateway({ tls });
    const strip = gateway.addStrip();
    const peer =
      transport === "TLS" ? observeSocket(connect(gateway.mqttsPort!, HOST, { ca: tls.cert })) : openSocket(strip.port);
    return { gateway, strip, ...(await openSubscribedSocket(strip, { peer, keepalive })) };
  }

  test("reset() sends a TCP reset, and may be called twice", async () => {
    const { strip, closeReason } = await connectStrip();
    strip.getConnection().reset();
    strip.getConnection().reset();
    expect(await closeReason).toBe("ECONNRESET");
    await expect.poll(strip.listEventNames).toEqual(["ready", "close"]);
  });

  test("a keepalive timeout sends a TCP reset", async () => {
    const { closeReason } = await connectStrip(1);
    expect(await closeReason).toBe("ECONNRESET");
  });

  test("the packet size limit applies", async () => {
    const { socket, closeReason } = await connectStrip();
    socket.write(Buffer.of(0x30, 0xff, 0xff, 0x01));
    expect(await closeReason).toBe("ECONNRESET");
  });

  test.each(["end", "destroy"] as const)("the listener is told when the strip calls %s()", async (method) => {
    const { strip, socket } = await connectStrip();
    socket[method]();
    await expect.poll(strip.listEventNames).toEqual(["ready", "close"]);
  });

  test("close() resets every socket, logged in or not", async () => {
    const { gateway, strip, socket, closeReason } = await connectStrip();
    const idlePeer = openSocket(socket.remotePort!);
    await connectClient(gateway.addStrip());
    await gateway.close();
    expect(strip.listEventNames()).toEqual(["ready", "close"]);
    expect(await Promise.all([closeReason, idlePeer.closeReason])).toEqual(["ECONNRESET", "ECONNRESET"]);
  });
});

test("opens only the listeners that the settings name", async () => {
  expect(await startTestGateway()).toMatchObject({ mqttPort: expect.any(Number), mqttsPort: null });
  expect(await startTestGateway({ tls, mqttPort: null })).toMatchObject({
    mqttPort: null,
    mqttsPort: expect.any(Number),
  });
});

test("when the TLS port is taken, it rejects and releases the plain port", async () => {
  const takenPort = (await startTestGateway()).mqttPort!;
  const mqttPort = await findFreePort();
  await expect(startTestGateway({ tls, mqttPort, mqttsPort: takenPort })).rejects.toMatchObject({
    code: "EADDRINUSE",
    port: takenPort,
  });
  expect(await startTestGateway({ mqttPort })).toMatchObject({ mqttPort });
});
