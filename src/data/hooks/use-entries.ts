import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Period } from '@/domain/periods';
import type { Entry, Trip } from '@/domain/records';
import { calculateTripTotals, type TripTotals } from '@/domain/trip-totals';
import type { RecordStore } from '../records/record-store';
import { useRecordSelector } from './use-records';

// Every list of entries is ordered newest first, and includes the freight and commission entries.

export function useAllEntries(): readonly Entry[] {
  return useRecordSelector((records) => records.listEntries());
}

export function usePeriodEntries(period: Period): readonly Entry[] {
  return useRecordSelector((records) => records.listEntries(period));
}

export function useLatestEntries(entryCount: number): readonly Entry[] {
  return useRecordSelector(useShallow((records: RecordStore) => records.listLatestEntries(entryCount)));
}

export function useTripEntries(tripId: string): readonly Entry[] {
  return useRecordSelector((records) => records.listTripEntries(tripId));
}

/** One list per trip, in the order of `trips`. */
export function useTripEntryLists(trips: readonly Trip[]): readonly (readonly Entry[])[] {
  return useRecordSelector(useShallow((records: RecordStore) => trips.map(({ id }) => records.listTripEntries(id))));
}

export function useTripTotals(trip: Trip): TripTotals {
  const entries = useTripEntries(trip.id);
  return useMemo(() => calculateTripTotals(trip, entries), [trip, entries]);
}
