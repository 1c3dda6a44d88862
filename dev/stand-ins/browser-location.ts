import type { Location, LocationFix } from '@/services/location';
import { browserPermissions } from './browser-permissions';

const POSITION_OPTIONS = { timeout: 2_000, maximumAge: 60_000 };

/** Tracks only while the page is open. */
export function createBrowserLocation(): Location {
  let handleFixes: ((fixes: LocationFix[]) => Promise<void>) | null = null;
  let watchId: number | null = null;

  async function stopBackgroundUpdates(): Promise<void> {
    if (watchId !== null) navigator.geolocation.clearWatch(watchId);
    watchId = null;
  }

  return {
    async getCurrentPosition() {
      if ((await browserPermissions.checkPermission('location')) !== 'granted') return null;
      return new Promise((resolve) => {
        navigator.geolocation.getCurrentPosition(
          ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
          () => resolve(null),
          POSITION_OPTIONS,
        );
      });
    },
    setFixHandler(handler) {
      handleFixes = handler;
    },
    async startBackgroundUpdates() {
      await stopBackgroundUpdates();
      watchId = navigator.geolocation.watchPosition(({ coords }) => {
        const fix = { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy };
        void handleFixes?.([{ ...fix, timestampMs: Date.now() }]);
      });
    },
    stopBackgroundUpdates,
  };
}
