import { useMemo } from 'react';
import { useAllEntries } from '@/data/hooks/use-entries';
import { useRecords } from '@/data/hooks/use-records';
import type { Period } from '@/domain/periods';
import { calculateTripResults, listReportTrips, type TripResult } from '@/domain/trip-reports';

/** The whole totals of the trips that `period`'s report counts. `period` must keep its identity between renders. */
export function useTripResults(period: Period): TripResult[] {
  const trips = useRecords('trip');
  const entries = useAllEntries();
  return useMemo(() => calculateTripResults(listReportTrips(trips, period), entries), [trips, entries, period]);
}
