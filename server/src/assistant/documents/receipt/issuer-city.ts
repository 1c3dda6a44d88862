import { getStateByIbgeCode } from '@brazilian-utils/brazilian-utils';
import { groupBy, maxBy } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import { CITIES, isMajorCity } from '../../../cities/city-list.ts';
import type { City } from '../../../cities/endpoints.ts';
import { findCityByName } from '../../../cities/find-city.ts';
import { foldText } from '../../../text/fold-text.ts';
import { findLabels, getValueTexts } from '../layout/labels.ts';
import { createSkeleton } from '../layout/phrase-search.ts';
import { joinRows, type Row } from '../layout/rows.ts';
import { findAccessKey } from './document-keys.ts';
import type { DocumentType } from './document-type.ts';
import { getHeaderRows } from './header-rows.ts';

const CITY_LABELS: Partial<Record<DocumentType, string[]>> = {
  dacte: ['inicio da prestacao', 'origem da prestacao'],
  nfse: ['prefeitura municipal de', 'prefeitura do municipio de', 'municipio'],
};
/** A name tolerates one misread letter for each this many. */
const SYMBOLS_PER_EDIT = 7;
/** A shorter name could be the end of another word, so it must start a word. */
const MIN_UNSPACED_NAME_LENGTH = 8;

const CITIES_BY_STATE = groupBy(
  CITIES.map((city) => ({ city, symbols: createSkeleton(foldText(city.name)).symbols })),
  ({ city }) => city.state.toLowerCase(),
);
/** "SP-330" is a highway, and "R$" is often read as "RS". */
const STATE_PATTERN = new RegExp(
  String.raw`(?:uf:? ?)?(${Object.keys(CITIES_BY_STATE).join('|')})(?![a-z]|[ -]?\d{3}\b| ?\d+[.,]\d\d\b)`,
  'g',
);

/** Returns the state's city with the longest name that ends `text`, so that "Nova Odessa" beats "Odessa". */
function findCityAtEnd(text: string, state: string, allowsMisreading: boolean): City | undefined {
  const { symbols, textIndexes } = createSkeleton(text);
  const matches = (CITIES_BY_STATE[state] ?? []).flatMap(({ city, symbols: name }) => {
    const start = symbols.length - name.length;
    if (start < 0) return [];
    const editCount = distance(symbols.slice(start), name);
    const startsWord = !/[a-z]/.test(text[textIndexes[start]! - 1] ?? '');
    const maxEdits = allowsMisreading && startsWord ? Math.floor(name.length / SYMBOLS_PER_EDIT) : 0;
    const isMatch = editCount <= maxEdits && (startsWord || name.length >= MIN_UNSPACED_NAME_LENGTH);
    return isMatch ? [{ city, score: name.length - 2 * editCount }] : [];
  });
  return maxBy(matches, ({ score }) => score)?.city;
}

/** Finds "<city> - <state>". The name may wrap over rows, and OCR may drop the separator. */
function findCityBeforeState(foldedText: string): City | null {
  for (const match of foldedText.replace(/(?<=\b[grt])0\b/g, 'o').matchAll(STATE_PATTERN)) {
    const precedingText = foldedText.slice(Math.max(match.index - 50, 0), match.index);
    const isSeparated = !/[a-z]$/.test(precedingText);
    const city = findCityAtEnd(precedingText, match[1]!, isSeparated);
    if (city && (isSeparated || city.name.length >= MIN_UNSPACED_NAME_LENGTH)) return city;
  }
  return null;
}

/** Districts share names with towns, so a name without a state must be in the access key's state or a major city. */
function findCityWithoutState(foldedText: string, state: string | undefined): City | null {
  const cities = foldedText.split(/[,/:\t\n-]/).flatMap((name) => findCityByName(name, { state }) ?? []);
  return cities.find(isMajorCity) ?? (state ? cities.at(-1) : null) ?? null;
}

/** Returns the issuer's city; for a DACTE, where the freight starts. A bank document names no place of purchase. */
export function extractCity(rows: Row[], type: DocumentType): City | null {
  if (type === 'transfer' || type === 'boleto') return null;
  const labelledCity = findLabels(rows, CITY_LABELS[type] ?? [])
    .flatMap((label) => getValueTexts(rows, label))
    .map((text) => findCityBeforeState(foldText(text)) ?? findCityByName(text))
    .find((city) => city !== null);
  // A recibo states its place beside the date, at the bottom.
  const addressText = joinRows(type === 'recibo' || type === 'card-slip' ? rows : getHeaderRows(rows));
  const state = getStateByIbgeCode(findAccessKey(rows)?.slice(0, 2) ?? '')?.code;
  return labelledCity ?? findCityBeforeState(addressText) ?? findCityWithoutState(addressText, state);
}
