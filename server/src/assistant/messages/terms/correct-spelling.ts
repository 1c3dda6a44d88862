import { distance } from 'fastest-levenshtein';
import { MONTH_PATTERNS, RELATIVE_DAYS, WEEKDAY_PATTERNS } from '../vocabulary/calendar-words.ts';
import { STOP_WORDS } from '../vocabulary/common-words.ts';
import { CUE_RULES } from '../vocabulary/cues.ts';
import { ROLE_RULES } from '../vocabulary/number-roles.ts';
import { CURRENCY_WORDS, MULTIPLIER_WORDS, NUMBER_WORDS } from '../vocabulary/number-words.ts';
import { splitPhrases } from '../vocabulary/phrase-list.ts';
import { FREQUENT_WORDS, LOOKALIKE_WORDS, SOUND_REPLACEMENTS } from '../vocabulary/spelling.ts';
import { CATEGORY_VOCABULARIES } from '../vocabulary/subjects.ts';
import type { Term } from './term.ts';

const MIN_CORRECTED_LENGTH = 4;
const MIN_LENGTH_FOR_OMISSION = 6;
const MIN_LENGTH_FOR_ANY_EDIT = 7;
const MIN_RARE_TARGET_LENGTH = 9;
const DIMINUTIVE_ENDING = /z?inh[oa]s?$/;
const VERB_ENDING = /(ei|ou)$/;

const SUBJECT_WORDS = CATEGORY_VOCABULARIES.flatMap(({ nouns, verbs = '', hints = '' }) =>
  [nouns, verbs, hints].flatMap(splitPhrases),
);
const TARGET_WORDS = [...FREQUENT_WORDS, ...SUBJECT_WORDS, ...NUMBER_WORDS.keys()].filter(
  (word) => !word.includes(' ') && word.length >= MIN_CORRECTED_LENGTH,
);
/** A short, rare word is less likely than the everyday words one slip away from it. */
const SLIP_TARGET_WORDS = [...FREQUENT_WORDS, ...TARGET_WORDS.filter((word) => word.length >= MIN_RARE_TARGET_LENGTH)];

const KNOWN_PHRASES = [
  [...STOP_WORDS, ...CURRENCY_WORDS, ...NUMBER_WORDS.keys(), ...MULTIPLIER_WORDS.keys()],
  [FREQUENT_WORDS, SUBJECT_WORDS, LOOKALIKE_WORDS, MONTH_PATTERNS, WEEKDAY_PATTERNS].flat(),
  RELATIVE_DAYS.map(([pattern]) => pattern),
  CUE_RULES.flatMap(([, patterns]) => patterns),
  ROLE_RULES.flatMap((rule) => rule.patterns),
].flat();
const KNOWN_WORDS = new Set(KNOWN_PHRASES.join(' ').match(/[a-z]+/g));

function createSoundKey(word: string): string {
  return SOUND_REPLACEMENTS.reduce((key, [pattern, replacement]) => key.replace(pattern, replacement), word);
}

const TARGET_BY_SOUND_KEY = new Map(TARGET_WORDS.toReversed().map((word) => [createSoundKey(word), word]));

function isTransposition(typed: string, target: string): boolean {
  const index = [...typed].findIndex((letter, letterIndex) => letter !== target[letterIndex]);
  return typed.slice(0, index) + typed.charAt(index + 1) + typed.charAt(index) + typed.slice(index + 2) === target;
}

/** Whether `typed` is `target` with one slip. Short words allow fewer kinds of slip, since they have more neighbours. */
export function isMisspelling(typed: string, target: string): boolean {
  if (typed[0] !== target[0] || Math.abs(typed.length - target.length) > 1) return false;
  if (typed.length === target.length && typed.length >= MIN_CORRECTED_LENGTH && isTransposition(typed, target))
    return true;
  const minLength = typed.length < target.length ? MIN_LENGTH_FOR_OMISSION : MIN_LENGTH_FOR_ANY_EDIT;
  return target.length >= minLength && distance(typed, target) === 1;
}

/** "Almocinho" gives "almoco" and "pneuzinho" gives "pneu". */
function findDiminutiveBase(word: string): string | undefined {
  const stem = word.replace(DIMINUTIVE_ENDING, '');
  return stem === word
    ? undefined
    : ['', 'o', 'a', 'e'].map((vowel) => stem + vowel).find((base) => TARGET_WORDS.includes(base));
}

function correctWord(word: string): string {
  if (word.length < MIN_CORRECTED_LENGTH || !/^[a-z]+$/.test(word)) return word;
  if (KNOWN_WORDS.has(word) || KNOWN_WORDS.has(word.replace(/s$/, ''))) return word;
  const target =
    TARGET_BY_SOUND_KEY.get(createSoundKey(word)) ??
    SLIP_TARGET_WORDS.find((candidate) => isMisspelling(word, candidate)) ??
    findDiminutiveBase(word);
  // A past-tense verb is no misspelling of a noun: "aluguei" is not "aluguel".
  return target && (!VERB_ENDING.test(word) || /[iu]$/.test(target)) ? target : word;
}

/** Replaces an unknown word by the vocabulary word that sounds the same or is one slip away. */
export function correctSpelling(terms: Term[]): Term[] {
  return terms.map((term) => ({ ...term, symbol: correctWord(term.symbol) }));
}
