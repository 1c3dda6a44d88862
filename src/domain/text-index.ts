import Fuse from 'fuse.js';
import { splitFoldedWords } from './text-folding';

const MIN_CORRECTABLE_LENGTH = 4;
const CORRECTABLE_WORD = /^[a-z]+$/;
const MAX_CORRECTION_COUNT = 5;
/** About one wrong letter in three, at the start of a word. */
const FUSE_OPTIONS = { threshold: 0.34, distance: 10, includeScore: true };

/** Distinct texts and their words. Each text is folded once, however many records share it. */
export class TextIndex {
  /** Each word has a space before it, so that a word prefix is a substring: " rio verde go". */
  private readonly foldedTexts = new Map<string, string>();
  private readonly wordsByInitial = new Map<string, Set<string>>();

  addText(text: string): void {
    if (this.foldedTexts.has(text)) return;
    const words = splitFoldedWords(text);
    this.foldedTexts.set(text, ` ${words.join(' ')}`);
    for (const word of words) {
      if (!CORRECTABLE_WORD.test(word)) continue;
      const initial = word.charAt(0);
      this.wordsByInitial.set(initial, (this.wordsByInitial.get(initial) ?? new Set<string>()).add(word));
    }
  }

  /** The texts with a word that starts with the folded `term`; if there are none, those with the closest words. */
  findTexts(term: string): Set<string> {
    const texts = this.findTextsByPrefix(term);
    if (texts.length > 0) return new Set(texts);
    return new Set(this.findCorrections(term).flatMap((word) => this.findTextsByPrefix(word)));
  }

  private findTextsByPrefix(prefix: string): string[] {
    const substring = ` ${prefix}`;
    const texts: string[] = [];
    this.foldedTexts.forEach((foldedText, text) => {
      if (foldedText.includes(substring)) texts.push(text);
    });
    return texts;
  }

  /** Fuse is slow without a JIT, so it sees only words with the term's first letter or its next two. */
  private findCorrections(term: string): string[] {
    if (term.length < MIN_CORRECTABLE_LENGTH || !CORRECTABLE_WORD.test(term)) return [];
    const nextLetters = term.slice(1, 3);
    const candidates = [...this.wordsByInitial].flatMap(([initial, words]) =>
      [...words].filter(
        (word) => word.length >= term.length - 1 && (initial === term.charAt(0) || word.startsWith(nextLetters, 1)),
      ),
    );
    const results = new Fuse(candidates, FUSE_OPTIONS).search(term, { limit: MAX_CORRECTION_COUNT });
    return results.filter(({ score }) => score === results[0]?.score).map(({ item }) => item);
  }
}
