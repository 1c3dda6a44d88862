import { buildFixes, createTrackingPhone, flushPromises, ROUTED_TRIP } from '@test/tracking-phone';
import { cancelTrip, finishTrip, startTrip } from '../commands/trip-commands';
import { readSharedPosition, requestTrackingPermission } from './location-access';

const PLANNED_TRIP = { ...ROUTED_TRIP, status: 'planned', startedAt: null };

const turnSharingOff = (session) =>
  session.preferenceStore.getState().setPreferences({ isLocationSharingEnabled: false });

it.each([
  ['driver-1', true],
  ['driver-2', false],
])('tracks a started trip only when the user drives it (%s)', async (driverId, expectedIsTracking) => {
  const { session, device, attachController } = await createTrackingPhone({ ...PLANNED_TRIP, driverId });
  await attachController();

  startTrip(session, 'trip-1');
  await flushPromises();

  expect(device.isTracking()).toBe(expectedIsTracking);
});

it.each([
  ['Finish', finishTrip],
  ['Cancel', cancelTrip],
])('stops at %s', async (_name, endTrip) => {
  const { session, device, attachController } = await createTrackingPhone();
  await attachController();

  endTrip(session, 'trip-1', 100);
  await flushPromises();

  expect(device.isTracking()).toBe(false);
});

it('uploads the remaining points in the sync after Finish', async () => {
  const { session, device, uploadedBatches, answerBatches, attachController, sync } = await createTrackingPhone();
  await attachController();
  await device.deliverFixes(buildFixes(0, 10));
  finishTrip(session, 'trip-1', 10);
  answerBatches();

  await sync();

  expect(uploadedBatches).toMatchObject([{ tripId: 'trip-1', drivenKm: expect.closeTo(10) }]);
});

it('restarts the task on every return to the foreground', async () => {
  const { services, device, attachController } = await createTrackingPhone();
  await attachController();
  await services.location.stopBackgroundUpdates();

  device.setForeground(true);
  await flushPromises();

  expect(device.isTracking()).toBe(true);
});

it('reports a system that refuses to start', async () => {
  const { services, getStatus, attachController } = await createTrackingPhone();
  jest.mocked(services.location.startBackgroundUpdates).mockRejectedValue(new Error('Location services are disabled'));

  await attachController();

  expect(getStatus()).toBe('unavailable');
});

describe('without the background permission', () => {
  async function createDeniedPhone() {
    const phone = await createTrackingPhone();
    phone.device.setPermission('backgroundLocation', 'denied');
    await phone.attachController();
    return phone;
  }

  it('does not track', async () => {
    const { device, getStatus } = await createDeniedPhone();

    expect([getStatus(), device.isTracking()]).toEqual(['no_permission', false]);
  });

  it('starts once the user grants it', async () => {
    const { session, services, device } = await createDeniedPhone();
    device.setPermission('backgroundLocation', 'granted');

    await requestTrackingPermission(session, services);
    await flushPromises();

    expect(device.isTracking()).toBe(true);
  });
});

describe('with location sharing off', () => {
  it('stops tracking', async () => {
    const { session, device, getStatus, attachController } = await createTrackingPhone();
    await attachController();

    turnSharingOff(session);
    await flushPromises();

    expect([getStatus(), device.isTracking()]).toEqual(['sharing_off', false]);
  });

  it('sends no point, not even one recorded before', async () => {
    const { session, device, uploadedBatches, answerBatches, attachController, sync } = await createTrackingPhone();
    await attachController();
    await device.deliverFixes(buildFixes(0, 10));
    answerBatches();

    turnSharingOff(session);
    await device.deliverFixes(buildFixes(20));
    await sync();

    expect(uploadedBatches).toEqual([]);
  });

  it('gives no position for an entry', async () => {
    const { session, services } = await createTrackingPhone();
    jest.mocked(services.location.getCurrentPosition).mockResolvedValue({ lat: -17.79, lng: -50.92 });

    turnSharingOff(session);

    expect(await readSharedPosition(session, services)).toBeNull();
  });
});
