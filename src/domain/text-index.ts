import Fuse from 'fuse.js';
import { appendToGroup } from './group-by';
import { splitFoldedWords } from './text-folding';

const MIN_CORRECTABLE_LENGTH = 4;
const CORRECTABLE_WORD = /^[a-z]+$/;
const MAX_CORRECTION_COUNT = 5;
/** About one wrong letter in three, at the start of a word. */
const FUSE_OPTIONS = { threshold: 0.34, distance: 10, includeScore: true };

/** Distinct texts, each with a small integer id, and their words. A text is folded once, however often it is added. */
export class TextIndex {
  private readonly idsByText = new Map<string, number>();
  private readonly textIdsByWord = new Map<string, number[]>();
  private readonly wordsByInitial = new Map<string, string[]>();

  addText(text: string): number {
    let textId = this.idsByText.get(text);
    if (textId === undefined) {
      textId = this.idsByText.size;
      this.idsByText.set(text, textId);
      for (const word of splitFoldedWords(text)) this.addWord(word, textId);
    }
    return textId;
  }

  /** By text id: 1 for a text with a word that starts with the folded `term` or, if none does, with a similar word. */
  matchTexts(term: string): Uint8Array {
    const words = (this.wordsByInitial.get(term.charAt(0)) ?? []).filter((word) => word.startsWith(term));
    const matches = new Uint8Array(this.idsByText.size);
    for (const word of words.length > 0 ? words : this.findCorrections(term)) {
      for (const textId of this.textIdsByWord.get(word) ?? []) matches[textId] = 1;
    }
    return matches;
  }

  private addWord(word: string, textId: number): void {
    if (!this.textIdsByWord.has(word)) appendToGroup(this.wordsByInitial, word.charAt(0), word);
    appendToGroup(this.textIdsByWord, word, textId);
  }

  /** Fuse is slow without a JIT, so it sees only words with the term's first letter or its next two. */
  private findCorrections(term: string): string[] {
    if (term.length < MIN_CORRECTABLE_LENGTH || !CORRECTABLE_WORD.test(term)) return [];
    const nextLetters = term.slice(1, 3);
    const candidates = [...this.wordsByInitial]
      .flatMap(([initial, words]) =>
        term.startsWith(initial) ? words : words.filter((word) => word.startsWith(nextLetters, 1)),
      )
      .filter((word) => word.length >= term.length - 1);
    const results = new Fuse(candidates, FUSE_OPTIONS).search(term, { limit: MAX_CORRECTION_COUNT });
    return results.filter(({ score }) => score === results[0]?.score).map(({ item }) => item);
  }
}
