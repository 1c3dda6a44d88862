import { minBy, round } from 'es-toolkit';
import type { City } from '../../src/cities/endpoints.ts';
import { calculateDistanceKm, findCityByName, type Position } from '../../src/cities/find-city.ts';
import { CORRIDORS } from './highways.ts';

/** A highway is a little longer than the straight lines between its towns. */
const CURVATURE_FACTOR = 1.08;

interface Waypoint extends City {
  km: number;
}

export interface DemoRoute {
  origin: City;
  destination: City;
  waypoints: Waypoint[];
  routeKm: number;
}

function getCity(label: string): City {
  const [name = '', state] = label.split('/');
  const city = findCityByName(name, { state });
  if (!city) throw new Error(`The city list has no ${label}`);
  return city;
}

function listTowns(originLabel: string, destinationLabel: string): City[] {
  const corridor = CORRIDORS.find((labels) => labels.includes(originLabel) && labels.includes(destinationLabel));
  if (!corridor) throw new Error(`No corridor connects ${originLabel} and ${destinationLabel}`);
  const labels = corridor.indexOf(originLabel) < corridor.indexOf(destinationLabel) ? corridor : corridor.toReversed();
  return labels.slice(labels.indexOf(originLabel), labels.indexOf(destinationLabel) + 1).map(getCity);
}

/** Labels have the form "Name/UF". */
export function createDemoRoute(originLabel: string, destinationLabel: string): DemoRoute {
  let routeKm = 0;
  const waypoints = listTowns(originLabel, destinationLabel).map((town, index, towns) => {
    routeKm += Math.round(calculateDistanceKm(towns[index - 1] ?? town, town) * CURVATURE_FACTOR);
    return { ...town, km: routeKm };
  });
  return { origin: getCity(originLabel), destination: getCity(destinationLabel), waypoints, routeKm };
}

export function findNearestTown({ waypoints }: DemoRoute, km: number): City {
  return minBy(waypoints, (waypoint) => Math.abs(waypoint.km - km))!;
}

/** `km` must be above 0 and at most `routeKm`. */
export function interpolatePosition({ waypoints }: DemoRoute, km: number): Position {
  const previous = waypoints.findLast((waypoint) => waypoint.km < km)!;
  const next = waypoints.find((waypoint) => waypoint.km >= km)!;
  const fraction = (km - previous.km) / (next.km - previous.km);
  return {
    lat: round(previous.lat + (next.lat - previous.lat) * fraction, 5),
    lng: round(previous.lng + (next.lng - previous.lng) * fraction, 5),
  };
}
