import { canJoinWifi, STATION_ADDRESS, type FirmwareHost } from "../firmware.ts";
import { MAINS_VOLTS, toAmperes, type RelayLogEntry } from "../hardware.ts";

const SOURCES: Record<RelayLogEntry["cause"], string> = {
  command: "MQTT",
  button: "short_push",
  powerCut: "init",
  powerRestored: "init",
};

export function getDeviceId(host: FirmwareHost): string {
  return `shellypstripg4-${host.serial.toLowerCase()}`;
}

export function createDeviceInfo(host: FirmwareHost): object {
  return {
    name: null,
    id: getDeviceId(host),
    mac: host.serial,
    model: "S4PL-00416EU",
    gen: 4,
    ver: "1.7.1",
    app: "PowerStrip",
    auth_en: false,
    auth_domain: null,
  };
}

export function createOutputStatus({ hardware }: FirmwareHost, id: number): object {
  const lastMovement = hardware.relayLog.findLast((entry) => entry.outletIndex === id);
  return { id, output: hardware.relays[id], source: lastMovement ? SOURCES[lastMovement.cause] : "init" };
}

/** Empty on a model without meters. */
export function createPowerStatus(host: FirmwareHost, id: number): object {
  const watts = host.hardware.getWatts(id);
  return host.supportsMetering ? { apower: watts, current: toAmperes(watts) } : {};
}

/** Empty on a model without meters. */
export function createEnergyStatus(host: FirmwareHost): object {
  const aenergy = { total: 0, by_minute: [0, 0, 0], minute_ts: Math.floor(host.now() / 1000) };
  return host.supportsMetering ? { voltage: MAINS_VOLTS, aenergy } : {};
}

export function createSwitchStatus(host: FirmwareHost, id: number): object {
  return { ...createOutputStatus(host, id), ...createPowerStatus(host, id), ...createEnergyStatus(host) };
}

export function createWifiStatus({ wifi }: FirmwareHost): object {
  if (wifi && canJoinWifi(wifi)) return { sta_ip: STATION_ADDRESS, status: "got ip", ssid: wifi.ssid, rssi: -58 };
  return { sta_ip: null, status: wifi ? "connecting" : "disconnected", ssid: wifi?.ssid ?? null, rssi: 0 };
}

export function createFullStatus(host: FirmwareHost): object {
  const switches = host.hardware.relays.map((_on, id) => [`switch:${id}`, createSwitchStatus(host, id)]);
  return {
    ble: {},
    cloud: { connected: false },
    mqtt: { connected: host.link.isConnected },
    ...Object.fromEntries(switches),
    sys: { mac: host.serial, restart_required: false, unixtime: Math.floor(host.now() / 1000) },
    wifi: createWifiStatus(host),
  };
}
