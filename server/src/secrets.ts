import { hash, randomBytes } from "node:crypto";

/** A random secret of `2 * byteCount` lower-case hexadecimal characters. */
export function generateSecret(byteCount: number): string {
  return randomBytes(byteCount).toString("hex");
}

/** Random secrets need no slow hash, which would stall a mass reconnect. */
export function hashSecret(secret: string): string {
  return hash("sha256", secret);
}
