import { distance } from '@turf/distance';
import { groupBy, minBy } from 'es-toolkit';
import { createNameKey } from '../text/fold-text.ts';
import { CITIES } from './city-list.ts';
import type { City } from './endpoints.ts';

export type Position = Pick<City, 'lat' | 'lng'>;

interface CityFilter {
  /** Two-letter state code, in either case. */
  state?: string | null;
  near?: Position | null;
}

/** Amazon highways run up to about 200 km from the nearest municipal seat. */
const MAX_NEAREST_CITY_KM = 250;
/** About one day's drive: a namesake farther from `near` than this says nothing about which city is meant. */
const MAX_NAMESAKE_KM = 500;

const CITIES_BY_NAME_KEY = new Map(Object.entries(groupBy(CITIES, (city) => createNameKey(city.name))));

export function calculateDistanceKm(from: Position, to: Position): number {
  return distance([from.lng, from.lat], [to.lng, to.lat]);
}

function findNearestWithin(cities: readonly City[], position: Position, maxDistanceKm: number): City | null {
  const nearest = minBy(cities, (city) => calculateDistanceKm(position, city));
  return nearest && calculateDistanceKm(position, nearest) <= maxDistanceKm ? nearest : null;
}

/** Returns null when `position` is far outside Brazil. */
export function findNearestCity(position: Position): City | null {
  return findNearestWithin(CITIES, position, MAX_NEAREST_CITY_KM);
}

/** Ignores case, accents, spaces and punctuation. Of namesakes, one close to `near` wins, then the list's order. */
export function findCityByName(name: string, { state, near }: CityFilter = {}): City | null {
  const namesakes = CITIES_BY_NAME_KEY.get(createNameKey(name)) ?? [];
  const candidates = state ? namesakes.filter((city) => city.state === state.toUpperCase()) : namesakes;
  return (near && findNearestWithin(candidates, near, MAX_NAMESAKE_KM)) ?? candidates[0] ?? null;
}
