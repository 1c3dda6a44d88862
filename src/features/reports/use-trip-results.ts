import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useRecords, useRecordSelector } from '@/data/hooks/use-records';
import type { RecordStore } from '@/data/records/record-store';
import type { Period } from '@/domain/periods';
import { listReportTrips, sumEntriesByTrip, type TripResult } from '@/domain/trip-reports';

/** The whole totals of the trips that `period`'s report counts. `period` must keep its identity between renders. */
export function useTripResults(period: Period): TripResult[] {
  const allTrips = useRecords('trip');
  const trips = useMemo(() => listReportTrips(allTrips, period), [allTrips, period]);
  const entryLists = useRecordSelector(
    useShallow((records: RecordStore) => trips.map(({ id }) => records.listTripEntries(id))),
  );
  return useMemo(() => sumEntriesByTrip(trips, entryLists), [trips, entryLists]);
}
