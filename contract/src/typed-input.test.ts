import { expect, test } from "vitest";
import { createNameSchema, serialSchema } from "./typed-input.ts";

const nameSchema = createNameSchema(5);

test.each(["KS8-00412", " ks8-00412\n", "KS٨-٠٠٤١٢", "KS۸-۰۰۴۱۲", "\u2066KS8\u200f-00412\u2069", "KS8\u201300412"])(
  "the serial %j is read as KS8-00412",
  (typed) => expect(serialSchema.parse(typed)).toBe("KS8-00412"),
);

test.each(["KS8/1", "KS8-#", "KS8+", "مشترك"])("the serial %j cannot reach an MQTT topic", (typed) => {
  expect(serialSchema.safeParse(typed).error?.issues[0]?.message).toBe("invalid_serial");
});

test.each([
  ["\u200f  TV 2 ", "TV 2"],
  ["a\nb", "a b"],
  ["رف ٢", "رف ٢"],
  ["🔌🔌🔌🔌🔌", "🔌🔌🔌🔌🔌"],
])("the name %j is stored as %j", (typed, expected) => {
  expect(nameSchema.parse(typed)).toBe(expected);
});

test.each([
  ["", "required"],
  [" \u200f ", "required"],
  ["123456", "too_long"],
  ["a\0b", "invalid_characters"],
  ["a\ud83d", "invalid_characters"],
])("the name %j is refused as %s", (typed, expectedMessage) => {
  expect(nameSchema.safeParse(typed).error?.issues[0]?.message).toBe(expectedMessage);
});
