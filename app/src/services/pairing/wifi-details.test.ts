import { expect, test } from "vitest";
import { wifiDetailsSchema } from "./wifi-details";

test("spaces, letter case and Eastern digits are kept as typed", () => {
  const wifi = { ssid: " بيت ٢ ", password: " PassWord١٢٣ " };
  expect(wifiDetailsSchema.parse(wifi)).toEqual(wifi);
});

test.each([
  ["required", { ssid: "", password: "" }],
  ["wifi_name_too_long", { ssid: "ش".repeat(17), password: "" }],
  ["wifi_password_too_long", { ssid: "ش".repeat(16), password: "x".repeat(65) }],
  ["invalid_characters", { ssid: "Home", password: "half\ud83d" }],
])("the issue %s is reported", (message, wifi) => {
  expect(wifiDetailsSchema.safeParse(wifi).error?.issues.map((issue) => issue.message)).toEqual([message]);
});
