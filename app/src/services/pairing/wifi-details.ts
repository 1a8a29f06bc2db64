import * as z from "zod";

// IEEE 802.11 counts both limits in bytes, and an Arabic letter takes two.
export const MAXIMUM_SSID_BYTES = 32;
const MAXIMUM_PASSWORD_BYTES = 64;
// Firmware ends a string at NUL, and an unpaired surrogate has no UTF-8 encoding.
const UNSENDABLE_CHARACTER = /[\0\ud800-\udfff]/u;

function createWifiTextSchema(maximumBytes: number, message: string): z.ZodString {
  return z
    .string()
    .refine((text) => !UNSENDABLE_CHARACTER.test(text), "invalid_characters")
    .refine((text) => new TextEncoder().encode(text).length <= maximumBytes, message);
}

export const ssidSchema = createWifiTextSchema(MAXIMUM_SSID_BYTES, "wifi_name_too_long");

/** Both values are taken exactly as typed. An empty `password` means an open network. */
export const wifiDetailsSchema = z.object({
  ssid: ssidSchema.min(1, "required"),
  password: createWifiTextSchema(MAXIMUM_PASSWORD_BYTES, "wifi_password_too_long"),
});
export type WifiDetails = z.infer<typeof wifiDetailsSchema>;
