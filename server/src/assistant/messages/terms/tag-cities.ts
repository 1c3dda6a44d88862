import { CITIES, isMajorCity } from '../../../cities/city-list.ts';
import type { City } from '../../../cities/endpoints.ts';
import { findCityByName, type Position } from '../../../cities/find-city.ts';
import { createNameKey } from '../../../text/fold-text.ts';
import {
  AMBIGUOUS_NAME_KEYS,
  BUSINESS_PREFIX,
  CITY_NICKNAMES,
  LOCATION_PREFIX,
  NON_LOCATION_PREFIX,
  ORIGIN_PREFIX,
  RESERVED_NAME_KEYS,
  ROUTE_CONNECTORS,
  TOPONYM_PATTERN,
  VENUE_PREFIX,
} from '../vocabulary/places.ts';
import { isMisspelling } from './correct-spelling.ts';
import { scanTerms, type Reading } from './rewrite-terms.ts';
import { getSymbol, joinSymbols, type Term } from './term.ts';

const MAX_NAME_WORD_COUNT = 6;
/** No everyday phrase of this many letters is a town's name. */
const MIN_DISTINCTIVE_NAME_LENGTH = 12;

const NAME_KEYS = new Set(CITIES.map((city) => createNameKey(city.name)));
const MAJOR_NAME_KEYS = CITIES.filter(isMajorCity).map((city) => createNameKey(city.name));

interface Candidate {
  words: Term[];
  key: string;
}

/** The runs of words that start at `index`, longest first. */
function listCandidates(terms: Term[], sourceKeys: string[], index: number): Candidate[] {
  const candidates: Candidate[] = [];
  let key = '';
  for (let end = index; end < index + MAX_NAME_WORD_COUNT && /^[a-z]+$/.test(getSymbol(terms, end)); end++) {
    key += sourceKeys[end];
    candidates.unshift({ words: terms.slice(index, end + 1), key });
  }
  return candidates;
}

/** Whether a name with no "em" before it and no state after it is still meant as a town. */
function isEvidentCity(city: City, { words, key }: Candidate, prefix: string): boolean {
  if (AMBIGUOUS_NAME_KEYS.has(key) && !(VENUE_PREFIX.test(prefix) && isMajorCity(city))) return false;
  if (words.length !== city.name.split(/[ -]/).length) return false;
  if (MAJOR_NAME_KEYS.includes(key) || VENUE_PREFIX.test(prefix)) return true;
  if (BUSINESS_PREFIX.test(prefix)) return false;
  const isCapitalized = prefix !== '' && /^\p{Lu}\p{Ll}/u.test(words[0]?.source ?? '');
  return isCapitalized || TOPONYM_PATTERN.test(key) || key.length >= MIN_DISTINCTIVE_NAME_LENGTH;
}

function readCityWithState(terms: Term[], index: number, { words, key }: Candidate): Reading | null {
  const afterNameIndex = index + words.length;
  const stateIndex = afterNameIndex + (/^[,/]$/.test(getSymbol(terms, afterNameIndex)) ? 1 : 0);
  const state = terms[stateIndex]?.source ?? '';
  const city = state.length === 2 ? findCityByName(key, { state }) : null;
  return city && { termCount: stateIndex + 1 - index, meaning: { type: 'city', city } };
}

function readCity(terms: Term[], index: number, candidates: Candidate[], near: Position | null): Reading | null {
  const prefix = joinSymbols(terms.slice(Math.max(0, index - 2), index));
  const hasLocationPrefix = LOCATION_PREFIX.test(prefix);
  for (const candidate of candidates) {
    const { words, key } = candidate;
    const isName = NAME_KEYS.has(key);
    const withState = isName ? readCityWithState(terms, index, candidate) : null;
    if (withState) return withState;
    if (RESERVED_NAME_KEYS.has(key)) return null;
    const name = isName ? key : hasLocationPrefix && findIntendedName(key);
    const city = name ? findCityByName(name, { near }) : null;
    if (city && (hasLocationPrefix || isEvidentCity(city, candidate, prefix))) {
      return { termCount: words.length, meaning: { type: 'city', city } };
    }
  }
  return null;
}

function findIntendedName(key: string): string | undefined {
  return CITY_NICKNAMES.get(key) ?? MAJOR_NAME_KEYS.find((majorKey) => isMisspelling(key, majorKey));
}

/** A destination, and both ends of a route, say where the load goes rather than where the money changed hands. */
function isRouteEnd(terms: Term[], index: number): boolean {
  const isCityAt = (offset: number): boolean => terms[index + offset]?.type === 'city';
  const isConnectorAt = (offset: number): boolean => ROUTE_CONNECTORS.has(getSymbol(terms, index + offset));
  const prefix = joinSymbols(terms.slice(Math.max(0, index - 2), index));
  if (LOCATION_PREFIX.test(prefix)) return false;
  const isLinkedTo = (direction: number): boolean =>
    isCityAt(direction) || (isConnectorAt(direction) && isCityAt(2 * direction));
  const isOrigin =
    (ORIGIN_PREFIX.test(prefix) || getSymbol(terms, index + 1) === 'ate') &&
    isConnectorAt(1) &&
    /^[a-z]{3}/.test(getSymbol(terms, index + 2));
  return isOrigin || NON_LOCATION_PREFIX.test(prefix) || isLinkedTo(1) || isLinkedTo(-1);
}

/** Tags the towns where something happened. Thousands of towns are also everyday words, so a name needs evidence. */
export function tagCities(terms: Term[], position: Position | null): Term[] {
  const sourceKeys = terms.map((term) => createNameKey(term.source));
  const tagged = scanTerms(terms, (index) =>
    readCity(terms, index, listCandidates(terms, sourceKeys, index), position),
  );
  return tagged.map((term, index) =>
    term.type === 'city' && isRouteEnd(tagged, index) ? { ...term, type: 'word', symbol: '<code>' } : term,
  );
}
