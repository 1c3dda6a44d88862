import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useRecords } from '@/data/hooks/use-records';
import { useAccount } from '@/data/hooks/use-session';
import { useSyncPolling } from '@/data/hooks/use-sync';
import type { Trip } from '@/domain/records';
import { compareTrips } from '@/domain/trip-order';
import { findNextPlannedTrip } from '@/domain/trip-status';

const LIVE_SYNC_INTERVAL_MS = 30_000;

/** The active trips, newest first, or else the next planned one. Polls while Home shows another driver's progress. */
export function useHomeTrips(): Trip[] {
  const trips = useRecords('trip');
  const { driverId } = useAccount().user;
  const homeTrips = useMemo(() => {
    const activeTrips = trips.filter(({ status }) => status === 'active').sort(compareTrips);
    const nextTrip = findNextPlannedTrip(trips);
    return activeTrips.length === 0 && nextTrip ? [nextTrip] : activeTrips;
  }, [trips]);

  const hasRemoteTrip = homeTrips.some((trip) => trip.status === 'active' && trip.driverId !== driverId);
  useSyncPolling(useIsFocused() && hasRemoteTrip ? LIVE_SYNC_INTERVAL_MS : null);
  return homeTrips;
}
