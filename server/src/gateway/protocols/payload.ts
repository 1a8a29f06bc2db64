import { infoMessageSchema, LIMITS } from "@qabas/contract";
import type { StripInfo, StripLogin } from "../types.ts";

const MAXIMUM_FIRMWARE_LENGTH = 64;
const UNPRINTABLE_CHARACTER = /[\p{C}\p{Zl}\p{Zp}]/gu;

export type JsonObject = Record<string, unknown>;

export function readObject(value: unknown): JsonObject | undefined {
  return typeof value === "object" && value !== null && !Array.isArray(value) ? (value as JsonObject) : undefined;
}

export function parseObject(payload: string): JsonObject | undefined {
  try {
    return readObject(JSON.parse(payload));
  } catch {
    return undefined;
  }
}

export function readWatts(value: unknown): number | undefined {
  return typeof value === "number" && value >= 0 && value <= LIMITS.maximumWatts ? value : undefined;
}

/** A MAC address as a serial: in capitals, with no separators. */
export function readMacSerial(value: unknown): string | undefined {
  const serial = typeof value === "string" ? value.replaceAll(":", "").toUpperCase() : "";
  return /^[0-9A-F]{12}$/.test(serial) ? serial : undefined;
}

/** Returns `undefined` when `candidate` is incomplete, out of range, or names a serial that is not the login's. */
export function readInfo(candidate: unknown, login: StripLogin, meterScope: "outlet" | "strip"): StripInfo | undefined {
  const info = infoMessageSchema.safeParse(candidate).data;
  if (!info || (login.serial !== null && info.serial !== login.serial)) return undefined;
  const firmware = [...info.firmware.replace(UNPRINTABLE_CHARACTER, "")].slice(0, MAXIMUM_FIRMWARE_LENGTH).join("");
  return { ...info, firmware, metersOutlets: info.supportsMetering && meterScope === "outlet" };
}
