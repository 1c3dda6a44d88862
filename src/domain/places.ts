import { findNearestCity, formatCityName } from './cities';
import type { City, Coordinates } from './records';

/** A position with the name that a record stores for it, such as "Sorriso, MT". */
export interface NamedPlace extends Coordinates {
  name: string;
}

export function createCityPlace(city: City): NamedPlace {
  return { name: formatCityName(city), lat: city.lat, lng: city.lng };
}

/** Named by the nearest city, or by its coordinates when no city is near. */
export function createPositionPlace(cities: readonly City[], { lat, lng }: Coordinates): NamedPlace {
  const city = findNearestCity(cities, { lat, lng });
  return { name: city ? formatCityName(city) : `${lat.toFixed(3)}, ${lng.toFixed(3)}`, lat, lng };
}
