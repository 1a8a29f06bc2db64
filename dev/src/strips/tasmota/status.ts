import { canJoinWifi, STATION_ADDRESS, type FirmwareHost } from "../firmware.ts";
import { MAINS_VOLTS, toAmperes } from "../hardware.ts";
import type { TasmotaSettings } from "./settings.ts";

/** Builds the JSON that Tasmota reports about itself. */
export class TasmotaStatus {
  constructor(
    private readonly host: FirmwareHost,
    private readonly settings: TasmotaSettings,
  ) {}

  get version(): string {
    return `15.0.1(release-${this.host.supportsTls ? "tasmota32" : "tasmota"})`;
  }

  /** Also the hotspot's SSID. By default it follows the topic, and ends in the low 13 bits of the MAC address. */
  get hostname(): string {
    const macSuffix = this.host.serial.slice(-6);
    const digits = String(Number.parseInt(macSuffix, 16) & 0x1fff).padStart(4, "0");
    return this.settings.Hostname || `${this.settings.Topic || `tasmota_${macSuffix}`}-${digits}`.replaceAll("_", "-");
  }

  getPowerKey(outletIndex: number): string {
    const isIndexOmitted = this.host.hardware.relays.length === 1 && this.settings.SetOption26 === "0";
    return isIndexOmitted ? "POWER" : `POWER${outletIndex + 1}`;
  }

  getStateText(outletIndex: number): string {
    return this.host.hardware.relays[outletIndex] ? this.settings.StateText2 : this.settings.StateText1;
  }

  createState(): object {
    const powerEntries = this.host.hardware.relays.map((_on, index) => [
      this.getPowerKey(index),
      this.getStateText(index),
    ]);
    return {
      Time: this.formatTime(),
      Heap: 25,
      SleepMode: "Dynamic",
      MqttCount: this.host.link.connectionCount,
      ...Object.fromEntries(powerEntries),
      Wifi: { AP: 1, SSId: this.host.wifi?.ssid ?? "", Channel: 6, RSSI: 84, Signal: -58 },
    };
  }

  /** One meter covers the whole strip. */
  createSensors(): object {
    const { hardware, supportsMetering } = this.host;
    if (!supportsMetering) return { Time: this.formatTime() };
    const watts = hardware.getTotalWatts();
    return {
      Time: this.formatTime(),
      ENERGY: {
        Total: 0,
        Yesterday: 0,
        Today: 0,
        Power: Number(watts.toFixed(Number(this.settings.WattRes))),
        Voltage: hardware.relays.includes(true) ? MAINS_VOLTS : 0,
        Current: toAmperes(watts),
      },
    };
  }

  /** Keyed by the argument of the `Status` command. */
  createPages(): Record<string, object> {
    const { host, settings } = this;
    return {
      "": {
        Status: {
          Module: 0,
          Topic: settings.Topic,
          // A bit string with the first relay rightmost, not watts.
          Power: host.hardware.relays.map(Number).reverse().join(""),
          PowerOnState: Number(settings.PowerOnState),
        },
      },
      2: { StatusFWR: { Version: this.version, Hardware: host.supportsTls ? "ESP32-C3" : "ESP8285N08" } },
      // Bit 0x40 of the second word is USE_MQTT_TLS.
      4: { StatusMEM: { Features: ["00000809", host.supportsTls ? "8F9AC7C7" : "8F9AC787"] } },
      5: {
        StatusNET: {
          Hostname: this.hostname,
          IPAddress: canJoinWifi(host.wifi) ? STATION_ADDRESS : "0.0.0.0",
          Mac: host.serial.replace(/..(?!$)/g, "$&:"),
          WifiConfig: Number(settings.WifiConfig),
        },
      },
      10: { StatusSNS: this.createSensors() },
      11: { StatusSTS: this.createState() },
    };
  }

  /** Tasmota's default: local time at UTC+1, with no zone. */
  private formatTime(): string {
    return new Date(this.host.now() + 3_600_000).toISOString().slice(0, 19);
  }
}
