import type { StripProtocol } from "@qabas/contract";
import { qabasSetup } from "./qabas-setup";
import { shellySetup } from "./shelly-setup";
import type { StripSetup } from "./strip-setup";
import { tasmotaSetup } from "./tasmota-setup";

export const STRIP_SETUPS: Record<StripProtocol, StripSetup> = {
  qabas: qabasSetup,
  tasmota: tasmotaSetup,
  shelly: shellySetup,
};
