import { isolateName, quoteName } from "@qabas/contract";
import type { StripLabels } from "./strip-labels.ts";

export type StripName = Pick<StripLabels, "name" | "locationName">;
type PluralForms = Partial<Record<Intl.LDMLPluralRule, string>> & { other: string };

const pluralRules = new Intl.PluralRules("ar");

/** Picks the Arabic plural form for `count`, and replaces `#` with it. */
export function formatPlural(count: number, forms: PluralForms): string {
  return (forms[pluralRules.select(count)] ?? forms.other).replace("#", String(count));
}

/** Includes the location, because strips in different shops or floors often share a name. */
export function formatStripName({ name, locationName }: StripName): string {
  return `${quoteName(name)}${locationName === null ? "" : ` (${isolateName(locationName)})`}`;
}

export function formatStrip(strip: StripName): string {
  return `المشترك ${formatStripName(strip)}`;
}

/** The dual is in the accusative and genitive form, so the phrase must not be a sentence's subject. */
export function formatOutlets(strip: StripLabels, outletIndexes: number[]): string {
  const names = strip.outlets
    .filter((outlet) => outletIndexes.includes(outlet.index))
    .map((outlet) => quoteName(outlet.name));
  return `${formatPlural(names.length, { one: "المنفذ", two: "المنفذين", other: "المنافذ" })} ${names.join(" و")}`;
}
