import { findNearestCity, formatCityName } from './cities';
import type { City, Coordinates, Entry, Trip } from './records';

/** A position with the name that a record stores for it, such as "Sorriso, MT". */
export interface NamedPosition extends Coordinates {
  name: string;
}

export function createCityPosition(city: City): NamedPosition {
  return { name: formatCityName(city), lat: city.lat, lng: city.lng };
}

/** Named by the nearest city, or by its coordinates when no city is near. */
export function createNamedPosition(cities: readonly City[], { lat, lng }: Coordinates): NamedPosition {
  const city = findNearestCity(cities, { lat, lng });
  return { name: city ? formatCityName(city) : `${lat.toFixed(3)}, ${lng.toFixed(3)}`, lat, lng };
}

export type EntryLocation = Pick<Entry, 'lat' | 'lng' | 'placeName'>;

/** `placeName` is the nearest city; null abroad, or before the list of cities has been downloaded. */
export function createEntryLocation(cities: readonly City[], { lat, lng }: Coordinates): EntryLocation {
  const city = findNearestCity(cities, { lat, lng });
  return { lat, lng, placeName: city && formatCityName(city) };
}

export function getTripOrigin(trip: Trip): NamedPosition {
  return { name: trip.originName, lat: trip.originLat, lng: trip.originLng };
}

export function getTripDestination(trip: Trip): NamedPosition {
  return { name: trip.destName, lat: trip.destLat, lng: trip.destLng };
}

export function isSamePosition(first: Coordinates, second: Coordinates): boolean {
  return first.lat === second.lat && first.lng === second.lng;
}
