import { skipToken, useQuery } from '@tanstack/react-query';
import { hasApiErrorCode } from '@/api/api-error';
import { useUserSession } from '@/data/hooks/use-session';
import { useSyncStatus } from '@/data/hooks/use-sync';
import { getTripDestination, getTripOrigin, isSamePosition } from '@/domain/places';
import type { Coordinates, Trip } from '@/domain/records';

export type TripRoute = Pick<Trip, 'routeGeometry' | 'routeKm' | 'routeSource'>;

/** `idle`: an end is missing. `deferred`: the server is out of reach. `none`: no road joins the ends. */
export type RouteState =
  { status: 'ready'; route: TripRoute } | { status: 'idle' | 'loading' | 'deferred' | 'none'; route?: undefined };

interface RouteEnds {
  origin: Coordinates;
  destination: Coordinates;
}

function getStoredRoute(trip: Trip, { origin, destination }: RouteEnds): TripRoute | undefined {
  const { routeGeometry, routeKm, routeSource } = trip;
  const hasSameEnds =
    isSamePosition(getTripOrigin(trip), origin) && isSamePosition(getTripDestination(trip), destination);
  return routeGeometry && hasSameEnds ? { routeGeometry, routeKm, routeSource } : undefined;
}

/** The route that `trip` already has between these ends, or else the server's. */
export function useTripRoute(from: Coordinates | null, to: Coordinates | null, trip: Trip | undefined): RouteState {
  const { api } = useUserSession();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const ends = from && to && { origin: { lat: from.lat, lng: from.lng }, destination: { lat: to.lat, lng: to.lng } };
  const storedRoute = trip && ends ? getStoredRoute(trip, ends) : undefined;
  const query = useQuery({
    queryKey: ['route', ends],
    queryFn: ends && isOnline && !storedRoute ? () => api.calculateRoute(ends) : skipToken,
    staleTime: Infinity,
  });

  const route = storedRoute ?? query.data;
  if (route) return { status: 'ready', route };
  if (!ends) return { status: 'idle' };
  if (query.isFetching) return { status: 'loading' };
  return { status: hasApiErrorCode(query.error, 'no_route') ? 'none' : 'deferred' };
}
