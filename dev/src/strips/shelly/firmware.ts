import { Router } from "express";
import type { Firmware, FirmwareHost, MqttSession } from "../firmware.ts";
import { createMethods, type MqttFlags } from "./methods.ts";
import { callMethod, rpcRequestSchema, type RpcMethod } from "./rpc.ts";
import * as status from "./status.ts";

function createSession(
  host: FirmwareHost,
  prefix: string,
  methods: Record<string, RpcMethod>,
  flags: MqttFlags,
): MqttSession {
  const { link, hardware } = host;
  const deviceId = status.getDeviceId(host);

  function publishMessage(topic: string, content: string | object): void {
    link.publish(topic, content, { qos: 1 });
  }

  function sendNotification(method: "NotifyStatus" | "NotifyFullStatus", components: object): void {
    if (!host.isReporting) return;
    const params = { ts: host.now() / 1000, ...components };
    publishMessage(`${prefix}/events/rpc`, { src: deviceId, dst: `${prefix}/events`, method, params });
  }

  function notifySwitchChange(id: number): void {
    sendNotification("NotifyStatus", { [`switch:${id}`]: status.createOutputStatus(host, id) });
    // The reading follows by itself, with neither `id` nor `output`.
    if (host.supportsMetering) {
      sendNotification("NotifyStatus", { [`switch:${id}`]: status.createPowerStatus(host, id) });
    }
    if (flags.status_ntf && host.isReporting) {
      // Several models publish the previous `output` on this topic just after a change.
      const staleStatus = { ...status.createSwitchStatus(host, id), output: !hardware.relays[id] };
      publishMessage(`${prefix}/status/switch:${id}`, staleStatus);
    }
  }

  function sendReport(): void {
    sendNotification("NotifyFullStatus", status.createFullStatus(host));
  }

  return {
    clientOptions: {
      clientId: deviceId,
      keepalive: 60,
      will: { topic: `${prefix}/online`, payload: "false", qos: 0, retain: true },
    },
    onConnect() {
      link.subscribe(`${prefix}/rpc`, 1);
      if (flags.enable_control) {
        const switchTopics = hardware.relays.map((_on, id) => `${prefix}/command/switch:${id}`);
        const topics = ["shellies/command", `${prefix}/command`, `${prefix}/command/sys`, ...switchTopics];
        for (const topic of topics) link.subscribe(topic, 1);
      }
      publishMessage(`${prefix}/online`, "true");
      sendReport();
    },
    onMessage(_topic, payload) {
      // A malformed request is a gateway bug, so it throws instead of being ignored.
      const request = rpcRequestSchema.parse(JSON.parse(payload));
      const movementCount = hardware.relayLog.length;
      const outcome = callMethod(methods, request);
      if (outcome)
        publishMessage(`${request.src}/rpc`, { id: request.id, src: deviceId, dst: request.src, ...outcome });
      for (const movement of hardware.relayLog.slice(movementCount)) notifySwitchChange(movement.outletIndex);
    },
    onButtonPress: notifySwitchChange,
    sendReport,
    // Shelly sends readings periodically, but never the relay states.
    sendPeriodicReport() {
      if (!host.supportsMetering) return;
      for (const id of hardware.relays.keys()) {
        const reading = { id, ...status.createPowerStatus(host, id), ...status.createEnergyStatus(host) };
        sendNotification("NotifyStatus", { [`switch:${id}`]: reading });
      }
    },
  };
}

function createSetupRouter(host: FirmwareHost, methods: Record<string, RpcMethod>): Router {
  return Router()
    .get("/shelly", (_request, response) => {
      response.json(status.createDeviceInfo(host));
    })
    .post("/rpc", (request, response) => {
      const { data: call } = rpcRequestSchema.safeParse(request.body);
      if (call) response.json({ id: call.id, src: status.getDeviceId(host), ...callMethod(methods, call) });
      else response.sendStatus(400);
    });
}

/** The Shelly Power Strip 4 Gen4, which has a meter per outlet and no total. */
export function createShellyFirmware(host: FirmwareHost): Firmware {
  // As shipped: every outlet comes back off until `Switch.SetConfig` says otherwise.
  host.hardware.powerOnStates.fill("off");
  const flags: MqttFlags = { status_ntf: false, enable_control: true };
  const methods = createMethods(host, flags);
  return {
    getHotspotSsid: () => `ShellyPStripG4-${host.serial}`,
    createSession: (login) => createSession(host, login.topic, methods, { ...flags }),
    createSetupRouter: () => createSetupRouter(host, methods),
  };
}
