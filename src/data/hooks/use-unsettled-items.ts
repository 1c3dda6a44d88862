import { useMemo } from 'react';
import type { Driver } from '@/domain/records';
import { type DatedItem, listUnsettledItems } from '@/domain/settlements';
import { useAllEntries } from './use-entries';
import { useRecords } from './use-records';

export function useUnsettledItems(driver: Driver): DatedItem[] {
  const trips = useRecords('trip');
  const entries = useAllEntries();
  const cashAdvances = useRecords('cashAdvance');
  const settlements = useRecords('settlement');
  return useMemo(
    () => listUnsettledItems(driver, { trips, entries, cashAdvances, settlements }),
    [driver, trips, entries, cashAdvances, settlements],
  );
}
