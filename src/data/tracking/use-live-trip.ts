import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Coordinates, Trip } from '@/domain/records';
import { calculateProgressFraction } from '@/domain/trip-totals';
import { useAccount, useUserSession } from '../hooks/use-session';
import { readTrackFigures, type TrackFigures, trackRevisionStore } from './track-recorder';
import { getTrackingState, type TrackingStatus } from './tracking-state';

interface LiveTrip {
  /** The record with the newest `drivenKm`, `progressKm` and `lastSeenAt`: for totals and display, not for saving. */
  trip: Trip;
  /** null means "not tracked", or that the trip is not active. Its time is `trip.lastSeenAt`. */
  position: Coordinates | null;
  /** From 0 to 1; null when the trip is not tracked or has no route. */
  progressFraction: number | null;
  /** What this phone does about the trip: `idle` unless it is the user's own and active. */
  trackingStatus: TrackingStatus;
}

function overlayFigures(trip: Trip, figures: TrackFigures | null): Trip {
  if (trip.status !== 'active' || !figures) return trip;
  // The same driver may have continued on another phone.
  return trip.lastSeenAt !== null && trip.lastSeenAt > figures.lastSeenAt ? trip : { ...trip, ...figures };
}

/** A trip's live figures: from this phone's recorder, which works offline, or else as the server last heard them. */
export function useLiveTrip(record: Trip): LiveTrip {
  const { store, statusStore } = getTrackingState(useUserSession());
  const { driverId } = useAccount().user;
  const status = useStore(statusStore);
  const figures = useStore(
    trackRevisionStore,
    useShallow(() => readTrackFigures(store, record.id)),
  );

  return useMemo(() => {
    const trip = overlayFigures(record, figures);
    const { lastLat: lat, lastLng: lng } = trip;
    const isActive = trip.status === 'active';
    return {
      trip,
      position: isActive && lat !== null && lng !== null ? { lat, lng } : null,
      progressFraction: calculateProgressFraction(trip.progressKm, trip.routeKm),
      trackingStatus: isActive && trip.driverId === driverId ? status : 'idle',
    };
  }, [record, figures, driverId, status]);
}
