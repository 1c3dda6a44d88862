import * as ExpoLocation from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { phoneLocation } from './location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const SYSTEM_LOCATION = { coords: { latitude: -17.79, longitude: -50.92, accuracy: 8 }, timestamp: 1_000.4 };

function runTask(body) {
  const handler = jest.fn();
  phoneLocation.setFixHandler(handler);
  const [, executeTask] = jest.mocked(TaskManager.defineTask).mock.lastCall;
  return executeTask(body).then(() => handler);
}

afterEach(() => {
  jest.resetAllMocks();
  jest.useRealTimers();
});

describe('getCurrentPosition', () => {
  it('gives a recent position without waiting for a new fix', async () => {
    jest.mocked(ExpoLocation.getLastKnownPositionAsync).mockResolvedValue(SYSTEM_LOCATION);

    expect(await phoneLocation.getCurrentPosition()).toEqual({ lat: -17.79, lng: -50.92 });
  });

  it('gives null when the permission is missing', async () => {
    jest.mocked(ExpoLocation.getLastKnownPositionAsync).mockRejectedValue(new Error('Not authorized'));

    expect(await phoneLocation.getCurrentPosition()).toBeNull();
  });

  it('gives null when no fix arrives before the timeout', async () => {
    jest.useFakeTimers();
    jest.mocked(ExpoLocation.getCurrentPositionAsync).mockReturnValue(new Promise(() => {}));

    const position = phoneLocation.getCurrentPosition();
    await jest.advanceTimersByTimeAsync(4_000);

    expect(await position).toBeNull();
  });
});

describe('the background task', () => {
  it("passes the system's locations to the handler as fixes", async () => {
    const handler = await runTask({ data: { locations: [SYSTEM_LOCATION] }, error: null });

    expect(handler).toHaveBeenCalledWith([{ lat: -17.79, lng: -50.92, accuracyMeters: 8, timestampMs: 1_000 }]);
  });

  it('skips a run that reports an error', async () => {
    const handler = await runTask({ data: null, error: { code: 0, message: 'Location unknown' } });

    expect(handler).not.toHaveBeenCalled();
  });
});

describe('background updates', () => {
  it('keep running while the truck is parked', async () => {
    await phoneLocation.startBackgroundUpdates({ title: 'Viagem', body: 'Contando os km' });

    const [, options] = jest.mocked(ExpoLocation.startLocationUpdatesAsync).mock.lastCall;
    expect(options).toMatchObject({ pausesUpdatesAutomatically: false, distanceInterval: 0 });
  });

  it("show the given texts in Android's notification", async () => {
    await phoneLocation.startBackgroundUpdates({ title: 'Viagem', body: 'Contando os km' });

    const [, options] = jest.mocked(ExpoLocation.startLocationUpdatesAsync).mock.lastCall;
    expect(options.foregroundService).toMatchObject({
      notificationTitle: 'Viagem',
      notificationBody: 'Contando os km',
    });
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('are stopped only when started (started: %s)', async (hasStarted, expectedCallCount) => {
    jest.mocked(ExpoLocation.hasStartedLocationUpdatesAsync).mockResolvedValue(hasStarted);

    await phoneLocation.stopBackgroundUpdates();

    expect(ExpoLocation.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCallCount);
  });
});
