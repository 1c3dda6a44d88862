import { buildActiveTrip, buildFinishedTrip, buildTrip } from '@test/record-builders';
import {
  canApplyTripAction,
  createCancelLifecycle,
  createFinishLifecycle,
  createStartLifecycle,
  findConflictingActiveTrip,
} from './trip-status';

const NOW = '2027-01-11T12:00:00.000Z';

it.each([
  ['planned', ['start', 'cancel']],
  ['active', ['finish', 'cancel']],
  ['finished', []],
  ['cancelled', []],
])('allows a %s trip to %j', (status, expectedActions) => {
  const actions = ['start', 'finish', 'cancel'].filter((action) => canApplyTripAction(buildTrip({ status }), action));
  expect(actions).toEqual(expectedActions);
});

it('finds the active trip that forbids a second one for the same driver', () => {
  const activeTrip = buildActiveTrip({ id: 'trip-2' });
  expect(findConflictingActiveTrip(buildTrip(), [activeTrip])).toBe(activeTrip);
});

it("finds no conflict in another driver's active trip", () => {
  expect(
    findConflictingActiveTrip(buildTrip(), [buildActiveTrip({ id: 'trip-2', driverId: 'driver-2' })]),
  ).toBeUndefined();
});

it('sets the start time on Start', () => {
  expect(createStartLifecycle(buildTrip(), NOW)).toMatchObject({ status: 'active', startedAt: NOW });
});

it('sets the finish time and km on Finish', () => {
  expect(createFinishLifecycle(buildActiveTrip(), 610, NOW)).toMatchObject({
    status: 'finished',
    finishedAt: NOW,
    drivenKm: 610,
  });
});

it('keeps the freight still due when a started trip is cancelled', () => {
  expect(createCancelLifecycle(buildActiveTrip(), 100).cancelledFreightCents).toBe(100);
});

it('keeps no freight when a planned trip is cancelled', () => {
  expect(createCancelLifecycle(buildTrip(), 100).cancelledFreightCents).toBe(0);
});

it('throws on a forbidden transition', () => {
  expect(() => createStartLifecycle(buildFinishedTrip(), NOW)).toThrow('cannot start trip trip-1 with status finished');
});
