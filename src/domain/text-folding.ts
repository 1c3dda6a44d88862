const NON_ASCII = /[^ -~]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Lower case without accents, for comparing what users type: "São Paulo" is "sao paulo". */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  // On Android, `normalize` is a call into Java, so plain ASCII skips it.
  return NON_ASCII.test(lowerCaseText) ? lowerCaseText.normalize('NFD').replace(COMBINING_MARKS, '') : lowerCaseText;
}

/** The folded runs of letters and digits: "Santa Bárbara d'Oeste" is santa, barbara, d, oeste. */
export function splitFoldedWords(text: string): string[] {
  return foldText(text).match(/[a-z0-9]+/g) ?? [];
}

/** Alphabetical order that ignores case and accents. */
export function compareNames(first: string, second: string): number {
  return compareStrings(foldText(first), foldText(second));
}

/** Code unit order, which is chronological for timestamps and day keys. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
