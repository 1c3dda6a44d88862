import { useMemo } from 'react';
import { calculateReceivables, type Receivables } from '@/domain/payments';
import { useRecords } from './use-records';

export function useReceivables(todayKey: string): Receivables {
  const trips = useRecords('trip');
  const payments = useRecords('payment');
  return useMemo(() => calculateReceivables(trips, payments, todayKey), [trips, payments, todayKey]);
}
