import { useMemo } from 'react';
import type { Driver } from '@/domain/records';
import { createUnsettledFilter, type DatedItem, listUnsettledItems, listUnsettledTrips } from '@/domain/settlements';
import { useTripEntryLists } from './use-entries';
import { useRecords, useRecordSelector } from './use-records';

/** Reads no entries of settled trips, and recalculates only when an entry that it reads has changed. */
export function useUnsettledItems(driver: Driver): DatedItem[] {
  const settlements = useRecords('settlement');
  const isUnsettled = useMemo(() => createUnsettledFilter(settlements), [settlements]);
  const allTrips = useRecords('trip');
  const trips = useMemo(() => listUnsettledTrips(driver, allTrips, isUnsettled), [driver, allTrips, isUnsettled]);
  const tripEntryLists = useTripEntryLists(trips);
  const driverPaidEntries = useRecordSelector((records) => records.listDriverPaidEntries(driver.id));
  const cashAdvances = useRecords('cashAdvance');
  return useMemo(
    () => listUnsettledItems(driver, { trips, tripEntryLists, driverPaidEntries, cashAdvances }, isUnsettled),
    [driver, trips, tripEntryLists, driverPaidEntries, cashAdvances, isUnsettled],
  );
}
