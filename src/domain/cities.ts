import { getKmPerLongitudeDegree, KM_PER_DEGREE } from './geo-distance';
import type { City, Coordinates } from './records';
import { splitFoldedWords } from './text-folding';

/** Beyond this, such as abroad, the nearest city would be a wrong name for a position. */
const MAX_NEAREST_CITY_KM = 150;

interface IndexedCity {
  city: City;
  /** Folded words with a space before each: " rio verde". */
  name: string;
  state: string;
  /** Name and state without spaces, so that "doeste" finds "d'Oeste". */
  compactName: string;
}

export type CityIndex = readonly IndexedCity[];

/** Names repeat across states, so the state is part of a stored place name: "Sorriso, MT". */
export function formatCityName(city: City): string {
  return `${city.name}, ${city.state}`;
}

/** "Sorriso, MT" is "Sorriso". */
export function removeStateSuffix(placeName: string): string {
  return placeName.replace(/, [A-Z]{2}$/, '');
}

export function createCityIndex(cities: readonly City[]): CityIndex {
  return cities.map((city) => {
    const words = splitFoldedWords(city.name);
    const state = city.state.toLowerCase();
    return { city, name: ` ${words.join(' ')}`, state, compactName: words.join('') + state };
  });
}

/** The best kind of match comes first; equal matches keep the order of the list. */
export function searchCities(index: CityIndex, query: string, maxCount = 30): City[] {
  const words = splitFoldedWords(query);
  if (words.length === 0) return index.slice(0, maxCount).map(({ city }) => city);

  const phrase = ` ${words.join(' ')}`;
  const compactPhrase = words.join('');
  const lastWord = words.length > 1 ? words.at(-1) : undefined;
  const phraseBeforeState = ` ${words.slice(0, -1).join(' ')}`;
  const matchers: ((city: IndexedCity) => boolean)[] = [
    ({ name, state }) => name === phrase || (state === lastWord && name === phraseBeforeState),
    ({ name }) => name.startsWith(phrase),
    ({ name }) => name.includes(phrase),
    ({ name, state }) => state === lastWord && name.includes(phraseBeforeState),
    ({ compactName }) => compactName.includes(compactPhrase),
  ];

  const candidates = index.filter(
    ({ compactName, state }) => state === lastWord || compactName.includes(compactPhrase),
  );
  const matches = new Set(matchers.flatMap((isMatch) => candidates.filter(isMatch).slice(0, maxCount)));
  return [...matches].slice(0, maxCount).map(({ city }) => city);
}

export function findNearestCity(cities: readonly City[], position: Coordinates): City | null {
  const kmPerLongitudeDegree = getKmPerLongitudeDegree(position.lat);
  let nearestCity: City | null = null;
  let nearestSquaredKm = MAX_NEAREST_CITY_KM ** 2;
  for (const city of cities) {
    const eastKm = (city.lng - position.lng) * kmPerLongitudeDegree;
    const northKm = (city.lat - position.lat) * KM_PER_DEGREE;
    const squaredKm = eastKm * eastKm + northKm * northKm;
    if (squaredKm < nearestSquaredKm) {
      nearestCity = city;
      nearestSquaredKm = squaredKm;
    }
  }
  return nearestCity;
}
