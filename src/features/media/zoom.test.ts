import { MAX_SCALE, NO_ZOOM, panZoom, scaleZoom } from './zoom';

const VIEWPORT = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };

it('keeps the point under the fingers in place', () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 300, y: 200 }, VIEWPORT)).toEqual({ scale: 2, x: -100, y: 200 });
});

it('stops at the maximum scale', () => {
  expect(scaleZoom(NO_ZOOM, 100, CENTER, VIEWPORT).scale).toBe(MAX_SCALE);
});

it('centres the photo when it is zoomed all the way out', () => {
  const zoom = scaleZoom({ scale: 3, x: 250, y: 120 }, 0.1, { x: 10, y: 10 }, VIEWPORT);

  expect([zoom.scale, Math.abs(zoom.x), Math.abs(zoom.y)]).toEqual([1, 0, 0]);
});

it('stops panning at the edge of the photo', () => {
  expect(panZoom({ scale: 2, x: 0, y: 0 }, { x: 900, y: -900 }, VIEWPORT)).toEqual({ scale: 2, x: 200, y: -400 });
});
