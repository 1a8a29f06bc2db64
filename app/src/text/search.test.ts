import { expect, test } from "vitest";
import { getMissingTerms, getSearchTerms } from "./search";

test.each([
  ["hamza on alef", "اضاءه", "الإضاءة"],
  ["madda", "اله", "آلة القهوة"],
  ["hamza on waw", "موتمرات", "قاعة المؤتمرات"],
  ["hamza on yaa", "رييسي", "المدخل الرئيسي"],
  ["taa marbuta", "طابعه", "الطابعة"],
  ["alef maqsura", "مقهي", "المقهى"],
  ["diacritics in the name", "مكيف", "مُكَيِّف"],
  ["diacritics in the query", "مُكَيِّف", "مكيف"],
  ["tatweel", "مكتب", "مكـــتب"],
  ["the definite article", "الثلاجة", "ثلاجة الألبان"],
  ["Arabic-Indic digits", "منفذ ٢", "منفذ 2"],
  ["Persian digits", "12", "مكتب ۱۲"],
  ["letter case", "tv", "TV 2"],
  ["word order and direction marks", " \u200fألبان  ثلاجة ", "ثلاجة الألبان"],
  ["regular expression syntax", "(a+", "شاحن (A+)"],
])("a search ignores %s", (_difference, query, name) => {
  expect(getMissingTerms(getSearchTerms(query), name)).toEqual([]);
});

test("a word that the name lacks is missing", () => {
  expect(getMissingTerms(getSearchTerms("ثلاجة لحوم"), "ثلاجة الألبان")).toEqual(["لحوم"]);
});

test("a blank query has no terms", () => {
  expect(getSearchTerms(" \u200f ")).toEqual([]);
});
