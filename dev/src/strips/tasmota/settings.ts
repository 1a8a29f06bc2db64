import type { GatewayLogin } from "@qabas/contract";

/** Changing one of these reboots the strip. */
const NETWORK_DEFAULTS = {
  SSId1: "",
  Password1: "",
  Hostname: "",
  MqttHost: "",
  MqttPort: "1883",
  MqttUser: "DVES_USER",
  MqttPassword: "DVES_PASS",
  MqttClient: "",
  Topic: "",
  FullTopic: "%prefix%/%topic%/",
  SetOption103: "0",
};

export const DEFAULT_SETTINGS = {
  ...NETWORK_DEFAULTS,
  SetOption0: "1",
  SetOption4: "0",
  SetOption26: "0",
  SetOption90: "0",
  StateText1: "OFF",
  StateText2: "ON",
  TelePeriod: "300",
  WattRes: "0",
  MqttWifiTimeout: "200",
  PowerOnState: "3",
  WifiConfig: "4",
};

/** Keyed by the console command that sets each value. */
export type TasmotaSettings = typeof DEFAULT_SETTINGS;
export type SettingName = keyof TasmotaSettings;

export function findSettingName(command: string): SettingName | undefined {
  return (Object.keys(DEFAULT_SETTINGS) as SettingName[]).find((name) => name.toUpperCase() === command);
}

export function isNetworkSetting(name: SettingName): boolean {
  return name in NETWORK_DEFAULTS;
}

/** In a text setting, `0` or `"` clears the value and `1` restores the default. */
export function parseSettingValue(name: SettingName, payload: string): string {
  const isNumeric = /^\d+$/.test(DEFAULT_SETTINGS[name]);
  if (isNumeric || name.startsWith("StateText")) return payload;
  if (payload === "1") return DEFAULT_SETTINGS[name];
  return payload === "0" || payload === '"' ? "" : payload;
}

export function toLoginSettings(login: GatewayLogin): Partial<TasmotaSettings> {
  const url = new URL(login.url);
  return {
    MqttHost: url.hostname,
    MqttPort: url.port,
    MqttUser: login.username,
    MqttPassword: login.password,
    Topic: login.topic,
    SetOption103: url.protocol === "mqtts:" ? "1" : "0",
  };
}

/** A build without TLS stores SetOption103, and still connects in plaintext. */
export function toLogin(settings: TasmotaSettings, supportsTls: boolean): GatewayLogin | null {
  if (!settings.MqttHost) return null;
  const scheme = supportsTls && settings.SetOption103 === "1" ? "mqtts" : "mqtt";
  return {
    url: `${scheme}://${settings.MqttHost}:${settings.MqttPort}`,
    username: settings.MqttUser,
    password: settings.MqttPassword,
    topic: settings.Topic,
  };
}
