import type { CustomCategory } from '../message-context.ts';
import { splitPhrases } from '../vocabulary/phrase-list.ts';
import { CATEGORY_VOCABULARIES, CIRCUMSTANCE_PATTERN, OTHER_EXPENSE_SYNONYMS } from '../vocabulary/subjects.ts';
import { isMisspelling } from './correct-spelling.ts';
import { scanTerms, type Reading } from './rewrite-terms.ts';
import { getSymbol, joinSymbols, SUBJECT_PRIORITY, type Subject, type Term } from './term.ts';
import { tokenizeText } from './tokenize-text.ts';

const MAX_PHRASE_WORD_COUNT = 4;

/** Both sides of a comparison lose the final "s" of each word, so a plural matches its singular. */
function removePlurals(phrase: string): string {
  return phrase
    .replace(/(?<=[a-z]{3})s\b/g, '')
    .replace(/(?<=[a-z]{3}r)e\b/g, '')
    .replace(/(?<=[a-z]{3}e)n\b/g, 'm');
}

const BUILT_IN_SUBJECTS = new Map(
  CATEGORY_VOCABULARIES.flatMap(({ categoryId, kind, nouns, verbs, hints }) => {
    const createRows = (table: string | undefined, priority: number, isCompleted: boolean): [string, Subject][] =>
      (table ? splitPhrases(table) : []).map((phrase) => [
        removePlurals(phrase),
        { type: 'subject', categoryId, kind, priority, isCompleted },
      ]);
    return [
      ...createRows(hints, SUBJECT_PRIORITY.hint, false),
      ...createRows(nouns, SUBJECT_PRIORITY.builtIn, false),
      ...createRows(verbs, SUBJECT_PRIORITY.builtIn, true),
    ];
  }),
);

const SYNONYM_GROUPS = OTHER_EXPENSE_SYNONYMS.map((group) => splitPhrases(group).map(removePlurals));

function createCustomSubject({ id, kind }: CustomCategory): Subject {
  return { type: 'subject', categoryId: id, kind, priority: SUBJECT_PRIORITY.custom, isCompleted: false };
}

function createNamePhrase(category: CustomCategory): string {
  return removePlurals(joinSymbols(tokenizeText(category.name)));
}

/** Tags the names of the account's own categories, in the singular or plural and with a typo. */
export function tagCustomSubjects(terms: Term[], categories: readonly CustomCategory[]): Term[] {
  const names = categories
    .map((category) => ({ category, words: createNamePhrase(category).split(' ') }))
    .filter(({ words }) => /[a-z]/.test(words.join('')))
    .sort((first, second) => second.words.length - first.words.length);
  const typedWords = terms.map((term) => removePlurals(term.symbol));
  return scanTerms(terms, (index) => {
    const match = names.find(({ words }) =>
      words.every((word, offset) => {
        const typedWord = typedWords[index + offset] ?? '';
        return typedWord === word || (!BUILT_IN_SUBJECTS.has(typedWord) && isMisspelling(typedWord, word));
      }),
    );
    return match && { termCount: match.words.length, meaning: createCustomSubject(match.category) };
  });
}

function mapSynonymsToCategories(categories: readonly CustomCategory[]): Map<string, Subject> {
  return new Map(
    categories.flatMap((category) => {
      const name = createNamePhrase(category);
      const synonyms = SYNONYM_GROUPS.find((group) => category.kind === 'expense' && group.includes(name)) ?? [];
      return synonyms.map((synonym) => [synonym, createCustomSubject(category)] as const);
    }),
  );
}

function readSubject(terms: Term[], index: number, customSubjects: Map<string, Subject>): Reading | null {
  if (!/^[a-z]/.test(getSymbol(terms, index))) return null;
  for (let termCount = Math.min(MAX_PHRASE_WORD_COUNT, terms.length - index); termCount > 0; termCount--) {
    const phrase = removePlurals(joinSymbols(terms.slice(index, index + termCount)));
    const subject = customSubjects.get(phrase) ?? BUILT_IN_SUBJECTS.get(phrase);
    if (!subject) continue;
    const isCircumstance = CIRCUMSTANCE_PATTERN.test(joinSymbols(terms.slice(Math.max(0, index - 2), index)));
    return { termCount, meaning: isCircumstance ? { ...subject, priority: SUBJECT_PRIORITY.hint } : subject };
  }
  return null;
}

export function tagBuiltInSubjects(terms: Term[], categories: readonly CustomCategory[]): Term[] {
  const customSubjects = mapSynonymsToCategories(categories);
  return scanTerms(terms, (index) => readSubject(terms, index, customSubjects));
}
