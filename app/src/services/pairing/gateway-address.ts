import type { GatewayLogin } from "@qabas/contract";

export interface GatewayAddress {
  host: string;
  port: string;
  usesTls: boolean;
}

export function parseGatewayAddress(gateway: GatewayLogin): GatewayAddress {
  const url = new URL(gateway.url);
  const usesTls = url.protocol === "mqtts:";
  return { host: url.hostname, port: url.port || (usesTls ? "8883" : "1883"), usesTls };
}
