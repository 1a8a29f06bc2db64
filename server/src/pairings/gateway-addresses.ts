import { formatUrl } from "../http/http-server.ts";
import type { Settings } from "../settings.ts";

/** The addresses that strips are given. */
export interface GatewayAddresses {
  url: string;
  /** For strips that cannot do TLS; `null` if the operator has not opened the plain port to them. */
  plainUrl: string | null;
}

export function isTlsUrl(url: string): boolean {
  return new URL(url).protocol === "mqtts:";
}

export function resolveGatewayAddresses(
  { host, gatewayUrl, gatewayPlainUrl }: Settings,
  { mqttPort, mqttsPort }: { mqttPort: number | null; mqttsPort: number | null },
): GatewayAddresses {
  const listeningPlainUrl = mqttPort === null ? null : formatUrl("mqtt", host, mqttPort);
  const listeningUrl = mqttsPort === null ? listeningPlainUrl : formatUrl("mqtts", host, mqttsPort);
  if (gatewayUrl) return { url: gatewayUrl, plainUrl: gatewayPlainUrl ?? (isTlsUrl(gatewayUrl) ? null : gatewayUrl) };
  if (!listeningUrl) throw new Error("settings without gatewayUrl must open mqttPort or mqttsPort");
  return { url: listeningUrl, plainUrl: gatewayPlainUrl ?? listeningPlainUrl };
}
