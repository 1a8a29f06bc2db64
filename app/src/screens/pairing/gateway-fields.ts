import type { GatewayLogin, StripProtocol } from "@qabas/contract";
import { parseGatewayAddress } from "../../services/pairing/gateway-address";
import { TASMOTA_FULL_TOPIC } from "../../services/pairing/tasmota-setup";
import { t } from "../../text/i18n";

/** Keyed by the label that the strip's own page gives the field, in that page's order. A boolean is a checkbox. */
export function getGatewayFields(protocol: StripProtocol, gateway: GatewayLogin): Record<string, string | boolean> {
  const { host, port, usesTls } = parseGatewayAddress(gateway);
  switch (protocol) {
    case "qabas":
      return {
        [t("pairing.manual.fields.url")]: gateway.url,
        [t("pairing.manual.fields.username")]: gateway.username,
        [t("pairing.manual.fields.password")]: gateway.password,
        [t("pairing.manual.fields.topic")]: gateway.topic,
      };
    case "tasmota":
      return {
        Host: host,
        Port: port,
        "MQTT TLS": usesTls,
        User: gateway.username,
        Password: gateway.password,
        Topic: gateway.topic,
        "Full Topic": TASMOTA_FULL_TOPIC,
      };
    case "shelly":
      return {
        Enable: true,
        [usesTls ? "Default TLS" : "No TLS"]: true,
        "MQTT prefix": gateway.topic,
        "Enable RPC over MQTT": true,
        "RPC status notifications over MQTT": true,
        Server: `${host}:${port}`,
        Username: gateway.username,
        Password: gateway.password,
      };
  }
}
