import { getRandomValues } from "expo-crypto";

const ID_BYTE_COUNT = 16;

/** A new `cmdId` or `runId`. `randomUUID` would fail in a browser on a plain HTTP address of the local network. */
export function createCallerId(): string {
  const bytes = getRandomValues(new Uint8Array(ID_BYTE_COUNT));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
}
