import type { City } from './endpoints.ts';

/** City names repeat across states, so a place name always has the state: "Rio Verde, GO". */
export function formatPlaceName(city: City): string {
  return `${city.name}, ${city.state}`;
}
