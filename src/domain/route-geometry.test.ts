import { buildGeometry } from '@test/drive-simulation';
import { createRouteSegments, getPositionAtKm, splitRouteAtKm } from './route-geometry';

const positions = [0, 1, 2].map((lat) => ({ lat, lng: 0 }));
const segments = createRouteSegments(buildGeometry(positions), 200);

it.each([
  [-5, 0],
  [50, 0.5],
  [150, 1.5],
  [250, 2],
])('locates km %d at latitude %d', (km, expectedLat) => {
  expect(getPositionAtKm(segments, km).lat).toBeCloseTo(expectedLat);
});

it('splits a route into two lines that share the current position', () => {
  const position = getPositionAtKm(segments, 50);
  expect(splitRouteAtKm(segments, 50)).toEqual({
    driven: [positions[0], position],
    remaining: [position, positions[1], positions[2]],
  });
});

it('locates the only position of a route whose ends coincide', () => {
  const pointRoute = createRouteSegments(buildGeometry([positions[1], positions[1]]), 0);
  expect(getPositionAtKm(pointRoute, 0)).toEqual(positions[1]);
});
