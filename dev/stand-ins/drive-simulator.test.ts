import { createTrackingPhone, ROUTED_TRIP } from '@test/tracking-phone';
import { readTrackFigures, startRecording } from '@/data/tracking/track-recorder';
import { startDriveSimulation } from './drive-simulator';

afterEach(() => jest.useRealTimers());

it("counts the route's km on an estimated route, whose line is shorter", async () => {
  const trip = { ...ROUTED_TRIP, routeKm: 128, routeSource: 'estimate' as const };
  const { session, store } = await createTrackingPhone(trip);
  startRecording(store, trip);
  jest.useFakeTimers();

  startDriveSimulation(session, trip.id);
  jest.advanceTimersByTime(61_000);

  expect(Math.round(readTrackFigures(store, trip.id).drivenKm)).toBe(128);
});
