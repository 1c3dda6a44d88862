/** Splits a comma-separated table of folded words and phrases. */
export function splitPhrases(table: string): string[] {
  return table.split(',').map((phrase) => phrase.trim().replace(/\s+/g, ' '));
}

/** Turns a comma-separated table into one regular expression group, longest phrase first. */
export function createAlternation(table: string): string {
  const phrases = splitPhrases(table).sort((first, second) => second.length - first.length);
  return `(?:${phrases.join('|')})`;
}
