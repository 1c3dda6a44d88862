import { useMemo } from 'react';
import type { Period } from '@/domain/periods';
import { listReportTrips, sumEntriesByTrip, type TripResult } from '@/domain/trip-reports';
import { useTripEntryLists } from './use-entries';
import { useRecords } from './use-records';

/** The whole totals of the trips that `period`'s report counts. `period` must keep its identity between renders. */
export function useTripResults(period: Period): TripResult[] {
  const allTrips = useRecords('trip');
  const trips = useMemo(() => listReportTrips(allTrips, period), [allTrips, period]);
  const entryLists = useTripEntryLists(trips);
  return useMemo(() => sumEntriesByTrip(trips, entryLists), [trips, entryLists]);
}
