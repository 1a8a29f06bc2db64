import type { StripProtocol } from "@qabas/contract";

export const PROTOCOL_NAMES: Record<StripProtocol, string> = { qabas: "Qabas", tasmota: "Tasmota", shelly: "Shelly" };
