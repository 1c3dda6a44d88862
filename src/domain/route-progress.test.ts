import { addGpsNoise, buildGeometry, buildSample, createSeededRandom, offsetPosition } from '@test/drive-simulation';
import { createRouteSegments, getPositionAtKm } from './route-geometry';
import { advanceProgress } from './route-progress';

const straightRoute = createRouteSegments(buildGeometry([offsetPosition(0, 0), offsetPosition(0, 100)]), 128);

function createOutAndBackRoute(separationKm) {
  const positions = [
    [0, 0],
    [0, 50],
    [separationKm, 50],
    [separationKm, 0],
  ];
  return createRouteSegments(buildGeometry(positions.map(([eastKm, northKm]) => offsetPosition(eastKm, northKm))), 100);
}

/** Drives at 72 km/h through the given km of the route and returns the error at each. */
function measureErrorsKm(segments, routeKms) {
  const random = createSeededRandom(1);
  let state = null;
  return routeKms.map((km) => {
    state = advanceProgress(state, segments, buildSample(km * 50, addGpsNoise(getPositionAtKm(segments, km), random)));
    return Math.abs(state.progressKm - km);
  });
}

const listKms = (fromKm, toKm) => Array.from({ length: (toKm - fromKm) * 5 + 1 }, (_, index) => fromKm + index / 5);

it('projects onto a segment and scales to the route km of a two-point estimate', () => {
  expect(advanceProgress(null, straightRoute, buildSample(0, offsetPosition(3, 50))).progressKm).toBeCloseTo(64);
});

it('stops at the route km past the destination', () => {
  expect(advanceProgress(null, straightRoute, buildSample(0, offsetPosition(0, 110))).progressKm).toBe(128);
});

it('goes back when the truck turns around', () => {
  const state = advanceProgress(null, straightRoute, buildSample(0, offsetPosition(0, 50)));
  expect(advanceProgress(state, straightRoute, buildSample(1800, offsetPosition(0, 25))).progressKm).toBeCloseTo(32);
});

it.each([0, 0.02, 0.5])('follows a route that returns %d km beside itself', (separationKm) => {
  expect(Math.max(...measureErrorsKm(createOutAndBackRoute(separationKm), listKms(0, 100)))).toBeLessThan(0.5);
});

it('finds the return leg after a signal gap', () => {
  expect(measureErrorsKm(createOutAndBackRoute(0.5), [0, 20, 70]).at(-1)).toBeLessThan(0.5);
});

it('recovers after a signal gap that hid a turn onto the same road', () => {
  expect(measureErrorsKm(createOutAndBackRoute(0), [0, 20, ...listKms(70, 90)]).at(-1)).toBeLessThan(0.5);
});

it('stays on the outbound leg after a night without points', () => {
  const segments = createOutAndBackRoute(0.02);
  const state = advanceProgress(null, segments, buildSample(0, offsetPosition(0, 20)));
  expect(advanceProgress(state, segments, buildSample(36_000, offsetPosition(0.02, 20))).progressKm).toBeCloseTo(20, 1);
});
