import { hasApiErrorCode } from '@/api/api-error';
import type { Trip } from '@/domain/records';
import { pickWritableFields } from '../records/record-fields';
import { addMilliseconds, getLaterStamp } from './server-clock';
import type { SyncContext } from './sync-context';

const MAX_ROUTES_PER_CYCLE = 10;

function getNoRouteKey({ originLat, originLng, destLat, destLng }: Trip): string {
  return `noRoute/${originLat},${originLng},${destLat},${destLng}`;
}

function needsRoute({ records, settings }: SyncContext, trip: Trip): boolean {
  if (trip.routeGeometry !== null || trip.status === 'cancelled') return false;
  const isRejected = records.outbox.get({ type: 'trip', id: trip.id })?.rejection !== undefined;
  return !isRejected && settings.getString(getNoRouteKey(trip)) === undefined;
}

async function fillRoute(context: SyncContext, requestedTrip: Trip): Promise<void> {
  const { api, records } = context;
  const { id, originLat, originLng, destLat, destLng } = requestedTrip;
  const route = await api.calculateRoute({
    origin: { lat: originLat, lng: originLng },
    destination: { lat: destLat, lng: destLng },
  });
  const trip = records.getRecord('trip', id);
  if (!trip || !needsRoute(context, trip) || getNoRouteKey(trip) !== getNoRouteKey(requestedTrip)) return;
  // Just above the previous stamp, so that the route never beats an edit that another phone has yet to push.
  const planUpdatedAt = addMilliseconds(trip.planUpdatedAt, 1);
  const data = pickWritableFields('trip', { ...trip, ...route, planUpdatedAt });
  const updatedAt = getLaterStamp(addMilliseconds(trip.updatedAt, 1), planUpdatedAt);
  records.write((writer) => writer.putChange({ type: 'trip', id, updatedAt, data }));
}

/** Gives a route to each trip that was saved without one. The route is a plan field, so only an owner may. */
export async function fillMissingRoutes(context: SyncContext): Promise<void> {
  if (context.getAccount().user.role !== 'owner') return;
  const trips = context.records.listRecords('trip').filter((trip) => needsRoute(context, trip));
  for (const trip of trips.slice(0, MAX_ROUTES_PER_CYCLE)) {
    try {
      await fillRoute(context, trip);
    } catch (error) {
      // A router that is down is no failure of the sync: the next cycle asks again.
      if (hasApiErrorCode(error, 'service_unavailable', 'rate_limited', 'timeout')) return;
      if (!hasApiErrorCode(error, 'no_route', 'invalid_request')) throw error;
      context.settings.set(getNoRouteKey(trip), 'true');
    }
  }
}
