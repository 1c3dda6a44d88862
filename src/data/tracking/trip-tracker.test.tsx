import '@/i18n/i18n';
import { buildFixes, createTrackingPhone, flushPromises, ROUTED_TRIP } from '@test/tracking-phone';
import { act, renderHook } from '@testing-library/react-native';
import { ServicesContext } from '@/services/services';
import { SessionControllerContext } from '../hooks/use-session';
import { TripTracker } from './trip-tracker';
import { useLiveTrip } from './use-live-trip';

async function renderLiveTrip(trip = ROUTED_TRIP) {
  const phone = await createTrackingPhone(trip);
  const wrapper = ({ children }) => (
    <ServicesContext value={phone.services}>
      <SessionControllerContext value={phone.controller}>
        <TripTracker />
        {children}
      </SessionControllerContext>
    </ServicesContext>
  );
  const hook = renderHook(() => useLiveTrip(trip), { wrapper });
  await act(flushPromises);
  return { ...phone, ...hook };
}

describe('TripTracker', () => {
  it('stops tracking at sign-out', async () => {
    const { controller, device } = await renderLiveTrip();

    await act(() => controller.signOut());

    expect(device.isTracking()).toBe(false);
  });

  it('keeps tracking when the screens are destroyed', async () => {
    const { unmount, device } = await renderLiveTrip();

    unmount();
    await flushPromises();

    expect(device.isTracking()).toBe(true);
  });
});

describe('useLiveTrip', () => {
  it('is not tracked before the first point', async () => {
    const { result } = await renderLiveTrip();

    expect(result.current).toMatchObject({ position: null, progressFraction: null });
  });

  it("follows this phone's recorder without the server", async () => {
    const { result, device } = await renderLiveTrip();

    await act(() => device.deliverFixes(buildFixes(0, 62)));

    expect(result.current.progressFraction).toBeCloseTo(0.62);
  });

  it("shows the record's figures for another driver's trip", async () => {
    const figures = { progressKm: 40, lastLat: -17.4, lastLng: -50.9, lastSeenAt: '2027-01-08T09:40:00.000Z' };

    const { result } = await renderLiveTrip({ ...ROUTED_TRIP, ...figures, driverId: 'driver-2' });

    expect(result.current).toMatchObject({ position: { lat: -17.4, lng: -50.9 }, progressFraction: 0.4 });
  });

  it("prefers the record when it is newer than this phone's last point", async () => {
    const { result, device } = await renderLiveTrip({
      ...ROUTED_TRIP,
      drivenKm: 80,
      lastSeenAt: '2027-01-08T12:00:00.000Z',
    });

    await act(() => device.deliverFixes(buildFixes(0, 10)));

    expect(result.current.trip.drivenKm).toBe(80);
  });
});
