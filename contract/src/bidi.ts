const LEFT_TO_RIGHT_ISOLATE = "\u2066";
const RIGHT_TO_LEFT_ISOLATE = "\u2067";
const FIRST_STRONG_ISOLATE = "\u2068";
const POP_ISOLATE = "\u2069";

const DIRECTION_CONTROL = /[\u202a-\u202e\u2066-\u2069]/g;
// A paragraph separator ends every open isolate.
const CONTROL_OR_SEPARATOR = /[\p{Cc}\u2028\u2029]/gu;
const LATIN_BEFORE_ARABIC = /^[^\u0621-\u064a]*[a-z].*[\u0621-\u064a]/i;

function removeControls(text: string): string {
  return text.replace(DIRECTION_CONTROL, "").replace(CONTROL_OR_SEPARATOR, " ");
}

/** Keeps a user's name, in any script, from reordering the sentence around it. */
export function isolateName(name: string): string {
  const text = removeControls(name);
  // An Arabic name that starts with a Latin word, such as a brand, still reads from the right.
  return (LATIN_BEFORE_ARABIC.test(text) ? RIGHT_TO_LEFT_ISOLATE : FIRST_STRONG_ISOLATE) + text + POP_ISOLATE;
}

export function quoteName(name: string): string {
  return `«${isolateName(name)}»`;
}

/** Keeps a serial, an address or a value with its unit left to right inside an Arabic sentence. */
export function isolateLeftToRight(text: string): string {
  return LEFT_TO_RIGHT_ISOLATE + removeControls(text) + POP_ISOLATE;
}

export function formatWatts(watts: number): string {
  return isolateLeftToRight(`${watts.toFixed(1)}\u00a0W`);
}
