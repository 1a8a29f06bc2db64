import * as z from "zod";
import type { FirmwareHost } from "../firmware.ts";
import { defineMethod, RPC_ERROR_CODES, type RpcMethod, type RpcOutcome } from "./rpc.ts";
import { createDeviceInfo, createFullStatus, createSwitchStatus, createWifiStatus } from "./status.ts";

const switchSchema = z.object({ id: z.int() });
const switchSetSchema = switchSchema.extend({ on: z.boolean() });
const switchConfigSchema = switchSchema.extend({
  config: z.object({ initial_state: z.enum(["off", "restore_last"]) }),
});

const wifiConfigSchema = z.object({
  sta: z.object({ ssid: z.string(), pass: z.string().nullish(), enable: z.literal(true) }).optional(),
  ap: z.object({ enable: z.boolean() }).optional(),
});

const mqttConfigSchema = z.object({
  enable: z.literal(true),
  server: z.string(),
  user: z.string(),
  pass: z.string(),
  topic_prefix: z.string().regex(/^[^$#+%?][^#+%?]{0,299}$/),
  ssl_ca: z.string().nullish(),
  status_ntf: z.boolean().optional(),
  enable_control: z.boolean().optional(),
});

export interface MqttFlags {
  status_ntf: boolean;
  enable_control: boolean;
}

/** The RPC methods, which MQTT and HTTP share. `MQTT.SetConfig` writes to `mqttFlags`. */
export function createMethods(host: FirmwareHost, mqttFlags: MqttFlags): Record<string, RpcMethod> {
  const { hardware } = host;

  function findIdError(id: number): RpcOutcome {
    if (hardware.hasOutlet(id)) return null;
    return { error: { code: RPC_ERROR_CODES.notFound, message: `Argument 'id', value ${id} not found!` } };
  }

  function setSwitch({ id, on }: z.infer<typeof switchSetSchema>): RpcOutcome {
    const wasOn = hardware.relays[id];
    const reply = host.executeCommand({ cmdId: null, outlet: id, on });
    if (reply === "none") return null;
    if (reply === "ok") return { result: { was_on: wasOn } };
    return findIdError(id) ?? { error: { code: RPC_ERROR_CODES.failedPrecondition, message: "Overpower condition" } };
  }

  function configureSwitch({ id, config }: z.infer<typeof switchConfigSchema>): RpcOutcome {
    hardware.powerOnStates[id] = config.initial_state === "off" ? "off" : "lastState";
    return { result: { restart_required: false } };
  }

  return {
    "Shelly.GetDeviceInfo": () => ({ result: createDeviceInfo(host) }),
    "Shelly.GetStatus": () => (host.isReporting ? { result: createFullStatus(host) } : null),
    "Shelly.Reboot": () => {
      host.reboot();
      return { result: null };
    },
    "Switch.GetStatus": defineMethod(switchSchema, ({ id }) =>
      host.isReporting ? (findIdError(id) ?? { result: createSwitchStatus(host, id) }) : null,
    ),
    "Switch.Set": defineMethod(switchSetSchema, setSwitch),
    "Switch.SetConfig": defineMethod(switchConfigSchema, (params) => findIdError(params.id) ?? configureSwitch(params)),
    "WiFi.GetStatus": () => ({ result: createWifiStatus(host) }),
    // Accepts a wrong password, and leaves the hotspot open unless told to close it.
    "WiFi.SetConfig": defineMethod(z.object({ config: wifiConfigSchema }), ({ config: { sta, ap } }) => {
      if (sta) host.wifi = { ssid: sta.ssid, password: sta.pass ?? "" };
      if (ap) host.isHotspotOpen = ap.enable;
      return { result: { restart_required: false } };
    }),
    "MQTT.SetConfig": defineMethod(z.object({ config: mqttConfigSchema }), ({ config }) => {
      const url = `${config.ssl_ca ? "mqtts" : "mqtt"}://${config.server}`;
      host.login = { url, username: config.user, password: config.pass, topic: config.topic_prefix };
      mqttFlags.status_ntf = config.status_ntf ?? mqttFlags.status_ntf;
      mqttFlags.enable_control = config.enable_control ?? mqttFlags.enable_control;
      return { result: { restart_required: true } };
    }),
  };
}
