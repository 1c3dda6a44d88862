import * as ExpoLocation from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import type { Location, LocationFix } from '../location';

const TASK_NAME = 'trip-tracking';
const POSITION_TIMEOUT_MS = 4_000;
const MAX_POSITION_AGE_MS = 60_000;
/** About 220 m at 80 km/h. Android only: iOS delivers a fix a second. */
const FIX_INTERVAL_MS = 10_000;

function toLocationFix({ coords, timestamp }: ExpoLocation.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    timestampMs: Math.round(timestamp),
    accuracyMeters: coords.accuracy,
  };
}

async function readPosition(): Promise<ExpoLocation.LocationObject> {
  const recentPosition = await ExpoLocation.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  return (
    recentPosition ??
    ExpoLocation.getCurrentPositionAsync({ accuracy: ExpoLocation.Accuracy.Balanced, mayShowUserSettingsDialog: false })
  );
}

export const phoneLocation: Location = {
  getCurrentPosition() {
    // expo-location has no timeout of its own, and rejects without a prompt when the permission is missing.
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
      readPosition()
        .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }))
        .catch(() => resolve(null))
        .finally(() => clearTimeout(timer));
    });
  },

  setFixHandler(handler) {
    TaskManager.defineTask<{ locations: ExpoLocation.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
      // An error means no fix for now, as in a tunnel. The updates go on.
      if (!error) await handler(data.locations.map(toLocationFix));
    });
  },

  async startBackgroundUpdates(notification) {
    await ExpoLocation.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: ExpoLocation.Accuracy.High,
      timeInterval: FIX_INTERVAL_MS,
      // Android delivers only when both the interval and the distance are met, and a parked truck must still report.
      distanceInterval: 0,
      activityType: ExpoLocation.ActivityType.AutomotiveNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: notification.title,
        notificationBody: notification.body,
        killServiceOnDestroy: false,
      },
    });
  },

  async stopBackgroundUpdates() {
    if (await ExpoLocation.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await ExpoLocation.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};
