import { findNearestCity, formatCityName } from './cities';
import type { City, Coordinates, Trip } from './records';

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

export function getTripOrigin(trip: Trip): NamedPlace {
  return { name: trip.originName, lat: trip.originLat, lng: trip.originLng };
}

export function getTripDestination(trip: Trip): NamedPlace {
  return { name: trip.destName, lat: trip.destLat, lng: trip.destLng };
}

export function isSamePosition(first: Coordinates, second: Coordinates): boolean {
  return first.lat === second.lat && first.lng === second.lng;
}
