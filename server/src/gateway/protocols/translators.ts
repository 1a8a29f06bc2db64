import type { StripProtocol } from "@qabas/contract";
import type { Clock } from "../../clock.ts";
import { QabasTranslator } from "./qabas.ts";
import { ShellyTranslator } from "./shelly.ts";
import { TasmotaTranslator } from "./tasmota.ts";
import type { StripChannel, Translator } from "./translator.ts";

export const TRANSLATORS: Record<StripProtocol, new (channel: StripChannel, clock: Clock) => Translator> = {
  qabas: QabasTranslator,
  tasmota: TasmotaTranslator,
  shelly: ShellyTranslator,
};
