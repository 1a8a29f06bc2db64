import type { GatewayLogin } from "@qabas/contract";
import { Router } from "express";
import { canJoinWifi, STATION_ADDRESS, type Firmware, type FirmwareHost, type MqttSession } from "../firmware.ts";
import { TasmotaConsole, type ConsoleReply } from "./console.ts";
import { DEFAULT_SETTINGS, toLoginSettings } from "./settings.ts";
import { TasmotaStatus } from "./status.ts";

/** Tasmota 15 on a strip with one meter for all its outlets, such as the Nous A5T. */
export function createTasmotaFirmware(host: FirmwareHost): Firmware {
  const { link, hardware } = host;
  const settings = { ...DEFAULT_SETTINGS };
  const status = new TasmotaStatus(host, settings);
  const commandConsole = new TasmotaConsole(host, settings, status);

  function getTopic(prefix: string, subtopic: string, deviceTopic = settings.Topic): string {
    return settings.FullTopic.replace("%prefix%", prefix).replace("%topic%", deviceTopic) + subtopic;
  }

  function publishReplies(replies: ConsoleReply[]): void {
    for (const { prefix, subtopic, content } of replies) link.publish(getTopic(prefix, subtopic), content);
  }

  function publishRelayState(outletIndex: number): void {
    if (host.isReporting) publishReplies(commandConsole.createPowerReplies(outletIndex));
  }

  function publishBootMessages(): void {
    link.publish(getTopic("tele", "INFO1"), { Info1: { Module: "NOUS A5T", Version: status.version } });
    link.publish(getTopic("tele", "INFO2"), { Info2: { Hostname: status.hostname, IPAddress: STATION_ADDRESS } });
    link.publish(getTopic("tele", "INFO3"), { Info3: { RestartReason: "Power On" } });
    for (const outletIndex of hardware.relays.keys()) publishRelayState(outletIndex);
  }

  function createSession(login: GatewayLogin): MqttSession {
    // A login that skipped the console stands for a whole set-up, which keeps the hotspot's name.
    if (settings.MqttUser !== login.username) settings.Hostname = status.hostname;
    Object.assign(settings, toLoginSettings(login), { SSId1: host.wifi?.ssid, Password1: host.wifi?.password });
    const clientId = settings.MqttClient || `DVES_${host.serial.slice(-6)}`;
    const willTopic = getTopic("tele", "LWT");
    let isFirstConnection = true;
    return {
      clientOptions: { clientId, keepalive: 30, will: { topic: willTopic, payload: "Offline", qos: 1, retain: true } },
      onConnect() {
        link.publish(willTopic, "Online", { retain: true });
        // The strip really does publish to its own command topic, and subscribes to topics outside its own.
        link.publish(getTopic("cmnd", "POWER"), "");
        link.subscribe(getTopic("cmnd", "#"));
        link.subscribe(getTopic("cmnd", "#", "tasmotas"));
        link.subscribe(`cmnd/${clientId}_fb/#`);
        // A plain reconnect sends no relay state.
        if (isFirstConnection) publishBootMessages();
        isFirstConnection = false;
        // `rl` marks which relays exist, not which are on.
        const discovery = { mac: host.serial, t: settings.Topic, rl: hardware.relays.map(() => 1), ver: 1 };
        link.publish(`tasmota/discovery/${host.serial}/config`, discovery, { retain: true });
      },
      onMessage: (topic, payload) =>
        publishReplies(commandConsole.executeLine(`${topic.split("/").at(-1)} ${payload}`)),
      onButtonPress: publishRelayState,
      sendReport: () => publishReplies(commandConsole.createTelemetry()),
    };
  }

  function createSetupRouter(): Router {
    return Router()
      .get("/cm", (request, response) => {
        const line = String(request.query.cmnd ?? "");
        const contents = commandConsole.executeLine(line).map((reply) => reply.content);
        // A backlog is answered before it runs. A bad command still gets status 200.
        const objects = /^\s*backlog/i.test(line) ? [] : contents.filter((content) => typeof content === "object");
        response.json(Object.assign({}, ...objects));
      })
      .get("/wi", (request, response) => {
        const wifi = { ssid: String(request.query.s1 ?? ""), password: String(request.query.p1 ?? "") };
        // Both values are taken literally, and saved only if the join succeeds.
        if ("save" in request.query && canJoinWifi(wifi)) {
          host.wifi = wifi;
          Object.assign(settings, { SSId1: wifi.ssid, Password1: wifi.password });
        }
        response.type("html").send("<!DOCTYPE html><title>Tasmota</title>");
      });
  }

  return { getHotspotSsid: () => status.hostname, createSession, createSetupRouter };
}
