import { distance } from 'fastest-levenshtein';

/** A text reduced to what OCR reads reliably: no spaces or punctuation, and one symbol for look-alike characters. */
export interface Skeleton {
  symbols: string;
  /** For each symbol, its index in the original text. */
  textIndexes: number[];
}

/** Text indexes; `end` is exclusive. */
interface Span {
  start: number;
  end: number;
}

const LOOK_ALIKES: Record<string, string> = { 0: 'o', 1: 'i', l: 'i', 5: 's', $: 's', u: 'v', h: 'n', m: 'n' };
/** A phrase tolerates one edit for each this many symbols. */
const SYMBOLS_PER_EDIT = 8;

/** `foldedText` is lower-case and has no accents. */
export function createSkeleton(foldedText: string): Skeleton {
  const matches = [...foldedText.matchAll(/[a-z\d$]/g)];
  return {
    symbols: matches.map(([character]) => LOOK_ALIKES[character] ?? character).join(''),
    textIndexes: matches.map((match) => match.index),
  };
}

const symbolsByPhrase = new Map<string, string>();

function getPhraseSymbols(phrase: string): string {
  if (!symbolsByPhrase.has(phrase)) symbolsByPhrase.set(phrase, createSkeleton(phrase).symbols);
  return symbolsByPhrase.get(phrase)!;
}

/** Cut into `maxEdits + 1` pieces, a phrase keeps one intact; only the surroundings of those pieces are compared. */
function findApproximateSpan(symbols: string, phrase: string, maxEdits: number): Span | null {
  const pieceLength = Math.floor(phrase.length / (maxEdits + 1));
  let best: Span | null = null;
  let bestEditCount = maxEdits + 1;
  for (let offset = 0; offset + pieceLength <= phrase.length; offset += pieceLength) {
    const piece = phrase.slice(offset, offset + pieceLength);
    for (let index = symbols.indexOf(piece); index >= 0; index = symbols.indexOf(piece, index + 1)) {
      for (const startShift of [0, 1, -1]) {
        for (const endShift of [0, -1, 1]) {
          const start = Math.max(index - offset + startShift, 0);
          const end = Math.min(index - offset + phrase.length + endShift, symbols.length);
          const editCount = distance(symbols.slice(start, end), phrase);
          if (editCount < bestEditCount) [best, bestEditCount] = [{ start, end }, editCount];
        }
      }
    }
  }
  return best;
}

/** Returns every exact occurrence of the lower-case, accent-free `phrase`, or else the closest misreading of it. */
export function findPhrase({ symbols, textIndexes }: Skeleton, phrase: string): Span[] {
  const phraseSymbols = getPhraseSymbols(phrase);
  const spans: Span[] = [];
  for (let start = symbols.indexOf(phraseSymbols); start >= 0; start = symbols.indexOf(phraseSymbols, start + 1)) {
    spans.push({ start, end: start + phraseSymbols.length });
  }
  const maxEdits = Math.floor(phraseSymbols.length / SYMBOLS_PER_EDIT);
  const approximateSpan = spans.length === 0 && maxEdits > 0 && findApproximateSpan(symbols, phraseSymbols, maxEdits);
  if (approximateSpan) spans.push(approximateSpan);
  return spans.map(({ start, end }) => ({ start: textIndexes[start]!, end: textIndexes[end - 1]! + 1 }));
}
