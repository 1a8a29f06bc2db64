import * as fc from "fast-check";
import { expect, test } from "vitest";
import { isolateLeftToRight, isolateName } from "./bidi.ts";

test("a name keeps its letters, joiners and emoji", () => {
  expect(isolateName("TV 2 می\u200cز 👩\u200d💻")).toBe("\u2067TV 2 می\u200cز 👩\u200d💻\u2069");
});

test.each([
  ["TV غرفة النوم", "\u2067"],
  ["شاشة TV", "\u2068"],
  ["TV 2", "\u2068"],
])("the name %s reads from the right unless it is all Latin", (name, expectedIsolate) => {
  expect(isolateName(name)[0]).toBe(expectedIsolate);
});

test("a serial is isolated left to right", () => {
  expect(isolateLeftToRight("KS8-00412")).toBe("\u2066KS8-00412\u2069");
});

test("no name can end its isolate or open another", () => {
  const unit = fc.constantFrom(..."\u202a\u202b\u202c\u202d\u202e\u2066\u2067\u2068\u2069\u2029\u0085\u001c\n\raم1");
  const property = fc.property(fc.string({ unit }), (name) => /^[\u2067\u2068][aم1 ]*\u2069$/.test(isolateName(name)));
  expect(fc.check(property, { seed: 1 }).counterexample).toBeNull();
});
