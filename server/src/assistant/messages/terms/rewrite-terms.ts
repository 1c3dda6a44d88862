import { joinSymbols, type Meaning, type Term } from './term.ts';

export interface Reading {
  termCount: number;
  meaning: Meaning;
}

const PLACEHOLDERS: Record<string, string> = {
  '{number}': String.raw`\d+(?:\.\d+)?`,
  '{integer}': String.raw`\d+`,
  '{money}': String.raw`\$?\d+(?:\.\d+)?`,
  '{subject}': String.raw`<\S+:\S+>`,
  '{word}': '[a-z]+',
};

/** Compiles alternatives that match whole symbols, separated by single spaces. See `PLACEHOLDERS` for shorthands. */
export function compilePattern(...alternatives: string[]): RegExp {
  const source = alternatives
    .join('|')
    .replace(/\{[a-z]+\}/g, (name) => PLACEHOLDERS[name] ?? name)
    // A lookbehind starts at the start of a symbol too: (?<=a ) must not match the end of "pra ".
    .replace(/\(\?<[=!]/g, String.raw`$&(?<!\S)`);
  return new RegExp(`(?<= )(?:${source})(?= )`, 'g');
}

export function matchesPattern(terms: Term[], pattern: RegExp): boolean {
  return ` ${joinSymbols(terms)} `.search(pattern) >= 0;
}

function createSymbol(meaning: Meaning, parts: Term[]): string {
  if (meaning.type === 'number') return `${meaning.hasCurrency ? '$' : ''}${meaning.value}`;
  if (meaning.type === 'subject') return `<${meaning.categoryId}:${joinSymbols(parts).replace(/[ <>]/g, '_')}>`;
  return `<${meaning.type}>`;
}

/** Replaces, from left to right, each run of terms for which `readAt` returns a reading by one term. */
export function scanTerms(terms: Term[], readAt: (index: number) => Reading | null | undefined): Term[] {
  const result: Term[] = [];
  let nextIndex = 0;
  for (const [index, term] of terms.entries()) {
    if (index < nextIndex) continue;
    const reading = readAt(index);
    if (!reading) {
      result.push(term);
      continue;
    }
    nextIndex = index + reading.termCount;
    const parts = terms.slice(index, nextIndex);
    result.push({
      ...reading.meaning,
      symbol: createSymbol(reading.meaning, parts),
      source: parts.map((part) => part.source).join(' '),
      start: term.start,
      end: (parts.at(-1) ?? term).end,
    });
  }
  return result;
}

/** Replaces each match of `pattern` by one term, unless `interpret` returns null. */
export function rewriteTerms(
  terms: Term[],
  pattern: RegExp,
  interpret: (matched: Term[], groups: Partial<Record<string, string>>) => Meaning | null,
): Term[] {
  const matches = [...` ${joinSymbols(terms)} `.matchAll(pattern)];
  if (matches.length === 0) return terms;
  const matchByOffset = new Map(matches.map((match) => [match.index, match]));
  let nextOffset = 1;
  const matchByIndex = terms.map((term) => {
    const offset = nextOffset;
    nextOffset += term.symbol.length + 1;
    return matchByOffset.get(offset);
  });
  return scanTerms(terms, (index) => {
    const match = matchByIndex[index];
    if (!match) return null;
    const termCount = match[0].split(' ').length;
    const meaning = interpret(terms.slice(index, index + termCount), match.groups ?? {});
    return meaning && { termCount, meaning };
  });
}
