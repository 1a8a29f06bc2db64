import { commandMessageSchema, type AckMessage, type InfoMessage, type ReportMessage } from "@qabas/contract";
import { Router } from "express";
import * as z from "zod";
import type { Firmware, FirmwareHost, MqttSession } from "./firmware.ts";

const setupSchema = z.object({
  wifi: z.object({ ssid: z.string().min(1), password: z.string() }),
  gateway: z.object({
    url: z.url({ protocol: /^mqtts?$/ }),
    username: z.string(),
    password: z.string(),
    topic: z.string(),
  }),
});

function createInfo({ serial, hardware, supportsMetering }: FirmwareHost): InfoMessage {
  return { serial, outletCount: hardware.relays.length, supportsMetering, firmware: "1.4.2" };
}

function createReport(host: FirmwareHost): ReportMessage {
  const { hardware } = host;
  return {
    serial: host.serial,
    ts: new Date(host.now()).toISOString(),
    online: true,
    outlets: hardware.relays.map((on, i) => (host.supportsMetering ? { i, on, w: hardware.getWatts(i) } : { i, on })),
  };
}

function createSession(host: FirmwareHost, topic: string): MqttSession {
  const { link, hardware } = host;

  function sendReport(): void {
    if (host.isReporting) link.publish(`${topic}/report`, createReport(host));
  }

  return {
    clientOptions: { clientId: host.serial, keepalive: 60 },
    onConnect() {
      // Open until now, so that an owner can correct a wrong Wi-Fi password.
      host.isHotspotOpen = false;
      link.subscribe(`${topic}/command`);
      link.publish(`${topic}/info`, createInfo(host));
      sendReport();
    },
    onMessage(_topic, payload) {
      // A malformed command is a gateway bug, so it throws instead of being ignored.
      const { cmdId, outlet, on } = commandMessageSchema.parse(JSON.parse(payload));
      const movementCount = hardware.relayLog.length;
      const reply = host.executeCommand({ cmdId, outlet, on });
      if (reply !== "none") link.publish(`${topic}/ack`, { cmdId, ok: reply === "ok" } satisfies AckMessage);
      if (hardware.relayLog.length > movementCount) sendReport();
    },
    onButtonPress: sendReport,
    sendReport,
  };
}

function createSetupRouter(host: FirmwareHost): Router {
  return Router()
    .get("/info", (_request, response) => {
      response.json(createInfo(host));
    })
    .post("/setup", (request, response) => {
      const { data: setup } = setupSchema.safeParse(request.body);
      response.status(setup ? 200 : 400).json({ ok: setup !== undefined });
      if (!setup) return;
      host.wifi = setup.wifi;
      host.login = setup.gateway;
      host.reboot();
    });
}

export function createQabasFirmware(host: FirmwareHost): Firmware {
  return {
    // An SSID has at most 32 bytes.
    getHotspotSsid: () => `Qabas-${host.serial.slice(-26)}`,
    createSession: (login) => createSession(host, login.topic),
    createSetupRouter: () => createSetupRouter(host),
  };
}
