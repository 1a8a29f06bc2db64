import { expect, test } from "vitest";
import { t, translation } from "./i18n";

const PLURAL_FORMS = ["zero", "one", "two", "few", "many", "other"];

function listKeys(texts: object): string[] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === "string" ? key : listKeys(value).map((child) => `${key}.${child}`),
  );
}

test("every plural text has all six forms", () => {
  const keys = listKeys(translation);
  const suffix = new RegExp(`_(${PLURAL_FORMS.join("|")})$`);
  const expectedKeys = keys
    .filter((key) => suffix.test(key))
    .flatMap((key) => PLURAL_FORMS.map((form) => key.replace(suffix, `_${form}`)));
  expect([...new Set(expectedKeys)].filter((key) => !keys.includes(key))).toEqual([]);
});

test.each(["<b>&</b>", "$& $1 $$", "$t(common.save)", "{{name}}", "{{total}}"])(
  "the name %s stays text in a sentence",
  (name) => {
    expect(t("locations.moved", { name, position: 1, total: 2 })).toBe(`ترتيب الموقع ${name} الآن 1 من 2`);
  },
);
