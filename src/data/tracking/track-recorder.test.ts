import { randomUUID } from 'node:crypto';
import { createMemoryStorage } from '@test/memory-storage';
import { buildFixes, ROUTED_TRIP } from '@test/tracking-phone';
import { readTrackFigures, recordFixes, startRecording, stopRecording } from './track-recorder';

function createRecorder(trip = ROUTED_TRIP) {
  const store = createMemoryStorage().openStore('tracking');
  startRecording(store, trip);
  return {
    store,
    driveTo: (...kms) => recordFixes(store, buildFixes(...kms), randomUUID),
    getFigures: (tripId = trip.id) => readTrackFigures(store, tripId),
  };
}

it('adds up the km across separate runs of the task', () => {
  const { driveTo, getFigures } = createRecorder();

  driveTo(0, 10);
  driveTo(25);

  expect(getFigures().drivenKm).toBeCloseTo(25);
});

it('measures the progress along the route', () => {
  const { driveTo, getFigures } = createRecorder();

  driveTo(30, 40);

  expect(getFigures().progressKm).toBeCloseTo(40);
});

it('has no progress without a route', () => {
  const { driveTo, getFigures } = createRecorder({ ...ROUTED_TRIP, routeGeometry: null, routeKm: 0 });

  driveTo(0, 10);

  expect(getFigures().progressKm).toBeNull();
});

it('keeps the km when the route arrives after the start', () => {
  const { store, driveTo, getFigures } = createRecorder({ ...ROUTED_TRIP, routeGeometry: null, routeKm: 0 });
  driveTo(0, 10);

  startRecording(store, ROUTED_TRIP);
  driveTo(20);

  expect(getFigures()).toMatchObject({ drivenKm: expect.closeTo(20), progressKm: expect.closeTo(20) });
});

it("continues from the trip's km on a new phone", () => {
  const { driveTo, getFigures } = createRecorder({ ...ROUTED_TRIP, drivenKm: 60 });

  driveTo(60, 70);

  expect(getFigures().drivenKm).toBeCloseTo(70);
});

it('ignores a cached fix from before the trip', () => {
  const { driveTo, getFigures } = createRecorder();

  driveTo(-30, 0, 10);

  expect(getFigures().drivenKm).toBeCloseTo(10);
});

it('records nothing while stopped', () => {
  const { store, driveTo, getFigures } = createRecorder();

  stopRecording(store);
  driveTo(0, 10);

  expect(getFigures()).toBeNull();
});

it('starts the next trip at 0 km', () => {
  const { store, driveTo, getFigures } = createRecorder();
  driveTo(0, 10);

  startRecording(store, { ...ROUTED_TRIP, id: 'trip-2' });
  driveTo(20);

  expect(getFigures('trip-2').drivenKm).toBe(0);
});
