import { normalizeTypedInput } from "@qabas/contract";

// Latin accents, tatweel, and Arabic marks. Decomposition has turned the hamza of أ إ آ ؤ ئ into such a mark.
const IGNORED_CHARACTER = /[\u0300-\u036f]|[\u064b-\u065f]|\u0640|\u0670/g;
const EQUIVALENT_LETTERS: Record<string, string> = { ٱ: "ا", ة: "ه", ى: "ي", ی: "ي", ک: "ك", ء: "" };
const LETTER_WITH_EQUIVALENT = new RegExp(`[${Object.keys(EQUIVALENT_LETTERS).join("")}]`, "g");
const DEFINITE_ARTICLE = /^ال(?=..)/;

/** Removes the differences that people ignore when typing: hamza forms, taa marbuta, diacritics, digit style, case. */
export function normalizeSearchText(text: string): string {
  return normalizeTypedInput(text.normalize("NFKD"))
    .toLowerCase()
    .replace(IGNORED_CHARACTER, "")
    .replace(LETTER_WITH_EQUIVALENT, (letter) => EQUIVALENT_LETTERS[letter] ?? letter);
}

/** The normalized words of `query`, without the definite article. A match contains all of them, in any order. */
export function getSearchTerms(query: string): string[] {
  const words = normalizeSearchText(query).split(/\s+/);
  return words.filter((word) => word !== "").map((word) => word.replace(DEFINITE_ARTICLE, ""));
}

/** The `terms` that `text` does not contain. */
export function getMissingTerms(terms: string[], text: string): string[] {
  const normalizedText = normalizeSearchText(text);
  return terms.filter((term) => !normalizedText.includes(term));
}
