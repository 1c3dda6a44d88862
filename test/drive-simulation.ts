import { getKmPerLongitudeDegree, KM_PER_DEGREE } from '@/domain/geo-distance';
import type { Coordinates, RouteGeometry } from '@/domain/records';
import type { LocationSample } from '@/domain/track-distance';

const ORIGIN = { lat: -17.79, lng: -50.92 };
const START_MS = Date.parse('2027-01-08T09:00:00.000Z');

/** A Lehmer generator of numbers in (0, 1). */
export function createSeededRandom(seed: number): () => number {
  let state = seed * 7919;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

export function offsetPosition(eastKm: number, northKm: number, from: Coordinates = ORIGIN): Coordinates {
  return { lat: from.lat + northKm / KM_PER_DEGREE, lng: from.lng + eastKm / getKmPerLongitudeDegree(from.lat) };
}

export function buildSample(second: number, position: Coordinates, accuracyMeters = 10): LocationSample {
  return { ...position, recordedAt: new Date(START_MS + second * 1000).toISOString(), accuracyMeters };
}

/** Gaussian noise with a standard deviation of 10 m on each axis. */
export function addGpsNoise(position: Coordinates, random: () => number): Coordinates {
  const radiusKm = 0.01 * Math.sqrt(-2 * Math.log(random()));
  const angle = 2 * Math.PI * random();
  return offsetPosition(radiusKm * Math.cos(angle), radiusKm * Math.sin(angle), position);
}

export function buildGeometry(positions: Coordinates[]): RouteGeometry {
  return { type: 'LineString', coordinates: positions.map(({ lat, lng }) => [lng, lat]) };
}

/** A winding road at 72 km/h with a sample every 10 s, half-hour stops, outliers and signal gaps of 10 minutes. */
export function simulateDrive(totalKm: number, seed: number): LocationSample[] {
  const random = createSeededRandom(seed);
  const samples: LocationSample[] = [];
  let position: Coordinates = ORIGIN;
  let heading = 0;
  let stopEndSecond = 0;
  let gapEndSecond = 0;
  for (let second = 0, km = 0; km < totalKm; second += 10) {
    if (second >= stopEndSecond) {
      heading = heading * 0.97 + (random() - 0.5) * 0.4;
      position = offsetPosition(0.2 * Math.cos(heading), 0.2 * Math.sin(heading), position);
      km += 0.2;
      if (random() < 0.001) stopEndSecond = second + 1800;
      if (random() < 0.002) gapEndSecond = second + 600;
    }
    if (second < gapEndSecond) continue;
    const isOutlier = random() < 0.01;
    samples.push(buildSample(second, isOutlier ? offsetPosition(0, 0.8, position) : addGpsNoise(position, random)));
  }
  return samples;
}
