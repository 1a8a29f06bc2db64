import * as z from "zod";

const INVISIBLE_MARKS = "\\u061c\\u200b\\u200e\\u200f\\u202a-\\u202e\\u2066-\\u2069\\ufeff";
const ANY_INVISIBLE_MARK = new RegExp(`[${INVISIBLE_MARKS}]`, "g");
const VISIBLE_CHARACTER = new RegExp(`[^\\s${INVISIBLE_MARKS}]`);
const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
const EASTERN_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;
// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

/** Removes direction marks and outer spaces, and converts Arabic-Indic and Persian digits to ASCII. */
export function normalizeTypedInput(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) return text.trim();
  return (
    text
      .replace(ANY_INVISIBLE_MARK, "")
      // Both digit blocks start at a multiple of 16.
      .replace(EASTERN_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
      .trim()
  );
}

function trimName(text: string): string {
  const characters = [...text.replace(/[\t\r\n]+/g, " ")];
  const isVisible = (character: string): boolean => VISIBLE_CHARACTER.test(character);
  return characters
    .slice(Math.max(characters.findIndex(isVisible), 0), characters.findLastIndex(isVisible) + 1)
    .join("");
}

/** A trimmed name of 1 to `maximumLength` code points. Issue messages are keys that the app translates. */
export function createNameSchema(maximumLength: number): z.ZodString {
  return z
    .string()
    .overwrite(trimName)
    .min(1, "required")
    .refine((name) => [...name].length <= maximumLength, { message: "too_long", params: { count: maximumLength } })
    .refine((name) => !UNSTORABLE_CHARACTER.test(name), "invalid_characters");
}

export const serialSchema = z
  .string()
  .overwrite((serial) =>
    normalizeTypedInput(serial)
      .replace(/[\u2010-\u2015\u2212]/g, "-")
      .toUpperCase(),
  )
  .min(1, { message: "required", abort: true })
  .regex(/^[A-Z0-9][A-Z0-9_-]{0,63}$/, "invalid_serial");

/** An id made by the server. */
export const idSchema = z.guid().toLowerCase();

/** A `cmdId` or `runId`, made by the caller. */
export const callerIdSchema = z.string().regex(/^[A-Za-z0-9_-]{1,64}$/);

export const timestampSchema = z.iso.datetime();
